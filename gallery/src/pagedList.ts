import type { PublicItem, PublicPage } from '@boothline/domain/src/publicAlbum';

import type { PageLoader } from './albumApi';

/** Whether the server lists `item` after `other`. */
export function isListedAfter(item: PublicItem, other: PublicItem): boolean {
  return item.time < other.time || (item.time === other.time && item.id < other.id);
}

/** The loaded prefix of a server list. It dispatches `change`, and runs one request at a time. */
export class PagedList<Item extends PublicItem> extends EventTarget {
  items: Item[];
  hasMore: boolean;
  status: 'idle' | 'loading' | 'failed' = 'idle';
  private queue: Promise<unknown> = Promise.resolve();

  /** `totalCount` is the length of the server's list when `firstPage` was read. */
  constructor(
    private readonly loadPage: PageLoader<Item>,
    firstPage: PublicPage<Item>,
    public totalCount: number,
  ) {
    super();
    this.items = firstPage.items;
    this.hasMore = firstPage.hasMore;
  }

  /** Never rejects: a failure sets `status`, and a further call repeats the request. */
  async loadMore(): Promise<void> {
    if (!this.hasMore || this.status === 'loading') return;
    this.setStatus('loading');
    try {
      await this.enqueue(async () => this.setPage(await this.appendPage(this.items)));
      this.setStatus('idle');
    } catch {
      this.setStatus('failed');
    }
  }

  /**
   * Reads the first page again. If that does not account for the change to `totalCount`, such as
   * after a late upload or a deletion further down, it reads every loaded page again.
   */
  refresh(totalCount: number): Promise<void> {
    return this.enqueue(async () => {
      let page = await this.loadPage();
      const pageEnd = page.items.at(-1);
      const loadedEnd = this.items.at(-1);
      if (page.hasMore && pageEnd && loadedEnd && isListedAfter(loadedEnd, pageEnd)) {
        const items = [...page.items, ...this.items.filter((item) => isListedAfter(item, pageEnd))];
        const countChange = totalCount - this.totalCount;
        if (countChange > 0 && items.length - this.items.length === countChange) {
          page = { items, hasMore: this.hasMore };
        } else {
          while (page.hasMore && isListedAfter(loadedEnd, page.items.at(-1) ?? loadedEnd)) {
            page = await this.appendPage(page.items);
          }
        }
      }
      this.totalCount = totalCount;
      this.setPage(page);
    });
  }

  private async appendPage(items: Item[]): Promise<PublicPage<Item>> {
    const page = await this.loadPage(items.at(-1));
    return { items: [...items, ...page.items], hasMore: page.hasMore };
  }

  private enqueue(task: () => Promise<void>): Promise<void> {
    const result = this.queue.then(task);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private setPage({ items, hasMore }: PublicPage<Item>): void {
    this.items = items;
    this.hasMore = hasMore;
    this.dispatchEvent(new Event('change'));
  }

  private setStatus(status: typeof this.status): void {
    this.status = status;
    this.dispatchEvent(new Event('change'));
  }
}

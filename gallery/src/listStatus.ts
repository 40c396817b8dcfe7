import type { PublicItem } from '@boothline/domain/src/publicAlbum';

import { createButton, createElement } from './dom';
import type { PagedList } from './pagedList';

const PREFETCH_MARGIN = '1500px';

export interface ListTexts {
  emptyTitle: string;
  emptyText: string;
  failureText: string;
}

export function createSpinner(): HTMLElement {
  return createElement('div', { class: 'spinner', role: 'img', 'aria-label': 'Loading' });
}

/** Follows a list's items. It shows the loading, failed or empty state, and loads the next page. */
export function createListStatus(list: PagedList<PublicItem>, texts: ListTexts): HTMLElement {
  const element = createElement('div', { class: 'list-status', role: 'status' });
  const observer = new IntersectionObserver(
    (entries) => {
      if (entries.at(-1)?.isIntersecting && list.status === 'idle') void list.loadMore();
    },
    { rootMargin: PREFETCH_MARGIN },
  );

  function createContent(): Node[] {
    if (list.status === 'failed') {
      const retryButton = createButton({ class: 'button' }, () => list.loadMore(), 'Try again');
      return [createElement('p', {}, texts.failureText), retryButton];
    }
    if (list.hasMore) return [createSpinner()];
    if (list.items.length > 0) return [];
    const prints = Array.from({ length: 3 }, () => createElement('i'));
    return [
      createElement('div', { class: 'prints', 'aria-hidden': 'true' }, ...prints),
      createElement('h2', {}, texts.emptyTitle),
      createElement('p', {}, texts.emptyText),
    ];
  }

  function render(): void {
    element.replaceChildren(...createContent());
    // Observing again reports the current intersection, in case the new page did not fill the view.
    observer.disconnect();
    observer.observe(element);
  }

  list.addEventListener('change', render);
  addEventListener('online', () => list.status === 'failed' && list.loadMore());
  render();
  return element;
}

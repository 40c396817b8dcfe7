import type { PublicPhoto } from '@boothline/domain/src/publicAlbum';

import { getMediaUrl } from '../albumApi';
import { createButton, createElement, updateChildren } from '../dom';
import type { TimeFormatter } from '../format';
import type { PagedList } from '../pagedList';
import type { ThumbnailUrls } from './thumbnailUrls';

const OVERSCAN_ROW_COUNT = 3;

interface PhotoGridOptions {
  list: PagedList<PublicPhoto>;
  thumbnailUrls: ThumbnailUrls;
  formatTime: TimeFormatter;
  onOpen(photo: PublicPhoto): void;
}

/** Renders only the rows near the viewport. Padding stands in for the others. */
export class PhotoGrid {
  readonly element = createElement('ul', { class: 'grid photo-grid', 'aria-label': 'Photos' });
  private tiles = new Map<string, HTMLElement>();

  constructor(private readonly options: PhotoGridOptions) {
    const render = (): void => this.render();
    options.list.addEventListener('change', render);
    addEventListener('scroll', render, { passive: true });
    addEventListener('resize', render);
    // Fires when the tab is shown again.
    new IntersectionObserver(render).observe(this.element);
    addEventListener('online', () => {
      for (const [id, tile] of this.tiles) if (tile.matches('.failed')) this.tiles.delete(id);
      render();
    });
  }

  render(): void {
    if (this.element.clientWidth === 0) return;
    const { items, totalCount } = this.options.list;
    const { columnCount, rowHeight, top } = this.measureLayout();
    const rowCount = Math.ceil(items.length / columnCount);
    const clampRow = (row: number): number => Math.min(Math.max(row, 0), rowCount);
    const startRow = clampRow(Math.floor(-top / rowHeight) - OVERSCAN_ROW_COUNT);
    const endRow = clampRow(Math.ceil((innerHeight - top) / rowHeight) + OVERSCAN_ROW_COUNT);

    const startIndex = startRow * columnCount;
    const entries = items.slice(startIndex, endRow * columnCount).map((photo, offset) => {
      const tile = this.tiles.get(photo.id) ?? this.createTile(photo, startIndex + offset);
      tile.setAttribute('aria-posinset', String(startIndex + offset + 1));
      tile.setAttribute('aria-setsize', String(totalCount));
      return [photo.id, tile] as const;
    });
    this.tiles = new Map(entries);
    this.element.style.paddingTop = `${startRow * rowHeight}px`;
    this.element.style.height = `${rowCount * rowHeight}px`;
    updateChildren(this.element, [...this.tiles.values()]);
  }

  /** Returns null unless the photo's row is rendered. */
  getTileButton(photoId: string): HTMLButtonElement | null {
    return this.tiles.get(photoId)?.querySelector('button') ?? null;
  }

  /** Scrolls the photo's tile to the middle of the viewport, unless it is already in view. */
  scrollToPhoto(photoId: string): void {
    const index = this.options.list.items.findIndex(({ id }) => id === photoId);
    if (index < 0) return;
    const { columnCount, rowHeight, top } = this.measureLayout();
    const tileCenter = top + (Math.floor(index / columnCount) + 0.5) * rowHeight;
    if (tileCenter < 0 || tileCenter > innerHeight) scrollBy(0, tileCenter - innerHeight / 2);
    this.render();
  }

  /** The stylesheet chooses the columns and the gap. Tiles are square. */
  private measureLayout(): { columnCount: number; rowHeight: number; top: number } {
    const style = getComputedStyle(this.element);
    const { top, width } = this.element.getBoundingClientRect();
    const columnCount = Number(style.getPropertyValue('--column-count'));
    return { columnCount, rowHeight: (width + parseFloat(style.rowGap)) / columnCount, top };
  }

  private createTile(photo: PublicPhoto, index: number): HTMLElement {
    const { list, thumbnailUrls, formatTime, onOpen } = this.options;
    const image = createElement('img', { alt: '', decoding: 'async' });
    const attributes = { class: 'tile', 'aria-label': `Photo, ${formatTime(photo.time)}` };
    const tile = createElement(
      'li',
      {},
      createButton(attributes, () => onOpen(photo), image),
    );

    const fallbackUrl = getMediaUrl('photos', photo.id, 'thumbnail');
    image.addEventListener('load', () => image.classList.add('loaded'));
    image.addEventListener('error', () => {
      if (image.getAttribute('src') === fallbackUrl) tile.classList.add('failed');
      else image.src = fallbackUrl;
    });
    void thumbnailUrls.getUrl(list.items, index).then((url) => {
      if (tile.isConnected) image.src = url ?? fallbackUrl;
    });
    return tile;
  }
}

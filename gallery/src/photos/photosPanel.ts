import type {
  AlbumSummary,
  InitialAlbumData,
  PublicPhoto,
} from '@boothline/domain/src/publicAlbum';

import { createPageLoader } from '../albumApi';
import { renderCoverPhoto } from '../cover';
import { createButton, createElement, createIcon, getElement } from '../dom';
import { createTimeFormatter, formatCount } from '../format';
import { createListStatus } from '../listStatus';
import { PagedList } from '../pagedList';
import { openLightbox } from './lightbox';
import { PhotoGrid } from './photoGrid';
import { ThumbnailUrls } from './thumbnailUrls';

/** Renders the Photos tab. Call the returned function with each later summary. */
export function mountPhotos({ summary, photos }: InitialAlbumData): (next: AlbumSummary) => void {
  const panel = getElement('photos');
  const formatTime = createTimeFormatter(summary.timeZone);
  const thumbnailUrls = new ThumbnailUrls(createPageLoader<PublicPhoto>('photos'), photos.items);
  const list = new PagedList(thumbnailUrls.loadPage, photos, summary.photoCount);
  const grid: PhotoGrid = new PhotoGrid({
    list,
    thumbnailUrls,
    formatTime,
    onOpen: (photo) => openLightbox({ list, grid, formatTime }, photo),
  });

  const newPhotosLabel = createElement('span');
  const newPhotosButton = createButton(
    { class: 'button primary new-photos', hidden: '' },
    () => getElement('toolbar').scrollIntoView(),
    createIcon('up'),
    newPhotosLabel,
  );
  const status = createListStatus(list, {
    emptyTitle: 'No photos yet',
    emptyText: 'Photos from the booth will appear here as soon as they arrive.',
    failureText: 'We couldn’t load more photos. Check your connection.',
  });
  panel.append(newPhotosButton, grid.element, status);
  grid.render();
  renderCoverPhoto(list.items);
  list.addEventListener('change', () => renderCoverPhoto(list.items));

  let latestSummary = summary;
  let appliedRevision: string | null = summary.revision;

  /** New photos would move the tiles under a visitor who has scrolled, so they wait for the top. */
  function applySummary(): void {
    const { revision, photoCount } = latestSummary;
    if (revision === appliedRevision) return;
    const newCount = photoCount - list.totalCount;
    const isDeferred = newCount > 0 && panel.getBoundingClientRect().top < 0;
    newPhotosButton.hidden = !isDeferred;
    if (isDeferred) {
      newPhotosLabel.textContent = formatCount(newCount, 'new photo');
      return;
    }
    appliedRevision = revision;
    list.refresh(photoCount).catch(() => (appliedRevision = null));
  }

  addEventListener('scroll', () => newPhotosButton.hidden || applySummary(), { passive: true });
  return (next) => {
    latestSummary = next;
    applySummary();
  };
}

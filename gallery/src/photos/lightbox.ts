import type { PublicPhoto } from '@boothline/domain/src/publicAlbum';
import PhotoSwipe, { type PhotoSwipeOptions, type SlideData } from 'photoswipe';

import { checkAvailability, getMediaUrl } from '../albumApi';
import { createButton, createElement, getElement, getIconMarkup } from '../dom';
import { formatNumber, type TimeFormatter } from '../format';
import { addHistoryEntry } from '../overlay';
import { isListedAfter, type PagedList } from '../pagedList';
import type { PhotoGrid } from './photoGrid';

const PREFETCH_DISTANCE = 10;

const OPTIONS: PhotoSwipeOptions = {
  loop: false,
  counter: false,
  bgOpacity: 1,
  wheelToZoom: true,
  returnFocus: false,
  // A large screen has room to keep the photo clear of the controls.
  paddingFn: ({ x, y }) => {
    const margin = x >= 860 && y >= 600 ? 76 : 0;
    return { top: margin, bottom: margin / 2, left: margin, right: margin };
  },
  // Slides have the size of the original but show its preview, so zoom is relative to the screen.
  secondaryZoomLevel: ({ fit }) => fit * 2.5,
  maxZoomLevel: ({ fit }) => fit * 4,
  arrowPrevTitle: 'Previous photo',
  arrowNextTitle: 'Next photo',
  arrowPrevSVG: getIconMarkup('back'),
  arrowNextSVG: getIconMarkup('forward'),
  closeSVG: getIconMarkup('close'),
  zoomSVG: getIconMarkup('search'),
};

interface LightboxContext {
  list: PagedList<PublicPhoto>;
  grid: PhotoGrid;
  formatTime: TimeFormatter;
}

export function openLightbox(
  { list, grid, formatTime }: LightboxContext,
  first: PublicPhoto,
): void {
  // A copy that only grows at its end, so that new photos do not change the slides' indexes.
  const photos = [...list.items];
  const { totalCount } = list;
  const index = photos.findIndex(({ id }) => id === first.id);
  const lightbox = new PhotoSwipe({ ...OPTIONS, index });
  const getPhoto = (photoIndex = lightbox.currIndex): PublicPhoto => photos[photoIndex] ?? first;

  function getSlideData({ id, width, height, time }: PublicPhoto): SlideData {
    const tile = grid.getTileButton(id) ?? undefined;
    return {
      src: getMediaUrl('photos', id, 'preview'),
      msrc: tile?.querySelector<HTMLImageElement>('img.loaded')?.src,
      width,
      height,
      alt: `Photo taken at ${formatTime(time)}`,
      thumbCropped: true,
    };
  }

  function appendLoadedPhotos(): void {
    const previousLength = photos.length;
    photos.push(
      ...list.items.filter((photo) => isListedAfter(photo, getPhoto(previousLength - 1))),
    );
    if (photos.length > previousLength) lightbox.refreshSlideContent(previousLength);
  }

  lightbox.addFilter('numItems', () => photos.length);
  lightbox.addFilter('itemData', (_data, slideIndex) => getSlideData(getPhoto(slideIndex)));
  lightbox.addFilter('thumbEl', (_element, _data, slideIndex) => {
    return grid.getTileButton(getPhoto(slideIndex).id) as HTMLElement;
  });
  lightbox.addFilter('contentErrorElement', (_element, content) => {
    const retry = (): void => lightbox.refreshSlideContent(content.index);
    const message = createElement('p', {}, 'This photo didn’t load.');
    const retryButton = createButton({ class: 'button' }, retry, 'Try again');
    return createElement('div', { class: 'pswp__error-msg' }, message, retryButton);
  });
  lightbox.on('loadError', checkAvailability);

  const caption = createElement('p', { class: 'lightbox-caption', 'aria-live': 'polite' });
  const downloadLink = createElement('a', { class: 'pswp__button', title: 'Download original' });
  downloadLink.innerHTML = getIconMarkup('download');
  lightbox.on('firstUpdate', () => {
    lightbox.element?.setAttribute('aria-label', 'Photo viewer');
    lightbox.element?.setAttribute('aria-modal', 'true');
  });
  lightbox.on('afterInit', () => {
    lightbox.topBar?.prepend(caption);
    lightbox.topBar?.querySelector('.pswp__button--close')?.before(downloadLink);
  });
  lightbox.on('change', () => {
    const { id, time } = getPhoto();
    const position = formatNumber(lightbox.currIndex + 1);
    const count = formatNumber(Math.max(totalCount, photos.length));
    caption.replaceChildren(
      `${position} of ${count} `,
      createElement('small', {}, formatTime(time)),
    );
    downloadLink.href = getMediaUrl('photos', id, 'download');
    if (photos.length - lightbox.currIndex <= PREFETCH_DISTANCE) void list.loadMore();
  });

  // PhotoSwipe ignores `close` during its opening animation.
  const removeHistoryEntry = addHistoryEntry(() => {
    lightbox.on('openingAnimationEnd', () => setTimeout(() => lightbox.close()));
    lightbox.close();
  });
  lightbox.on('close', () => {
    list.removeEventListener('change', appendLoadedPhotos);
    removeHistoryEntry();
    grid.scrollToPhoto(getPhoto().id);
  });
  lightbox.on('destroy', () => {
    getElement('page').inert = false;
    grid.getTileButton(getPhoto().id)?.focus({ preventScroll: true });
  });

  list.addEventListener('change', appendLoadedPhotos);
  getElement('page').inert = true;
  lightbox.init();
}

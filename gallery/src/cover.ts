import type { AlbumSummary, PublicPhoto } from '@boothline/domain/src/publicAlbum';

import { getMediaUrl } from './albumApi';
import { createElement, getElement } from './dom';
import { formatCount, formatDate } from './format';

const LONG_NAME_LENGTH = 32;

export function renderCoverText(summary: AlbumSummary): void {
  const title = getElement('title');
  title.textContent = summary.eventName;
  title.classList.toggle('long', summary.eventName.length > LONG_NAME_LENGTH);

  const details = [formatDate(summary.startsAt, summary.timeZone)];
  if (summary.photoCount > 0) details.push(formatCount(summary.photoCount, 'photo'));
  if (summary.clipCount > 0) details.push(formatCount(summary.clipCount, 'message'));
  getElement('cover-details').textContent = details.join(' · ');
  getElement('live-badge').hidden = !summary.isLive;
}

/** Keeps its photo while that is in `photos`. A landscape one is preferred over a print strip. */
export function renderCoverPhoto(photos: PublicPhoto[]): void {
  const cover = getElement('cover');
  if (photos.some(({ id }) => id === cover.dataset.photoId)) return;
  for (const image of cover.querySelectorAll('img')) image.remove();

  const photo = photos.find(({ width, height }) => width > height) ?? photos[0];
  if (!photo) return;
  cover.dataset.photoId = photo.id;
  const images = [photo.thumbnailUrl, getMediaUrl('photos', photo.id, 'preview')].map((src) => {
    const image = createElement('img', { alt: '', src, fetchpriority: 'high' });
    image.addEventListener('load', () => image.classList.add('loaded'));
    return image;
  });
  cover.prepend(...images);
}

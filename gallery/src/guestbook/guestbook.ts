import type { AlbumSummary, PublicClip } from '@boothline/domain/src/publicAlbum';

import { createPageLoader, getMediaUrl } from '../albumApi';
import { createButton, createElement, createIcon, getElement, updateChildren } from '../dom';
import { createTimeFormatter, formatDuration } from '../format';
import { createListStatus } from '../listStatus';
import { PagedList } from '../pagedList';
import { CLIP_TITLES, createAudioArtwork } from './clipArtwork';
import { openClipPlayer } from './clipPlayer';

/** Shows an early frame while the tile is in view, since phones limit their video decoders. */
function createVideoFrame({ id }: PublicClip): HTMLElement {
  const video = createElement('video', { preload: 'metadata', playsinline: '', tabindex: '-1' });
  new IntersectionObserver((entries) => {
    if (entries.at(-1)?.isIntersecting) video.src = `${getMediaUrl('clips', id, 'original')}#t=0.5`;
    else video.removeAttribute('src');
    video.load();
  }).observe(video);
  return video;
}

function createClipTile(clip: PublicClip, time: string): HTMLElement {
  const title = CLIP_TITLES[clip.kind];
  const duration = formatDuration(clip.durationSec);
  const button = createButton(
    { class: 'tile clip-tile', 'aria-label': `${title}, ${time}, ${duration}` },
    () => openClipPlayer(clip, time),
    clip.kind === 'video' ? createVideoFrame(clip) : createAudioArtwork(),
    createElement(
      'span',
      { class: 'clip-caption' },
      createElement('span', { class: 'clip-play' }, createIcon('play')),
      createElement('span', {}, title, createElement('small', {}, `${time} · ${duration}`)),
    ),
  );
  return createElement('li', {}, button);
}

/** Renders the Guestbook tab. Call the returned function with each later summary. */
export function mountGuestbook({
  clipCount,
  revision,
  timeZone,
}: AlbumSummary): (next: AlbumSummary) => void {
  const formatTime = createTimeFormatter(timeZone);
  // The status element requests the first page when the tab is shown.
  const firstPage = { items: [], hasMore: true };
  const list = new PagedList(createPageLoader<PublicClip>('clips'), firstPage, clipCount);
  const grid = createElement('ul', { class: 'grid', 'aria-label': 'Guestbook' });
  let tiles = new Map<string, HTMLElement>();

  list.addEventListener('change', () => {
    const getTile = (clip: PublicClip): HTMLElement =>
      tiles.get(clip.id) ?? createClipTile(clip, formatTime(clip.time));
    tiles = new Map(list.items.map((clip) => [clip.id, getTile(clip)]));
    updateChildren(grid, [...tiles.values()]);
  });
  const status = createListStatus(list, {
    emptyTitle: 'No messages yet',
    emptyText: 'Messages that guests record at the booth will appear here.',
    failureText: 'We couldn’t load the messages. Check your connection.',
  });
  getElement('clips').append(grid, status);

  let appliedRevision = revision;
  return (next) => {
    const isShownOutdated = list.items.length > 0 && next.revision !== appliedRevision;
    if (!isShownOutdated && next.clipCount === list.totalCount) return;
    // After a failure both conditions are unchanged, so the next summary repeats the refresh.
    list.refresh(next.clipCount).then(
      () => (appliedRevision = next.revision),
      () => undefined,
    );
  };
}

import type { PublicClip } from '@boothline/domain/src/publicAlbum';

import { checkAvailability, getMediaUrl } from '../albumApi';
import { createButton, createElement, createIcon } from '../dom';
import { createDialog } from '../overlay';
import { CLIP_TITLES, createAudioArtwork } from './clipArtwork';

/** A second error within this time is not caused by an expired URL. */
const RENEWAL_INTERVAL_MS = 10_000;

export function openClipPlayer(clip: PublicClip, time: string): void {
  const player = createElement(clip.kind, { controls: '', playsinline: '' });
  const failure = createElement(
    'div',
    { class: 'player-failure', role: 'alert', hidden: '' },
    createElement('p', {}, 'This message didn’t play. Try again, or download it.'),
    createButton({ class: 'button' }, loadClip, 'Try again'),
  );
  const stage = createElement('div', { class: `player-stage ${clip.kind}` }, player, failure);
  if (clip.kind === 'audio') stage.prepend(createAudioArtwork());
  const downloadLink = createElement(
    'a',
    { class: 'button', href: getMediaUrl('clips', clip.id, 'download') },
    createIcon('download'),
    'Download',
  );
  const dialog = createDialog('player', `${CLIP_TITLES[clip.kind]} · ${time}`, stage, downloadLink);

  let resumeTimeSec = 0;
  let renewedAt = 0;

  /** The query defeats the media cache, which would reuse the redirect's expired target. */
  function loadClip(): void {
    failure.hidden = true;
    resumeTimeSec = player.currentTime || resumeTimeSec;
    player.src = `${getMediaUrl('clips', clip.id, 'original')}?requestedAt=${Date.now()}`;
    player.currentTime = resumeTimeSec;
    // If the browser refuses to start, its controls show a play button.
    player.play().catch(() => undefined);
  }

  player.addEventListener('error', () => {
    if (Date.now() - renewedAt > RENEWAL_INTERVAL_MS) {
      renewedAt = Date.now();
      loadClip();
    } else {
      failure.hidden = false;
      void checkAvailability();
    }
  });
  dialog.element.addEventListener('close', () => {
    player.removeAttribute('src');
    player.load();
    dialog.element.remove();
  });
  dialog.open();
  loadClip();
}

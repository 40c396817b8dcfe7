import type { PublicClip } from '@boothline/domain/src/publicAlbum';

import { createElement } from '../dom';

const BAR_COUNT = 11;

export const CLIP_TITLES: Record<PublicClip['kind'], string> = {
  audio: 'Voice message',
  video: 'Video message',
};

/** A decoration. Its bars do not depict the recording. */
export function createAudioArtwork(): HTMLElement {
  const bars = Array.from({ length: BAR_COUNT }, () => createElement('i'));
  return createElement('span', { class: 'audio-artwork', 'aria-hidden': 'true' }, ...bars);
}

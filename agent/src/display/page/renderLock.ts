import { getElement, setText, setVisible } from '../../setup/page/dom';
import type { LockView } from '../displayProtocol';
import { renderImage } from './renderImage';

const LONG_TITLE_LENGTH = 32;

export async function renderLock({ imageUrl, nextEvent }: LockView): Promise<void> {
  const title = nextEvent?.name ?? 'The booth is closed';
  setText('lock-title', title);
  getElement('lock-title').classList.toggle('long', title.length > LONG_TITLE_LENGTH);
  setText('lock-detail', nextEvent ? `The booth opens at ${nextEvent.opensAt}` : 'See you soon');
  const hasImage = await renderImage('lock-image', imageUrl);
  // The operator's image is left uncovered unless there is an opening time to announce.
  setVisible('lock-caption', nextEvent !== null || !hasImage);
}

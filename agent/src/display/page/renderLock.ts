import { setText, setVisible } from '../../setup/page/dom';
import type { LockView } from '../displayProtocol';
import { renderImage } from './renderImage';

export async function renderLock({ imageUrl, nextEvent }: LockView): Promise<void> {
  setText('lock-title', nextEvent?.name ?? 'The booth is closed');
  setText('lock-detail', nextEvent ? `The booth opens at ${nextEvent.opensAt}` : 'See you soon');
  const hasImage = await renderImage('lock-image', imageUrl);
  // The operator's image is left uncovered unless there is an opening time to announce.
  setVisible('lock-caption', nextEvent !== null || !hasImage);
}

import type { ActivityEvent } from '../../activity/boothActivity';
import type { LocalApiStatus } from '../setupProtocol';
import { getElement, renderBadge, setText, setVisible } from './dom';

const COPIED_DURATION_MS = 2000;

function describeEvent(event: ActivityEvent): string {
  if (event.type === 'print') return event.copies === 1 ? '1 print' : `${event.copies} prints`;
  return event.type === 'view' ? 'session started' : 'session finished';
}

export function renderLocalApi({
  baseUrl,
  triggerUrl,
  isPortTemporary,
  lastEvent,
}: LocalApiStatus): void {
  setText('trigger-url', triggerUrl);
  setText('base-url', baseUrl);
  setVisible('port-warning', isPortTemporary);
  renderBadge(
    'last-event',
    lastEvent ? [`Last: ${describeEvent(lastEvent)}`, 'success'] : ['Nothing yet', 'neutral'],
  );
}

/** Each button copies the text of the element that its `data-copy` names. */
export function connectCopyButtons(): void {
  for (const button of document.querySelectorAll<HTMLElement>('[data-copy]')) {
    button.addEventListener('click', async () => {
      await navigator.clipboard.writeText(getElement(button.dataset.copy ?? '').innerText);
      button.textContent = 'Copied';
      setTimeout(() => (button.textContent = 'Copy'), COPIED_DURATION_MS);
    });
  }
}

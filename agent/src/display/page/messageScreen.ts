import { getElement, setText } from '../../setup/page/dom';
import type { MessageView } from '../displayProtocol';
import { fitText } from './fitText';
import { postToAgent } from './postToAgent';
import { renderImage } from './renderImage';

/** Tolerates rounding. The guest bar is far smaller. */
const FULL_SCREEN_MIN_RATIO = 0.5;

let currentId: string | null = null;
let paintedId: string | null = null;
let reportedId: string | null = null;

/** The content arrives before the window has grown from the guest bar or left the hidden mode. */
function canBeSeen(): boolean {
  return !document.hidden && innerHeight >= screen.height * FULL_SCREEN_MIN_RATIO;
}

/** The second callback runs only after the frame of the first has been painted. */
async function waitForPaint(): Promise<void> {
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
}

/** `message` is null on other screens. Call again when the window's size or visibility changes. */
export async function renderMessage(message: MessageView | null): Promise<void> {
  currentId = message?.id ?? null;
  if (!message) return;
  const { id, text, backgroundColor, textColor, imageUrl } = message;
  const fitMessage = (): void => fitText(getElement('message-text'), getElement('message-box'));
  Object.assign(getElement('message').style, { backgroundColor, color: textColor });
  setText('message-text', text);
  const imageRendering = renderImage('message-image', imageUrl);
  fitMessage();
  await Promise.all([imageRendering, document.fonts.ready]);
  fitMessage();

  if (!canBeSeen()) return;
  await waitForPaint();
  if (id !== currentId || id === reportedId || !canBeSeen()) return;
  paintedId = id;
  reportedId = id;
  // The next render repeats a report that failed.
  if (!(await postToAgent('message-shown', { id }))) reportedId = null;
}

function dismissMessage(): void {
  if (currentId !== null && currentId === paintedId) {
    void postToAgent('dismiss-message', { id: currentId });
  }
}

export function connectMessageScreen(): void {
  getElement('message').addEventListener('click', dismissMessage);
  addEventListener('keydown', ({ key }) => {
    if (['Enter', 'Escape', ' '].includes(key)) dismissMessage();
  });
}

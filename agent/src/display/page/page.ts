import { setText, setVisible } from '../../setup/page/dom';
import type { DisplayView } from '../displayProtocol';
import { reportCaptureDevices } from './guestbook/captureDevices';
import { connectGuestbook, updateGuestbook } from './guestbook/guestbookScreen';
import { connectMessageScreen, renderMessage } from './messageScreen';
import { connectPinPad, updatePinPad } from './pinPad';
import { postToAgent } from './postToAgent';
import { renderLock } from './renderLock';

/** Their default actions are the browser's menus, shortcuts, zoom and history navigation. */
const BLOCKED_EVENTS = [
  'contextmenu',
  'keydown',
  'wheel',
  'auxclick',
  'mouseup',
  'dragover',
  'drop',
];

let view: DisplayView | null = null;

function renderCurrentMessage(): void {
  void renderMessage(view?.screen === 'message' ? view.message : null);
}

function showView(newView: DisplayView): void {
  view = newView;
  for (const { id } of document.querySelectorAll('.screen')) setVisible(id, id === view.screen);
  for (const button of document.querySelectorAll<HTMLElement>('.pad-button')) {
    button.hidden = button.dataset.pin !== view.offeredPin;
  }
  setVisible('open-guestbook', Boolean(view.guestbook));
  setVisible('counter', view.counter !== null);
  setText('counter-value', view.counter?.value.toLocaleString() ?? '');
  setText('counter-label', view.counter?.label ?? '');
  if (view.lock) void renderLock(view.lock);
  renderCurrentMessage();
  updatePinPad(view);
  updateGuestbook(view);
}

function reportScreenSize(): void {
  void postToAgent('screen-size', {
    width: Math.round(screen.width * devicePixelRatio),
    height: Math.round(screen.height * devicePixelRatio),
  });
}

for (const type of BLOCKED_EVENTS) {
  addEventListener(type, (event) => event.preventDefault(), { passive: false });
}
connectMessageScreen();
connectPinPad();
connectGuestbook();
navigator.mediaDevices.addEventListener('devicechange', reportCaptureDevices);
addEventListener('resize', renderCurrentMessage);
document.addEventListener('visibilitychange', renderCurrentMessage);
// Chromium's `Screen` is an `EventTarget`, which TypeScript's DOM library does not declare.
(screen as Screen & EventTarget).addEventListener('change', reportScreenSize);

const views = new EventSource('/api/views');
views.addEventListener('open', reportScreenSize);
views.addEventListener('open', reportCaptureDevices);
views.addEventListener('message', ({ data }) => showView(JSON.parse(data)));

import { PIN_MAX_LENGTH, PIN_MIN_LENGTH, SECOND_MS } from '@boothline/domain';

import { getElement } from '../../setup/page/dom';
import { PAD_IDLE_TIMEOUT_MS, type DisplayView, type PinResponse } from '../displayProtocol';
import { postToAgent } from './postToAgent';
import { renderPinPad, type PadState } from './renderPinPad';

const TICK_INTERVAL_MS = SECOND_MS / 4;

/** Times are from `performance.now()`. */
interface OpenPad extends PadState {
  view: DisplayView;
  viewReceivedAt: number;
  lastInputAt: number;
}

let openPad: OpenPad | null = null;

function render(): void {
  if (openPad) renderPinPad(openPad, openPad.view, performance.now() - openPad.viewReceivedAt);
}

function closePad(): void {
  void postToAgent('pad', { isOpen: false });
}

async function submitPin(pad: OpenPad): Promise<void> {
  pad.outcome = 'pending';
  const response = await postToAgent('pin', { pin: pad.digits });
  pad.outcome = response ? ((await response.json()) as PinResponse).outcome : 'failed';
  pad.digits = '';
  render();
}

/** `key` is a `KeyboardEvent.key`, or the equal `value` of a button. */
function pressKey(key: string): void {
  if (!openPad) return;
  openPad.lastInputAt = performance.now();
  if (key === 'Escape') return closePad();
  const { digits, outcome } = openPad;
  const isLockedOut = getElement<HTMLFieldSetElement>('keypad').disabled;
  if (isLockedOut || outcome === 'pending' || outcome === 'staff') return;

  if (key === 'Enter' && digits.length >= PIN_MIN_LENGTH) void submitPin(openPad);
  else if (key === 'Backspace') openPad.digits = digits.slice(0, -1);
  else if (/^\d$/.test(key)) {
    openPad.digits = (digits + key).slice(0, PIN_MAX_LENGTH);
    openPad.outcome = null;
  }
  render();
}

function handleTick(): void {
  if (openPad && performance.now() - openPad.lastInputAt >= PAD_IDLE_TIMEOUT_MS) closePad();
  render();
}

/** A closed pad forgets its digits and its outcome. */
export function updatePinPad(view: DisplayView): void {
  const now = performance.now();
  const pad = openPad ?? { digits: '', outcome: null, lastInputAt: now };
  openPad = view.screen === 'pinPad' ? Object.assign(pad, { view, viewReceivedAt: now }) : null;
  render();
}

export function connectPinPad(): void {
  for (const button of document.querySelectorAll('.pad-button')) {
    button.addEventListener('click', () => postToAgent('pad', { isOpen: true }));
  }
  for (const button of getElement('keypad').querySelectorAll('button')) {
    button.addEventListener('click', () => pressKey(button.value));
  }
  getElement('cancel-pin').addEventListener('click', closePad);
  getElement('close-staff-menu').addEventListener('click', closePad);
  getElement('open-setup').addEventListener('click', () => postToAgent('open-setup'));
  addEventListener('keydown', ({ key, repeat }) => repeat || pressKey(key));
  setInterval(handleTick, TICK_INTERVAL_MS);
}

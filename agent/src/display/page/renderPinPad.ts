import { MINUTE_MS, PIN_MIN_LENGTH } from '@boothline/domain';

import { getElement, setText, setVisible } from '../../setup/page/dom';
import type { DisplayView, PinResponse } from '../displayProtocol';
import { formatCountdown } from './formatCountdown';

export interface PadState {
  digits: string;
  /** The result of the last submission, until the next digit. `failed` means no response. */
  outcome: PinResponse['outcome'] | 'pending' | 'failed' | null;
}

const ERROR_TEXTS: Partial<Record<NonNullable<PadState['outcome']>, string>> = {
  wrong: 'Wrong PIN. Try again.',
  shutdownFailed: "The booth couldn't shut down.\nPlease call the booth company.",
  failed: "That didn't work. Try again.",
};

function getErrorText({ outcome }: PadState, lockoutRemainingMs: number): string | undefined {
  if (lockoutRemainingMs > 0) {
    return `Too many wrong PINs.\nTry again in ${formatCountdown(lockoutRemainingMs)}.`;
  }
  return outcome ? ERROR_TEXTS[outcome] : undefined;
}

function getUnlockText(unlockRemainingMs: number): string {
  const minuteCount = Math.ceil(unlockRemainingMs / MINUTE_MS);
  return minuteCount > 0 ? `It stays unlocked for ${minuteCount} min.` : '';
}

function renderDots(digitCount: number): void {
  const dots = Array.from({ length: Math.max(digitCount, PIN_MIN_LENGTH) }, (_, index) =>
    Object.assign(document.createElement('i'), { className: index < digitCount ? 'filled' : '' }),
  );
  getElement('pin-dots').replaceChildren(...dots);
  getElement('pin-dots').ariaLabel = `Digits entered: ${digitCount}`;
}

/** `viewAgeMs` is the time since `view` arrived. */
export function renderPinPad(state: PadState, view: DisplayView, viewAgeMs: number): void {
  const lockoutRemainingMs = view.lockoutRemainingMs - viewAgeMs;
  const errorText = getErrorText(state, lockoutRemainingMs);
  const isShutdown = view.offeredPin === 'shutdown';
  const instruction = isShutdown ? 'Enter the PIN you were given.' : 'Enter the staff PIN.';

  setVisible('pin-entry', state.outcome !== 'staff');
  setVisible('staff-menu', state.outcome === 'staff');
  setText('unlock-detail', getUnlockText(view.unlockRemainingMs - viewAgeMs));
  setText('pin-title', isShutdown ? 'Shut down' : 'Staff only');
  setText('pin-status', errorText ?? instruction);
  getElement('pin-status').classList.toggle('error', errorText !== undefined);
  getElement<HTMLFieldSetElement>('keypad').disabled = lockoutRemainingMs > 0;
  getElement<HTMLButtonElement>('submit-pin').disabled = state.digits.length < PIN_MIN_LENGTH;
  renderDots(state.digits.length);
}

import { SECOND_MS, type PinKind } from '@boothline/domain';

import type { GuestbookSettings } from '../guestbook/guestbookSettings';
import type { PinOutcome } from './displayModel';

export const PAD_IDLE_TIMEOUT_MS = 30 * SECOND_MS;

export interface LockView {
  imageUrl: string | null;
  /** `opensAt` is `HH:mm` in the event's time zone. */
  nextEvent: { name: string; opensAt: string } | null;
}

export interface MessageView {
  id: string;
  text: string;
  backgroundColor: string;
  textColor: string;
  imageUrl: string | null;
}

export type DisplayScreen =
  'none' | 'guestBar' | 'lock' | 'message' | 'guestbook' | 'pinPad' | 'shuttingDown';

/** A screen that a tap opens above the model's content. */
export type DisplayOverlay = 'pinPad' | 'guestbook';

/** The data of each server-sent event of `GET /api/views`. */
export interface DisplayView {
  screen: DisplayScreen;
  lock: LockView | null;
  message: MessageView | null;
  counter: { value: number; label: string } | null;
  /** Null while no new recording may start. An open recorder stays open until the page closes it. */
  guestbook: GuestbookSettings | null;
  /** What the button that opens the pad offers. The pad accepts both PINs either way. */
  offeredPin: PinKind | null;
  lockoutRemainingMs: number;
  unlockRemainingMs: number;
}

/** The response of `POST /api/pin`. The page never learns the setup page's URL. */
export interface PinResponse {
  outcome: PinOutcome['type'];
}

import type { Readable } from 'node:stream';

import type { ClipContentType, Clock, ScreenSize } from '@boothline/domain';

import type { ChangeSource } from '../changeEmitter';
import type { CaptureDevices, GuestbookSettings } from '../guestbook/guestbookSettings';

export interface DisplayLock {
  /** Null unless `readImage` has the bytes. */
  imageKey: string | null;
  /** The next event, however far ahead. The display decides whether guests see it. */
  nextEvent: { name: string; startsAt: number; timeZone: string } | null;
}

export interface DisplayMessage {
  id: string;
  text: string;
  bgColor: string;
  /** Null unless `readImage` has the bytes. */
  imageKey: string | null;
}

/** Times are milliseconds since the Unix epoch, on the clock of `DisplayModel.now()`. */
export interface DisplayContent {
  /** Null while the booth is unlocked. */
  lock: DisplayLock | null;
  /** Covers the lock. An open PIN pad or recorder covers it and delays `reportMessageShown`. */
  message: DisplayMessage | null;
  /** Null while the counter is hidden or unknown. */
  counter: { value: number; label: string } | null;
  /** Null unless the guestbook is on and a clip recorded now would reach an album. */
  guestbook: GuestbookSettings | null;
  isShutdownPinEnabled: boolean;
  isStaffPinEnabled: boolean;
  /** The end of the lockout that follows too many wrong PINs. */
  pinLockoutEndsAt: number | null;
  isShuttingDown: boolean;
  /** The end of a timed unlock. */
  unlockedUntil: number | null;
}

/** `lockedOut` also answers the wrong PIN that starts a lockout. */
export type PinOutcome =
  | { type: 'wrong' | 'lockedOut' | 'shuttingDown' | 'shutdownFailed' }
  | { type: 'staff'; setupUrl: string };

export interface DisplayClip {
  content: Readable;
  contentType: ClipContentType;
  durationSec: number;
  /** The time since the recording began. */
  ageMs: number;
}

/** What the booth display shows, and what it reports. `onChange` follows each change of content. */
export interface DisplayModel extends ChangeSource, Clock {
  getContent(): DisplayContent;
  /** Returns the JPEG bytes of an `imageKey` in the content, or null if they are not cached. */
  readImage(imageKey: string): Promise<Uint8Array | null>;
  /** The message has been painted on the full screen. May repeat, and may name an ended message. */
  reportMessageShown(id: string): void | Promise<void>;
  /** A guest tapped the message. May repeat, and may name an ended message. */
  dismissMessage(id: string): void | Promise<void>;
  /** Checks 4 to 6 digits against both PINs, and acts on a match. */
  submitPin(pin: string): Promise<PinOutcome>;
  /** Called with physical pixels when the page loads and when the screen changes. */
  reportScreenSize(size: ScreenSize): void | Promise<void>;
  /** Called when the page loads and when a device is plugged in or out. */
  reportCaptureDevices(devices: CaptureDevices): void;
  /** Resolves once the clip is on disk and queued for upload. */
  saveClip(clip: DisplayClip): Promise<void>;
}

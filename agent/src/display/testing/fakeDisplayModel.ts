import { buffer } from 'node:stream/consumers';

import type { ScreenSize } from '@boothline/domain';

import { ChangeEmitter } from '../../changeEmitter';
import type { CaptureDevices, GuestbookSettings } from '../../guestbook/guestbookSettings';
import type {
  DisplayClip,
  DisplayContent,
  DisplayMessage,
  DisplayModel,
  PinOutcome,
} from '../displayModel';

/** 16:00 in London. */
export const NOW = Date.parse('2027-06-12T15:00:00Z');

export const EMPTY_CONTENT: DisplayContent = {
  lock: null,
  message: null,
  counter: null,
  guestbook: null,
  isShutdownPinEnabled: false,
  isStaffPinEnabled: false,
  pinLockoutEndsAt: null,
  isShuttingDown: false,
  unlockedUntil: null,
};
export const PLAIN_LOCK = { imageKey: null, nextEvent: null };
export const COUNTER = { value: 128, label: 'Prints tonight' };
export const GUESTBOOK: GuestbookSettings = {
  isEnabled: true,
  cameraLabel: '',
  microphoneLabel: '',
  timeLimitSec: 30,
};
export const NEXT_EVENT = {
  name: 'Garden Wedding',
  startsAt: Date.parse('2027-06-12T17:00:00Z'),
  timeZone: 'Europe/London',
};
export const MESSAGE: DisplayMessage = {
  id: 'message-1',
  text: 'Cake cutting on the terrace in 5 minutes!',
  bgColor: '#6d28d9',
  imageKey: null,
};

/** Shows what a test sets, and records what the display reports. */
export class FakeDisplayModel extends ChangeEmitter implements DisplayModel {
  readonly images = new Map<string, Uint8Array>();
  readonly shownIds: string[] = [];
  readonly submittedPins: string[] = [];
  readonly clips: (Omit<DisplayClip, 'content'> & { bytes: Buffer })[] = [];
  captureDevices: CaptureDevices | null = null;
  saveError: Error | null = null;
  screenSize: ScreenSize | null = null;
  pinOutcome: PinOutcome = { type: 'wrong' };
  private content = EMPTY_CONTENT;

  update(changes: Partial<DisplayContent>) {
    this.content = { ...this.content, ...changes };
    this.emitChange();
  }

  now() {
    return NOW;
  }

  getContent() {
    return this.content;
  }

  async readImage(imageKey: string) {
    return this.images.get(imageKey) ?? null;
  }

  reportMessageShown(id: string) {
    this.shownIds.push(id);
  }

  dismissMessage(id: string) {
    if (id === this.content.message?.id) this.update({ message: null });
  }

  async submitPin(pin: string) {
    this.submittedPins.push(pin);
    return this.pinOutcome;
  }

  reportScreenSize(size: ScreenSize) {
    this.screenSize = size;
  }

  reportCaptureDevices(devices: CaptureDevices) {
    this.captureDevices = devices;
  }

  async saveClip({ content, ...details }: DisplayClip) {
    const bytes = await buffer(content);
    if (this.saveError) throw this.saveError;
    this.clips.push({ ...details, bytes });
  }
}

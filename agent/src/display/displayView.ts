import { getReadableTextColor, HOUR_MS, type PinKind } from '@boothline/domain';

import type { DisplayContent, DisplayLock, DisplayMessage } from './displayModel';
import type {
  DisplayOverlay,
  DisplayScreen,
  DisplayView,
  LockView,
  MessageView,
} from './displayProtocol';
import type { DisplayMode } from './displayWindow';

/** An event further ahead may be another customer's, so guests do not see its name. */
export const NEXT_EVENT_NOTICE_MS = 12 * HOUR_MS;

const COUNTER_ASPECT_RATIO = 2.5;
const GUESTBOOK_ASPECT_RATIO = 3;
const BUTTON_ASPECT_RATIO = 1;

function getImageUrl(imageKey: string | null): string | null {
  return imageKey && `/api/images/${encodeURIComponent(imageKey)}`;
}

function getLockView({ imageKey, nextEvent }: DisplayLock, now: number): LockView {
  const imageUrl = getImageUrl(imageKey);
  if (!nextEvent || nextEvent.startsAt - now > NEXT_EVENT_NOTICE_MS) {
    return { imageUrl, nextEvent: null };
  }
  const { name, startsAt, timeZone } = nextEvent;
  const opensAt = new Date(startsAt).toLocaleTimeString('en-GB', { timeStyle: 'short', timeZone });
  return { imageUrl, nextEvent: { name, opensAt } };
}

function getMessageView({ id, text, bgColor, imageKey }: DisplayMessage): MessageView {
  const textColor = getReadableTextColor(bgColor);
  return { id, text, backgroundColor: bgColor, textColor, imageUrl: getImageUrl(imageKey) };
}

function getOfferedPin(content: DisplayContent): PinKind | null {
  if (content.isShutdownPinEnabled) return 'shutdown';
  return content.isStaffPinEnabled ? 'staff' : null;
}

function getScreen(content: DisplayContent, overlay: DisplayOverlay | null): DisplayScreen {
  const hasPin = getOfferedPin(content) !== null;
  if (content.isShuttingDown) return 'shuttingDown';
  if (overlay === 'pinPad' && hasPin) return 'pinPad';
  if (overlay === 'guestbook') return 'guestbook';
  if (content.message) return 'message';
  if (content.lock) return 'lock';
  return content.counter || content.guestbook || hasPin ? 'guestBar' : 'none';
}

export function getDisplayView(
  content: DisplayContent,
  overlay: DisplayOverlay | null,
  now: number,
): DisplayView {
  const getRemainingMs = (endsAt: number | null): number => Math.max(0, (endsAt ?? now) - now);
  return {
    screen: getScreen(content, overlay),
    lock: content.lock && getLockView(content.lock, now),
    message: content.message && getMessageView(content.message),
    counter: content.counter,
    guestbook: content.lock ? null : content.guestbook,
    offeredPin: getOfferedPin(content),
    lockoutRemainingMs: getRemainingMs(content.pinLockoutEndsAt),
    unlockRemainingMs: getRemainingMs(content.unlockedUntil),
  };
}

export function getDisplayMode({ screen }: DisplayView): DisplayMode {
  if (screen === 'none') return 'hidden';
  return screen === 'guestBar' ? 'guestBar' : 'fullScreen';
}

export function getBarAspectRatio({ counter, guestbook, offeredPin }: DisplayView): number {
  const aspectRatio =
    (counter ? COUNTER_ASPECT_RATIO : 0) +
    (guestbook ? GUESTBOOK_ASPECT_RATIO : 0) +
    (offeredPin ? BUTTON_ASPECT_RATIO : 0);
  return Math.max(aspectRatio, BUTTON_ASPECT_RATIO);
}

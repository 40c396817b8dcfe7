import { expect, test } from 'vitest';

import type { DisplayContent } from './displayModel';
import type { DisplayOverlay } from './displayProtocol';
import { getDisplayMode, getDisplayView, NEXT_EVENT_NOTICE_MS } from './displayView';
import {
  COUNTER,
  EMPTY_CONTENT,
  GUESTBOOK,
  MESSAGE,
  NEXT_EVENT,
  NOW,
  PLAIN_LOCK,
} from './testing/fakeDisplayModel';

const getView = (
  content: Partial<DisplayContent>,
  overlay: DisplayOverlay | null = null,
  now = NOW,
) => getDisplayView({ ...EMPTY_CONTENT, ...content }, overlay, now);

test.each([
  [{}, 'none', 'hidden'],
  [{ counter: COUNTER }, 'guestBar', 'guestBar'],
  [{ isShutdownPinEnabled: true }, 'guestBar', 'guestBar'],
  [{ isStaffPinEnabled: true }, 'guestBar', 'guestBar'],
  [{ guestbook: GUESTBOOK }, 'guestBar', 'guestBar'],
  [{ counter: COUNTER, lock: PLAIN_LOCK }, 'lock', 'fullScreen'],
  [{ lock: PLAIN_LOCK, message: MESSAGE }, 'message', 'fullScreen'],
  [{ message: MESSAGE, isShuttingDown: true }, 'shuttingDown', 'fullScreen'],
])('shows %j as %s in mode %s', (content, expectedScreen, expectedMode) => {
  const view = getView(content);
  expect([view.screen, getDisplayMode(view)]).toEqual([expectedScreen, expectedMode]);
});

test('keeps an open pad above a message', () => {
  expect(getView({ message: MESSAGE, isStaffPinEnabled: true }, 'pinPad').screen).toBe('pinPad');
});

test('keeps an open recorder above a lock and a message, and offers no new recording', () => {
  const view = getView({ guestbook: GUESTBOOK, lock: PLAIN_LOCK, message: MESSAGE }, 'guestbook');
  expect(view).toMatchObject({ screen: 'guestbook', guestbook: null });
});

test('shows no pad while both PINs are off', () => {
  expect(getView({}, 'pinPad').screen).toBe('none');
});

test("gives the opening time in the event's time zone", () => {
  const nextEvent = { ...NEXT_EVENT, timeZone: 'Asia/Bangkok' };
  expect(getView({ lock: { imageKey: null, nextEvent } }).lock?.nextEvent?.opensAt).toBe('00:00');
});

test('withholds the next event until it is within the notice period', () => {
  const getNextEvent = (now: number) =>
    getView({ lock: { imageKey: null, nextEvent: NEXT_EVENT } }, null, now).lock?.nextEvent;
  const noticeStartsAt = NEXT_EVENT.startsAt - NEXT_EVENT_NOTICE_MS;
  expect(getNextEvent(noticeStartsAt - 1)).toBeNull();
  expect(getNextEvent(noticeStartsAt)).toEqual({ name: 'Garden Wedding', opensAt: '18:00' });
});

import { expect, test } from 'vitest';

import type { DisplayContent } from './displayModel';
import { getDisplayMode, getDisplayView, NEXT_EVENT_NOTICE_MS } from './displayView';
import {
  COUNTER,
  EMPTY_CONTENT,
  MESSAGE,
  NEXT_EVENT,
  NOW,
  PLAIN_LOCK,
} from './testing/fakeDisplayModel';

const getView = (content: Partial<DisplayContent>, isPadOpen = false, now = NOW) =>
  getDisplayView({ ...EMPTY_CONTENT, ...content }, isPadOpen, now);

test.each([
  [{}, 'none', 'hidden'],
  [{ counter: COUNTER }, 'guestBar', 'guestBar'],
  [{ isShutdownPinEnabled: true }, 'guestBar', 'guestBar'],
  [{ isStaffPinEnabled: true }, 'guestBar', 'guestBar'],
  [{ counter: COUNTER, lock: PLAIN_LOCK }, 'lock', 'fullScreen'],
  [{ lock: PLAIN_LOCK, message: MESSAGE }, 'message', 'fullScreen'],
  [{ message: MESSAGE, isShuttingDown: true }, 'shuttingDown', 'fullScreen'],
])('shows %j as %s in mode %s', (content, expectedScreen, expectedMode) => {
  const view = getView(content);
  expect([view.screen, getDisplayMode(view)]).toEqual([expectedScreen, expectedMode]);
});

test('keeps an open pad above a message', () => {
  expect(getView({ message: MESSAGE, isStaffPinEnabled: true }, true).screen).toBe('pinPad');
});

test('shows no pad while both PINs are off', () => {
  expect(getView({}, true).screen).toBe('none');
});

test("gives the opening time in the event's time zone", () => {
  const nextEvent = { ...NEXT_EVENT, timeZone: 'Asia/Bangkok' };
  expect(getView({ lock: { imageKey: null, nextEvent } }).lock?.nextEvent?.opensAt).toBe('00:00');
});

test('withholds the next event until it is within the notice period', () => {
  const getNextEvent = (now: number) =>
    getView({ lock: { imageKey: null, nextEvent: NEXT_EVENT } }, false, now).lock?.nextEvent;
  const noticeStartsAt = NEXT_EVENT.startsAt - NEXT_EVENT_NOTICE_MS;
  expect(getNextEvent(noticeStartsAt - 1)).toBeNull();
  expect(getNextEvent(noticeStartsAt)).toEqual({ name: 'Garden Wedding', opensAt: '18:00' });
});

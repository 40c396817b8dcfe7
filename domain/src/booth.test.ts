import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  BOOTH_NAME_MAX_LENGTH,
  boothNameSchema,
  getBoothStatus,
  isBoothOnline,
  isOnlineStatus,
  OFFLINE_TIMEOUT_MS,
} from './booth';

const times = fc.integer({ min: 0, max: 4e12 });
const booths = fc.record({
  state: fc.constantFrom('idle', 'running', 'locked', 'stopped'),
  online: fc.boolean(),
  lastSeenAt: times,
  restartDeadline: fc.option(times),
});

test('a booth is online until exactly the timeout, unless flagged offline', () => {
  fc.assert(
    fc.property(booths, (booth) => {
      const timeoutAt = booth.lastSeenAt + OFFLINE_TIMEOUT_MS;
      expect(isBoothOnline(booth, timeoutAt - 1)).toBe(booth.online);
      expect(isBoothOnline(booth, timeoutAt)).toBe(false);
    }),
  );
});

test('an online booth shows its reported state', () => {
  fc.assert(
    fc.property(booths, (booth) => {
      expect(getBoothStatus({ ...booth, online: true }, booth.lastSeenAt)).toBe(booth.state);
    }),
  );
});

test('an absent booth is restarting only before restartDeadline', () => {
  fc.assert(
    fc.property(booths, times, (booth, now) => {
      const getStatus = (restartDeadline) =>
        getBoothStatus({ ...booth, online: false, restartDeadline }, now);
      expect([now + 1, now, null].map(getStatus)).toEqual(['restarting', 'offline', 'offline']);
    }),
  );
});

test('isOnlineStatus agrees with isBoothOnline', () => {
  fc.assert(
    fc.property(booths, times, (booth, now) => {
      expect(isOnlineStatus(getBoothStatus(booth, now))).toBe(isBoothOnline(booth, now));
    }),
  );
});

test('a name becomes its words joined by single spaces', () => {
  const wordLists = fc.array(fc.stringMatching(/^[!-~]{1,10}$/), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(wordLists, fc.stringMatching(/^[ \t\r\n]{1,3}$/), (words, whitespace) => {
      expect(boothNameSchema.parse(['', ...words, ''].join(whitespace))).toBe(words.join(' '));
    }),
  );
});

test.each(['', ' \n', 'x'.repeat(BOOTH_NAME_MAX_LENGTH + 1)])('the name %j is refused', (name) => {
  expect(boothNameSchema.safeParse(name).success).toBe(false);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY_MS, getClockOffset } from './time';

test('the error of a clock offset is at most half the round trip', () => {
  const exchanges = fc.record({
    sentAt: fc.integer({ min: 0, max: 4e12 }),
    trueOffsetMs: fc.integer({ min: -DAY_MS, max: DAY_MS }),
    requestMs: fc.nat(5000),
    responseMs: fc.nat(5000),
  });
  fc.assert(
    fc.property(exchanges, ({ sentAt, trueOffsetMs, requestMs, responseMs }) => {
      const roundTripMs = requestMs + responseMs;
      const serverTime = sentAt + requestMs + trueOffsetMs;
      const offsetMs = getClockOffset(sentAt, sentAt + roundTripMs, serverTime);
      expect(Math.abs(offsetMs - trueOffsetMs)).toBeLessThanOrEqual(Math.ceil(roundTripMs / 2));
    }),
  );
});

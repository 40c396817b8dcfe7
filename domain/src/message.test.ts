import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getMessageStatus, MESSAGE_MAX_LENGTH, messageTextSchema } from './message';

const times = fc.integer({ min: 0, max: 4e12 });

test.each([
  [0, false],
  [1, true],
  [MESSAGE_MAX_LENGTH, true],
  [MESSAGE_MAX_LENGTH + 1, false],
])('a trimmed text of %i characters is accepted: %s', (length, isAccepted) => {
  expect(messageTextSchema.safeParse(` ${'x'.repeat(length)}\n`).success).toBe(isAccepted);
});

test('a sent message is not delivered from exactly expiresAt', () => {
  fc.assert(
    fc.property(times, (expiresAt) => {
      expect(getMessageStatus({ status: 'sent', expiresAt }, expiresAt - 1)).toBe('sent');
      expect(getMessageStatus({ status: 'sent', expiresAt }, expiresAt)).toBe('notDelivered');
    }),
  );
});

test.each(['delivered', 'viewed'] as const)('a %s message never expires', (status) => {
  fc.assert(
    fc.property(times, times, (expiresAt, now) => {
      expect(getMessageStatus({ status, expiresAt }, now)).toBe(status);
    }),
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getCommandStatus, isCommandFinished } from './command';

const times = fc.integer({ min: 0, max: 4e12 });
const deadlines = fc.record({ expiresAt: times, resultDeadline: times });

test.each([
  ['pending', 'expiresAt', 'expired'],
  ['acked', 'resultDeadline', 'failed'],
] as const)('a command is %s until exactly %s, and then %s', (status, field, expectedStatus) => {
  fc.assert(
    fc.property(deadlines, (command) => {
      expect(getCommandStatus({ ...command, status }, command[field] - 1)).toBe(status);
      expect(getCommandStatus({ ...command, status }, command[field])).toBe(expectedStatus);
      expect(isCommandFinished(status)).toBe(false);
    }),
  );
});

test.each(['done', 'failed', 'expired'] as const)('%s is final', (status) => {
  fc.assert(
    fc.property(deadlines, times, (command, now) => {
      expect(getCommandStatus({ ...command, status }, now)).toBe(status);
      expect(isCommandFinished(status)).toBe(true);
    }),
  );
});

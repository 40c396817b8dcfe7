import { describe, expect, test } from 'vitest';

import { getPrinterIssue, hasLostConnection, LOST_CONNECTION_ATTENTION_MS } from './attention';
import { OFFLINE_TIMEOUT_MS } from './booth';

test.each([
  [{}, null],
  [{ paperPct: null, ribbonPct: null }, null],
  [{ ribbonPct: 15 }, 'ribbonLow'],
  [{ paperPct: 15, ribbonPct: 0 }, 'paperLow'],
  [{ paperPct: 0, error: 'Out of paper' }, 'printerError'],
])('the most urgent issue of %j is %s', (fields, expectedIssue) => {
  const printer = { paperPct: 16, ribbonPct: 16, error: null, ...fields };

  expect(getPrinterIssue(printer, 15)).toBe(expectedIssue);
});

describe('hasLostConnection', () => {
  const LOST = { online: false, isConnectionLost: true };
  const RESTARTING = { restartDeadline: OFFLINE_TIMEOUT_MS + 1 };

  test.each([
    ['before the timeout', {}, OFFLINE_TIMEOUT_MS - 1, false],
    ['at the timeout, ahead of the schedule', {}, OFFLINE_TIMEOUT_MS, true],
    ['after an announced shutdown', { online: false }, OFFLINE_TIMEOUT_MS, false],
    ['during a restart', RESTARTING, OFFLINE_TIMEOUT_MS, false],
    ['at the restart deadline', RESTARTING, OFFLINE_TIMEOUT_MS + 1, true],
    ['within the attention period', LOST, LOST_CONNECTION_ATTENTION_MS - 1, true],
    ['after the attention period', LOST, LOST_CONNECTION_ATTENTION_MS, false],
  ])('%s', (_name, fields, now, expected) => {
    const booth = { online: true, isConnectionLost: false, lastSeenAt: 0, restartDeadline: null };

    expect(hasLostConnection({ ...booth, ...fields }, now)).toBe(expected);
  });
});

import { expect, test } from 'vitest';

import { parseCupsPrinter } from './parseCupsPrinter';

test.each([
  [57, '228 native prints remaining on 6x4 (PC) media', 57, 228],
  [57, '228 prints remaining on 6x4 (PC) ribbon', 57, 228],
  [0, '3 native prints remaining on 6x4 (PC) media', 1, 3],
  [-1, '', null, null],
  [-3, 'Unknown remaining prints on 6x4 (PC) media', null, null],
])('reads level %i with message %j', (level, message, paperPct, remainingPrints) => {
  const { report } = parseCupsPrinter({ 'marker-levels': [level], 'marker-message': [message] });
  expect(report).toMatchObject({ paperPct, ribbonPct: paperPct, remainingPrints });
});

test.each([
  [['none'], null],
  [['media-low-report', 'cups-waiting-for-job-completed'], null],
  [['paused'], 'Printing paused'],
  [['paused', 'media-jam-error'], 'Paper jam'],
  [['offline-report'], 'Printer not connected'],
  [['cutter-stuck-error'], 'Cutter stuck error'],
])('words the reasons %j', (reasons, expectedError) => {
  expect(parseCupsPrinter({ 'printer-state-reasons': reasons }).report.error).toBe(expectedError);
});

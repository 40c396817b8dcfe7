import { expect, test } from 'vitest';

import { createSpoolerQueue } from './spoolerQueue';

const IDLE_PRINTER = {
  Name: 'Booth',
  DriverName: 'DS-RX1',
  DetectedErrorState: 0,
  ExtendedPrinterStatus: 3,
  WorkOffline: false,
};

function scanResponse(response: unknown) {
  return createSpoolerQueue({ requestLine: async () => JSON.stringify(response) }).scanPrinters();
}

test('identifies a renamed printer by its driver', async () => {
  expect(await scanResponse({ printers: [IDLE_PRINTER], jobCount: 2 })).toMatchObject({
    printers: [{ name: 'Booth', report: { brand: 'DNP', model: 'DS-RX1', paperPct: null } }],
    jobCount: 2,
  });
});

test.each([
  [{ DetectedErrorState: 3 }, null],
  [{ DetectedErrorState: null, ExtendedPrinterStatus: 4 }, null],
  [{ DetectedErrorState: 4, ExtendedPrinterStatus: 9 }, 'Out of paper'],
  [{ DetectedErrorState: 7 }, 'Cover open'],
  [{ DetectedErrorState: 8 }, 'Paper jam'],
  [{ ExtendedPrinterStatus: 8 }, 'Printing paused'],
  [{ ExtendedPrinterStatus: 9 }, 'Printer error'],
  [{ WorkOffline: true }, 'Printer not connected'],
])('words %j', async (state, expectedError) => {
  const { printers } = await scanResponse({
    printers: [{ ...IDLE_PRINTER, ...state }],
    jobCount: 0,
  });
  expect(printers[0].report.error).toBe(expectedError);
});

test('fails when the script could not read the spooler', async () => {
  await expect(scanResponse(null)).rejects.toThrow();
});

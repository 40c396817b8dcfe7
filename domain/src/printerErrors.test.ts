import { expect, test } from 'vitest';

import { getPrinterErrorText, PRINTER_ERROR_TEXTS } from './printerErrors';

test('a printer without an error has no text', () => {
  expect(getPrinterErrorText({ error: null, errorCode: 'paperJam' })).toBeNull();
});

test("keeps the booth's own words, and takes the advice from the code", () => {
  expect(getPrinterErrorText({ error: 'Jam in tray 2', errorCode: 'paperJam' })).toEqual({
    title: 'Jam in tray 2',
    advice: PRINTER_ERROR_TEXTS.paperJam.advice,
  });
});

test('an error without a code gets general advice', () => {
  expect(getPrinterErrorText({ error: 'Cutter stuck' })).toEqual({
    title: 'Cutter stuck',
    advice: expect.stringContaining('switch it off and on'),
  });
});

import { expect, test } from 'vitest';

import { getOfflineAlertText, getPrinterAlertText } from './alertTexts';
import { PRINTER_ERROR_TEXTS } from './printerErrors';

const getText = (type, fields = {}) =>
  getPrinterAlertText(type, 'Mirror 1', {
    paperPct: 14,
    ribbonPct: 9,
    remainingPrints: 56,
    error: null,
    ...fields,
  });

test.each([
  ['paperLow', 'Mirror 1: paper low', '14% · 56 prints left'],
  ['ribbonLow', 'Mirror 1: ribbon low', '9% · 56 prints left'],
])('%s names the booth and its own level', (type, title, message) => {
  expect(getText(type)).toEqual({ title, message });
});

test.each([
  [{ paperPct: 0, remainingPrints: 0 }, '0% · 0 prints left'],
  [{ remainingPrints: 1 }, '14% · 1 print left'],
  [{ remainingPrints: null }, '14%'],
  [{ isEstimated: true }, '14% · about 56 prints left'],
])('words the level %j', (fields, expectedMessage) => {
  expect(getText('paperLow', fields).message).toBe(expectedMessage);
});

test('an error gives its advice', () => {
  expect(getText('printerError', { error: 'Paper jam', errorCode: 'paperJam' })).toEqual({
    title: 'Mirror 1: paper jam',
    message: PRINTER_ERROR_TEXTS.paperJam.advice,
  });
});

test('an error keeps the case of an acronym', () => {
  expect(getText('printerError', { error: 'USB error' }).title).toBe('Mirror 1: USB error');
});

test('the offline alert names the booth', () => {
  expect(getOfflineAlertText('Mirror 1').title).toBe('Mirror 1 is offline');
});

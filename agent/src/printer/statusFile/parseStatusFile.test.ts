import { printerReportSchema } from '@boothline/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatStatusFile } from '../../../../dev/booths/statusFile';
import { parseStatusFile } from './parseStatusFile';

const CLEAN_FILE = formatStatusFile({});
const parseEntry = (entry: object) => parseStatusFile(Buffer.from(formatStatusFile(entry)))[0];

test('reads a healthy printer', () => {
  expect(parseEntry({}).report).toStrictEqual({
    brand: 'DNP',
    model: 'RX1HS',
    paperPct: 50,
    ribbonPct: 50,
    remainingPrints: 350,
    totalPrints: 12_000,
    error: null,
    serialNumber: 'CB2D00000001',
  });
});

test.each([
  ['CRLF', Buffer.from(CLEAN_FILE.replaceAll('\n', '\r\n'))],
  ['a UTF-8 byte order mark', Buffer.from(`\ufeff${CLEAN_FILE}`)],
  ['a UTF-16 byte order mark', Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le')],
  ['a quoted count', Buffer.from(CLEAN_FILE.replace('350', '"350"'))],
])('reads a file with %s like a clean one', (_name, bytes) => {
  expect(parseStatusFile(bytes)).toEqual([parseEntry({})]);
});

test('refuses every truncation of a file', () => {
  for (let length = 0; length < CLEAN_FILE.length; length++) {
    expect(parseStatusFile(Buffer.from(CLEAN_FILE.slice(0, length)))).toBeNull();
  }
});

test.each(['[]', '{}', 'null', '[{}]', '[1]'])('refuses %s', (text) => {
  expect(parseStatusFile(Buffer.from(text))).toBeNull();
});

test.each([{ Model: 'DS9000' }, { MediaType: '8x12' }])('has no percentage for %j', (entry) => {
  const { report, notice } = parseEntry(entry);
  expect(report).toMatchObject({ paperPct: null, ribbonPct: null, remainingPrints: 350 });
  expect(notice).toContain(Object.values(entry)[0]);
});

test.each([null, undefined, -1, '', 'n/a', 1.5])('has no level for MediaRemaining %j', (value) => {
  const { report } = parseEntry({ MediaRemaining: value });
  expect(report).toMatchObject({ paperPct: null, remainingPrints: null, error: null });
});

test.each([
  ['STATUS_PRINTING', null, undefined],
  ['STATUS_HEAD_COOLING', null, undefined],
  ['STATUS_OFFLINE', 'Printer not connected', 'disconnected'],
  ['STATUS_PAPER_END', 'Out of paper', 'paperEnd'],
  ['STATUS_OUT_OF_RIBBON', 'Out of ribbon', 'ribbonEnd'],
  ['STATUS_PAPER_JAM', 'Paper jam', 'paperJam'],
  ['STATUS_COVER_OPEN', 'Cover open', 'coverOpen'],
  ['STATUS_CUTTER_STUCK', 'Cutter stuck', undefined],
])('words %s', (status, expectedError, expectedCode) => {
  const { error, errorCode } = parseEntry({ Status: status }).report;
  expect([error, errorCode]).toEqual([expectedError, expectedCode]);
});

test('yields a valid report whatever the fields hold', () => {
  const value = fc.oneof(fc.jsonValue(), fc.integer(), fc.string({ maxLength: 300, size: 'max' }));
  const entries = fc.record({
    Status: fc.stringMatching(/^\w[\w ]{0,300}$/, { size: 'max' }),
    Model: fc.oneof(value, fc.constant('DS620')),
    MediaRemaining: value,
    LifeCounter: value,
    SerialNumber: value,
  });
  fc.assert(
    fc.property(entries, (entry) => {
      const { report } = parseEntry(entry);
      expect(printerReportSchema.parse(report)).toEqual(report);
    }),
  );
});

test('reads the working printer beside a malformed entry', () => {
  const entries = [{ Status: '' }, { Model: 'DS620', Status: 'STATUS_OK', MediaRemaining: 6 }];
  const printers = parseStatusFile(Buffer.from(JSON.stringify(entries)));
  expect(printers.map(({ report }) => report.remainingPrints)).toEqual([6]);
});

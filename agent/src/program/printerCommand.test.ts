import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test, vi } from 'vitest';

import { formatStatusFile } from '../../../dev/booths/statusFile';
import { createTemporaryDirectory } from '../testing/temporaryFiles';
import { runPrinterCommand } from './printerCommand';

async function runWithFile(content: string | null) {
  const filePath = path.join(await createTemporaryDirectory(), 'printer_status.txt');
  if (content !== null) await writeFile(filePath, content);
  const output = { log: vi.fn(), error: vi.fn() };
  const exitCode = await runPrinterCommand(['printer', '--status-file', filePath], output);
  return {
    exitCode,
    report: JSON.parse(output.log.mock.lastCall[0]),
    reason: output.error.mock.lastCall?.[0],
  };
}

test('prints a report and no reason for a healthy file', async () => {
  expect(await runWithFile(formatStatusFile({}))).toMatchObject({
    exitCode: 0,
    report: { paperPct: 50 },
    reason: undefined,
  });
});

test.each([
  ['empty or incomplete', ''],
  ['“DS9000”', formatStatusFile({ Model: 'DS9000' })],
])('explains an unknown level with %s', async (expectedText, content) => {
  expect(await runWithFile(content)).toMatchObject({
    exitCode: 0,
    report: { paperPct: null, error: null },
    reason: expect.stringContaining(expectedText),
  });
});

test('fails for a missing file', async () => {
  expect(await runWithFile(null)).toMatchObject({ exitCode: 1, report: null });
});

test('shows the usage without a file', async () => {
  const output = { log: vi.fn(), error: vi.fn() };
  expect(await runPrinterCommand(['printer'], output)).toBe(2);
  expect(output.error).toHaveBeenCalledWith(expect.stringContaining('Usage'));
});

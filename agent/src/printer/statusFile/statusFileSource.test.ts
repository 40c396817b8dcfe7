import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { HOUR_MS, SECOND_MS } from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import { silentLogger } from '../../../../dev/booths/silentLogger';
import { formatStatusFile } from '../../../../dev/booths/statusFile';
import { FakeClock } from '../../../../dev/testing/fakeClock';
import { createTemporaryDirectory } from '../../testing/temporaryFiles';
import { createTestSignal } from '../../testing/testSignal';
import { PROBLEM_GRACE_PERIOD_MS } from '../scanningPrinterSource';
import { STATUS_FILE_MAX_AGE_MS } from './statusFileScanner';
import { createStatusFileSource } from './statusFileSource';

const HEALTHY_FILE = formatStatusFile({});
const UNREADABLE = { paperPct: null, remainingPrints: null, error: null, isUnreadable: true };

async function startSource(content: string | null) {
  const filePath = path.join(await createTemporaryDirectory(), 'Logs', 'printer_status.txt');
  async function writeStatus(text: string) {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, text);
  }
  if (content !== null) await writeStatus(content);
  const wallClock = new FakeClock();
  const monotonicClock = new FakeClock();
  const options = { wallClock, monotonicClock, logger: silentLogger, signal: createTestSignal() };
  const source = await createStatusFileSource(filePath, options);
  const onChange = vi.fn();
  source.onChange(onChange);
  async function passGracePeriod() {
    await source.refresh();
    monotonicClock.advance(PROBLEM_GRACE_PERIOD_MS);
    await source.refresh();
  }
  /** The timeout is shorter than the scan interval, so only the watcher can satisfy it. */
  const waitForRemaining = (remainingPrints: number) =>
    expect.poll(() => source.readPrinter(), { timeout: 1500 }).toMatchObject({ remainingPrints });
  return { source, filePath, wallClock, onChange, writeStatus, passGracePeriod, waitForRemaining };
}

test('notices a rewritten file', async () => {
  const { writeStatus, waitForRemaining, onChange } = await startSource(HEALTHY_FILE);
  await writeStatus(formatStatusFile({ MediaRemaining: 98 }));
  await waitForRemaining(98);
  expect(onChange).toHaveBeenCalledOnce();
});

test('notices a file that is replaced by a rename', async () => {
  const { filePath, waitForRemaining } = await startSource(HEALTHY_FILE);
  await writeFile(`${filePath}.tmp`, formatStatusFile({ MediaRemaining: 349 }));
  await rename(`${filePath}.tmp`, filePath);
  await waitForRemaining(349);
});

test('reports no printer until the directory and the file appear', async () => {
  const { source, writeStatus, waitForRemaining } = await startSource(null);
  expect(await source.readPrinter()).toBeNull();
  await writeStatus(HEALTHY_FILE);
  await waitForRemaining(350);
});

test('emits nothing while the file is briefly missing, empty and half written', async () => {
  const { source, filePath, writeStatus, onChange } = await startSource(HEALTHY_FILE);
  await rm(filePath);
  for (const text of ['', HEALTHY_FILE.slice(0, 100), HEALTHY_FILE]) {
    await source.refresh();
    await writeStatus(text);
  }
  await source.refresh();
  expect(onChange).not.toHaveBeenCalled();
});

test('reports a file that stays half written as unreadable, with the last life count', async () => {
  const { source, writeStatus, passGracePeriod } = await startSource(HEALTHY_FILE);
  await writeStatus(HEALTHY_FILE.slice(0, 100));
  await passGracePeriod();
  expect(await source.readPrinter()).toMatchObject({ ...UNREADABLE, totalPrints: 12_000 });
});

test('reports a file that is empty from the start as unreadable', async () => {
  const { source } = await startSource('');
  expect(await source.readPrinter()).toMatchObject({ ...UNREADABLE, totalPrints: null });
});

test.each([
  ['grows old', STATUS_FILE_MAX_AGE_MS + 5 * SECOND_MS],
  ['is dated in the future', -2 * HOUR_MS],
])('drops the levels and the error of a file that %s', async (_name, durationMs) => {
  const jammedFile = formatStatusFile({ Status: 'STATUS_PAPER_JAM' });
  const { source, wallClock, passGracePeriod } = await startSource(jammedFile);
  wallClock.advance(durationMs);
  await passGracePeriod();
  expect(await source.readPrinter()).toMatchObject(UNREADABLE);
  expect(await source.readPrinter()).not.toHaveProperty('errorCode');
});

test('ignores an offline spare, also once the active printer goes offline', async () => {
  const spare = {
    Name: 'RX1HS-2',
    Status: 'STATUS_OFFLINE',
    MediaRemaining: 670,
    SerialNumber: 'B',
  };
  const active = { MediaRemaining: 6, SerialNumber: 'A' };
  const { source, writeStatus } = await startSource(formatStatusFile(spare, active));
  expect(await source.readPrinter()).toMatchObject({ remainingPrints: 6, paperPct: 1 });
  await writeStatus(formatStatusFile(spare, { ...active, Status: 'STATUS_OFFLINE' }));
  await source.refresh();
  expect(await source.readPrinter()).toMatchObject({
    serialNumber: 'A',
    errorCode: 'disconnected',
  });
});

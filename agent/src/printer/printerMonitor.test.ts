import { MINUTE_MS } from '@boothline/domain';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { silentLogger } from '../../../dev/booths/silentLogger';
import { BoothActivity } from '../activity/boothActivity';
import { FakeScanner } from '../testing/fakeScanner';
import { FakeStorage } from '../testing/fakeStorage';
import { advanceTime, createPairedBooth } from '../testing/testBooth';
import { createTestSignal } from '../testing/testSignal';
import { openPrinterMonitor } from './openPrinterMonitor';
import type { PrinterScanners } from './printerChoice';
import { getFault, getRollLevels } from './printerReports';

const SCAN_DURATION_MS = 1100;

const createDs620 = (remainingPrints: number, facts = {}) => ({
  model: 'DS620',
  levels: getRollLevels(remainingPrints, 400),
  ...facts,
});

async function startMonitor(scanners: PrinterScanners, storage = new FakeStorage()) {
  const activity = new BoothActivity();
  const monitor = await openPrinterMonitor(scanners, {
    activity,
    storage,
    monotonicClock: { now: () => performance.now() },
    logger: silentLogger,
    signal: createTestSignal(),
  });
  const submitPrint = (copies: number) => activity.emitEvent({ type: 'print', copies });
  return { monitor, storage, submitPrint };
}

async function replacePrinter(scanner: FakeScanner, printer: { model: string }) {
  scanner.printers = [printer];
  await advanceTime(SCAN_DURATION_MS);
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('the choice of a source', () => {
  test('prefers a status file that appears later to the spooler', async () => {
    const statusFile = new FakeScanner();
    const { monitor } = await startMonitor({
      statusFile,
      spooler: new FakeScanner({ model: 'DS-RX1' }),
    });
    expect(await monitor.readPrinter()).toMatchObject({ model: 'DS-RX1' });
    await replacePrinter(statusFile, createDs620(200));
    expect(await monitor.readPrinter()).toMatchObject({ model: 'DS620', paperPct: 50 });
  });

  test('ignores an office printer', async () => {
    const spooler = new FakeScanner({ model: 'HP LaserJet', fault: getFault('disconnected') });
    expect(await (await startMonitor({ spooler })).monitor.readPrinter()).toBeNull();
  });

  test('queries USB only while it is chosen', async () => {
    const usb = new FakeScanner(createDs620(200));
    const { monitor } = await startMonitor({ usb });
    monitor.getOverview();
    await advanceTime(MINUTE_MS);
    expect(usb.scanPrinters).not.toHaveBeenCalled();
    await monitor.chooseSource({ sourceId: 'usb', printerName: null });
    await monitor.chooseSource({ sourceId: 'automatic', printerName: null });
    await advanceTime(MINUTE_MS);
    expect(usb.scanPrinters).toHaveBeenCalledOnce();
  });

  test('scans an unused source only for the setup page', async () => {
    const spooler = new FakeScanner({ model: 'DS-RX1' });
    const { monitor } = await startMonitor({
      statusFile: new FakeScanner(createDs620(1)),
      spooler,
    });
    await advanceTime(MINUTE_MS);
    expect(spooler.scanPrinters).not.toHaveBeenCalled();
    monitor.getOverview();
    await advanceTime(SCAN_DURATION_MS);
    expect(monitor.getOverview().sources[1].scan.printers).toHaveLength(1);
  });

  test('survives a restart', async () => {
    const scanners = {
      statusFile: new FakeScanner(createDs620(1)),
      usb: new FakeScanner({ model: 'CX-02' }),
    };
    const { monitor, storage } = await startMonitor(scanners);
    await monitor.chooseSource({ sourceId: 'usb', printerName: null });
    const restarted = await startMonitor(scanners, storage);
    expect(await restarted.monitor.readPrinter()).toMatchObject({ brand: 'Citizen' });
  });
});

describe('the estimate for the spooler', () => {
  const startSpooler = (storage?: FakeStorage) =>
    startMonitor({ spooler: new FakeScanner({ model: 'DS-RX1' }) }, storage);

  test('counts 3 prints for 3 copies, with no level before a roll is loaded', async () => {
    const { monitor, submitPrint } = await startSpooler();
    submitPrint(3);
    expect(await monitor.readPrinter()).toMatchObject({ totalPrints: 3, paperPct: null });
  });

  test('continues the total from a half-used roll across a restart and a roll change', async () => {
    const first = await startSpooler();
    await first.monitor.loadRoll(700, 350);
    first.submitPrint(70);
    const { monitor, submitPrint } = await startSpooler(first.storage);
    expect(await monitor.readPrinter()).toMatchObject({ paperPct: 40, totalPrints: 70 });
    await monitor.loadRoll(700, 700);
    submitPrint(7);
    expect(await monitor.readPrinter()).toMatchObject({
      paperPct: 99,
      remainingPrints: 693,
      totalPrints: 77,
      isEstimated: true,
    });
  });

  test('ends at zero', async () => {
    const { monitor, submitPrint } = await startSpooler();
    await monitor.loadRoll(700, 2);
    submitPrint(5);
    expect(await monitor.readPrinter()).toMatchObject({ remainingPrints: 0, paperPct: 0 });
  });
});

describe("a printer's own count", () => {
  test('sends one error heartbeat while printing repeats at paper end', async () => {
    const statusFile = new FakeScanner(createDs620(1, { lifeCount: 5000 }));
    const { monitor, submitPrint } = await startMonitor({ statusFile });
    const { server } = await createPairedBooth({ printerSource: monitor });
    await replacePrinter(
      statusFile,
      createDs620(0, { lifeCount: 5001, fault: getFault('paperEnd') }),
    );
    for (let attempt = 0; attempt < 5; attempt++) {
      submitPrint(2);
      await advanceTime(SCAN_DURATION_MS);
    }
    expect(server.heartbeats.map(({ printer }) => [printer.error, printer.totalPrints])).toEqual([
      [null, 5000],
      ['Out of paper', 5001],
    ]);
  });

  test('continues in CUPS from a half-used roll across a roll change, whatever triggers say', async () => {
    const cups = new FakeScanner(createDs620(200));
    const { monitor, submitPrint } = await startMonitor({ cups });
    submitPrint(9);
    for (const count of [197, 190, 400, 398]) await replacePrinter(cups, createDs620(count));
    expect(await monitor.readPrinter()).toMatchObject({ remainingPrints: 398, totalPrints: 12 });
  });

  test('counts no prints for a change to a smaller roll', async () => {
    const cups = new FakeScanner(createDs620(300));
    const { monitor } = await startMonitor({ cups });
    await replacePrinter(cups, createDs620(200, { levels: getRollLevels(200, 200) }));
    expect(await monitor.readPrinter()).toMatchObject({ paperPct: 100, totalPrints: 0 });
  });
});

test('reports a source that keeps failing as unreadable', async () => {
  const cups = new FakeScanner(createDs620(200));
  const { monitor } = await startMonitor({ cups });
  cups.scanPrinters.mockRejectedValue(new Error('ECONNREFUSED'));
  await advanceTime(MINUTE_MS);
  expect(await monitor.readPrinter()).toMatchObject({ paperPct: null, isUnreadable: true });
});

test('reports the count of a booth whose printer no source finds', async () => {
  const { monitor, submitPrint } = await startMonitor({});
  submitPrint(3);
  expect(await monitor.readPrinter()).toMatchObject({ totalPrints: 3, paperPct: null });
  expect(await monitor.readPrinter()).not.toHaveProperty('isUnreadable');
});

test('does not report an error-free printer while the spooler cannot be read', async () => {
  const spooler = new FakeScanner();
  spooler.scanPrinters.mockRejectedValue(new Error('timeout'));
  const { monitor, submitPrint } = await startMonitor({ spooler });
  submitPrint(3);
  expect(await monitor.readPrinter()).toBeNull();
});

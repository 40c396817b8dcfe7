import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { SimulatedUsbPrinter } from '../../../../dev/booths/simulatedUsbPrinter';
import { FakeScanner } from '../../testing/fakeScanner';
import { getFault } from '../printerReports';
import { USB_MODELS } from './queryUsbPrinter';
import { MAX_SKIPPED_SCAN_COUNT, UsbScanner } from './usbScanner';

const CX02 = {
  usbId: '1343:000a',
  firmware: 'CX-02 01.10',
  status: 0,
  mediaCode: 300,
  rawRemaining: 100,
  rawCapacity: 400,
  lifeCount: 8123,
  serialNumber: 'CX2A0001',
};

function createScanner(state = {}) {
  const printer = new SimulatedUsbPrinter({ ...CX02, ...state });
  const queue = new FakeScanner({ model: 'CX-02' });
  const scanner = new UsbScanner(printer, queue);
  async function scanReport() {
    const [scan] = await Promise.all([scanner.scanPrinters(), vi.runAllTimersAsync()]);
    return scan.printers[0]?.report;
  }
  return { printer, queue, scanReport };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('reads a Citizen printer', async () => {
  expect(await createScanner().scanReport()).toEqual({
    brand: 'Citizen',
    model: 'CX-02',
    paperPct: 25,
    ribbonPct: 25,
    remainingPrints: 100,
    totalPrints: 8123,
    error: null,
    serialNumber: 'CX2A0001',
  });
});

test.each([
  ['a DS40', { usbId: '1343:0003', rawRemaining: 249, rawCapacity: undefined }, 200, 50],
  ['a DS40 in its reserve', { usbId: '1343:0003', rawRemaining: 20 }, 0, 0],
  ['an RX1', { usbId: '1343:0005', firmware: 'DS-RX1 01.20', rawRemaining: 749 }, 700, 100],
  [
    'an RX1HS with 6x8',
    { usbId: '1343:0005', firmware: 'DS-RX1 02.21', offset: 30, mediaCode: 311, rawRemaining: 204 },
    175,
    50,
  ],
  ['a QW410', { usbId: '1452:9201', offset: 50, rawRemaining: 125, rawCapacity: 200 }, 75, 50],
  ['an empty DS620', { usbId: '1452:8b01', rawRemaining: 0, status: 1100 }, 0, 0],
])('corrects the count of %s', async (_name, state, remainingPrints, paperPct) => {
  expect(await createScanner(state).scanReport()).toMatchObject({ remainingPrints, paperPct });
});

test.each([
  [510, null],
  [1010, 'Scrap box missing'],
  [1200, 'Out of ribbon'],
  [2300, 'Printer fault'],
  [5017, 'Printer error 5017'],
])('words status %i', async (status, error) => {
  expect(await createScanner({ status }).scanReport()).toMatchObject({ error });
});

test('only ever sends requests that read', async () => {
  const states = fc.record({
    usbId: fc.constantFrom(...Object.keys(USB_MODELS)),
    status: fc.nat(6000),
    rawRemaining: fc.nat(800),
  });
  await fc.assert(
    fc.asyncProperty(states, async (state) => {
      const { printer, scanReport } = createScanner({ ...state, offset: 50 });
      await scanReport();
      for (const request of printer.requests) expect(request).toMatch(/^(STATUS|INFO|MNT_RD)/);
    }),
  );
});

test('sends nothing to a printer of another make', async () => {
  const { printer, scanReport } = createScanner({ usbId: '04a9:32db' });
  expect(await scanReport()).toBeUndefined();
  expect(printer.requests).toEqual([]);
});

test('sends nothing while the queue has a job', async () => {
  const { printer, queue, scanReport } = createScanner();
  queue.jobCount = 1;
  await scanReport();
  expect(printer.requests).toEqual([]);
});

test('sends nothing when the queue cannot be read', async () => {
  const { printer, queue, scanReport } = createScanner();
  queue.scanPrinters.mockRejectedValue(new Error('RPC server unavailable'));
  await expect(scanReport()).rejects.toThrow('RPC');
  expect(printer.requests).toEqual([]);
});

test("keeps the levels and takes the queue's error while a job is stuck", async () => {
  const { queue, scanReport } = createScanner();
  await scanReport();
  queue.jobCount = 1;
  queue.printers = [{ model: 'CX-02', fault: getFault('paperJam') }];
  expect(await scanReport()).toMatchObject({ remainingPrints: 100, errorCode: 'paperJam' });
});

test("takes the error of any of the printer's queues", async () => {
  const { queue, scanReport } = createScanner();
  await scanReport();
  queue.jobCount = 1;
  queue.printers = [{ model: 'CX-02 Strips' }, { model: 'CX-02', fault: getFault('paperJam') }];
  expect(await scanReport()).toMatchObject({ errorCode: 'paperJam' });
});

test('stops reporting levels that a forgotten job has frozen', async () => {
  const { queue, scanReport } = createScanner();
  queue.jobCount = 1;
  for (let index = 0; index < MAX_SKIPPED_SCAN_COUNT; index++) await scanReport();
  await expect(scanReport()).rejects.toThrow('waiting for minutes');
});

test('times out and closes the channel of a printer that does not answer', async () => {
  const { printer, scanReport } = createScanner();
  printer.isStalled = true;
  await expect(scanReport()).rejects.toThrow('did not answer');
  await vi.runAllTimersAsync();
  expect(printer.openChannelCount).toBe(0);
});

test('recovers from a response that arrives after its timeout', async () => {
  const { printer, scanReport } = createScanner();
  printer.isStalled = true;
  await expect(scanReport()).rejects.toThrow();
  await vi.runAllTimersAsync();
  printer.isStalled = false;
  expect(await scanReport()).toMatchObject({ remainingPrints: 100, totalPrints: 8123 });
});

test('opens no second channel while a read is blocked', async () => {
  const { printer, scanReport } = createScanner();
  const blockedChannel = { write: vi.fn(), read: () => new Promise(() => {}), close: vi.fn() };
  const openChannel = vi.spyOn(printer, 'openChannel').mockResolvedValue(blockedChannel);
  await expect(scanReport()).rejects.toThrow('did not answer');
  await expect(scanReport()).rejects.toThrow('did not answer');
  expect(openChannel).toHaveBeenCalledOnce();
});

test('reports a printer that was unplugged', async () => {
  const { printer, scanReport } = createScanner();
  await scanReport();
  printer.isConnected = false;
  expect(await scanReport()).toMatchObject({
    errorCode: 'disconnected',
    paperPct: null,
    totalPrints: 8123,
  });
});

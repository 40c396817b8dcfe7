// Needs the Debian packages cups-daemon and cups-client.
import { expect, test } from 'vitest';

import { startCupsServer } from '../../testing/cupsServer';
import { createCupsQueue } from './cupsQueue';

const MODELS = { Booth: 'Dai Nippon Printing DS620 - CUPS+Gutenprint v5.3.4' };

const formatLevel = (levelPct: number, count: number) => [
  `ATTR: marker-levels=${levelPct}`,
  `ATTR: marker-message='"${count} native prints remaining on 6x4 (PC) media"'`,
];

async function startQueue(models: Record<string, string> = MODELS) {
  const server = await startCupsServer(models);
  const queue = createCupsQueue(server.socketPath);
  const pollReport = () =>
    expect.poll(async () => (await queue.scanPrinters()).printers[0].report, { timeout: 10_000 });
  return { ...server, queue, pollReport };
}

test('finds nothing on a server without printers', async () => {
  const { queue } = await startQueue({});
  expect(await queue.scanPrinters()).toEqual({ printers: [], jobCount: 0 });
});

test('lists every printer, with no level before its first job', async () => {
  const { queue } = await startQueue({ ...MODELS, Office: 'HP LaserJet' });
  expect((await queue.scanPrinters()).printers).toMatchObject([
    { name: 'Booth', report: { paperPct: null, error: null } },
    { name: 'Office', report: { brand: 'other' } },
  ]);
});

test('reads the level that a job reported', async () => {
  const { printStatus, pollReport } = await startQueue();
  await printStatus('Booth', formatLevel(57, 228));
  await pollReport().toMatchObject({
    brand: 'DNP',
    model: 'Dai Nippon Printing DS620',
    paperPct: 57,
    remainingPrints: 228,
    error: null,
  });
});

test('reports an empty roll until a new one is loaded', async () => {
  const { printStatus, pollReport } = await startQueue();
  await printStatus('Booth', [...formatLevel(0, 0), 'STATE: +media-empty']);
  await pollReport().toMatchObject({ paperPct: 0, errorCode: 'paperEnd' });
  await printStatus('Booth', [...formatLevel(100, 400), 'STATE: -media-empty']);
  await pollReport().toMatchObject({ paperPct: 100, error: null });
});

test('counts the job that waits in a paused queue', async () => {
  const { queue, pauseQueue, printStatus } = await startQueue();
  await pauseQueue('Booth');
  await printStatus('Booth', formatLevel(57, 228));
  expect(await queue.scanPrinters()).toMatchObject({
    printers: [{ report: { errorCode: 'paused' } }],
    jobCount: 1,
  });
});

test('fails once the server has stopped', async () => {
  const { queue, stop } = await startQueue();
  await stop();
  await expect(queue.scanPrinters()).rejects.toThrow(/ENOENT|ECONNREFUSED/);
});

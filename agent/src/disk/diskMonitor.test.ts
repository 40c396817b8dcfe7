import { expect, test } from 'vitest';

import { createTemporaryDirectory } from '../testing/temporaryFiles';
import { advanceTime, createPairedBooth } from '../testing/testBooth';
import { DISK_SCAN_INTERVAL_MS, GIGABYTE } from './diskMonitor';
import { readFreeDiskBytes } from './readFreeDiskBytes';

test('reports the free space in whole gigabytes, and follows it', async () => {
  let freeBytes = 12.9 * GIGABYTE;
  const { server } = await createPairedBooth({ readFreeDiskBytes: async () => freeBytes });
  freeBytes = 0.4 * GIGABYTE;
  await advanceTime(DISK_SCAN_INTERVAL_MS);

  expect(server.heartbeats[0].freeDiskBytes).toBe(12 * GIGABYTE);
  expect(server.heartbeats.at(-1).freeDiskBytes).toBe(0);
});

test('an unresponsive volume delays no heartbeat', async () => {
  const { server } = await createPairedBooth({ readFreeDiskBytes: () => new Promise(() => {}) });

  expect(server.heartbeats.map(({ freeDiskBytes }) => freeDiskBytes)).toEqual([undefined]);
});

test('ignores a directory that does not exist', async () => {
  const directory = await createTemporaryDirectory();

  expect(await readFreeDiskBytes([`${directory}/missing`, directory])).toBeGreaterThan(0);
  expect(await readFreeDiskBytes([`${directory}/missing`])).toBeNull();
});

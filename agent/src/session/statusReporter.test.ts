import { HEARTBEAT_INTERVAL_MS, HOUR_MS, MINUTE_MS } from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import { advanceTime, createPairedBooth } from '../testing/testBooth';
import { MAX_RETRY_DELAY_MS } from './connection';

const PRINTER = {
  brand: 'DNP',
  model: 'DS620',
  paperPct: 50,
  ribbonPct: 50,
  remainingPrints: 200,
  totalPrints: 1200,
  error: null,
} as const;

test('sends a heartbeat at once and then at each interval', async () => {
  const { server } = await createPairedBooth();
  await advanceTime(3 * HEARTBEAT_INTERVAL_MS);
  expect(server.heartbeats).toHaveLength(4);
});

test('sends a heartbeat when the software is launched by hand', async () => {
  const { server, software } = await createPairedBooth();
  software.setRunning(true);
  await advanceTime();
  expect(server.heartbeats.map(({ state }) => state)).toEqual(['idle', 'running']);
});

test('sends a heartbeat when the printer changes, and none for an equal report', async () => {
  const { server, printerSource } = await createPairedBooth();
  for (const report of [PRINTER, { ...PRINTER }]) {
    printerSource.setReport(report);
    await advanceTime();
  }
  expect(server.heartbeats.map(({ printer }) => printer)).toEqual([null, PRINTER]);
});

test('sends no heartbeat for a change that a command result carries', async () => {
  const { server, sendCommand } = await createPairedBooth();
  await sendCommand('c1', 'start');
  expect(server.heartbeats).toHaveLength(1);
});

test('reports no printer when the source returns an invalid report', async () => {
  const { server, printerSource } = await createPairedBooth();
  printerSource.setReport({ ...PRINTER, paperPct: 250 });
  await advanceTime(HEARTBEAT_INTERVAL_MS);
  expect(server.heartbeats.map(({ printer }) => printer)).toEqual([null, null]);
});

test('raises the sequence across a restart although the clock stepped back', async () => {
  const booth = await createPairedBooth();
  await advanceTime(HOUR_MS);
  await booth.restartAgent(() => vi.setSystemTime(0));
  const [previous, latest] = booth.server.heartbeats.slice(-2);
  expect(latest.sequence).toBeGreaterThan(previous.sequence);
});

test('backs off during an outage, and reports the current state soon after it', async () => {
  const { server, software } = await createPairedBooth();
  server.failures.sendHeartbeat = 'unreachable';
  await advanceTime(10 * MINUTE_MS);
  software.setRunning(true);
  server.failures = {};
  await advanceTime(MAX_RETRY_DELAY_MS);
  expect(server.heartbeats.length).toBeLessThan((10 * MINUTE_MS) / MAX_RETRY_DELAY_MS + 10);
  expect(server.heartbeats.at(-1).state).toBe('running');
});

test('repeats a heartbeat above the sequence that the server already has', async () => {
  const { server } = await createPairedBooth();
  server.lastSequence = 9_000_000_000;
  await advanceTime(HEARTBEAT_INTERVAL_MS + 100);
  expect(server.heartbeats.at(-1)?.sequence).toBe(9_000_000_001);
});

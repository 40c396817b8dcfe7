import { SECOND_MS } from '@boothline/domain';
import { expect, onTestFinished, test, vi } from 'vitest';

import { advanceTime, createPairedBooth } from '../testing/testBooth';
import { DISPLAY_DOWN_TIMEOUT_MS, DisplayMonitor } from './displayMonitor';

async function createMonitoredBooth() {
  vi.useFakeTimers();
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  const displayMonitor = new DisplayMonitor({ now: () => performance.now() }, controller.signal);
  const { server } = await createPairedBooth({ displayMonitor });
  const getReports = () => server.heartbeats.map(({ isDisplayDown }) => isDisplayDown);
  return { displayMonitor, getReports };
}

test.each(['browserMissing', 'unsupportedDesktop', 'closed'] as const)(
  'reports the status %s as down at once',
  async (status) => {
    const { displayMonitor, getReports } = await createMonitoredBooth();
    displayMonitor.setStatus(status);
    await advanceTime();
    expect(getReports()).toEqual([false, true]);
  },
);

test('reports at once that the window has opened again', async () => {
  const { displayMonitor, getReports } = await createMonitoredBooth();
  for (const status of ['browserMissing', 'open'] as const) {
    displayMonitor.setStatus(status);
    await advanceTime();
  }
  expect(getReports()).toEqual([false, true, false]);
});

test('reports a window as down 30 s after its first attempt to open', async () => {
  const { displayMonitor, getReports } = await createMonitoredBooth();
  displayMonitor.setStatus('opening');
  await advanceTime(DISPLAY_DOWN_TIMEOUT_MS - SECOND_MS);
  displayMonitor.setStatus('reopening');
  expect(getReports()).not.toContain(true);
  await advanceTime(2 * SECOND_MS);
  expect(getReports().at(-1)).toBe(true);
});

test('does not report a window that reopens in time', async () => {
  const { displayMonitor, getReports } = await createMonitoredBooth();
  displayMonitor.setStatus('reopening');
  await advanceTime(SECOND_MS);
  displayMonitor.setStatus('open');
  await advanceTime(2 * DISPLAY_DOWN_TIMEOUT_MS);
  expect(getReports()).not.toContain(true);
});

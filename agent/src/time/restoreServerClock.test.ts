import { HOUR_MS, SECOND_MS } from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import { createConfiguredBooth } from '../testing/configuredBooth';
import { advanceTime } from '../testing/testBooth';
import { CLOCK_SAVE_INTERVAL_MS } from './restoreServerClock';

const stepWallClock = (durationMs: number) => vi.setSystemTime(Date.now() + durationMs);

async function createBooth() {
  const booth = await createConfiguredBooth();
  const getClockErrorMs = () => booth.getDisplay().now() - Date.parse(booth.server.getTime());
  return Object.assign(booth, { getClockErrorMs });
}

test('ignores the wall clock after a restart within one boot', async () => {
  const booth = await createBooth();
  booth.server.disconnect();
  await booth.restartAgent(() => {
    vi.advanceTimersByTime(HOUR_MS);
    vi.setSystemTime(0);
  });
  expect(booth.getClockErrorMs()).toBe(0);
});

test('applies the saved offset to the wall clock after a reboot', async () => {
  const booth = await createBooth();
  await booth.rebootOffline(() => vi.advanceTimersByTime(10 * HOUR_MS));
  expect(booth.getClockErrorMs()).toBe(0);
});

test.each([
  ['is at 1970', () => vi.setSystemTime(0)],
  ['has stepped back two hours', () => stepWallClock(-2 * HOUR_MS)],
  ['is decades ahead', () => vi.setSystemTime('2099-01-01')],
])('stays locked after an event if the clock %s after a reboot', async (_name, setClock) => {
  const booth = await createBooth();
  await booth.scheduleEvent(-3 * HOUR_MS, SECOND_MS);
  await advanceTime(SECOND_MS);
  await booth.rebootOffline(setClock);
  expect(booth.getClockErrorMs()).toBe(0);
  expect(booth.getState()).toBe('locked');
});

test('keeps the time through a power cut that follows a step of the wall clock', async () => {
  const booth = await createBooth();
  stepWallClock(-2 * HOUR_MS);
  await advanceTime(CLOCK_SAVE_INTERVAL_MS);
  const savedClock = booth.storage.files.get('clock.json');
  await booth.rebootOffline(() => {
    booth.storage.files.set('clock.json', savedClock);
    vi.advanceTimersByTime(10 * HOUR_MS);
  });
  expect(booth.getClockErrorMs()).toBe(0);
});

test('drops the offset of a clock at 1970 once that clock has been set', async () => {
  const booth = await createBooth();
  vi.setSystemTime(0);
  await booth.rebootOffline(() => {
    vi.advanceTimersByTime(HOUR_MS);
    vi.setSystemTime(booth.server.getTime());
  });
  expect(booth.getClockErrorMs()).toBe(0);
});

test('corrects the lock as soon as the server answers', async () => {
  const booth = await createBooth();
  await booth.scheduleEvent(5 * HOUR_MS, 20 * HOUR_MS);
  await booth.rebootOffline(() => {
    vi.advanceTimersByTime(10 * HOUR_MS);
    vi.setSystemTime(0);
  });
  expect(booth.getState()).toBe('locked');
  booth.server.failures = { fetchConfig: 'unreachable' };
  await advanceTime(2 * SECOND_MS);
  expect(booth.getState()).toBe('idle');
});

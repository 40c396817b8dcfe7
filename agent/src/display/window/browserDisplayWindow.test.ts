import { expect, onTestFinished, test, vi } from 'vitest';

import { sleep } from '../../time/sleep';
import { createScript } from '../../testing/temporaryFiles';
import { createBrowserDisplayWindow } from './browserDisplayWindow';
import type { Desktop } from './desktop';

vi.mock('../../time/sleep');
vi.mock('./grantCapture', () => ({ grantCapture: async () => {} }));

function showWindow(desktop: Partial<Desktop>) {
  const delaysMs: number[] = [];
  vi.mocked(sleep).mockImplementation((durationMs) => {
    delaysMs.push(durationMs);
    return new Promise((resolve) => setImmediate(resolve));
  });
  const logger = { info: vi.fn(), error: vi.fn() };
  const onStatusChange = vi.fn();
  const window = createBrowserDisplayWindow({
    profileDirectory: 'unused',
    logger,
    onStatusChange,
    desktop: {
      browserPrograms: [],
      browserArguments: [],
      isSupported: async () => true,
      findWindow: () => Promise.reject(new Error('No window')),
      ...desktop,
    },
  });
  onTestFinished(() => window.close());
  window.show('http://127.0.0.1:1/', 'fullScreen', 1);
  return { window, delaysMs, logger, onStatusChange };
}

test('reports a missing browser, and logs it once', async () => {
  const { window, delaysMs, logger } = showWindow({ browserPrograms: ['/nonexistent/chromium'] });
  await expect.poll(() => delaysMs.length).toBeGreaterThan(2);
  expect(window.getStatus()).toBe('browserMissing');
  expect(logger.error).toHaveBeenCalledOnce();
});

test('announces each change of its status once', async () => {
  const { delaysMs, onStatusChange } = showWindow({ browserPrograms: ['/nonexistent/chromium'] });
  await expect.poll(() => delaysMs.length).toBeGreaterThan(2);
  expect(onStatusChange.mock.calls).toEqual([['opening'], ['browserMissing']]);
});

test('reports an unsupported desktop', async () => {
  const browserPrograms = [await createScript('exit 0')];
  const { window } = showWindow({ browserPrograms, isSupported: async () => false });
  await expect.poll(() => window.getStatus()).toBe('unsupportedDesktop');
});

test('retries a browser that exits at once, with a capped backoff', async () => {
  const { window, delaysMs } = showWindow({ browserPrograms: [await createScript('exit 1')] });
  await expect
    .poll(() => delaysMs.slice(0, 8), { timeout: 10_000 })
    .toEqual([250, 500, 1000, 2000, 4000, 8000, 10_000, 10_000]);
  expect(window.getStatus()).toBe('reopening');
});

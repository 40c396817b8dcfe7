import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { SAVE_RETRY_INTERVAL_MS, saveClip } from './clipSaver';

const fetchMock = vi.fn<typeof fetch>();
const createClip = () => ({
  blob: new Blob(['a']),
  durationMs: 4400,
  startedAt: performance.now(),
});

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('fetch', fetchMock.mockReset().mockResolvedValue(new Response()));
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('repeats a failed save in the background, with the original start time', async () => {
  fetchMock.mockRejectedValueOnce(new TypeError('Failed to fetch'));
  expect(await saveClip(createClip())).toBe(false);
  await vi.advanceTimersByTimeAsync(3 * SAVE_RETRY_INTERVAL_MS);
  expect(fetchMock.mock.calls.map(([url]) => url)).toEqual([
    '/api/clips?durationSec=4&ageMs=0',
    `/api/clips?durationSec=4&ageMs=${SAVE_RETRY_INTERVAL_MS}`,
  ]);
});

test('sends a clip once, however often it is kept', async () => {
  const clip = createClip();
  await Promise.all([saveClip(clip), saveClip(clip)]);
  expect(await saveClip(clip)).toBe(true);
  expect(fetchMock).toHaveBeenCalledOnce();
});

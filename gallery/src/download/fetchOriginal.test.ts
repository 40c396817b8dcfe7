import { afterEach, expect, test, vi } from 'vitest';

import { fetchOriginal } from './fetchOriginal';

const fetchFourBytes = () =>
  fetchOriginal('/original', 4, { signal: new AbortController().signal, onProgress: vi.fn() });

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

test('a truncated body is refused', async () => {
  vi.stubGlobal('fetch', async () => new Response('abc'));
  await expect(fetchFourBytes()).rejects.toThrow('Expected 4 bytes, received 3');
});

test('status 410 means that the file was deleted', async () => {
  vi.stubGlobal('fetch', async () => new Response('', { status: 410 }));
  expect(await fetchFourBytes()).toBeNull();
});

test('a transfer without data for 30 s is aborted', async () => {
  vi.useFakeTimers();
  vi.stubGlobal(
    'fetch',
    (_url: string, { signal }: { signal: AbortSignal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(signal.reason)),
      ),
  );
  const result = fetchFourBytes();
  vi.advanceTimersByTime(30_000);
  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';
import writeFileAtomic from 'write-file-atomic';

import { createFileStorage } from './storage';

vi.mock('write-file-atomic', async (importOriginal) => ({
  default: vi.fn((await importOriginal<{ default: typeof writeFileAtomic }>()).default),
}));

async function createFailingStorage(code: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'boothline-storage-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  vi.mocked(writeFileAtomic).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
  return createFileStorage(directory);
}

test('retries a write to a locked file without overtaking the next write', async () => {
  const storage = await createFailingStorage('EPERM');
  await Promise.all(
    ['first', 'second'].map((content) =>
      storage.write('state.json', content, { isDurable: false }),
    ),
  );
  expect(await storage.read('state.json')).toBe('second');
});

test('reports a full disk at once', async () => {
  const storage = await createFailingStorage('ENOSPC');
  await expect(storage.write('state.json', '', { isDurable: false })).rejects.toThrow('ENOSPC');
});

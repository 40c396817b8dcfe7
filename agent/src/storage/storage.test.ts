import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';
import writeFileAtomic from 'write-file-atomic';

import { createTemporaryDirectory } from '../testing/temporaryFiles';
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

test('stores, lists and removes bytes', async () => {
  const storage = await createFileStorage(await createTemporaryDirectory());
  const bytes = Buffer.from([0xff, 0xd8, 0x00]);
  await storage.write('image.jpg', bytes, { isDurable: true });
  expect(await storage.readBytes('image.jpg')).toEqual(bytes);
  expect(await storage.listFileNames()).toEqual(['image.jpg']);
  await storage.remove('image.jpg');
  expect(await storage.readBytes('image.jpg')).toBeNull();
});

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

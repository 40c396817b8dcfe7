import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

import { expect, test, vi } from 'vitest';

import { createTemporaryDirectory } from '../testing/temporaryFiles';
import { saveClip } from './saveClip';

async function createSaver() {
  const directory = await createTemporaryDirectory();
  const filePath = path.join(directory, 'draft');
  const clips = { createDraftPath: () => filePath, keepClip: vi.fn(async () => {}) };
  const saveContent = (content: Readable) =>
    saveClip(
      { content, contentType: 'audio/mp4', durationSec: 7, ageMs: 9000 },
      { clips, monotonicClock: { now: () => 10_000 }, maxBytes: 4 },
    );
  return { directory, filePath, clips, saveContent };
}

const createContent = (...chunks: string[]) =>
  Readable.from(chunks.map((chunk) => Buffer.from(chunk)));

test('queues a clip of the maximum size with the time at which it began', async () => {
  const { saveContent, clips, filePath } = await createSaver();
  await saveContent(createContent('ab', 'cd'));
  expect(await readFile(filePath, 'utf8')).toBe('abcd');
  expect(clips.keepClip).toHaveBeenCalledExactlyOnceWith({
    filePath,
    kind: 'audio',
    contentType: 'audio/mp4',
    durationSec: 7,
    startedAt: 1000,
  });
});

test.each([
  ['too large', () => createContent('abc', 'de'), 'received 5'],
  ['empty', () => createContent(), 'received 0'],
  ['cut off', () => createContent('ab').destroy(), 'Premature close'],
])('refuses a clip that is %s, and leaves no file', async (_name, getContent, expectedText) => {
  const { saveContent, clips, directory } = await createSaver();
  await expect(saveContent(getContent())).rejects.toThrow(expectedText);
  expect(clips.keepClip).not.toHaveBeenCalled();
  expect(await readdir(directory)).toEqual([]);
});

test('removes the draft if the queue refuses it', async () => {
  const { saveContent, clips, directory } = await createSaver();
  clips.keepClip.mockRejectedValue(new Error('ENOSPC'));
  await expect(saveContent(createContent('ab'))).rejects.toThrow('ENOSPC');
  expect(await readdir(directory)).toEqual([]);
});

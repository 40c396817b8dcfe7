import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { readSampleClip } from '../../../dev/testing/testMedia';
import { ByteReader } from './byteReader';
import { findClipProblem } from './findClipProblem';

const LIVE_RECORDING_PATH = path.join(__dirname, '../../../dev/testing/liveRecording.webm');

/** The chunk size makes headers span chunks. */
async function* splitChunks(bytes) {
  for (let offset = 0; offset < bytes.length; offset += 7) yield bytes.subarray(offset, offset + 7);
}

const findProblem = (bytes, contentType) =>
  findClipProblem(new ByteReader(splitChunks(bytes)), contentType);

describe.each([
  ['video/mp4', 'video/webm', () => readSampleClip('video')],
  ['audio/mp4', 'audio/webm', () => readSampleClip('audio')],
  ['audio/webm', 'audio/mp4', () => readFile(LIVE_RECORDING_PATH)],
])('%s', (contentType, otherContentType, readClip) => {
  test('accepts a complete clip', async () => {
    expect(await findProblem(await readClip(), contentType)).toBeNull();
  });

  test.each([40, -1000, -1])('refuses a clip that ends at offset %i', async (end) => {
    expect(await findProblem((await readClip()).subarray(0, end), contentType)).toBe('truncated');
  });

  test(`refuses the label ${otherContentType}`, async () => {
    expect(await findProblem(await readClip(), otherContentType)).toBe('mislabelled');
  });
});

test('ByteReader hashes the bytes that were read, skipped and left', async () => {
  const bytes = await readFile(LIVE_RECORDING_PATH);
  const reader = new ByteReader(splitChunks(bytes));
  await reader.read(10);
  await reader.skip(100);

  expect(await reader.getDigest()).toBe(createHash('sha256').update(bytes).digest('hex'));
});

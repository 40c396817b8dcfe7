import { randomBytes } from 'node:crypto';
import { appendFile, readdir, readFile, rm, writeFile } from 'node:fs/promises';

import { UPLOAD_PART_BYTES } from '@boothline/domain';
import { expect, test } from 'vitest';

import { createTestJpeg } from '../../../dev/testing/testMedia';
import { UPLOAD_REPORT_DELAY_MS } from '../session/statusReporter';
import { hashBytes } from '../testing/fakeAlbum';
import { createPhotoBooth, runAgentFor, waitUntil } from '../testing/photoBooth';
import { sleep } from '../time/sleep';
import { JOURNAL_FILE_NAME } from './fileJournal';

type PhotoBooth = Awaited<ReturnType<typeof createPhotoBooth>>;

async function keepClip({ agent }: PhotoBooth, bytes: Uint8Array) {
  const filePath = agent.clips!.createDraftPath();
  await writeFile(filePath, bytes);
  const details = { kind: 'video', contentType: 'video/mp4', durationSec: 12 } as const;
  await agent.clips!.keepClip({ filePath, ...details, startedAt: performance.now() - 12_000 });
}

test('uploads a JPEG that is written in chunks only when it is complete', async () => {
  const booth = await createPhotoBooth();
  const bytes = await createTestJpeg();
  const filePath = await booth.savePhoto('a.jpg', bytes.subarray(0, 900));
  await runAgentFor(3000);
  expect(booth.album.requests).toEqual([]);
  await appendFile(filePath, bytes.subarray(900));
  await booth.waitForFile('a.jpg');
  expect([...booth.album.storedFiles.keys()]).toEqual([hashBytes(bytes)]);
  expect(await readFile(filePath)).toEqual(bytes);
});

test('reports a truncated file by name, uploads the others, and retries it once it changes', async () => {
  const booth = await createPhotoBooth();
  await booth.savePhoto('good.jpg');
  await booth.savePhoto('broken.jpg', (await createTestJpeg()).subarray(0, 900));
  await waitUntil(() => booth.server.heartbeats.at(-1)?.uploads?.refusedCount);
  expect(booth.server.heartbeats.at(-1)?.uploads).toEqual({
    waitingCount: 0,
    refusedCount: 1,
    refusedFiles: [{ fileName: 'broken.jpg', reason: 'truncated' }],
  });
  expect(booth.album.getFileNames()).toEqual(['good.jpg']);

  await booth.savePhoto('broken.jpg');
  await booth.waitForFile('broken.jpg');
  expect(booth.getOverview().refusedCount).toBe(0);
});

test('does not repeat a file that the server refused', async () => {
  const booth = await createPhotoBooth();
  booth.album.getResponse = () => ({ status: 'refused', reason: 'mislabelled' });
  await booth.savePhoto('a.jpg');
  await waitUntil(() => booth.getOverview().refusedCount);
  await booth.restartAgent();
  await runAgentFor(2000);
  expect(booth.album.requests).toHaveLength(1);
});

test('uploads each file exactly once when the network drops and the agent restarts', async () => {
  const booth = await createPhotoBooth();
  await booth.savePhoto('before.jpg');
  await waitUntil(() => booth.getOverview().storedCount === 1);
  booth.server.failures = { completeUpload: 'unreachable' };
  await booth.savePhoto('response lost.jpg');
  await booth.waitForFile('response lost.jpg');
  booth.server.disconnect();
  await booth.savePhoto('offline.jpg');
  await booth.interruptAgent(async () => {
    await booth.storage.append(JOURNAL_FILE_NAME, '\n{"filePath":"cut by a ki');
    await booth.savePhoto('agent down.jpg');
  });
  booth.reconnect();
  await waitUntil(() => booth.getOverview().storedCount === 4);
  expect(booth.album.partOffsets).toHaveLength(4);
  expect(booth.album.requests.filter(({ fileName }) => fileName === 'before.jpg')).toHaveLength(1);
});

test.each([
  ['together', 0, 'strip_1x.jpg'],
  ['far apart', 5000, 'strip_2x.jpg'],
])(
  'uploads one variant of a print whose _2x and _1x are saved %s',
  async (_name, delayMs, expected) => {
    const booth = await createPhotoBooth();
    await booth.savePhoto('strip_2x.jpg');
    if (delayMs > 0) await booth.waitForFile('strip_2x.jpg');
    await booth.savePhoto('strip_1x.jpg');
    booth.activity.emitEvent({ type: 'print', copies: 1, file: 'strip_2x.jpg' });
    await waitUntil(() => booth.album.findFile(expected)?.printed);
    await runAgentFor(3000);
    expect(booth.album.getFileNames()).toEqual([expected]);
  },
);

test('marks a photo whose print job came before the file and a restart', async () => {
  const booth = await createPhotoBooth();
  booth.activity.emitEvent({
    type: 'print',
    copies: 1,
    file: 'C:\\dslrBooth\\Gala\\Prints\\A.JPG',
  });
  await booth.restartAgent();
  await booth.savePhoto('a.jpg');
  await booth.savePhoto('b.jpg');
  await waitUntil(() => booth.album.storedFiles.size === 2);
  expect(['a.jpg', 'b.jpg'].map((name) => booth.album.findFile(name).printed)).toEqual([
    true,
    false,
  ]);
});

test('marks a photo after its upload without sending it again', async () => {
  const booth = await createPhotoBooth();
  const file = await booth.savePhoto('a.jpg');
  await waitUntil(() => booth.getOverview().storedCount === 1);
  booth.activity.emitEvent({ type: 'print', copies: 1, file });
  await waitUntil(() => booth.album.findFile('a.jpg').printed);
  expect(booth.album.partOffsets).toEqual([0]);
});

test('resumes a kept clip at its missing part, even without the journal, then deletes it', async () => {
  const booth = await createPhotoBooth();
  const bytes = randomBytes(UPLOAD_PART_BYTES + 100);
  const startedAt = Date.parse(booth.server.getTime(-12_000));
  booth.album.beforePart = ({ offset }, signal) =>
    offset ? sleep(1e9, signal) : Promise.resolve();
  await keepClip(booth, bytes);
  await waitUntil(() => booth.album.partOffsets.length === 1);
  await booth.interruptAgent(async () => {
    await booth.storage.remove(JOURNAL_FILE_NAME);
    booth.album.beforePart = async () => {};
  });
  await waitUntil(() => booth.getOverview().waitingCount === 0);

  expect(booth.album.partOffsets).toEqual([0, UPLOAD_PART_BYTES]);
  const clip = booth.album.storedFiles.get(hashBytes(bytes));
  expect(clip).toMatchObject({ kind: 'video', contentType: 'video/mp4', durationSec: 12 });
  expect(Date.parse(clip.capturedAt)).toBe(startedAt);
  expect(await readdir(booth.clipDirectory)).toEqual(['drafts']);
});

test('a clip whose file is gone stops counting as waiting', async () => {
  const booth = await createPhotoBooth();
  await keepClip(booth, randomBytes(7));
  await rm(booth.clipDirectory, { recursive: true });
  expect(booth.getOverview().waitingCount).toBe(1);
  await waitUntil(() => booth.getOverview().waitingCount === 0);
  expect(booth.album.requests).toEqual([]);
});

test('uploads photos and runs commands while clips are stalled', async () => {
  const booth = await createPhotoBooth();
  booth.album.beforePart = ({ byteCount }, signal) =>
    byteCount === 7 ? sleep(1e9, signal) : Promise.resolve();
  for (let index = 0; index < 3; index++) await keepClip(booth, randomBytes(7));
  await waitUntil(() => booth.album.requests.length > 0);
  await booth.savePhoto('a.jpg');
  await booth.waitForFile('a.jpg');
  await booth.sendCommand('command1', 'start');
  expect(booth.findResult('command1')?.status).toBe('done');
});

test('reports 20 waiting photos promptly, without a heartbeat for each', async () => {
  const booth = await createPhotoBooth();
  const { heartbeats } = booth.server;
  const initialCount = heartbeats.length;
  booth.server.failures = { beginUpload: 'internal' };
  for (let index = 0; index < 20; index++) await booth.savePhoto(`${index}.jpg`);
  await waitUntil(() => booth.getOverview().waitingCount === 20);
  await runAgentFor(UPLOAD_REPORT_DELAY_MS + 200);
  expect(heartbeats.at(-1)?.uploads?.waitingCount).toBe(20);
  expect(heartbeats.length - initialCount).toBeLessThanOrEqual(2);
});

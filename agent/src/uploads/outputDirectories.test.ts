import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import { createNoiseImage } from '../../../dev/testing/testMedia';
import { createPhotoBooth, runAgentFor, waitUntil } from '../testing/photoBooth';
import { createScript } from '../testing/temporaryFiles';
import { outputDirectoriesSchema } from './outputDirectoriesSchema';

test('uploads the Prints and Singles of a new dslrBooth event, and no other subdirectory', async () => {
  const booth = await createPhotoBooth();
  await booth.savePhoto('Wedding/Originals/raw.jpg');
  await booth.savePhoto('Wedding/logo.jpg');
  await booth.savePhoto('Wedding/Prints/._print.jpg');
  await booth.savePhoto('Wedding/Prints/print.jpg');
  await booth.savePhoto('Wedding/Singles/single.jpg');
  await waitUntil(() => booth.album.storedFiles.size >= 2);
  await runAgentFor(1000);
  expect(booth.album.getFileNames()).toEqual(['print.jpg', 'single.jpg']);
});

test('uploads upper-case extensions, spaces, non-Latin names, PNG and GIF', async () => {
  const booth = await createPhotoBooth();
  await booth.savePhoto('IMG 0001.JPG');
  await booth.savePhoto('結婚式.png', await createNoiseImage().png().toBuffer());
  await booth.savePhoto('Свадьба.GIF', await createNoiseImage().gif().toBuffer());
  await waitUntil(() => booth.album.storedFiles.size === 3);
  const getType = (name: string) => booth.album.findFile(name)?.contentType;
  expect(['IMG 0001.JPG', '結婚式.png', 'Свадьба.GIF'].map(getType)).toEqual([
    'image/jpeg',
    'image/png',
    'image/gif',
  ]);
});

test('reports a missing directory, and watches it once it appears', async () => {
  const booth = await createPhotoBooth();
  const directory = path.join(booth.outputDirectory, 'later');
  await booth.agent.setOutputDirectories([directory]);
  await waitUntil(() => booth.getOverview().directories[0].status === 'missing');
  await booth.savePhoto('later/a.jpg');
  await booth.waitForFile('a.jpg');
  expect(booth.getOverview().directories).toEqual([{ path: directory, status: 'watching' }]);
});

test('keeps watching a directory that is deleted and created again', async () => {
  const booth = await createPhotoBooth();
  await rm(booth.outputDirectory, { recursive: true });
  await mkdir(booth.outputDirectory);
  await runAgentFor(3000);
  const savedAt = performance.now();
  await booth.savePhoto('a.jpg');
  await booth.waitForFile('a.jpg');
  expect(performance.now() - savedAt).toBeLessThan(20_000);
});

test('drops a waiting photo that the operator deletes', async () => {
  const booth = await createPhotoBooth();
  booth.server.disconnect();
  const filePath = await booth.savePhoto('a.jpg');
  await waitUntil(() => booth.getOverview().waitingCount === 1);
  await rm(filePath);
  await waitUntil(() => booth.getOverview().waitingCount === 0);
  expect(booth.getOverview().refusedCount).toBe(0);
});

test('accepts pasted paths with quotes, spaces, blank lines and repetitions', async () => {
  const text = ' "/booth photos/a/" \r\n\r\n/booth photos/a\n\'/b\'';
  expect(await outputDirectoriesSchema.parseAsync(text)).toEqual(['/booth photos/a', '/b']);
});

test('refuses a relative path and a file', async () => {
  await expect(outputDirectoriesSchema.parseAsync('Prints')).rejects.toThrow('not a full path');
  await expect(outputDirectoriesSchema.parseAsync(await createScript(''))).rejects.toThrow(
    'is a file',
  );
});

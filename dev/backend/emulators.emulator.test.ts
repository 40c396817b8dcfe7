import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, inject, onTestFinished, test } from 'vitest';

import { startEmulators } from './emulators';
import { PROJECT_ID } from './loopbackEnvironment';

function requestDocument({ firestoreHost }, method) {
  const documents = `http://${firestoreHost}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  return fetch(`${documents}/users/kept`, { method, headers: { Authorization: 'Bearer owner' } });
}

test('stop() frees the ports and keeps the data for the next start', async () => {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'boothline-data-'));
  onTestFinished(() => rm(dataDirectory, { recursive: true }));
  const firstRun = await startEmulators({ dataDirectory });
  await requestDocument(firstRun, 'PATCH');

  await firstRun.stop();
  await expect(requestDocument(firstRun, 'GET')).rejects.toThrow('fetch failed');

  const secondRun = await startEmulators({ dataDirectory });
  onTestFinished(secondRun.stop);
  expect((await requestDocument(secondRun, 'GET')).status).toBe(200);
}, 180_000);

test("a busy port rejects with the CLI's output", async () => {
  const firestorePort = Number(inject('emulators').firestoreHost.split(':')[1]);

  await expect(startEmulators({ firestorePort })).rejects.toThrow(`Port ${firestorePort}`);
}, 120_000);

import { mkdir, rename, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { HOUR_MS } from '@boothline/domain';

import { createTestJpeg } from '../../../dev/testing/testMedia';
import { createConfiguredBooth } from './configuredBooth';
import { createTemporaryDirectory } from './temporaryFiles';
import { advanceTime } from './testBooth';

const { setTimeout: setRealTimeout } = globalThis;
const STEP_MS = 100;
const MAX_STEP_COUNT = 1500;

/** Advances the fake timers by one step, and leaves real time for the file system. */
async function advanceStep() {
  await new Promise((resolve) => setRealTimeout(resolve, 2));
  await advanceTime(STEP_MS);
}

export async function waitUntil(isDone: () => unknown) {
  for (let stepCount = 0; !isDone(); stepCount++) {
    if (stepCount === MAX_STEP_COUNT) throw new Error(`Timed out waiting for ${isDone}`);
    await advanceStep();
  }
}

export async function runAgentFor(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) await advanceStep();
}

/** A paired booth on fake timers, in an event with an album, that watches a real directory. */
export async function createPhotoBooth() {
  const outputDirectory = await createTemporaryDirectory();
  const clipDirectory = await createTemporaryDirectory();
  const booth = await createConfiguredBooth({}, { clipDirectory });
  const { album } = booth.server;
  const getOverview = () => booth.agent.getUploadOverview();

  /** Replaces the events with one, whose times are relative to now. */
  function setAlbumEvent(startsInMs: number, endsInMs: number, albumEnabled = true) {
    const [startsAt, endsAt] = [startsInMs, endsInMs].map((ms) => booth.server.getTime(ms));
    return booth.changeConfig({ albumEvents: [{ startsAt, endsAt, albumEnabled }] });
  }

  /** Saves a file atomically, with the modification time of the PC's clock less `ageMs`. */
  async function savePhoto(name: string, bytes?: Uint8Array, ageMs = 0) {
    const filePath = path.join(outputDirectory, name);
    const modifiedAt = new Date(Date.now() - ageMs);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(`${filePath}.tmp`, bytes ?? (await createTestJpeg()));
    await utimes(`${filePath}.tmp`, modifiedAt, modifiedAt);
    await rename(`${filePath}.tmp`, filePath);
    return filePath;
  }

  await setAlbumEvent(-HOUR_MS / 2, HOUR_MS / 2);
  await booth.agent.setOutputDirectories([outputDirectory]);
  await waitUntil(() => getOverview().directories[0]?.status === 'watching');
  return Object.assign(booth, {
    album,
    outputDirectory,
    clipDirectory,
    getOverview,
    setAlbumEvent,
    savePhoto,
    waitForFile: (fileName: string) => waitUntil(() => album.findFile(fileName)),
    reconnect() {
      booth.server.failures = {};
    },
    /** Runs `whileStopped` between two agent processes. */
    async interruptAgent(whileStopped: () => Promise<unknown>) {
      await booth.agent.stop();
      await whileStopped();
      await booth.restartAgent();
    },
  });
}

import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { getFileExtension, type Clock } from '@boothline/domain';

import { OWNER_ONLY_DIRECTORY_MODE, retryWhileLocked } from '../storage/storage';
import type { CaptureClock } from '../time/captureClock';
import type { ClockStamp } from '../time/clockSegments';
import type { ClipQueue } from './clipQueue';
import { clipDetailsSchema, getFileVersion, type ClipDetails } from './fileRecord';
import type { UploadQueue } from './uploadQueue';

const DRAFT_DIRECTORY_NAME = 'drafts';
const CLIP_NAME_PATTERN = /^([a-z]+)_(\d+)s_(-?\d+)_(\d+)_([a-z]+)-([a-z0-9]+)_[0-9a-f]+\.\w+$/;

interface ClipDependencies {
  queue: UploadQueue;
  captureClock: CaptureClock;
  monotonicClock: Clock;
}

/** The name holds all details, so that one atomic rename keeps a clip. */
function formatClipName(
  { kind, durationSec, contentType }: ClipDetails,
  stamp: ClockStamp,
): string {
  const type = contentType.replace('/', '-');
  const id = randomUUID().slice(0, 8);
  const fields = [kind, `${durationSec}s`, stamp.wallTime, stamp.segmentId, type, id];
  return `${fields.join('_')}.${getFileExtension(contentType)}`;
}

function parseClipName(fileName: string): { clip: ClipDetails; capturedAt: ClockStamp } | null {
  const [, kind, durationSec, wallTime, segmentId, type, subtype] =
    CLIP_NAME_PATTERN.exec(fileName) ?? [];
  const details = { kind, durationSec: Number(durationSec), contentType: `${type}/${subtype}` };
  const clip = clipDetailsSchema.safeParse(details).data;
  const capturedAt = { wallTime: Number(wallTime), segmentId: Number(segmentId) };
  return clip ? { clip, capturedAt } : null;
}

async function syncToDisk(targetPath: string, flags: 'r' | 'r+'): Promise<void> {
  const handle = await open(targetPath, flags);
  await handle.sync().finally(() => handle.close());
}

/** Queues the clips that `directory` holds, and deletes the drafts of an earlier process. */
export async function openClipQueue(
  directory: string,
  { queue, captureClock, monotonicClock }: ClipDependencies,
): Promise<ClipQueue> {
  const draftDirectory = path.join(directory, DRAFT_DIRECTORY_NAME);
  await mkdir(draftDirectory, { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
  for (const fileName of await readdir(draftDirectory)) {
    // A draft that is locked is left to the next start.
    await rm(path.join(draftDirectory, fileName)).catch(() => undefined);
  }

  const filePaths = (await readdir(directory)).map((fileName) => path.join(directory, fileName));
  for (const { filePath, clip } of queue.journal.getRecords()) {
    if (clip && !filePaths.includes(filePath)) queue.removeFile(filePath);
  }
  for (const filePath of filePaths) {
    const details = parseClipName(path.basename(filePath));
    if (!details || queue.journal.getRecord(filePath)) continue;
    queue.addRecord({ filePath, ...getFileVersion(await stat(filePath)), ...details });
  }

  return {
    createDraftPath: () => path.join(draftDirectory, randomUUID()),
    async keepClip({ filePath: draftPath, startedAt, durationSec, ...details }) {
      const clip = clipDetailsSchema.parse({ ...details, durationSec: Math.round(durationSec) });
      const capturedAt = captureClock.createStamp(monotonicClock.now() - startedAt);
      const filePath = path.join(directory, formatClipName(clip, capturedAt));
      await retryWhileLocked(() => syncToDisk(draftPath, 'r+'));
      const version = getFileVersion(await stat(draftPath));
      await retryWhileLocked(() => rename(draftPath, filePath));
      // Windows cannot sync a directory, and NTFS journals the rename.
      await syncToDisk(directory, 'r').catch(() => undefined);
      queue.addRecord({ filePath, ...version, clip, capturedAt });
    },
  };
}

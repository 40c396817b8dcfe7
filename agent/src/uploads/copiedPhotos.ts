import path from 'node:path';

import { HOUR_MS } from '@boothline/domain';

import type { FileJournal } from './fileJournal';
import type { FileRecord } from './fileRecord';
import { inspectFile } from './inspectFile';

/** dslrBooth's `yyyyMMdd_HHmmss_fff`, by the PC's clock. Other calendars have other centuries. */
const TIMESTAMPED_NAME = /^((?:19|20)\d\d)(\d\d)(\d\d)_(\d\d)(\d\d)(\d\d)_(\d{3})(?!\d)/;
/**
 * A name is in local time, and each process keeps the time zone that it started in. The zones of
 * the software and the agent can therefore differ, by up to 26 hours.
 */
const MAX_NEW_NAME_AGE_MS = 27 * HOUR_MS;

/** Returns NaN unless the file's name starts with a valid timestamp. */
function parseNameTime(filePath: string): number {
  const timestamp = TIMESTAMPED_NAME.exec(path.basename(filePath))?.[0];
  return timestamp ? Date.parse(timestamp.replace(TIMESTAMPED_NAME, '$1-$2-$3T$4:$5:$6.$7')) : NaN;
}

/** Returns when a photo was first saved, by the PC's clock. A copy can have a new `modifiedAt`. */
export function getFirstSaveTime({ filePath, modifiedAt }: FileRecord): number {
  const nameTime = parseNameTime(filePath);
  return modifiedAt - nameTime > MAX_NEW_NAME_AGE_MS ? nameTime : modifiedAt;
}

/** Returns null for a file that is gone, unreadable or incomplete. */
async function readHash(record: FileRecord): Promise<string | null> {
  const inspection = await inspectFile(record).catch(() => null);
  return inspection && 'sha256' in inspection ? inspection.sha256 : null;
}

/** Returns the earliest known file that precedes `record` and has the hash `sha256`, or null. */
export async function findOriginal(
  record: FileRecord,
  sha256: string,
  journal: FileJournal,
): Promise<FileRecord | null> {
  const candidates = journal
    .getRecords()
    .filter(({ byteCount }) => byteCount === record.byteCount)
    .filter(({ capturedAt }) => Number(capturedAt) < Number(record.capturedAt))
    .sort((first, second) => Number(first.capturedAt) - Number(second.capturedAt));
  for (const candidate of candidates) {
    // A file without an album was never inspected, so it has no hash.
    if ((candidate.sha256 ?? (await readHash(candidate))) === sha256) return candidate;
  }
  return null;
}

import { randomInt } from 'node:crypto';
import { utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { BoothActivity } from '@boothline/agent';
import type { Clock } from '@boothline/domain';

export interface GuestSessionOptions {
  /** 1 by default. With 0, the photo is not printed. */
  copies?: number;
  /** A newly drawn JPEG by default. */
  photo?: Uint8Array;
  fileName?: string;
}

interface SimulatedSoftware {
  activity: BoothActivity;
  outputDirectory: string;
  wallClock: Clock;
}

/** Does what booth software does for one guest, and returns the path of the saved photo. */
export async function runGuestSession(
  { activity, outputDirectory, wallClock }: SimulatedSoftware,
  options: GuestSessionOptions = {},
): Promise<string> {
  // Loaded on demand, so that the booths of a benchmark do not carry sharp.
  const { drawSamplePhoto } = await import('../seed/samplePhotos');
  const photoIndex = randomInt(2 ** 31);
  const { copies = 1, fileName = `photo-${photoIndex}.jpg` } = options;
  const filePath = path.join(outputDirectory, fileName);

  activity.emitEvent({ type: 'view' });
  await writeFile(filePath, options.photo ?? (await drawSamplePhoto(photoIndex)));
  const savedAt = new Date(wallClock.now());
  await utimes(filePath, savedAt, savedAt);
  if (copies > 0) activity.emitEvent({ type: 'print', copies, file: filePath });
  activity.emitEvent({ type: 'session' });
  return filePath;
}

import { createHash } from 'node:crypto';
import { open, type FileHandle } from 'node:fs/promises';

import {
  CLIP_MAX_BYTES,
  PHOTO_MAX_BYTES,
  PHOTO_MAX_PIXELS,
  type RefusalReason,
} from '@boothline/domain';

import type { FileRecord } from './fileRecord';
import { getPhotoContentType } from './photoNames';
import { readImageLayout } from './readImageLayout';

type InspectedFile = Pick<FileRecord, 'filePath' | 'byteCount' | 'clip'>;
export type Inspection = { sha256: string } | { refusal: RefusalReason };

async function findRefusal(file: FileHandle, record: InspectedFile): Promise<RefusalReason | null> {
  const { filePath, byteCount, clip } = record;
  if (byteCount === 0) return 'truncated';
  if (byteCount > (clip ? CLIP_MAX_BYTES : PHOTO_MAX_BYTES)) return 'tooLarge';
  // The recorder has closed a clip, and the server checks its container.
  if (clip) return null;
  const contentType = getPhotoContentType(filePath);
  const layout = contentType ? await readImageLayout(file, contentType, byteCount) : 'mislabelled';
  if (typeof layout === 'string') return layout;
  return layout.pixelCount > PHOTO_MAX_PIXELS ? 'tooManyPixels' : null;
}

/** Returns the hash of a file that is complete and within the limits. Opens it read-only. */
export async function inspectFile(record: InspectedFile): Promise<Inspection> {
  const file = await open(record.filePath, 'r');
  try {
    const refusal = await findRefusal(file, record);
    if (refusal) return { refusal };
    const hash = createHash('sha256');
    for await (const chunk of file.createReadStream({ start: 0, autoClose: false })) {
      hash.update(chunk);
    }
    return { sha256: hash.digest('hex') };
  } finally {
    await file.close();
  }
}

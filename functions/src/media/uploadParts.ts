import { UPLOAD_PART_BYTES } from '@boothline/domain';

import type { MediaStore, StoredPart } from '../adapters/mediaStore';
import type { StoredUpload } from './mediaDocuments';

export interface PartRange {
  partNumber: number;
  offset: number;
  byteCount: number;
}

export function listMissingParts(fileByteCount: number, storedParts: StoredPart[]): PartRange[] {
  const storedSizes = new Map(storedParts.map((part) => [part.partNumber, part.byteCount]));
  return Array.from({ length: Math.ceil(fileByteCount / UPLOAD_PART_BYTES) }, (_, index) => {
    const offset = index * UPLOAD_PART_BYTES;
    const byteCount = Math.min(UPLOAD_PART_BYTES, fileByteCount - offset);
    return { partNumber: index + 1, offset, byteCount };
  }).filter(({ partNumber, byteCount }) => storedSizes.get(partNumber) !== byteCount);
}

/** Returns null if the store has neither the multipart upload nor its object. */
export async function findMissingParts(
  mediaStore: MediaStore,
  upload: StoredUpload,
): Promise<PartRange[] | null> {
  const storedParts = await mediaStore.listParts(upload);
  if (await mediaStore.has(upload.key)) return [];
  return storedParts && listMissingParts(upload.request.byteCount, storedParts);
}

/** Returns true once the object exists, which an earlier or concurrent request may have done. */
export async function joinParts(mediaStore: MediaStore, upload: StoredUpload): Promise<boolean> {
  const storedParts = (await mediaStore.listParts(upload)) ?? [];
  if (listMissingParts(upload.request.byteCount, storedParts).length > 0) {
    return mediaStore.has(upload.key);
  }
  try {
    await mediaStore.completeMultipartUpload(upload, storedParts);
  } catch (error) {
    if (!(await mediaStore.has(upload.key))) throw error;
  }
  return true;
}

import { createHash } from 'node:crypto';

import type { ClipContentType, Photo, PhotoContentType } from '@boothline/domain';

import type { MediaStore } from '../adapters/mediaStore';
import { ByteReader } from './byteReader';
import { findClipProblem } from './findClipProblem';
import type { StoredUpload } from './mediaDocuments';
import { getDerivedKeys } from './mediaKeys';
import { RefusalError } from './refusalError';
import { removeGpsTags } from './removeGpsTags';
import { renderPhoto } from './renderPhoto';

export type PhotoObjects = Pick<
  Photo,
  'key' | 'thumbnailKey' | 'previewKey' | 'byteCount' | 'width' | 'height'
>;

/** What an upload's Photo or GuestbookClip says about its objects. */
export type MediaObjects = PhotoObjects | { key: string };

async function processPhoto(
  mediaStore: MediaStore,
  { key, request }: StoredUpload,
  contentType: PhotoContentType,
): Promise<PhotoObjects | null> {
  const bytes = await mediaStore.get(key);
  if (!bytes || createHash('sha256').update(bytes).digest('hex') !== request.sha256) return null;

  const original = removeGpsTags(bytes, contentType);
  const { width, height, ...images } = await renderPhoto(original, contentType);
  const { sanitizedKey, thumbnailKey, previewKey } = getDerivedKeys(key);
  const isUnchanged = original.equals(bytes);
  await Promise.all([
    isUnchanged || mediaStore.put(sanitizedKey, original, contentType),
    mediaStore.put(thumbnailKey, images.thumbnail, 'image/jpeg'),
    mediaStore.put(previewKey, images.preview, images.previewContentType),
  ]);
  return {
    key: isUnchanged ? key : sanitizedKey,
    thumbnailKey,
    previewKey,
    byteCount: original.length,
    width,
    height,
  };
}

async function processClip(
  mediaStore: MediaStore,
  { key, request }: StoredUpload,
  contentType: ClipContentType,
): Promise<MediaObjects | null> {
  const stream = await mediaStore.getStream(key);
  if (!stream) return null;
  const reader = new ByteReader(stream);
  const problem = await findClipProblem(reader, contentType);
  // Damage in transit is not the file's fault, so the hash decides first.
  if ((await reader.getDigest()) !== request.sha256) return null;
  if (problem) throw new RefusalError(problem);
  return { key };
}

/**
 * Verifies the uploaded object and stores a photo's derived ones. Returns null if the object is
 * missing or has another hash, and throws `RefusalError` if the file itself is unacceptable.
 */
export function processUpload(
  mediaStore: MediaStore,
  upload: StoredUpload,
): Promise<MediaObjects | null> {
  const { request } = upload;
  return request.kind === 'photo'
    ? processPhoto(mediaStore, upload, request.contentType)
    : processClip(mediaStore, upload, request.contentType);
}

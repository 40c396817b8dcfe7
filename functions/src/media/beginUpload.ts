import {
  CLIP_MAX_BYTES,
  DAY_MS,
  PHOTO_MAX_BYTES,
  type RefusalReason,
  type UploadRequest,
  type UploadResponse,
} from '@boothline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { requireUnchanged, retryOnConflict } from '../database/conflicts';
import { type BoothKey, getCollection, type Reference } from '../database/references';
import type { Dependencies } from '../dependencies';
import { computeHash } from '../security/secrets';
import { discardUpload, isExistingUpload, type UploadSnapshot } from './discardUpload';
import type { StoredUpload } from './mediaDocuments';
import { createUploadKey } from './mediaKeys';
import { resolveDestination } from './resolveDestination';
import { findMissingParts, listMissingParts, type PartRange } from './uploadParts';

/** An upload that is not resumed within this time is abandoned. */
export const UPLOAD_TTL_MS = 7 * DAY_MS;
const PART_URL_TTL_SEC = 60 * 60;

interface Transfer {
  upload: StoredUpload;
  missingParts: PartRange[];
}

type UploadFields = Omit<StoredUpload, 'key' | 'multipartId'>;

function findRequestProblem({ kind, contentType, byteCount }: UploadRequest): RefusalReason | null {
  if (byteCount > (kind === 'photo' ? PHOTO_MAX_BYTES : CLIP_MAX_BYTES)) return 'tooLarge';
  return kind === 'photo' || contentType.startsWith(`${kind}/`) ? null : 'mislabelled';
}

async function createTransfer(
  { mediaStore }: Dependencies,
  ref: Reference<StoredUpload>,
  fields: UploadFields,
): Promise<Transfer> {
  const { contentType, byteCount } = fields.request;
  const key = createUploadKey(fields.orgId, fields.eventId, contentType);
  const multipartId = await mediaStore.beginMultipartUpload(key, contentType);
  const upload = { ...fields, key, multipartId };
  // After a conflict, the multipart upload that is left behind has no parts and no signed URL.
  await ref.create(upload);
  return { upload, missingParts: listMissingParts(byteCount, []) };
}

async function resumeTransfer(
  dependencies: Dependencies,
  snapshot: UploadSnapshot,
  fields: UploadFields,
): Promise<Transfer> {
  const upload = snapshot.data();
  const missingParts = await findMissingParts(dependencies.mediaStore, upload);
  if (!missingParts) {
    await discardUpload(dependencies, snapshot);
    return createTransfer(dependencies, snapshot.ref, fields);
  }
  const wasPrinted = upload.request.kind === 'photo' && upload.request.printed;
  const request = { ...fields.request, ...(wasPrinted && { printed: true }) };
  await snapshot.ref.update({ request, expiresAt: fields.expiresAt }, requireUnchanged(snapshot));
  return { upload, missingParts };
}

async function openUpload(
  dependencies: Dependencies,
  booth: BoothKey,
  request: UploadRequest,
): Promise<UploadResponse> {
  const { orgId, boothId } = booth;
  const { firestore, mediaStore, clock, uploadCompletionUrl } = dependencies;
  const destination = await resolveDestination(firestore, booth, request);
  if (destination.status !== 'new') return destination;

  const eventId = destination.event.id;
  const { sha256, byteCount, contentType } = request;
  const uploadId = computeHash([boothId, eventId, sha256, byteCount, contentType].join());
  const snapshot = await getCollection(firestore, orgId, 'uploads').doc(uploadId).get();
  const outcome = snapshot.data()?.outcome;
  if (outcome) {
    // A completion followed the first read. The second one marks the photo if it was printed.
    if (outcome.status === 'stored') await resolveDestination(firestore, booth, request);
    return outcome;
  }

  const expiresAt = Timestamp.fromMillis(clock.now() + UPLOAD_TTL_MS);
  const fields = { orgId, boothId, eventId, request, outcome: null, expiresAt };
  const { upload, missingParts } = isExistingUpload(snapshot)
    ? await resumeTransfer(dependencies, snapshot, fields)
    : await createTransfer(dependencies, snapshot.ref, fields);

  const parts = await Promise.all(
    missingParts.map(async ({ offset, ...part }) => ({
      offset,
      byteCount: part.byteCount,
      ...(await mediaStore.getPartUploadUrl(upload, { ...part, ttlSec: PART_URL_TTL_SEC })),
    })),
  );
  return { status: 'pending', uploadId, parts, completionUrl: uploadCompletionUrl };
}

/**
 * Begins or resumes the upload of an authenticated booth. Every file is a multipart upload, even
 * one with a single part, because no signed URL can replace the object after its completion.
 */
export async function beginUpload(
  dependencies: Dependencies,
  booth: BoothKey,
  request: UploadRequest,
): Promise<UploadResponse> {
  const reason = findRequestProblem(request);
  if (reason) return { status: 'refused', reason };
  return retryOnConflict(() => openUpload(dependencies, booth, request));
}

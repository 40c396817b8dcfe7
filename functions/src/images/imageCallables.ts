import {
  type CallableRequest,
  type CallableResponse,
  getImageKey,
  getOrganizationPath,
  IMAGE_CONTENT_TYPE,
} from '@boothline/domain';

import { requireMember, requireOwner } from '../accounts/membership';
import { getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';
import { getRateLimit } from '../security/rateLimits';
import { getNextCheckTime } from './deleteUnusedImages';

const UPLOAD_TTL_SEC = 5 * 60;
const DOWNLOAD_TTL_SEC = 10 * 60;

/** Records the key before signing it, so that `deleteUnusedImages` knows every stored image. */
export async function createImageUpload(
  dependencies: Dependencies,
  { purpose, byteCount }: CallableRequest<'createImageUpload'>,
  caller: Caller,
): Promise<CallableResponse<'createImageUpload'>> {
  const { firestore, mediaStore, clock } = dependencies;
  const requireRole = purpose === 'lock' ? requireOwner : requireMember;
  const { orgId, userId } = await requireRole(firestore, caller);
  await getRateLimit(dependencies, 'imageUploadsPerUser', userId).consume();

  const imageRef = getCollection(firestore, orgId, 'images').doc();
  const key = getImageKey(orgId, purpose, imageRef.id);
  await imageRef.create({ orgId, key, checkAt: getNextCheckTime(clock) });

  const options = { key, contentType: IMAGE_CONTENT_TYPE, byteCount, ttlSec: UPLOAD_TTL_SEC };
  return { key, ...(await mediaStore.getUploadUrl(options)) };
}

export async function getImageUrl(
  { firestore, mediaStore }: Dependencies,
  { key }: CallableRequest<'getImageUrl'>,
  caller: Caller,
): Promise<CallableResponse<'getImageUrl'>> {
  const { orgId } = await requireMember(firestore, caller);
  if (!key.startsWith(`${getOrganizationPath(orgId)}/`)) {
    throw new CallableError('invalidRequest', `key ${key} belongs to another organization`);
  }
  return { url: await mediaStore.getUrl(key, DOWNLOAD_TTL_SEC) };
}

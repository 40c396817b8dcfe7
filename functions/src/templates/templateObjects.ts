import { createHash, randomUUID } from 'node:crypto';

import {
  type CallableRequest,
  type CallableResponse,
  getImageNames,
  getTemplateImageContentType,
  getTemplateImageKey,
  getTemplateKeyPrefix,
  type Layout,
  type Template,
  TEMPLATE_URL_TTL_SEC,
  type TemplateFile,
} from '@boothline/domain';

import { requireMember, requireOwner } from '../accounts/membership';
import { getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import { getNextCheckTime } from '../images/deleteUnusedImages';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';
import { getRateLimit } from '../security/rateLimits';
import { computeHash } from '../security/secrets';
import { renderLayout } from './renderLayout';

const UPLOAD_TTL_SEC = 5 * 60;

export type TemplateObjects = Pick<Template, 'overlay' | 'sheet' | 'previewKey' | 'objectKeys'>;

/** Makes `deleteUnusedImages` check the objects, no sooner than a day from now. */
async function registerObjects(
  { firestore, clock }: Dependencies,
  orgId: string,
  keys: string[],
): Promise<void> {
  const images = getCollection(firestore, orgId, 'images');
  const batch = firestore.batch();
  for (const key of keys) {
    batch.set(images.doc(computeHash(key)), { orgId, key, checkAt: getNextCheckTime(clock) });
  }
  await batch.commit();
}

/** Renders `layout` and stores the files under new keys, which no other save overwrites. */
export async function storeRenders(
  dependencies: Dependencies,
  orgId: string,
  layout: Layout,
): Promise<TemplateObjects> {
  const { mediaStore } = dependencies;
  const { overlay, sheet, preview } = await renderLayout(layout, (imageName) =>
    mediaStore.get(getTemplateImageKey(orgId, imageName)),
  );
  const keyStem = `${getTemplateKeyPrefix(orgId)}renders/${randomUUID()}`;
  const overlayKey = `${keyStem}-overlay.png`;
  const sheetKey = `${keyStem}-sheet.png`;
  const previewKey = `${keyStem}-preview.jpg`;
  const imageKeys = getImageNames(layout).map((name) => getTemplateImageKey(orgId, name));
  const objectKeys = [overlayKey, previewKey, ...(sheet ? [sheetKey] : []), ...imageKeys];
  await registerObjects(dependencies, orgId, objectKeys);

  async function storePng(key: string, bytes: Buffer): Promise<TemplateFile> {
    await mediaStore.put(key, bytes, 'image/png');
    return { key, sha256: createHash('sha256').update(bytes).digest('hex') };
  }
  const [overlayFile, sheetFile] = await Promise.all([
    storePng(overlayKey, overlay),
    sheet && storePng(sheetKey, sheet),
    mediaStore.put(previewKey, preview, 'image/jpeg'),
  ]);
  return { overlay: overlayFile, sheet: sheetFile, previewKey, objectKeys };
}

export async function createTemplateImageUpload(
  dependencies: Dependencies,
  { imageName, byteCount }: CallableRequest<'createTemplateImageUpload'>,
  caller: Caller,
): Promise<CallableResponse<'createTemplateImageUpload'>> {
  const { orgId, userId } = await requireOwner(dependencies.firestore, caller);
  await getRateLimit(dependencies, 'imageUploadsPerUser', userId).consume();

  const key = getTemplateImageKey(orgId, imageName);
  await registerObjects(dependencies, orgId, [key]);
  const contentType = getTemplateImageContentType(imageName);
  const options = { key, contentType, byteCount, ttlSec: UPLOAD_TTL_SEC };
  return { key, ...(await dependencies.mediaStore.getUploadUrl(options)) };
}

export async function getTemplateUrls(
  { firestore, mediaStore }: Dependencies,
  { keys }: CallableRequest<'getTemplateUrls'>,
  caller: Caller,
): Promise<CallableResponse<'getTemplateUrls'>> {
  const { orgId } = await requireMember(firestore, caller);
  const foreignKey = keys.find((key) => !key.startsWith(getTemplateKeyPrefix(orgId)));
  if (foreignKey) {
    throw new CallableError('invalidRequest', `key ${foreignKey} belongs to another organization`);
  }
  const urls = keys.map((key) => mediaStore.getUrl(key, TEMPLATE_URL_TTL_SEC));
  return { urls: await Promise.all(urls) };
}

import type { UploadResponse } from '@boothline/domain';

import { type AgentCredentials, readAsAgent } from '../agentApi/agentToken';
import { retryOnConflict } from '../database/conflicts';
import { getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import { AgentError } from '../requests/errors';
import { beginUpload } from './beginUpload';
import { discardUpload, isExistingUpload } from './discardUpload';
import { type MediaObjects, processUpload } from './processUpload';
import { recordMedia } from './recordMedia';
import { RefusalError } from './refusalError';
import { resolveDestination } from './resolveDestination';
import { joinParts } from './uploadParts';

/** Turns an upload whose parts have arrived into a Photo or GuestbookClip. It is safe to repeat. */
export function completeUpload(
  dependencies: Dependencies,
  uploadId: string,
  credentials: AgentCredentials,
): Promise<UploadResponse> {
  const { firestore, mediaStore } = dependencies;
  const uploadRef = getCollection(firestore, credentials.orgId, 'uploads').doc(uploadId);
  // Kept across conflicts, so that a retry does not process the file again.
  const objectsByKey = new Map<string, MediaObjects | null>();

  return retryOnConflict(async () => {
    const [snapshot] = await readAsAgent(firestore, credentials, [uploadRef]);
    if (!isExistingUpload(snapshot) || snapshot.data().boothId !== credentials.boothId) {
      throw new AgentError('uploadNotFound', `Upload ${uploadId} does not exist`);
    }
    const upload = snapshot.data();
    if (upload.outcome) return upload.outcome;
    const beginAgain = (): Promise<UploadResponse> =>
      beginUpload(dependencies, credentials, upload.request);

    if (!objectsByKey.has(upload.key)) {
      if (!(await joinParts(mediaStore, upload))) return beginAgain();
      try {
        objectsByKey.set(upload.key, await processUpload(mediaStore, upload));
      } catch (error) {
        if (!(error instanceof RefusalError)) throw error;
        const refusal = { status: 'refused', reason: error.reason } as const;
        await discardUpload(dependencies, snapshot, refusal);
        return refusal;
      }
    }

    const objects = objectsByKey.get(upload.key);
    const destination = await resolveDestination(firestore, credentials, upload.request);
    if (objects && destination.status === 'new' && destination.event.id === upload.eventId) {
      await recordMedia(dependencies, snapshot, destination, objects);
      return { status: 'stored' };
    }
    // The bytes were damaged, the events were edited, or another upload stored the file.
    await discardUpload(dependencies, snapshot);
    return beginAgain();
  });
}

import DataLoader from 'dataloader';
import type { DocumentData, DocumentReference } from 'firebase/firestore';

import { ServiceError } from '../serviceError';
import { rethrowAsServiceError, toServiceError } from './firebaseErrors';

/** The rules may look up 20 documents for one commit: the member, and each write's booth. */
export const MAX_BATCH_SIZE = 19;

export interface DocumentWrite {
  boothId: string;
  reference: DocumentReference;
  data: DocumentData;
}

interface Committer {
  commitOne(write: DocumentWrite): Promise<void>;
  /** Must be atomic. */
  commitAll(writes: readonly DocumentWrite[]): Promise<void>;
}

/**
 * Returns a function that stores one document. Its calls of one tick share commits, which saves a
 * bulk action most of its round trips, yet each succeeds or is refused on its own.
 * The documents of one booth are stored in order.
 */
export function createBatchingWriter({
  commitOne,
  commitAll,
}: Committer): (write: DocumentWrite) => Promise<void> {
  function commitEach(writes: readonly DocumentWrite[]): Promise<(Error | void)[]> {
    return Promise.all(writes.map((write) => commitOne(write).catch(toServiceError)));
  }

  async function commitBatch(writes: readonly DocumentWrite[]): Promise<(Error | void)[]> {
    if (writes.length === 1) return commitEach(writes);
    try {
      await commitAll(writes).catch(rethrowAsServiceError);
      return writes.map(() => undefined);
    } catch (error) {
      if (!(error instanceof ServiceError && error.code === 'refused')) throw error;
      // The IDs stay, because the repeat of a commit whose response was lost is refused too.
      return commitEach(writes);
    }
  }

  const loader = new DataLoader(commitBatch, { cache: false, maxBatchSize: MAX_BATCH_SIZE });
  const lastWrites = new Map<string, Promise<void>>();

  return (write) => {
    // The repeat of a refused batch would otherwise follow a later write to the same booth.
    const previous = lastWrites.get(write.boothId) ?? Promise.resolve();
    const enqueueWrite = (): Promise<void> => loader.load(write);
    const result = previous.then(enqueueWrite, enqueueWrite);
    lastWrites.set(write.boothId, result);
    return result;
  };
}

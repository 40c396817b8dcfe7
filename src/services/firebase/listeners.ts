import {
  type DocumentReference,
  type DocumentSnapshot,
  onSnapshot,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
  Timestamp,
} from 'firebase/firestore';

import type { DocumentMap, Observer, Unsubscribe, WithId } from '../subscription';
import { toServiceError } from './firebaseErrors';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Converts timestamps to epoch milliseconds, so that a document survives JSON. */
export function readDocument<Data>(snapshot: DocumentSnapshot): WithId<Data> {
  const fields = Object.entries(snapshot.data({ serverTimestamps: 'estimate' }) ?? {}).map(
    ([key, value]) => [key, value instanceof Timestamp ? value.toMillis() : value],
  );
  return { ...Object.fromEntries(fields), id: snapshot.id };
}

/**
 * Withholds snapshots until the server has confirmed one. Firestore's cache is empty after a
 * launch, so an earlier snapshot would replace the stored data with nothing.
 */
function createSnapshotObserver<Snapshot extends { metadata: SnapshotMetadata }, Data>(
  observer: Observer<Data>,
  readSnapshot: (snapshot: Snapshot) => Data,
): { next(snapshot: Snapshot): void; error(error: Error): void } {
  let hasServerData = false;
  return {
    next(snapshot) {
      const data = readSnapshot(snapshot);
      const isLive = !snapshot.metadata.fromCache;
      hasServerData ||= isLive;
      if (hasServerData) observer.onData(data, isLive);
    },
    error: (error) => observer.onError(toServiceError(error)),
  };
}

/** Reports the document, or null while it does not exist. */
export function subscribeToDocument<Data>(
  reference: DocumentReference,
  observer: Observer<WithId<Data> | null>,
): Unsubscribe {
  const readSnapshot = (snapshot: DocumentSnapshot): WithId<Data> | null =>
    snapshot.exists() ? readDocument<Data>(snapshot) : null;
  return onSnapshot(reference, LISTEN_OPTIONS, createSnapshotObserver(observer, readSnapshot));
}

/** Reports the documents in query order. For queries with a limit. */
export function subscribeToList<Data>(
  query: Query,
  observer: Observer<WithId<Data>[]>,
): Unsubscribe {
  const readSnapshot = (snapshot: QuerySnapshot): WithId<Data>[] =>
    snapshot.docs.map(readDocument<Data>);
  return onSnapshot(query, LISTEN_OPTIONS, createSnapshotObserver(observer, readSnapshot));
}

/** Reports the documents by ID, decoding only those that changed. For whole collections. */
export function subscribeToMap<Data>(
  query: Query,
  observer: Observer<DocumentMap<Data>>,
): Unsubscribe {
  let documents: DocumentMap<Data> = {};
  function readSnapshot(snapshot: QuerySnapshot): DocumentMap<Data> {
    documents = { ...documents };
    for (const change of snapshot.docChanges()) {
      if (change.type === 'removed') delete documents[change.doc.id];
      else documents[change.doc.id] = readDocument<Data>(change.doc);
    }
    return documents;
  }
  return onSnapshot(query, LISTEN_OPTIONS, createSnapshotObserver(observer, readSnapshot));
}

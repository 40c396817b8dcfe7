import { SECOND_MS } from '@boothline/domain';
import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

/** Long enough for an agent's next poll to arrive. */
export const LISTENER_IDLE_TIMEOUT_MS = 5 * SECOND_MS;

export interface Observer<T extends DocumentData> {
  onDocuments(documents: QueryDocumentSnapshot<T, T>[]): void;
  onError(error: Error): void;
}

interface PooledListener<T extends DocumentData> {
  observers: Set<Observer<T>>;
  documents?: QueryDocumentSnapshot<T, T>[];
  idleTimer?: NodeJS.Timeout;
  close(): void;
}

/**
 * Shares one Firestore listener among concurrent and consecutive requests for the same query, which
 * saves a stream and a read for each request.
 */
export class ListenerPool<T extends DocumentData> {
  private readonly listeners = new Map<string, PooledListener<T>>();

  /** Reports the current and all later results of `query`, which `key` identifies, until abort. */
  observeQuery(key: string, query: Query<T, T>, observer: Observer<T>, signal: AbortSignal): void {
    if (signal.aborted) return;
    const listener = this.listeners.get(key) ?? this.openListener(key, query);
    clearTimeout(listener.idleTimer);
    listener.observers.add(observer);
    signal.addEventListener('abort', () => {
      listener.observers.delete(observer);
      if (listener.observers.size > 0) return;
      listener.idleTimer = setTimeout(listener.close, LISTENER_IDLE_TIMEOUT_MS);
    });
    if (listener.documents) observer.onDocuments(listener.documents);
  }

  private openListener(key: string, query: Query<T, T>): PooledListener<T> {
    const listener: PooledListener<T> = {
      observers: new Set(),
      close: () => {
        unsubscribe();
        if (this.listeners.get(key) === listener) this.listeners.delete(key);
      },
    };
    const unsubscribe = query.onSnapshot(
      ({ docs }) => {
        listener.documents = docs;
        for (const observer of listener.observers) observer.onDocuments(docs);
      },
      (error) => {
        listener.close();
        for (const observer of listener.observers) observer.onError(error);
      },
    );
    this.listeners.set(key, listener);
    return listener;
  }
}

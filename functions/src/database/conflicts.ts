import { setTimeout } from 'node:timers/promises';

import { type DocumentSnapshot, GrpcStatus, type Precondition } from 'firebase-admin/firestore';

const MAX_ATTEMPTS = 12;
const BACKOFF_STEP_MS = 15;

const CONFLICT_STATUSES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
];

/** Returns the precondition that the document has not changed since `snapshot` was read. */
export function requireUnchanged(snapshot: Pick<DocumentSnapshot, 'updateTime'>): Precondition {
  return { lastUpdateTime: snapshot.updateTime };
}

/** True if a write failed because its document was changed, created or deleted concurrently. */
function isConflict(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CONFLICT_STATUSES.includes(error.code);
}

/** Resolves with false if `write` failed with a conflict, and with true if it succeeded. */
export async function tryWrite(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (!isConflict(error)) throw error;
    return false;
  }
}

/**
 * Optimistic concurrency: runs `operation`, which reads and then writes with preconditions, again
 * after each conflict. A contended transaction would instead wait seconds for its locks.
 */
export async function retryOnConflict<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await operation();
    } catch (error) {
      if (!isConflict(error) || attempt === MAX_ATTEMPTS) throw error;
      await setTimeout(Math.random() * BACKOFF_STEP_MS * (attempt - 1));
    }
  }
}

import { SECOND_MS } from '@boothline/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { StoredCommand } from '../database/documents';
import type { BoothRefs } from '../database/references';

/** Lets a result that is in flight arrive, and paces an agent that lists nothing in progress. */
const REDELIVERY_DELAY_MS = SECOND_MS;

export type CommandSnapshot = QueryDocumentSnapshot<StoredCommand, StoredCommand>;

interface WaitOptions {
  isDeliverable(command: CommandSnapshot): boolean;
  timeoutMs: number;
  signal: AbortSignal;
}

/**
 * Listens to `query` until it has deliverable commands. Resolves with none on timeout or abort.
 *
 * Commands that were already `acked` when the wait began are returned after `REDELIVERY_DELAY_MS`.
 * One that becomes `acked` later is returned at once: an abandoned earlier poll took it.
 */
export function waitForCommands(
  query: BoothRefs['unfinishedCommands'],
  { isDeliverable, timeoutMs, signal }: WaitOptions,
): Promise<CommandSnapshot[]> {
  if (signal.aborted) return Promise.resolve([]);

  let timer: NodeJS.Timeout | undefined;
  let unsubscribe: () => void;
  return new Promise<CommandSnapshot[]>((resolve, reject) => {
    let commands: CommandSnapshot[] = [];
    signal.addEventListener('abort', () => resolve([]));
    unsubscribe = query.onSnapshot(({ docs }) => {
      commands = docs.filter(isDeliverable);
      const isFirstSnapshot = timer === undefined;
      if (isFirstSnapshot && commands.every((command) => command.data().status === 'acked')) {
        // The timer starts here so that a timeout of 0 still sees the current commands.
        const delayMs = commands.length > 0 ? Math.min(timeoutMs, REDELIVERY_DELAY_MS) : timeoutMs;
        timer = setTimeout(() => resolve(commands), delayMs);
      } else if (commands.length > 0) {
        resolve(commands);
      }
    }, reject);
  }).finally(() => {
    clearTimeout(timer);
    unsubscribe();
  });
}

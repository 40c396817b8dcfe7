import { SECOND_MS } from '@boothline/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { StoredCommand } from '../database/documents';
import type { Observer } from '../database/listenerPool';

/** Lets a result that is in flight arrive, and paces an agent that lists nothing in progress. */
const REDELIVERY_DELAY_MS = SECOND_MS;

export type CommandSnapshot = QueryDocumentSnapshot<StoredCommand, StoredCommand>;

interface WaitOptions {
  observeCommands(observer: Observer<StoredCommand>): void;
  isDeliverable(command: CommandSnapshot): boolean;
  timeoutMs: number;
  signal: AbortSignal;
}

/**
 * Resolves once there are deliverable commands, or with none on timeout or abort.
 *
 * Commands that were already `acked` when the wait began are returned after `REDELIVERY_DELAY_MS`.
 * One that becomes `acked` later is returned at once: an abandoned earlier poll took it.
 */
export function waitForCommands(options: WaitOptions): Promise<CommandSnapshot[]> {
  const { observeCommands, isDeliverable, timeoutMs, signal } = options;
  const timers: NodeJS.Timeout[] = [];

  return new Promise<CommandSnapshot[]>((resolve, reject) => {
    if (signal.aborted) return resolve([]);
    signal.addEventListener('abort', () => resolve([]));

    let commands: CommandSnapshot[] = [];
    let delayedIds: string[] | undefined;
    function resolveIfDue(): void {
      if (commands.some(({ id }) => !delayedIds?.includes(id))) resolve(commands);
    }
    function endDelay(): void {
      delayedIds = [];
      resolveIfDue();
    }
    timers.push(setTimeout(endDelay, REDELIVERY_DELAY_MS));
    timers.push(setTimeout(() => resolve(commands), timeoutMs));

    observeCommands({
      onDocuments(documents) {
        commands = documents.filter(isDeliverable);
        delayedIds ??= commands
          .filter((command) => command.data().status === 'acked')
          .map(({ id }) => id);
        resolveIfDue();
      },
      onError: reject,
    });
  }).finally(() => timers.forEach(clearTimeout));
}

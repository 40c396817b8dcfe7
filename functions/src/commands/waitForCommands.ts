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

    let commands: CommandSnapshot[] | undefined;
    function resolveIfAny(): void {
      if (commands?.length) resolve(commands);
    }
    timers.push(setTimeout(() => resolve(commands ?? []), timeoutMs));

    observeCommands({
      onDocuments(documents) {
        const isFirstResult = commands === undefined;
        commands = documents.filter(isDeliverable);
        if (isFirstResult && commands.every((command) => command.data().status === 'acked')) {
          timers.push(setTimeout(resolveIfAny, REDELIVERY_DELAY_MS));
        } else {
          resolveIfAny();
        }
      },
      onError: reject,
    });
  }).finally(() => timers.forEach(clearTimeout));
}

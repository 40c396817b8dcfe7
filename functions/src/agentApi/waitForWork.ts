import { SECOND_MS } from '@boothline/domain';

import type { Work, WorkObserver } from './workListeners';

/** Lets a result or receipt that is in flight arrive, and paces an agent that never sends one. */
const REDELIVERY_DELAY_MS = SECOND_MS;
const NO_WORK: Work = { commands: [], messages: [] };

interface WaitOptions {
  observeWork(observer: WorkObserver): void;
  timeoutMs: number;
  signal: AbortSignal;
}

/** Returns the IDs of the items that an earlier poll has returned. */
function getPolledIds({ commands, messages }: Work): string[] {
  return [
    ...commands.filter((command) => command.data().status === 'acked'),
    ...messages.filter((message) => message.data().isPolled),
  ].map(({ id }) => id);
}

/**
 * Resolves once there is work, or with none on timeout or abort.
 *
 * An item that was already polled when the wait began is returned after `REDELIVERY_DELAY_MS`.
 * One that is polled later is returned at once: an abandoned earlier poll took it.
 */
export function waitForWork({ observeWork, timeoutMs, signal }: WaitOptions): Promise<Work> {
  const timers: NodeJS.Timeout[] = [];

  return new Promise<Work>((resolve, reject) => {
    if (signal.aborted) return resolve(NO_WORK);
    signal.addEventListener('abort', () => resolve(NO_WORK));

    let work = NO_WORK;
    let delayedIds: string[] | undefined;
    function resolveIfDue(): void {
      const items = [...work.commands, ...work.messages];
      if (items.some(({ id }) => !delayedIds?.includes(id))) resolve(work);
    }
    function endDelay(): void {
      delayedIds = [];
      resolveIfDue();
    }
    timers.push(setTimeout(endDelay, REDELIVERY_DELAY_MS));
    timers.push(setTimeout(() => resolve(work), timeoutMs));

    observeWork({
      onWork(currentWork) {
        work = currentWork;
        delayedIds ??= getPolledIds(work);
        resolveIfDue();
      },
      onError: reject,
    });
  }).finally(() => timers.forEach(clearTimeout));
}

import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { sleep } from '../time/sleep';

const MIN_RESTART_DELAY_MS = 500;
/** A worker that ran for longer than this counts as healthy, which resets the delay. */
const MAX_RESTART_DELAY_MS = 30_000;

/** Restarts the worker, with backoff, until it exits with code 0 or `signal` aborts. */
export async function superviseWorker(
  startWorker: (isRestart: boolean) => ChildProcess,
  signal: AbortSignal,
): Promise<void> {
  let delayMs = MIN_RESTART_DELAY_MS;
  for (let isRestart = false; !signal.aborted; isRestart = true) {
    const startedAt = performance.now();
    const worker = startWorker(isRestart);
    const stopWorker = (): boolean => worker.kill();
    signal.addEventListener('abort', stopWorker);
    // `once` rejects if the worker cannot be spawned, which is retried like a crash.
    const [exitCode] = await once(worker, 'exit').catch(() => []);
    signal.removeEventListener('abort', stopWorker);
    if (exitCode === 0) return;

    if (performance.now() - startedAt > MAX_RESTART_DELAY_MS) delayMs = MIN_RESTART_DELAY_MS;
    await sleep(delayMs, signal);
    delayMs = Math.min(2 * delayMs, MAX_RESTART_DELAY_MS);
  }
}

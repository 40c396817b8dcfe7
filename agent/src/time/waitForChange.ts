import type { ChangeSource } from '../changeEmitter';

/** Resolves on the next change of `source`, after `timeoutMs`, or as soon as `signal` aborts. */
export function waitForChange(
  source: ChangeSource,
  signal: AbortSignal,
  timeoutMs = Infinity,
): Promise<void> {
  return new Promise((resolve) => {
    const finish = (): void => {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', finish);
      resolve();
    };
    const timer = timeoutMs === Infinity ? undefined : setTimeout(finish, timeoutMs);
    const unsubscribe = source.onChange(finish);
    if (signal.aborted) finish();
    else signal.addEventListener('abort', finish);
  });
}

import { onTestFinished } from 'vitest';

/** Returns a signal that aborts when the test finishes. */
export function createTestSignal() {
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  return controller.signal;
}

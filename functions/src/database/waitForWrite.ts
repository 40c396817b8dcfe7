import { SECOND_MS } from '@boothline/domain';
import pTimeout from 'p-timeout';

export const MAX_WRITE_WAIT_MS = SECOND_MS;

/** Resolves once `write` has succeeded or failed, or when a stalled one has used up its wait. */
export async function waitForWrite(write: Promise<unknown> | undefined): Promise<void> {
  await pTimeout(Promise.allSettled([write]), { milliseconds: MAX_WRITE_WAIT_MS, message: false });
}

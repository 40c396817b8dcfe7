import { SECOND_MS } from '@boothline/domain';
import pTimeout from 'p-timeout';

export const WRITE_WAIT_TIMEOUT_MS = SECOND_MS;

/** Resolves once `write` has succeeded or failed, or after `WRITE_WAIT_TIMEOUT_MS`. */
export async function waitForWrite(write: Promise<unknown> | undefined): Promise<void> {
  await pTimeout(Promise.allSettled([write]), {
    milliseconds: WRITE_WAIT_TIMEOUT_MS,
    message: false,
  });
}

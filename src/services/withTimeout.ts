import { SECOND_MS } from '@boothline/domain';
import pTimeout from 'p-timeout';

import { ServiceError } from './serviceError';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export function withTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  const message = new ServiceError('timeout', `No response within ${timeoutMs} ms`);
  return pTimeout(promise, { milliseconds: timeoutMs, message });
}

import { SECOND_MS } from '@boothline/domain';
import pTimeout from 'p-timeout';

import { AppError } from './appError';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export function withTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  const message = new AppError('timeout', `No response within ${timeoutMs} ms`);
  return pTimeout(promise, { milliseconds: timeoutMs, message });
}

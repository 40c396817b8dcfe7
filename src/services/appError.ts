import type { CallableErrorCode } from '@boothline/domain';

export type AppErrorCode = CallableErrorCode | 'timeout' | 'unreachable' | 'refused';

/** A failure that the app has words for. `getErrorMessage` turns it into the user's text. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    message: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
    this.name = 'AppError';
  }
}

export function hasErrorCode(error: unknown, ...codes: AppErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

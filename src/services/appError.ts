import type { CallableErrorCode, CallableErrorDetails } from '@boothline/domain';

import type { PasskeyDeviceErrorCode } from './passkeys/passkeyDevice';

export type AppErrorCode =
  | CallableErrorCode
  | PasskeyDeviceErrorCode
  | 'storeUnavailable'
  | 'storeFailed'
  | 'timeout'
  | 'unreachable'
  | 'refused'
  | 'photoAccessDenied'
  | 'notAnImage'
  | 'imageTooLarge'
  | 'uploadFailed'
  | 'downloadFailed';

/** A failure that the app has words for. `formatError` turns it into the user's text. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    message: string,
    readonly details: Omit<CallableErrorDetails, 'code'> = {},
  ) {
    super(message);
    this.name = 'AppError';
  }
}

export function hasErrorCode(error: unknown, ...codes: AppErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

import type { CallableErrorCode, CallableErrorDetails } from '@boothline/domain';

import type { PasskeyDeviceErrorCode } from './passkeys/passkeyDevice';

export type ServiceErrorCode =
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
export class ServiceError extends Error {
  constructor(
    readonly code: ServiceErrorCode,
    message: string,
    readonly details: Omit<CallableErrorDetails, 'code'> = {},
  ) {
    super(message);
    this.name = 'ServiceError';
  }
}

export function hasErrorCode(error: unknown, ...codes: ServiceErrorCode[]): boolean {
  return error instanceof ServiceError && codes.includes(error.code);
}

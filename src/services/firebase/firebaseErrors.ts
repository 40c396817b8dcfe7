import { callableErrorDetailsSchema } from '@boothline/domain';
import { FirebaseError } from 'firebase/app';

import { AppError, type AppErrorCode } from '../appError';

const APP_ERROR_CODES: Record<string, AppErrorCode> = {
  'permission-denied': 'refused',
  unavailable: 'unreachable',
  'auth/network-request-failed': 'unreachable',
  'functions/deadline-exceeded': 'timeout',
  // The SDK reports a request that got no response as `internal`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
};

/** Returns the matching AppError, or `error` itself when the app has no words for it. */
export function toAppError(error: Error): Error {
  if (!(error instanceof FirebaseError)) return error;
  const details = callableErrorDetailsSchema.safeParse('details' in error && error.details).data;
  const code = details?.code ?? APP_ERROR_CODES[error.code];
  return code ? new AppError(code, error.message, details) : error;
}

export function rethrowAsAppError(error: Error): never {
  throw toAppError(error);
}

import { callableErrorDetailsSchema } from '@boothline/domain';
import { FirebaseError } from 'firebase/app';

import { ServiceError, type ServiceErrorCode } from '../serviceError';

const APP_ERROR_CODES: Record<string, ServiceErrorCode> = {
  'permission-denied': 'refused',
  unavailable: 'unreachable',
  'auth/network-request-failed': 'unreachable',
  'functions/deadline-exceeded': 'timeout',
  // The SDK reports a request that got no response as `internal`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
};

/** Returns the matching ServiceError, or `error` itself when the app has no words for it. */
export function toServiceError(error: Error): Error {
  if (!(error instanceof FirebaseError)) return error;
  const details = callableErrorDetailsSchema.safeParse('details' in error && error.details).data;
  const code = details?.code ?? APP_ERROR_CODES[error.code];
  return code ? new ServiceError(code, error.message, details) : error;
}

export function rethrowAsServiceError(error: Error): never {
  throw toServiceError(error);
}

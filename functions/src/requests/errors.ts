import type { AgentErrorCode, CallableErrorCode, CallableErrorDetails } from '@boothline/domain';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

import { ACCOUNT_ERROR_STATUSES } from '../accounts/accountErrors';
import { SHOP_ERROR_STATUSES } from '../shop/shopErrors';

const CALLABLE_ERROR_STATUSES: Record<CallableErrorCode, FunctionsErrorCode> = {
  invalidRequest: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  notMember: 'permission-denied',
  ownerOnly: 'permission-denied',
  rateLimited: 'resource-exhausted',
  signInCodeInvalid: 'invalid-argument',
  mailUnavailable: 'unavailable',
  assistantUnavailable: 'unavailable',
  ...ACCOUNT_ERROR_STATUSES,
  boothNotFound: 'not-found',
  boothLimitReached: 'failed-precondition',
  eventNotFound: 'not-found',
  eventOverlap: 'failed-precondition',
  templateNotFound: 'not-found',
  templateHasNoSlot: 'failed-precondition',
  templateLimitReached: 'failed-precondition',
  templateImageMissing: 'failed-precondition',
  templateImageInvalid: 'invalid-argument',
  templateTextUnsupported: 'invalid-argument',
  ...SHOP_ERROR_STATUSES,
  pinInUse: 'failed-precondition',
  albumDisabled: 'failed-precondition',
  expiryInPast: 'invalid-argument',
};

/** Refuses a callable. The client receives `code` among the error's `details`. */
export class CallableError extends HttpsError {
  constructor(
    code: CallableErrorCode,
    message: string,
    details?: Omit<CallableErrorDetails, 'code'>,
  ) {
    super(CALLABLE_ERROR_STATUSES[code], message, { code, ...details });
  }
}

/** Refuses an agent request. */
export class AgentError extends Error {
  constructor(
    readonly code: AgentErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Refuses either kind of request with the code `rateLimited`. */
export class RateLimitError extends Error {
  constructor(
    limitName: string,
    readonly retryAfterSec: number,
  ) {
    super(`Rate limit ${limitName} exceeded, retry after ${retryAfterSec} s`);
  }
}

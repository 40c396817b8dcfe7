import {
  CALLABLE_REQUEST_SCHEMAS,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@boothline/domain';
import { type CallableOptions, type HttpsFunction, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { CallableError, RateLimitError } from './errors';
import { getCallerAddress } from './getCallerAddress';
import { rejectUndecodableData } from './rejectUndecodableData';

/** The size of a Firestore document, which bounds the largest request: a template's layout. */
export const CALLABLE_REQUEST_MAX_BYTES = 1024 * 1024;

export interface Caller {
  /** Null when signed out. */
  userId: string | null;
  address: string;
}

type CallableHandler<Name extends CallableName> = (
  dependencies: Dependencies,
  request: CallableRequest<Name>,
  caller: Caller,
) => Promise<CallableResponse<Name>>;

/** Wraps `handler` in a callable that validates its request with the schema of `name`. */
export function defineCallable<Name extends CallableName>(
  dependencies: Dependencies,
  name: Name,
  handler: CallableHandler<Name>,
  options: CallableOptions = {},
): HttpsFunction {
  const callable = onCall(options, async ({ data, auth, rawRequest }) => {
    const byteCount = rawRequest.rawBody?.length ?? 0;
    if (byteCount > CALLABLE_REQUEST_MAX_BYTES) {
      const message = `The body must be at most ${CALLABLE_REQUEST_MAX_BYTES} bytes, received ${byteCount}`;
      throw new CallableError('invalidRequest', message);
    }
    // The client SDK sends null for a call without an argument.
    const parsed = CALLABLE_REQUEST_SCHEMAS[name].safeParse(data ?? {});
    if (!parsed.success) {
      const field = parsed.error.issues[0]?.path.join('.');
      throw new CallableError('invalidRequest', z.prettifyError(parsed.error), { field });
    }

    const caller = { userId: auth?.uid ?? null, address: getCallerAddress(rawRequest) };
    try {
      return await handler(dependencies, parsed.data as CallableRequest<Name>, caller);
    } catch (error) {
      if (!(error instanceof RateLimitError)) throw error;
      throw new CallableError('rateLimited', error.message, { retryAfterSec: error.retryAfterSec });
    }
  });
  return rejectUndecodableData(callable);
}

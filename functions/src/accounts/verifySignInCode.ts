import type { CallableRequest, CallableResponse } from '@boothline/domain';

import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';
import { getRateLimit } from '../security/rateLimits';
import { ensureAccount } from './ensureAccount';
import { redeemSignInCode } from './signInCodes';

export async function verifySignInCode(
  dependencies: Dependencies,
  { email, code }: CallableRequest<'verifySignInCode'>,
  caller: Caller,
): Promise<CallableResponse<'verifySignInCode'>> {
  const callerFailures = getRateLimit(dependencies, 'signInFailuresPerCaller', caller.address);
  const emailFailures = getRateLimit(dependencies, 'signInFailuresPerEmail', email);
  await Promise.all([callerFailures.check(), emailFailures.check()]);

  const outcome = await redeemSignInCode(dependencies, email, code);
  if (outcome !== 'accepted') {
    await callerFailures.increment();
    // Only a guess that could have succeeded counts toward locking the address.
    if (outcome === 'incorrect') await emailFailures.increment();
    throw new CallableError('signInCodeInvalid', 'code is incorrect, used or expired');
  }

  const userId = await ensureAccount(dependencies, email);
  return { customToken: await dependencies.auth.createCustomToken(userId) };
}

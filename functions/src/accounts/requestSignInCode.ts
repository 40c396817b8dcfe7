import type { CallableRequest, CallableResponse } from '@boothline/domain';
import * as logger from 'firebase-functions/logger';

import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';
import { getRateLimit } from '../security/rateLimits';
import { issueSignInCode } from './signInCodes';
import { createSignInMail } from './signInMail';

/** Never looks the account up, so the response cannot reveal whether `email` is known. */
export async function requestSignInCode(
  dependencies: Dependencies,
  { email }: CallableRequest<'requestSignInCode'>,
  caller: Caller,
): Promise<CallableResponse<'requestSignInCode'>> {
  await getRateLimit(dependencies, 'signInCodesPerCaller', caller.address).consume();
  await getRateLimit(dependencies, 'signInFailuresPerEmail', email).check();
  await getRateLimit(dependencies, 'signInCodesPerEmail', email).consume();

  const code = await issueSignInCode(dependencies, email);
  try {
    await dependencies.mailer.send(createSignInMail(email, code));
  } catch (error) {
    logger.error('Sending a sign-in code failed', error);
    throw new CallableError('mailUnavailable', 'The SMTP server did not accept the message');
  }
  return {};
}

import { randomBytes } from 'node:crypto';

import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  SIGN_IN_CODE_LENGTH,
} from '@boothline/domain';

import { FUNCTIONS_PATH } from './functionsRuntime';

/** Returns a private address for `X-Forwarded-For`, which gives a tool its own rate limits. */
export function createCallerAddress(): string {
  return `10.${randomBytes(3).join('.')}`;
}

/**
 * Calls a callable while signed out. It uses the HTTP protocol, because the client SDK cannot send
 * `X-Forwarded-For`. As with the SDK, a refusal rejects with an error that has `details`.
 */
export async function callSignedOut<Name extends CallableName>(
  hostUrl: string,
  name: Name,
  request: CallableRequest<Name>,
  callerAddress = createCallerAddress(),
): Promise<CallableResponse<Name>> {
  const response = await fetch(`${hostUrl}${FUNCTIONS_PATH}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': callerAddress },
    body: JSON.stringify({ data: request }),
  });
  const { result, error } = await response.json();
  if (!error) return result;
  throw Object.assign(new Error(`${name} failed: ${error.message}`), { details: error.details });
}

/** Returns the code in the newest of `emails`. */
export function extractSignInCode(emails: { subject: string }[]): string {
  const code = emails.at(-1)?.subject.match(`\\d{${SIGN_IN_CODE_LENGTH}}`)?.[0];
  if (!code) throw new Error('The inbox has no sign-in code');
  return code;
}

/** Has a code mailed to `email`, and reads it from the development host's inbox. */
export async function obtainSignInCode(hostUrl: string, email: string): Promise<string> {
  await callSignedOut(hostUrl, 'requestSignInCode', { email });
  const response = await fetch(`${hostUrl}/dev/emails?${new URLSearchParams({ to: email })}`);
  return extractSignInCode(await response.json());
}

import {
  type CallableRequest,
  type CallableResponse,
  PASSKEY_CHALLENGE_TTL_MS,
  type PasskeyAssertion,
} from '@boothline/domain';
import { verifyAuthenticationResponse } from '@simplewebauthn/server';
import { isoBase64URL } from '@simplewebauthn/server/helpers';
import { Timestamp } from 'firebase-admin/firestore';

import { requireUser } from '../accounts/users';
import { requireUnchanged, tryWrite } from '../database/conflicts';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';
import { getRateLimit } from '../security/rateLimits';
import { issueChallenge, redeemChallenge } from './challenges';
import { getPasskeyRef, getUserHandle, rejectCredential, toCredentialJson } from './passkeys';
import { type RelyingParty, requireRelyingParty } from './relyingParty';

/** Takes no address, so the response cannot reveal whether an account exists. */
export async function startPasskeySignIn(
  dependencies: Dependencies,
  _request: CallableRequest<'startPasskeySignIn'>,
  caller: Caller,
): Promise<CallableResponse<'startPasskeySignIn'>> {
  const { id: rpId } = requireRelyingParty(dependencies.passkeyConfig);
  await getRateLimit(dependencies, 'passkeyChallengesPerCaller', caller.address).consume();
  const challenge = await issueChallenge(dependencies, null);
  return { challenge, rpId, userVerification: 'required', timeout: PASSKEY_CHALLENGE_TTL_MS };
}

/** Returns the ID of the user whose passkey has signed a current challenge. */
async function verifyAssertion(
  dependencies: Dependencies,
  relyingParty: RelyingParty,
  credential: PasskeyAssertion,
): Promise<string> {
  const snapshot = await getPasskeyRef(dependencies.firestore, credential.id).get();
  const passkey = snapshot.data();
  if (!passkey) throw new CallableError('passkeyNotFound', 'credential.id is not registered');
  const { userId, credentialId, publicKey, counter } = passkey;
  if (isoBase64URL.trimPadding(credential.response.userHandle) !== getUserHandle(userId)) {
    rejectCredential('userHandle belongs to another user');
  }

  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response: toCredentialJson(credential),
    expectedChallenge: (challenge) => redeemChallenge(dependencies, challenge, null),
    expectedOrigin: relyingParty.origins,
    expectedRPID: relyingParty.id,
    credential: { id: credentialId, publicKey: isoBase64URL.toBuffer(publicKey), counter },
    requireUserVerification: true,
  }).catch(rejectCredential);
  if (!verified) rejectCredential('signature is invalid');

  const usage = {
    counter: authenticationInfo.newCounter,
    lastUsedAt: Timestamp.fromMillis(dependencies.clock.now()),
  };
  if (!(await tryWrite(snapshot.ref.update(usage, requireUnchanged(snapshot))))) {
    rejectCredential('passkey was used or deleted concurrently');
  }
  return userId;
}

export async function finishPasskeySignIn(
  dependencies: Dependencies,
  { credential }: CallableRequest<'finishPasskeySignIn'>,
  caller: Caller,
): Promise<CallableResponse<'finishPasskeySignIn'>> {
  const { auth, firestore, passkeyConfig } = dependencies;
  const relyingParty = requireRelyingParty(passkeyConfig);
  const failures = getRateLimit(dependencies, 'signInFailuresPerCaller', caller.address);
  await failures.check();

  const userId = await verifyAssertion(dependencies, relyingParty, credential).catch(
    async (error: unknown) => {
      if (error instanceof CallableError) await failures.increment();
      throw error;
    },
  );
  await requireUser(firestore, { ...caller, userId });
  return { customToken: await auth.createCustomToken(userId) };
}

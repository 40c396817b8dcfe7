import {
  type CallableRequest,
  type CallableResponse,
  MAX_PASSKEYS_PER_USER,
  PASSKEY_CHALLENGE_TTL_MS,
  type PasskeyAttestation,
} from '@boothline/domain';
import { verifyRegistrationResponse, type WebAuthnCredential } from '@simplewebauthn/server';
import { COSEALG, decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import { Timestamp } from 'firebase-admin/firestore';

import { requireUser } from '../accounts/users';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';
import { getRateLimit } from '../security/rateLimits';
import { issueChallenge, redeemChallenge } from './challenges';
import {
  getPasskeyRef,
  getUserHandle,
  getUserPasskeys,
  rejectCredential,
  toCredentialJson,
} from './passkeys';
import { type RelyingParty, requireRelyingParty } from './relyingParty';

const ALGORITHMS = [COSEALG.ES256, COSEALG.RS256];

function requireCapacity(passkeyCount: number): void {
  if (passkeyCount < MAX_PASSKEYS_PER_USER) return;
  throw new CallableError(
    'passkeyLimitReached',
    `A user has at most ${MAX_PASSKEYS_PER_USER} passkeys`,
  );
}

export async function startPasskeyRegistration(
  dependencies: Dependencies,
  _request: CallableRequest<'startPasskeyRegistration'>,
  caller: Caller,
): Promise<CallableResponse<'startPasskeyRegistration'>> {
  const { firestore, passkeyConfig } = dependencies;
  const { userId, email } = await requireUser(firestore, caller);
  const relyingParty = requireRelyingParty(passkeyConfig);
  await getRateLimit(dependencies, 'passkeyRegistrationsPerUser', userId).consume();
  const { docs } = await getUserPasskeys(firestore, userId).get();
  requireCapacity(docs.length);

  const type = 'public-key';
  return {
    challenge: await issueChallenge(dependencies, userId),
    rp: { id: relyingParty.id, name: 'Boothline' },
    user: { id: getUserHandle(userId), name: email, displayName: email },
    pubKeyCredParams: ALGORITHMS.map((alg) => ({ type, alg })),
    excludeCredentials: docs.map((passkey) => ({ type, id: passkey.data().credentialId })),
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
    attestation: 'none',
    timeout: PASSKEY_CHALLENGE_TTL_MS,
  };
}

async function verifyAttestation(
  dependencies: Dependencies,
  relyingParty: RelyingParty,
  userId: string,
  credential: PasskeyAttestation,
): Promise<WebAuthnCredential> {
  // None was requested, and checking a certificate chain may fetch URLs that the client has chosen.
  const attestation = decodeAttestationObject(
    isoBase64URL.toBuffer(credential.response.attestationObject),
  );
  const format = attestation.get('fmt');
  const isSelfAttested = format === 'packed' && !attestation.get('attStmt').get('x5c');
  if (format !== 'none' && !isSelfAttested) throw new Error(`fmt must be none, received ${format}`);

  const { registrationInfo } = await verifyRegistrationResponse({
    response: toCredentialJson(credential),
    expectedChallenge: (challenge) => redeemChallenge(dependencies, challenge, userId),
    expectedOrigin: relyingParty.origins,
    expectedRPID: relyingParty.id,
    supportedAlgorithmIDs: ALGORITHMS,
    requireUserVerification: true,
  });
  if (!registrationInfo) throw new Error('attestation signature is invalid');
  return registrationInfo.credential;
}

export async function finishPasskeyRegistration(
  dependencies: Dependencies,
  { name, credential }: CallableRequest<'finishPasskeyRegistration'>,
  caller: Caller,
): Promise<CallableResponse<'finishPasskeyRegistration'>> {
  const { firestore, clock, passkeyConfig } = dependencies;
  const { userId } = await requireUser(firestore, caller);
  const relyingParty = requireRelyingParty(passkeyConfig);
  const { id, publicKey, counter } = await verifyAttestation(
    dependencies,
    relyingParty,
    userId,
    credential,
  ).catch(rejectCredential);

  await firestore.runTransaction(async (transaction) => {
    const passkeyRef = getPasskeyRef(firestore, id);
    if ((await transaction.get(passkeyRef)).exists) rejectCredential('id is already registered');
    requireCapacity((await transaction.get(getUserPasskeys(firestore, userId))).size);
    transaction.create(passkeyRef, {
      userId,
      credentialId: id,
      publicKey: isoBase64URL.fromBuffer(publicKey),
      counter,
      name,
      createdAt: Timestamp.fromMillis(clock.now()),
      lastUsedAt: null,
    });
  });
  return {};
}

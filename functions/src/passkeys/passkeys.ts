import type { Firestore, Query } from 'firebase-admin/firestore';

import type { Passkey } from '../accounts/accountDocuments';
import { getServerCollection, type Reference } from '../database/references';
import { CallableError } from '../requests/errors';
import { computeHash } from '../security/secrets';

export function getPasskeyRef(firestore: Firestore, credentialId: string): Reference<Passkey> {
  return getServerCollection(firestore, 'passkeys').doc(computeHash(credentialId));
}

export function getUserPasskeys(firestore: Firestore, userId: string): Query<Passkey, Passkey> {
  return getServerCollection(firestore, 'passkeys').where('userId', '==', userId);
}

/** WebAuthn's user handle, in base64url. */
export function getUserHandle(userId: string): string {
  return Buffer.from(userId).toString('base64url');
}

/** Adds the constant fields of a `PublicKeyCredential`, which clients do not send. */
export function toCredentialJson<Response>({ id, response }: { id: string; response: Response }): {
  id: string;
  rawId: string;
  type: 'public-key';
  response: Response;
  clientExtensionResults: object;
} {
  return { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} };
}

/** @simplewebauthn/server reports a malformed or mismatched credential by throwing. */
export function rejectCredential(cause: unknown): never {
  const reason = cause instanceof Error ? cause.message : String(cause);
  throw new CallableError('passkeyInvalid', `credential was not accepted: ${reason}`);
}

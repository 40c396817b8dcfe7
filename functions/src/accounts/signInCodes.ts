import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MAX_ATTEMPTS,
  SIGN_IN_CODE_TTL_MS,
} from '@boothline/domain';
import { type Firestore, Timestamp } from 'firebase-admin/firestore';

import { requireUnchanged, retryOnConflict } from '../database/conflicts';
import type { SignInCode } from '../database/documents';
import { getServerCollection, type Reference } from '../database/references';
import type { Dependencies } from '../dependencies';
import { computeHash, generateCode, isHashOf } from '../security/secrets';

function getSignInCodeRef(firestore: Firestore, email: string): Reference<SignInCode> {
  return getServerCollection(firestore, 'signInCodes').doc(computeHash(email));
}

/** Returns a new code for `email`, which replaces any earlier one. */
export async function issueSignInCode(
  { firestore, clock }: Dependencies,
  email: string,
): Promise<string> {
  const code = generateCode('0123456789', SIGN_IN_CODE_LENGTH);
  const expiresAt = Timestamp.fromMillis(clock.now() + SIGN_IN_CODE_TTL_MS);
  await getSignInCodeRef(firestore, email).set({
    codeHash: computeHash(`${email}:${code}`),
    failureCount: 0,
    expiresAt,
    deleteAt: expiresAt,
  });
  return code;
}

/** Uses up the code of `email` or one of its attempts. Concurrent calls each count exactly once. */
export function redeemSignInCode(
  { firestore, clock }: Dependencies,
  email: string,
  code: string,
): Promise<'accepted' | 'incorrect' | 'noActiveCode'> {
  return retryOnConflict(async () => {
    const snapshot = await getSignInCodeRef(firestore, email).get();
    const stored = snapshot.data();
    if (
      !stored ||
      clock.now() >= stored.expiresAt.toMillis() ||
      stored.failureCount >= SIGN_IN_CODE_MAX_ATTEMPTS
    ) {
      return 'noActiveCode';
    }
    if (isHashOf(`${email}:${code}`, stored.codeHash)) {
      await snapshot.ref.delete(requireUnchanged(snapshot));
      return 'accepted';
    }
    const failureCount = stored.failureCount + 1;
    await snapshot.ref.update({ failureCount }, requireUnchanged(snapshot));
    return 'incorrect';
  });
}

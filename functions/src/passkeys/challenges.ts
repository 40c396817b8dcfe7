import { randomBytes } from 'node:crypto';

import { PASSKEY_CHALLENGE_TTL_MS } from '@boothline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { requireUnchanged, tryWrite } from '../database/conflicts';
import { getServerCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import { computeHash } from '../security/secrets';

const CHALLENGE_BYTE_COUNT = 32;

/** Returns a challenge in base64url. `userId` is null for a sign-in. */
export async function issueChallenge(
  { firestore, clock }: Dependencies,
  userId: string | null,
): Promise<string> {
  const challenge = randomBytes(CHALLENGE_BYTE_COUNT).toString('base64url');
  const expiresAt = Timestamp.fromMillis(clock.now() + PASSKEY_CHALLENGE_TTL_MS);
  await getServerCollection(firestore, 'passkeyChallenges')
    .doc(computeHash(challenge))
    .create({ userId, expiresAt, deleteAt: expiresAt });
  return challenge;
}

/** Uses `challenge` up. Of concurrent calls with one challenge, at most one returns true. */
export async function redeemChallenge(
  { firestore, clock }: Dependencies,
  challenge: string,
  userId: string | null,
): Promise<boolean> {
  const challenges = getServerCollection(firestore, 'passkeyChallenges');
  const snapshot = await challenges.doc(computeHash(challenge)).get();
  const stored = snapshot.data();
  if (stored?.userId !== userId || clock.now() >= stored.expiresAt.toMillis()) return false;
  return tryWrite(snapshot.ref.delete(requireUnchanged(snapshot)));
}

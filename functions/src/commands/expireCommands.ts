import { Timestamp } from 'firebase-admin/firestore';

import { getCollectionGroup } from '../database/references';
import { updateMatches } from '../database/updateMatches';
import type { Dependencies } from '../dependencies';

const TIMEOUT_ERROR_TEXT = 'The booth didn’t report back in time.';

/** Finishes the commands that were never delivered, and those that never got a result. */
export async function expireCommands({ firestore, clock }: Dependencies): Promise<void> {
  const now = Timestamp.fromMillis(clock.now());
  const commands = getCollectionGroup(firestore, 'commands');

  const undelivered = commands.where('status', '==', 'pending').where('expiresAt', '<=', now);
  await updateMatches(undelivered, { status: 'expired', finishedAt: now });

  const unanswered = commands.where('status', '==', 'acked').where('resultDeadline', '<=', now);
  await updateMatches(unanswered, {
    status: 'failed',
    errorText: TIMEOUT_ERROR_TEXT,
    timedOut: true,
    finishedAt: now,
  });
}

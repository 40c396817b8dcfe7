import { OFFLINE_TIMEOUT_MS } from '@boothline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { getCollectionGroup } from '../database/references';
import { updateMatches } from '../database/updateMatches';
import type { Dependencies } from '../dependencies';

/** Reads only overdue booths. A heartbeat that arrives during the run keeps its booth online. */
export async function detectOfflineBooths({ firestore, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  const booths = getCollectionGroup(firestore, 'booths');

  const overdueBooths = booths
    .where('online', '==', true)
    .where('lastSeenAt', '<=', Timestamp.fromMillis(now - OFFLINE_TIMEOUT_MS));
  await updateMatches(overdueBooths, { state: 'offline', online: false });

  const overdueRestarts = booths.where('restartDeadline', '<=', Timestamp.fromMillis(now));
  await updateMatches(overdueRestarts, { restartDeadline: null });
}

import { MAX_BOOTHS_PER_ORGANIZATION } from '@boothline/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../database/references';

export const BOOTH_LIMIT_MESSAGE = `An organization has at most ${MAX_BOOTHS_PER_ORGANIZATION} booths`;

export async function isBoothLimitReached(firestore: Firestore, orgId: string): Promise<boolean> {
  const snapshot = await getCollection(firestore, orgId, 'booths').count().get();
  return snapshot.data().count >= MAX_BOOTHS_PER_ORGANIZATION;
}

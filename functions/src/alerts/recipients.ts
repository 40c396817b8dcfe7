import { type AlertPrefs, DEFAULT_ALERT_PREFS } from '@boothline/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { getAlertPrefsRef, getCollection } from '../database/references';

export interface Recipient {
  orgId: string;
  userId: string;
  prefs: AlertPrefs;
}

/** Returns the organization's active members, at the cost of two reads each. */
export async function listRecipients(firestore: Firestore, orgId: string): Promise<Recipient[]> {
  const members = getCollection(firestore, orgId, 'members').where('status', '==', 'active');
  const { docs } = await members.get();
  return Promise.all(
    docs.map(async ({ id: userId }) => {
      const snapshot = await getAlertPrefsRef(firestore, userId).get();
      return { orgId, userId, prefs: { ...DEFAULT_ALERT_PREFS, ...snapshot.data() } };
    }),
  );
}

import { getOfflineAlertText } from '@boothline/domain';
import type { Timestamp, WriteBatch } from 'firebase-admin/firestore';

import type { StoredBooth } from '../database/documents';
import type { BoothRefs } from '../database/references';
import type { Dependencies } from '../dependencies';
import { raiseAlert, type RaisedAlert } from './raiseAlert';
import type { Recipient } from './recipients';

/** Adds to `batch` the offline alert of each recipient who has that type switched on. */
export function raiseOfflineAlerts(
  dependencies: Dependencies,
  batch: WriteBatch,
  recipients: Recipient[],
  booth: { boothId: string; boothName: string },
): RaisedAlert[] {
  return recipients
    .filter(({ prefs }) => prefs.offline)
    .map((recipient) =>
      raiseAlert(dependencies, batch, recipient, {
        ...getOfflineAlertText(booth.boothName),
        ...booth,
        type: 'offline',
        errorKey: null,
      }),
    );
}

/** Adds to `batch` the end of the offline alerts of a booth that had lost its connection. */
export async function clearOfflineAlerts(
  batch: WriteBatch,
  refs: BoothRefs,
  booth: StoredBooth | undefined,
  now: Timestamp,
): Promise<void> {
  if (!booth?.isConnectionLost) return;
  for (const alert of (await refs.openAlerts.get()).docs) {
    if (alert.get('type') === 'offline') batch.update(alert.ref, { clearedAt: now });
  }
}

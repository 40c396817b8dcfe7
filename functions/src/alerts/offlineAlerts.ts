import { getOfflineAlertText } from '@boothline/domain';
import type { Timestamp } from 'firebase-admin/firestore';

import type { StoredBooth } from '../database/documents';
import type { BoothRefs } from '../database/references';
import type { Batch } from '../database/writeList';
import type { Dependencies } from '../dependencies';
import { clearBoothAlerts, raiseBoothAlert } from './boothAlerts';
import type { RaisedAlert } from './raiseAlert';
import type { Recipient } from './recipients';

/** Adds to `batch` the offline alert of each recipient who has that type switched on. */
export function raiseOfflineAlerts(
  dependencies: Dependencies,
  batch: Batch,
  recipients: Recipient[],
  booth: { boothId: string; boothName: string },
): RaisedAlert[] {
  const alert = { ...getOfflineAlertText(booth.boothName), ...booth };
  return raiseBoothAlert(dependencies, batch, recipients, { ...alert, type: 'offline' });
}

/** Adds to `batch` the end of the offline alerts of a booth that had lost its connection. */
export async function clearOfflineAlerts(
  batch: Batch,
  refs: BoothRefs,
  booth: StoredBooth | undefined,
  now: Timestamp,
): Promise<void> {
  if (booth?.isConnectionLost) await clearBoothAlerts(batch, refs, 'offline', now);
}

import type { AlertText, AlertType } from '@boothline/domain';
import type { Timestamp } from 'firebase-admin/firestore';

import type { BoothRefs } from '../database/references';
import type { Batch } from '../database/writeList';
import type { Dependencies } from '../dependencies';
import { raiseAlert, type RaisedAlert } from './raiseAlert';
import type { Recipient } from './recipients';

/** An alert whose cause, unlike a level threshold, is the same for every user. */
export interface BoothAlert extends AlertText {
  type: AlertType;
  boothId: string;
  boothName: string;
}

/** Adds `alert` to `batch` for each recipient who has its type switched on. */
export function raiseBoothAlert(
  dependencies: Dependencies,
  batch: Batch,
  recipients: Recipient[],
  alert: BoothAlert,
): RaisedAlert[] {
  return recipients
    .filter(({ prefs }) => prefs[alert.type])
    .map((recipient) => raiseAlert(dependencies, batch, recipient, { ...alert, errorKey: null }));
}

/** Adds to `batch` the end of the booth's open alerts of `type`. */
export async function clearBoothAlerts(
  batch: Batch,
  refs: BoothRefs,
  type: AlertType,
  now: Timestamp,
): Promise<void> {
  for (const alert of (await refs.openAlerts.get()).docs) {
    if (alert.get('type') === type) batch.update(alert.ref, { clearedAt: now });
  }
}

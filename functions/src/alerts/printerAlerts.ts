import {
  getAlertChanges,
  getErrorKey,
  getPrinterAlertText,
  type PrinterStatus,
} from '@boothline/domain';
import type { Timestamp } from 'firebase-admin/firestore';

import type { StoredBooth } from '../database/documents';
import { getBoothRefs } from '../database/references';
import type { Batch } from '../database/writeList';
import type { Dependencies } from '../dependencies';
import { raiseAlert, type RaisedAlert } from './raiseAlert';
import { listRecipients } from './recipients';

/** Adds to `batch` the alerts that a new PrinterStatus raises and clears, for each member. */
export async function updatePrinterAlerts(
  dependencies: Dependencies,
  batch: Batch,
  { orgId, name: boothName }: StoredBooth,
  printer: PrinterStatus<Timestamp>,
): Promise<RaisedAlert[]> {
  const { firestore } = dependencies;
  const { boothId, updatedAt } = printer;
  const [recipients, { docs: boothAlerts }] = await Promise.all([
    listRecipients(firestore, orgId),
    getBoothRefs(firestore, { orgId, boothId }).openAlerts.get(),
  ]);

  return recipients.flatMap((recipient) => {
    const userAlerts = boothAlerts.filter((alert) => alert.get('userId') === recipient.userId);
    const openAlerts = userAlerts.map((alert) => alert.data());
    const { raisedTypes, clearedTypes } = getAlertChanges(printer, openAlerts, recipient.prefs);

    for (const alert of userAlerts) {
      if (clearedTypes.includes(alert.get('type')))
        batch.update(alert.ref, { clearedAt: updatedAt });
    }
    return raisedTypes.map((type) =>
      raiseAlert(dependencies, batch, recipient, {
        ...getPrinterAlertText(type, boothName, printer),
        type,
        boothId,
        boothName,
        errorKey: type === 'printerError' ? getErrorKey(printer) : null,
      }),
    );
  });
}

import { OFFLINE_TIMEOUT_MS } from '@boothline/domain';
import { type Query, type QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import { raiseOfflineAlerts } from '../alerts/offlineAlerts';
import { pushAlerts } from '../alerts/pushAlerts';
import type { RaisedAlert } from '../alerts/raiseAlert';
import { listRecipients, type Recipient } from '../alerts/recipients';
import { requireUnchanged, tryWrite } from '../database/conflicts';
import type { StoredBooth } from '../database/documents';
import { getCollectionGroup } from '../database/references';
import { MAX_MATCHES } from '../database/updateMatches';
import type { Dependencies } from '../dependencies';
import { groupBy } from '../groupBy';

type GetBoothUpdate = (booth: StoredBooth) => Partial<StoredBooth>;

/** A restarting booth has until its `restartDeadline`. */
const getSilentBoothUpdate: GetBoothUpdate = ({ restartDeadline }) => ({
  state: 'offline',
  online: false,
  isConnectionLost: restartDeadline === null,
});

const getOverdueRestartUpdate: GetBoothUpdate = ({ online }) => ({
  restartDeadline: null,
  isConnectionLost: !online,
});

/** Writes the update and its alerts atomically, unless the booth has changed since `snapshot`. */
async function updateBooth(
  dependencies: Dependencies,
  snapshot: QueryDocumentSnapshot<StoredBooth, StoredBooth>,
  update: Partial<StoredBooth>,
  recipients: Recipient[],
): Promise<RaisedAlert[]> {
  const { name: boothName, isConnectionLost: wasConnectionLost } = snapshot.data();
  const batch = dependencies.firestore
    .batch()
    .update(snapshot.ref, update, requireUnchanged(snapshot));
  const alerts =
    update.isConnectionLost && !wasConnectionLost
      ? raiseOfflineAlerts(dependencies, batch, recipients, { boothId: snapshot.id, boothName })
      : [];
  return (await tryWrite(batch.commit())) ? alerts : [];
}

/** Works by organization, so that its members are read once and its pushes can be combined. */
async function sweepBooths(
  dependencies: Dependencies,
  query: Query<StoredBooth, StoredBooth>,
  getUpdate: GetBoothUpdate,
): Promise<void> {
  const { docs } = await query.limit(MAX_MATCHES).get();
  await Promise.all(
    groupBy(docs, (booth) => booth.get('orgId')).map(async (booths) => {
      const recipients = await listRecipients(dependencies.firestore, booths[0].get('orgId'));
      const alerts = await Promise.all(
        booths.map((booth) =>
          updateBooth(dependencies, booth, getUpdate(booth.data()), recipients),
        ),
      );
      await pushAlerts(dependencies, alerts.flat());
    }),
  );
}

/** Reads only overdue booths. A heartbeat that arrives during the run keeps its booth online. */
export async function detectOfflineBooths(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.now();
  const booths = getCollectionGroup(dependencies.firestore, 'booths');

  const silentBooths = booths
    .where('online', '==', true)
    .where('lastSeenAt', '<=', Timestamp.fromMillis(now - OFFLINE_TIMEOUT_MS));
  await sweepBooths(dependencies, silentBooths, getSilentBoothUpdate);

  const overdueRestarts = booths.where('restartDeadline', '<=', Timestamp.fromMillis(now));
  await sweepBooths(dependencies, overdueRestarts, getOverdueRestartUpdate);
}

import type { Firestore } from 'firebase-admin/firestore';

import { getBoothKey, queueLockRefresh } from '../commands/lockRefresh';
import { type CommandSnapshot, getBoothRefs } from '../database/references';

/**
 * Queues a new refresh if `command` is a failed one that no later refresh has followed to `done`.
 * Call it before deleting `command`: the app reads the absence of any refresh as delivered.
 */
export async function repeatFailedRefresh(
  firestore: Firestore,
  command: CommandSnapshot,
): Promise<void> {
  const { type, status, createdAt } = command.data();
  if (type !== 'lockRefresh' || status !== 'failed') return;

  const boothKey = getBoothKey(command);
  const booth = (await getBoothRefs(firestore, boothKey).booth.get()).data();
  if (!booth || (booth.configReceivedAt && booth.configReceivedAt > createdAt)) return;

  const batch = firestore.batch();
  queueLockRefresh(firestore, batch, boothKey);
  await batch.commit();
}

import { randomUUID } from 'node:crypto';

import { getCollectionPath, MINUTE_MS, type PrintSample } from '@boothline/domain';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, doc, getFirestore, updateDoc } from 'firebase/firestore';

import type { BackendAddresses, OperatorClient } from '../backend/operatorClient';

const SAMPLE_COUNT = 6;
const SAMPLE_INTERVAL_MS = 5 * MINUTE_MS;
const PRINTS_PER_SAMPLE = 10;

/**
 * Backdates 25 minutes of printing, at two prints a minute, down to `remainingPrints`. Only the
 * server may write the history, so this uses the emulator's documented administrator token.
 */
export async function seedPrintHistory(
  { firestoreHost }: BackendAddresses,
  owner: OperatorClient,
  boothId: string,
  remainingPrints: number,
): Promise<void> {
  const now = Date.now();
  const printHistory = Array.from({ length: SAMPLE_COUNT }, (_, index): PrintSample => ({
    time: now - index * SAMPLE_INTERVAL_MS,
    remainingPrints: remainingPrints + index * PRINTS_PER_SAMPLE,
  })).reverse();

  const app = initializeApp(owner.firestore.app.options, randomUUID());
  const firestore = getFirestore(app);
  const { hostname, port } = new URL(`http://${firestoreHost}`);
  connectFirestoreEmulator(firestore, hostname, Number(port), { mockUserToken: 'owner' });
  const booth = doc(firestore, getCollectionPath(owner.orgId, 'booths'), boothId);
  await updateDoc(booth, { printHistory }).finally(() => deleteApp(app));
}

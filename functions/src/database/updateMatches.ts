import type { DocumentData, Query, UpdateData } from 'firebase-admin/firestore';

import { requireUnchanged, tryWrite } from './conflicts';

/** Bounds the work of one scheduled run. The next run takes the remainder. */
export const MAX_MATCHES = 2000;

/** Applies `update` to each match of `query`, except one that changes after the query has run. */
export async function updateMatches<T extends DocumentData>(
  query: Query<T, T>,
  update: UpdateData<T>,
): Promise<void> {
  const { docs } = await query.limit(MAX_MATCHES).get();
  await Promise.all(
    docs.map((snapshot) => tryWrite(snapshot.ref.update(update, requireUnchanged(snapshot)))),
  );
}

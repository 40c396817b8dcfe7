import type { Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 500;

/** Deletes every match of `query`, one page at a time. */
export async function deleteMatches(query: Query): Promise<void> {
  for (;;) {
    const { docs } = await query.select().limit(PAGE_SIZE).get();
    if (docs.length === 0) return;
    const batch = query.firestore.batch();
    for (const { ref } of docs) batch.delete(ref);
    await batch.commit();
    if (docs.length < PAGE_SIZE) return;
  }
}

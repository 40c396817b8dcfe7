import type { Firestore } from 'firebase-admin/firestore';

import type { BoothKey } from './references';
import { waitForWrite } from './waitForWrite';
import type { WriteList } from './writeList';

export const MAX_GROUP_SIZE = 100;

interface PendingWrite {
  boothId: string;
  writes: WriteList;
  resolve(): void;
  reject(error: unknown): void;
}

/** Takes one write per booth, so that a second one's precondition is checked against the first. */
function takeGroup(queue: Set<PendingWrite>): PendingWrite[] {
  const group = new Map<string, PendingWrite>();
  for (const write of queue) {
    if (group.size === MAX_GROUP_SIZE) break;
    if (group.has(write.boothId)) continue;
    group.set(write.boothId, write);
    queue.delete(write);
  }
  return [...group.values()];
}

/**
 * Group commit: the writes of an organization that arrive during one commit share the next. A lone
 * write is not delayed, and a burst reaches each listener as a few snapshots instead of one a booth.
 */
export class GroupCommitter {
  private readonly queuesByOrgId = new Map<string, Set<PendingWrite>>();

  constructor(private readonly firestore: Pick<Firestore, 'batch'>) {}

  /** Commits `writes` atomically. */
  commitWrites({ orgId, boothId }: BoothKey, writes: WriteList): Promise<void> {
    return new Promise((resolve, reject) => {
      const write = { boothId, writes, resolve, reject };
      const queue = this.queuesByOrgId.get(orgId);
      if (queue) queue.add(write);
      else void this.drainQueue(orgId, new Set([write]));
    });
  }

  private async drainQueue(orgId: string, queue: Set<PendingWrite>): Promise<void> {
    this.queuesByOrgId.set(orgId, queue);
    while (queue.size > 0) await waitForWrite(this.commitGroup(takeGroup(queue)));
    this.queuesByOrgId.delete(orgId);
  }

  /** After a failure each write is committed alone, so that it fails no other. */
  private async commitGroup(group: PendingWrite[]): Promise<void> {
    try {
      const batch = this.firestore.batch();
      for (const { writes } of group) writes.addTo(batch);
      await batch.commit();
      for (const write of group) write.resolve();
    } catch (error) {
      if (group.length === 1) group[0]?.reject(error);
      else await Promise.all(group.map((write) => this.commitGroup([write])));
    }
  }
}

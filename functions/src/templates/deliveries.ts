import type { CommandResultRequest, TemplateDeliveryFailure } from '@boothline/domain';
import { Timestamp, type WriteBatch } from 'firebase-admin/firestore';

import { requireUnchanged } from '../database/conflicts';
import { getCollection } from '../database/references';
import type { Batch } from '../database/writeList';
import type { Dependencies } from '../dependencies';
import type { TemplateKey } from './sendableTemplate';

/**
 * Adds to `batch` the writes that withdraw the queued deliveries of a template, which has become
 * unavailable, or those to a booth, which a newer one supersedes.
 */
export async function failQueuedDeliveries(
  { firestore, clock }: Dependencies,
  batch: WriteBatch,
  key: TemplateKey | { orgId: string; boothId: string },
): Promise<void> {
  const queued = getCollection(firestore, key.orgId, 'templateDeliveries').where(
    'status',
    '==',
    'queued',
  );
  const [query, failure]: [typeof queued, TemplateDeliveryFailure] =
    'boothId' in key
      ? [queued.where('boothId', '==', key.boothId), 'superseded']
      : [queued.where('templateId', '==', key.templateId), 'templateUnavailable'];
  const now = Timestamp.fromMillis(clock.now());
  for (const delivery of (await query.get()).docs) {
    const commandRef = getCollection(firestore, key.orgId, 'commands').doc(delivery.id);
    batch
      .update(
        delivery.ref,
        { status: 'failed', failure, updatedAt: now },
        requireUnchanged(delivery),
      )
      .update(commandRef, { status: 'expired', finishedAt: now });
  }
}

/** Adds to `batch` the write that copies a `sendTemplate` result to its delivery. */
export function recordDeliveryResult(
  { firestore, clock }: Dependencies,
  batch: Batch,
  { orgId, deliveryId }: { orgId: string; deliveryId: string },
  { status, errorText }: CommandResultRequest,
): void {
  batch.update(getCollection(firestore, orgId, 'templateDeliveries').doc(deliveryId), {
    ...(status === 'done'
      ? { status: 'delivered' }
      : { status: 'failed', failure: 'boothError', errorText: errorText ?? null }),
    updatedAt: Timestamp.fromMillis(clock.now()),
  });
}

import type { CallableRequest, CallableResponse, SendTemplatePayload } from '@boothline/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { requireMember } from '../accounts/membership';
import { retryOnConflict } from '../database/conflicts';
import { getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';
import { getRateLimit } from '../security/rateLimits';
import { computeHash } from '../security/secrets';
import { failQueuedDeliveries } from './deliveries';
import { requireSendableTemplate } from './sendableTemplate';

/** Queues a delivery and its command for every booth, or for none. */
export async function sendTemplate(
  dependencies: Dependencies,
  { templateId, boothIds, sendId }: CallableRequest<'sendTemplate'>,
  caller: Caller,
): Promise<CallableResponse<'sendTemplate'>> {
  const { firestore, clock } = dependencies;
  const { orgId, userId } = await requireMember(firestore, caller);
  const [template] = await Promise.all([
    requireSendableTemplate(firestore, { orgId, templateId }),
    getRateLimit(dependencies, 'templateSendsPerUser', userId).consume(),
  ]);
  const getDeliveryId = (boothId: string): string =>
    computeHash(`${sendId}/${templateId}/${boothId}`);

  await retryOnConflict(async () => {
    const batch = firestore.batch();
    const now = Timestamp.fromMillis(clock.now());
    const payload: SendTemplatePayload = { templateId, sentAt: now.toDate().toISOString() };

    async function queueDelivery(boothId: string): Promise<void> {
      const deliveryId = getDeliveryId(boothId);
      const [booth, delivery] = await Promise.all([
        getCollection(firestore, orgId, 'booths').doc(boothId).get(),
        getCollection(firestore, orgId, 'templateDeliveries').doc(deliveryId).get(),
      ]);
      if (!booth.exists)
        throw new CallableError('boothNotFound', `Booth ${boothId} does not exist`);
      if (delivery.exists) return;

      await failQueuedDeliveries(dependencies, batch, { orgId, boothId });
      // The database's clock, which also orders the commands that the app creates.
      const shared = { boothId, createdBy: userId, createdAt: FieldValue.serverTimestamp() };
      batch.create(delivery.ref, {
        ...shared,
        templateId,
        templateName: template.name,
        sendId,
        status: 'queued',
        failure: null,
        errorText: null,
        updatedAt: now,
      });
      batch.create(getCollection(firestore, orgId, 'commands').doc(deliveryId), {
        ...shared,
        type: 'sendTemplate',
        payload,
        status: 'pending',
        expiresAt: null,
      });
    }
    await Promise.all(boothIds.map(queueDelivery));
    await batch.commit();
  });
  return { deliveryIds: boothIds.map(getDeliveryId) };
}

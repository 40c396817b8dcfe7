import type { CallableRequest, CallableResponse } from '@boothline/domain';

import { requireOwner } from '../accounts/membership';
import { requireUnchanged, retryOnConflict } from '../database/conflicts';
import { getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { failQueuedDeliveries } from './deliveries';
import { refreshEventBooths } from './eventTemplates';

/** Also succeeds if the template does not exist. `deleteUnusedImages` removes its objects. */
export async function deleteTemplate(
  dependencies: Dependencies,
  { templateId }: CallableRequest<'deleteTemplate'>,
  caller: Caller,
): Promise<CallableResponse<'deleteTemplate'>> {
  const { firestore } = dependencies;
  const { orgId, userId } = await requireOwner(firestore, caller);
  const templateRef = getCollection(firestore, orgId, 'templates').doc(templateId);
  const events = getCollection(firestore, orgId, 'events').where('templateId', '==', templateId);

  await retryOnConflict(async () => {
    const batch = firestore.batch().delete(templateRef);
    for (const event of (await events.select().get()).docs) {
      batch.update(event.ref, { templateId: null }, requireUnchanged(event));
    }
    await refreshEventBooths(dependencies, batch, { orgId, templateId }, userId);
    await failQueuedDeliveries(dependencies, batch, { orgId, templateId });
    await batch.commit();
  });
  return {};
}

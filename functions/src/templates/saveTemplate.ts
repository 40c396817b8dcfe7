import { isDeepStrictEqual } from 'node:util';

import {
  type CallableRequest,
  type CallableResponse,
  canSendLayout,
  type Member,
  type Template,
} from '@boothline/domain';
import type { Timestamp } from 'firebase-admin/firestore';

import { requireOwner } from '../accounts/membership';
import { requireUnchanged, retryOnConflict } from '../database/conflicts';
import { getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';
import { getRateLimit } from '../security/rateLimits';
import { createRevision, requireTemplateCapacity } from './createTemplate';
import { failQueuedDeliveries } from './deliveries';
import { refreshEventBooths } from './eventTemplates';
import { storeRenders, type TemplateObjects } from './templateObjects';

type SaveRequest = CallableRequest<'saveTemplate'>;
type SaveResponse = CallableResponse<'saveTemplate'>;

function hasSameContent(template: Template<Timestamp>, { name, layout }: SaveRequest): boolean {
  return template.name === name && isDeepStrictEqual(template.layout, layout);
}

function findConflict(
  template: Template<Timestamp> | undefined,
  request: SaveRequest,
): SaveResponse['conflict'] {
  if (!template) return request.baseRevision === 0 ? null : 'deleted';
  const isOwnBase =
    template.revision === request.baseRevision || template.draftId === request.draftId;
  return isOwnBase || hasSameContent(template, request) ? null : 'changed';
}

async function writeTemplate(
  dependencies: Dependencies,
  { orgId, userId }: Member,
  request: SaveRequest,
  receivedAt: number,
  getObjects: () => Promise<TemplateObjects>,
): Promise<SaveResponse> {
  const { firestore } = dependencies;
  const { id, draftId, name, layout } = request;
  const templates = getCollection(firestore, orgId, 'templates');
  const original = await templates.doc(id).get();
  const conflict = findConflict(original.data(), request);
  const target = conflict ? await templates.doc(draftId).get() : original;
  const previous = target.data();
  // A request whose connection dropped may still be rendering when the draft's next save commits.
  const isSuperseded = previous?.draftId === draftId && previous.updatedAt.toMillis() > receivedAt;
  if (previous && (isSuperseded || hasSameContent(previous, request))) {
    return { templateId: target.id, revision: previous.revision, conflict };
  }
  if (conflict && previous && previous.draftId !== draftId) {
    const message = `draftId ${draftId} is the ID of a template that another draft has changed`;
    throw new CallableError('invalidRequest', message, { field: 'draftId' });
  }
  if (!previous) await requireTemplateCapacity(firestore, orgId);

  const { source = 'own', shopItemId = null } = previous ?? original.data() ?? {};
  const content = { orgId, name, layout, draftId, source, shopItemId };
  const template = createRevision(content, await getObjects(), receivedAt, previous);
  const batch = firestore.batch();
  if (previous) {
    const templateKey = { orgId, templateId: target.id };
    batch.update(target.ref, { ...template }, requireUnchanged(target));
    await refreshEventBooths(dependencies, batch, templateKey, userId);
    if (!canSendLayout(layout)) await failQueuedDeliveries(dependencies, batch, templateKey);
  } else {
    batch.create(target.ref, template);
  }
  await batch.commit();
  return { templateId: target.id, revision: template.revision, conflict };
}

export async function saveTemplate(
  dependencies: Dependencies,
  request: SaveRequest,
  caller: Caller,
): Promise<SaveResponse> {
  const receivedAt = dependencies.clock.now();
  const owner = await requireOwner(dependencies.firestore, caller);
  await getRateLimit(dependencies, 'templateSavesPerUser', owner.userId).consume();

  // At most one render, however often the write is retried.
  let objects: Promise<TemplateObjects> | undefined;
  const getObjects = (): Promise<TemplateObjects> =>
    (objects ??= storeRenders(dependencies, owner.orgId, request.layout));
  return retryOnConflict(() => writeTemplate(dependencies, owner, request, receivedAt, getObjects));
}

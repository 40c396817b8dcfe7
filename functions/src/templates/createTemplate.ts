import {
  getTemplateSize,
  type Layout,
  MAX_TEMPLATES_PER_ORGANIZATION,
  type Template,
} from '@boothline/domain';
import { type Firestore, Timestamp } from 'firebase-admin/firestore';

import { tryWrite } from '../database/conflicts';
import { getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import { CallableError } from '../requests/errors';
import { storeRenders, type TemplateObjects } from './templateObjects';

export type TemplateContent = Pick<
  Template,
  'orgId' | 'name' | 'layout' | 'draftId' | 'source' | 'shopItemId'
>;

export async function requireTemplateCapacity(firestore: Firestore, orgId: string): Promise<void> {
  const { count } = (await getCollection(firestore, orgId, 'templates').count().get()).data();
  if (count < MAX_TEMPLATES_PER_ORGANIZATION) return;
  const message = `An organization has at most ${MAX_TEMPLATES_PER_ORGANIZATION} templates`;
  throw new CallableError('templateLimitReached', message);
}

/** Returns the revision that follows `previous`, or else the first. */
export function createRevision(
  content: TemplateContent,
  objects: TemplateObjects,
  now: number,
  previous?: Template<Timestamp>,
): Template<Timestamp> {
  const updatedAt = Timestamp.fromMillis(now);
  return {
    ...content,
    ...objects,
    size: getTemplateSize(content.layout.format),
    revision: (previous?.revision ?? 0) + 1,
    createdAt: previous?.createdAt ?? updatedAt,
    updatedAt,
  };
}

export interface ShopTemplate {
  orgId: string;
  templateId: string;
  shopItemId: string;
  name: string;
  layout: Layout;
}

/**
 * Renders and adds a bought design, whatever the number of templates. Leaves an existing template
 * with that ID as it is. Returns whether it added one. The caller has verified the purchase.
 */
export async function createShopTemplate(
  dependencies: Dependencies,
  { templateId, ...fields }: ShopTemplate,
): Promise<boolean> {
  const { firestore, clock } = dependencies;
  const templateRef = getCollection(firestore, fields.orgId, 'templates').doc(templateId);
  if ((await templateRef.get()).exists) return false;
  const objects = await storeRenders(dependencies, fields.orgId, fields.layout);
  const content: TemplateContent = { ...fields, source: 'shop', draftId: templateId };
  return tryWrite(templateRef.create(createRevision(content, objects, clock.now())));
}

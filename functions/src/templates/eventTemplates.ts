import {
  BOOTH_MAX_STORED_TEMPLATE_COUNT,
  canSendLayout,
  type Event,
  type EventTemplate,
} from '@boothline/domain';
import {
  type Firestore,
  type QueryDocumentSnapshot,
  Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';

import { queueLockRefresh } from '../commands/lockRefresh';
import { getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import { requireSendableTemplate, type TemplateKey } from './sendableTemplate';

/**
 * Checks a template that `event` did not have before, and returns the field that dates it. An event
 * that is moved to the present is dated too, so that no earlier send overrides its template.
 */
export async function assignEventTemplate(
  firestore: Firestore,
  { orgId, templateId }: Event<Timestamp>,
  previous: Event<Timestamp> | undefined,
  now: number,
): Promise<Pick<Event<Timestamp>, 'templateAssignedAt'>> {
  if (templateId === null) return {};
  const assignment = { templateAssignedAt: Timestamp.fromMillis(now) };
  if (templateId !== previous?.templateId) {
    await requireSendableTemplate(firestore, { orgId, templateId });
    return assignment;
  }
  const wasInProgress = previous.startsAt.toMillis() <= now && now < previous.endsAt.toMillis();
  return wasInProgress ? {} : assignment;
}

/** Adds to `batch` a `lockRefresh` for each booth whose unfinished events use the template. */
export async function refreshEventBooths(
  { firestore, clock }: Dependencies,
  batch: WriteBatch,
  { orgId, templateId }: TemplateKey,
  userId: string,
): Promise<void> {
  const { docs } = await getCollection(firestore, orgId, 'events')
    .where('templateId', '==', templateId)
    .where('endsAt', '>', Timestamp.fromMillis(clock.now()))
    .get();
  for (const boothId of new Set(docs.flatMap((event) => event.data().boothIds))) {
    queueLockRefresh(firestore, batch, { orgId, boothId }, userId);
  }
}

/** Returns the templates of a booth's next `events`, which are in order of their starts. */
export async function getEventTemplates(
  firestore: Firestore,
  orgId: string,
  events: QueryDocumentSnapshot<Event<Timestamp>>[],
): Promise<EventTemplate[]> {
  const templateIds = new Set(events.flatMap((event) => event.data().templateId ?? []));
  const templates = await Promise.all(
    [...templateIds]
      .slice(0, BOOTH_MAX_STORED_TEMPLATE_COUNT)
      .map((templateId) => getCollection(firestore, orgId, 'templates').doc(templateId).get()),
  );
  return events.flatMap((event) => {
    const { templateId, startsAt, endsAt, templateAssignedAt = startsAt } = event.data();
    const template = templates.find(({ id }) => id === templateId)?.data();
    if (!templateId || !template || !canSendLayout(template.layout)) return [];
    return {
      eventId: event.id,
      templateId,
      revision: template.revision,
      startsAt: (templateAssignedAt > startsAt ? templateAssignedAt : startsAt)
        .toDate()
        .toISOString(),
      endsAt: endsAt.toDate().toISOString(),
    };
  });
}

import type { CallableRequest, CallableResponse, Event, Member } from '@boothline/domain';
import {
  FieldValue,
  type Firestore,
  type Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';

import { requireOwner } from '../accounts/membership';
import { disableSharing } from '../albums/albumWrites';
import { queueLockRefresh } from '../commands/lockRefresh';
import { requireUnchanged, retryOnConflict } from '../database/conflicts';
import { parseTimestamp } from '../database/parseTimestamp';
import { getBoothRefs, getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';
import { computeHash } from '../security/secrets';
import { queueStatRebuilds } from '../stats/statRebuilds';
import { assignEventTemplate } from '../templates/eventTemplates';

interface EventWrite {
  eventId: string;
  event: Event<Timestamp>;
  mustExist: boolean;
}

/**
 * Throws unless the booth is free during the event. Makes `batch` conflict with any other save
 * that reserves the booth in the meantime, so that the check still holds at the commit.
 */
async function reserveBooth(
  firestore: Firestore,
  batch: WriteBatch,
  boothId: string,
  { eventId, event }: EventWrite,
): Promise<void> {
  const refs = getBoothRefs(firestore, { orgId: event.orgId, boothId });
  // Read before the events, so that the precondition covers the query.
  const booth = await refs.booth.get();
  const boothName = booth.data()?.name;
  if (boothName === undefined) {
    throw new CallableError('boothNotFound', `Booth ${boothId} does not exist`);
  }

  // One of the two matches may be the event itself.
  const { docs } = await refs.events
    .where('endsAt', '>', event.startsAt)
    .where('startsAt', '<', event.endsAt)
    .orderBy('endsAt')
    .limit(2)
    .get();
  const otherEvent = docs.find(({ id }) => id !== eventId);
  if (otherEvent) {
    throw new CallableError('eventOverlap', `Booth ${boothId} is in event ${otherEvent.id}`, {
      conflict: { eventName: otherEvent.data().name, boothName },
    });
  }
  batch.update(refs.booth, { eventRevision: FieldValue.increment(1) }, requireUnchanged(booth));
}

function hasScheduleChanged(
  previous: Event<Timestamp> | undefined,
  event: Event<Timestamp>,
): boolean {
  return (
    !previous?.startsAt.isEqual(event.startsAt) ||
    !previous.endsAt.isEqual(event.endsAt) ||
    event.boothIds.some((boothId) => !previous.boothIds.includes(boothId))
  );
}

async function writeEvent(
  dependencies: Dependencies,
  { orgId, userId }: Member,
  write: EventWrite,
): Promise<void> {
  const { firestore, clock } = dependencies;
  const { eventId, event, mustExist } = write;
  const snapshot = await getCollection(firestore, orgId, 'events').doc(eventId).get();
  const previous = snapshot.data();
  if (mustExist && !previous) {
    throw new CallableError('eventNotFound', `Event ${eventId} does not exist`);
  }

  const batch = firestore.batch();
  await Promise.all(
    event.boothIds.map((boothId) => reserveBooth(firestore, batch, boothId, write)),
  );
  const assignment = await assignEventTemplate(firestore, event, previous, clock.now());
  const fields = {
    ...event,
    ...assignment,
    // Equal to the `createdAt` of this batch's refreshes.
    ...(hasScheduleChanged(previous, event) && { scheduledAt: FieldValue.serverTimestamp() }),
  };
  if (previous) batch.update(snapshot.ref, fields, requireUnchanged(snapshot));
  else batch.create(snapshot.ref, fields);
  for (const boothId of new Set([...event.boothIds, ...(previous?.boothIds ?? [])])) {
    queueLockRefresh(firestore, batch, { orgId, boothId }, userId);
  }
  if (previous?.albumEnabled && !event.albumEnabled)
    disableSharing(firestore, batch, orgId, eventId);
  const rebuildStats = queueStatRebuilds(dependencies, batch, { previous, current: event });
  await batch.commit();
  await rebuildStats();
}

export async function saveEvent(
  dependencies: Dependencies,
  { id, idempotencyKey, ...fields }: CallableRequest<'saveEvent'>,
  caller: Caller,
): Promise<CallableResponse<'saveEvent'>> {
  const { firestore } = dependencies;
  const owner = await requireOwner(firestore, caller);
  const { orgId } = owner;
  const newId = idempotencyKey
    ? computeHash(idempotencyKey)
    : getCollection(firestore, orgId, 'events').doc().id;
  const eventId = id ?? newId;
  const event: Event<Timestamp> = {
    ...fields,
    orgId,
    startsAt: parseTimestamp(fields.startsAt),
    endsAt: parseTimestamp(fields.endsAt),
    templateId: fields.templateId ?? null,
  };

  const mustExist = id !== undefined;
  await retryOnConflict(() => writeEvent(dependencies, owner, { eventId, event, mustExist }));
  return { eventId };
}

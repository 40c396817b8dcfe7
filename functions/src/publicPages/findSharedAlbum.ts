import {
  type AlbumSummary,
  DEFAULT_ORGANIZATION_NAME,
  EVENT_MARGIN_MS,
  getShareStatus,
  SHARE_TOKEN_LENGTH,
} from '@boothline/domain';

import { getCollection, getCollectionGroup, getOrganizationRef } from '../database/references';
import type { Dependencies } from '../dependencies';
import { getFileNamePrefix } from './fileNames';

const SHARE_TOKEN_PATTERN = new RegExp(`^[\\w-]{${SHARE_TOKEN_LENGTH}}$`);
/** The album, its event and its organization. */
export const ALBUM_LOOKUP_READ_COUNT = 3;

export interface SharedAlbum {
  orgId: string;
  eventId: string;
  summary: AlbumSummary;
}

/** Returns null unless `shareToken` grants access now. Uncached, so that revocation is immediate. */
export async function findSharedAlbum(
  { firestore, clock }: Dependencies,
  shareToken: string,
): Promise<SharedAlbum | null> {
  if (!SHARE_TOKEN_PATTERN.test(shareToken)) return null;
  const query = getCollectionGroup(firestore, 'albums').where('shareToken', '==', shareToken);
  const [snapshot] = (await query.limit(1).get()).docs;
  const orgId = snapshot?.ref.parent.parent?.id;
  if (!snapshot || !orgId) return null;

  const now = clock.now();
  const { eventId, shareEnabled, expiresAt, photoCount, clipCount } = snapshot.data();
  const sharing = { shareEnabled, expiresAt: expiresAt?.toMillis() ?? null };
  if (getShareStatus(sharing, now) !== 'shared') return null;

  const [eventSnapshot, organizationSnapshot] = await Promise.all([
    getCollection(firestore, orgId, 'events').doc(eventId).get(),
    getOrganizationRef(firestore, orgId).get(),
  ]);
  const event = eventSnapshot.data();
  const organization = organizationSnapshot.data();
  if (!event?.albumEnabled || !organization) return null;

  const startsAt = event.startsAt.toMillis();
  const summary: AlbumSummary = {
    eventName: event.name,
    operatorName: organization.name === DEFAULT_ORGANIZATION_NAME ? null : organization.name,
    startsAt,
    timeZone: event.timeZone,
    photoCount,
    clipCount,
    isLive: now >= startsAt - EVENT_MARGIN_MS && now < event.endsAt.toMillis() + EVENT_MARGIN_MS,
    revision: snapshot.updateTime.valueOf(),
    fileNamePrefix: getFileNamePrefix(event.name),
  };
  return { orgId, eventId, summary };
}

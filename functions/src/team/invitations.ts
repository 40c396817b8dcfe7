import type { SentInvitation } from '@boothline/domain';
import type { Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Invitation } from '../accounts/accountDocuments';
import { getServerCollection, type Reference } from '../database/references';
import type { Dependencies } from '../dependencies';
import { CallableError } from '../requests/errors';
import { computeHash } from '../security/secrets';

type InvitationSnapshot = QueryDocumentSnapshot<Invitation, Invitation>;

/** The ID is derived, so that an organization has at most one invitation per address. */
export function getInvitationRef(
  firestore: Firestore,
  orgId: string,
  email: string,
): Reference<Invitation> {
  return getServerCollection(firestore, 'invitations').doc(computeHash(`${orgId}:${email}`));
}

export function getSentInvitations(
  firestore: Firestore,
  orgId: string,
): Query<Invitation, Invitation> {
  return getServerCollection(firestore, 'invitations').where('orgId', '==', orgId);
}

export function toSentInvitation(snapshot: InvitationSnapshot): SentInvitation {
  const { email, sentAt, expiresAt } = snapshot.data();
  return { id: snapshot.id, email, sentAt: sentAt.toMillis(), expiresAt: expiresAt.toMillis() };
}

/** Bounds the reads for an address that many organizations have invited. */
const MAX_RECEIVED_INVITATIONS = 20;

/** Returns the invitations to `email` that have not expired, newest first. */
export async function listPendingInvitations(
  { firestore, clock }: Pick<Dependencies, 'firestore' | 'clock'>,
  email: string,
): Promise<InvitationSnapshot[]> {
  const { docs } = await getServerCollection(firestore, 'invitations')
    .where('email', '==', email)
    .where('expiresAt', '>', new Date(clock.now()))
    .orderBy('expiresAt', 'desc')
    .limit(MAX_RECEIVED_INVITATIONS)
    .get();
  return docs;
}

export function createInvitationNotFoundError(invitationId: string): CallableError {
  return new CallableError(
    'invitationNotFound',
    `Invitation ${invitationId} does not exist or has expired`,
  );
}

import type { CallableRequest, CallableResponse } from '@boothline/domain';
import type { Firestore } from 'firebase-admin/firestore';

import type { Invitation } from '../accounts/accountDocuments';
import { requireOwner } from '../accounts/membership';
import { getServerCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import {
  createInvitationNotFoundError,
  getInvitationRef,
  getSentInvitations,
  toSentInvitation,
} from './invitations';
import { sendInvitation } from './sendInvitation';

async function requireSentInvitation(
  firestore: Firestore,
  orgId: string,
  invitationId: string,
): Promise<Invitation> {
  const snapshot = await getServerCollection(firestore, 'invitations').doc(invitationId).get();
  const invitation = snapshot.data();
  if (invitation?.orgId !== orgId) throw createInvitationNotFoundError(invitationId);
  return invitation;
}

export async function listSentInvitations(
  { firestore }: Dependencies,
  _request: CallableRequest<'listSentInvitations'>,
  caller: Caller,
): Promise<CallableResponse<'listSentInvitations'>> {
  const { orgId } = await requireOwner(firestore, caller);
  const invitations = (await getSentInvitations(firestore, orgId).get()).docs.map(toSentInvitation);
  return { invitations: invitations.sort((first, second) => second.sentAt - first.sentAt) };
}

export async function inviteMember(
  dependencies: Dependencies,
  { email }: CallableRequest<'inviteMember'>,
  caller: Caller,
): Promise<CallableResponse<'inviteMember'>> {
  const owner = await requireOwner(dependencies.firestore, caller);
  return { invitationId: await sendInvitation(dependencies, owner, email) };
}

export async function resendInvitation(
  dependencies: Dependencies,
  { invitationId }: CallableRequest<'resendInvitation'>,
  caller: Caller,
): Promise<CallableResponse<'resendInvitation'>> {
  const owner = await requireOwner(dependencies.firestore, caller);
  const invitation = await requireSentInvitation(dependencies.firestore, owner.orgId, invitationId);
  await sendInvitation(dependencies, owner, invitation.email, invitation);
  return {};
}

export async function cancelInvitation(
  { firestore }: Dependencies,
  { invitationId }: CallableRequest<'cancelInvitation'>,
  caller: Caller,
): Promise<CallableResponse<'cancelInvitation'>> {
  const { orgId } = await requireOwner(firestore, caller);
  const { email } = await requireSentInvitation(firestore, orgId, invitationId);
  await getInvitationRef(firestore, orgId, email).delete();
  return {};
}

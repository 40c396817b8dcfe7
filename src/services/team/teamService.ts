import {
  getCollectionPath,
  type Member,
  type ReceivedInvitation,
  type SentInvitation,
} from '@boothline/domain';
import { collection } from 'firebase/firestore';

import type { FirebaseClient } from '../firebase/firebaseClient';
import { subscribeToList } from '../firebase/listeners';
import type { Observer, Unsubscribe } from '../subscription';

export interface TeamService {
  subscribeToMembers(orgId: string, observer: Observer<Member[]>): Unsubscribe;
  removeMember(userId: string): Promise<void>;
  renewAlbumLinks(): Promise<void>;
  listSentInvitations(): Promise<SentInvitation[]>;
  inviteMember(email: string): Promise<void>;
  resendInvitation(invitationId: string): Promise<void>;
  cancelInvitation(invitationId: string): Promise<void>;
  listReceivedInvitations(): Promise<ReceivedInvitation[]>;
  acceptInvitation(invitationId: string): Promise<void>;
  declineInvitation(invitationId: string): Promise<void>;
}

export function createTeamService({ firestore, callFunction }: FirebaseClient): TeamService {
  return {
    subscribeToMembers: (orgId, observer) =>
      subscribeToList<Member>(collection(firestore, getCollectionPath(orgId, 'members')), observer),
    async removeMember(userId) {
      await callFunction('removeMember', { userId });
    },
    async renewAlbumLinks() {
      await callFunction('renewAlbumLinks', {});
    },
    listSentInvitations: async () => (await callFunction('listSentInvitations', {})).invitations,
    async inviteMember(email) {
      await callFunction('inviteMember', { email });
    },
    async resendInvitation(invitationId) {
      await callFunction('resendInvitation', { invitationId });
    },
    async cancelInvitation(invitationId) {
      await callFunction('cancelInvitation', { invitationId });
    },
    listReceivedInvitations: async () =>
      (await callFunction('listReceivedInvitations', {})).invitations,
    async acceptInvitation(invitationId) {
      await callFunction('acceptInvitation', { invitationId });
    },
    async declineInvitation(invitationId) {
      await callFunction('declineInvitation', { invitationId });
    },
  };
}

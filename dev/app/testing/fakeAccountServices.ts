import {
  INVITATION_TTL_MS,
  type Member,
  type Organization,
  type PasskeySummary,
  type ReceivedInvitation,
  type SentInvitation,
} from '@boothline/domain';

import type { Membership } from '../../../src/services/auth/authService';
import type { Services } from '../../../src/services/createServices';
import { FakeSource } from './fakeSource';

export interface FakeAccountOptions {
  /** The domain of both the phone and the server. Without it, neither has passkeys. */
  passkeyDomain?: string;
  passkeys?: PasskeySummary[];
  staffEmails?: string[];
  sentInvitations?: SentInvitation[];
  receivedInvitations?: ReceivedInvitation[];
}

interface SessionSources {
  userId: FakeSource<string | null>;
  session: FakeSource<Membership>;
  organization: FakeSource<Organization>;
}

function createMember(userId: string, email: string, role: Member['role']): Member {
  return { orgId: 'org1', userId, email, role, status: 'active' };
}

/** Teams, passkeys and deletion in memory. */
export function createFakeAccountServices(
  sources: SessionSources,
  options: FakeAccountOptions,
): Pick<Services, 'organization' | 'team' | 'passkeys' | 'passkeyDevice'> {
  let { passkeys = [], sentInvitations = [], receivedInvitations = [] } = options;
  const domain = options.passkeyDomain ?? null;
  const members = new FakeSource([
    ...(options.staffEmails ?? []).map((email, index) =>
      createMember(`staff${index + 1}`, email, 'staff'),
    ),
    createMember('user1', 'owner@example.com', 'owner'),
  ]);
  const user = { userId: 'user1', email: 'user@example.com' };

  return {
    organization: {
      subscribeToOrganization: (_orgId, observer) => sources.organization.subscribe(observer),
      renameOrganization: jest.fn(async (_orgId, name) =>
        sources.organization.emit({ ...sources.organization.data, name }),
      ),
      createOrganization: jest.fn(async () =>
        sources.session.emit({ ...user, orgId: 'org1', role: 'owner' }),
      ),
      requestDeletion: jest.fn(async () =>
        sources.session.emit({ ...user, orgId: null, departure: { reason: 'deletionRequested' } }),
      ),
    },
    team: {
      subscribeToMembers: (_orgId, observer) => members.subscribe(observer),
      removeMember: jest.fn(async (userId) =>
        members.emit(members.data.filter((member) => member.userId !== userId)),
      ),
      renewAlbumLinks: jest.fn(async () => {}),
      listSentInvitations: jest.fn(async () => sentInvitations),
      inviteMember: jest.fn(async (email) => {
        const sentAt = Date.now();
        sentInvitations = [
          { id: email, email, sentAt, expiresAt: sentAt + INVITATION_TTL_MS },
          ...sentInvitations,
        ];
      }),
      resendInvitation: jest.fn(async () => {}),
      cancelInvitation: jest.fn(async (invitationId) => {
        sentInvitations = sentInvitations.filter(({ id }) => id !== invitationId);
      }),
      listReceivedInvitations: jest.fn(async () => receivedInvitations),
      acceptInvitation: jest.fn(async () =>
        sources.session.emit({ ...user, orgId: 'org2', role: 'staff' }),
      ),
      declineInvitation: jest.fn(async (invitationId) => {
        receivedInvitations = receivedInvitations.filter(({ id }) => id !== invitationId);
      }),
    },
    passkeyDevice: {
      domain,
      name: 'Pixel 9',
      createCredential: jest.fn(),
      getCredential: jest.fn(),
    },
    passkeys: {
      fetchDomain: jest.fn(async () => domain),
      listPasskeys: jest.fn(async () => passkeys),
      addPasskey: jest.fn(async (name) => {
        passkeys = [...passkeys, { id: name, name, createdAt: Date.now(), lastUsedAt: null }];
        return true;
      }),
      deletePasskey: jest.fn(async (passkeyId) => {
        passkeys = passkeys.filter(({ id }) => id !== passkeyId);
      }),
      signInWithPasskey: jest.fn(async () => sources.userId.emit('user1')),
    },
  };
}

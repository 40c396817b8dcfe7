import {
  DEFAULT_ORGANIZATION_NAME,
  isInvitationExpired,
  type Member,
  MINUTE_MS,
  type SentInvitation,
} from '@boothline/domain';
import { type ReactElement, useState } from 'react';

import { InviteForm } from '../../components/account/InviteForm';
import { PersonRow } from '../../components/account/PersonRow';
import { RemoveMemberSheet } from '../../components/account/RemoveMemberSheet';
import { SentInvitationSheet } from '../../components/account/SentInvitationSheet';
import { GuideLink } from '../../components/help/GuideLink';
import { ListSkeleton } from '../../components/layout/ListSkeleton';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { ListGroup, ListRow } from '../../components/ui/List';
import { Notice } from '../../components/ui/Notice';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useServerNow } from '../../hooks/useNow';
import { useOrganization } from '../../hooks/useOrganization';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useMembers, useSentInvitations } from '../../hooks/useTeam';
import { strings } from '../../locales/en';
import { formatAge } from '../../locales/format';
import type { RootScreenProps } from '../../navigation/routes';

export function TeamScreen({ navigation }: RootScreenProps<'Team'>): ReactElement {
  const isOffline = useIsAppOffline();
  const organization = useOrganization();
  const now = useServerNow(MINUTE_MS);
  const { data: members, error: membersError } = useMembers();
  const { data: invitations, error: invitationsError, refetch } = useSentInvitations(members);
  const refreshControl = useRefreshControl(refetch);
  const [selectedMember, setSelectedMember] = useState<Member>();
  const [selectedInvitation, setSelectedInvitation] = useState<SentInvitation>();
  const [outcome, setOutcome] = useState<string>();

  function closeSheet(outcomeText?: string): void {
    setSelectedMember(undefined);
    setSelectedInvitation(undefined);
    setOutcome(outcomeText);
  }

  if (!members || !invitations) {
    return (
      <Screen>
        <QueryFallback
          error={membersError ?? invitationsError}
          skeleton={<ListSkeleton />}
          onRetry={refetch}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenContent refreshControl={refreshControl}>
        {organization?.name === DEFAULT_ORGANIZATION_NAME && (
          <ListGroup>
            <ListRow
              icon="business"
              tone="primary"
              title={strings.team.nameCompany}
              detail={strings.team.nameCompanyDetail}
              onPress={() => navigation.navigate('CompanyName')}
            />
          </ListGroup>
        )}
        <InviteForm
          onSubmit={() => setOutcome(undefined)}
          onInvited={(email) => setOutcome(strings.team.sent(email))}
        />
        {outcome && <Notice tone="success" icon="checkmark-circle" title={outcome} />}
        {invitations.length > 0 && (
          <ListGroup title={strings.team.invitations(invitations.length)}>
            {invitations.map((invitation) => (
              <PersonRow
                key={invitation.id}
                isInvited
                email={invitation.email}
                {...(isInvitationExpired(invitation, now)
                  ? { detail: strings.team.expired, detailColor: 'warning' }
                  : { detail: strings.team.sentAt(formatAge(invitation.sentAt, now)) })}
                onPress={isOffline ? undefined : () => setSelectedInvitation(invitation)}
              />
            ))}
          </ListGroup>
        )}
        <ListGroup title={strings.team.members(members.length)}>
          {members.map((member) => (
            <PersonRow
              key={member.userId}
              email={member.email}
              detail={member.role === 'owner' ? strings.team.you : strings.account.roles.staff}
              onPress={
                isOffline || member.role === 'owner' ? undefined : () => setSelectedMember(member)
              }
            />
          ))}
        </ListGroup>
        <GuideLink topic="team" />
      </ScreenContent>
      {selectedInvitation && (
        <SentInvitationSheet invitation={selectedInvitation} now={now} onClose={closeSheet} />
      )}
      {selectedMember && (
        <RemoveMemberSheet
          member={selectedMember}
          isRemoved={members.every(({ userId }) => userId !== selectedMember.userId)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';

import { AccountHeader } from '../../components/account/AccountHeader';
import { InvitationCard } from '../../components/account/InvitationCard';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { RestorePurchases } from '../../components/shop/RestorePurchases';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListGroup, ListRow } from '../../components/ui/List';
import { Text } from '../../components/ui/Text';
import { useSignOut } from '../../hooks/useAuthActions';
import { useOwnerInvitations } from '../../hooks/useInvitations';
import { useCanUsePasskeys, usePasskeys } from '../../hooks/usePasskeys';
import { useIsOwner } from '../../hooks/useSession';
import { useMembers } from '../../hooks/useTeam';
import { useDraftCount } from '../../hooks/useTemplates';
import { strings } from '../../locales/en';
import type { RootScreenProps } from '../../navigation/routes';

export function AccountScreen({ navigation }: RootScreenProps<'Account'>): ReactElement {
  const isOwner = useIsOwner();
  const invitations = useOwnerInvitations();
  const memberCount = useMembers().data?.length;
  const passkeyCount = usePasskeys().data?.length;
  const canUsePasskeys = useCanUsePasskeys();
  const signOut = useSignOut();
  const draftCount = useDraftCount();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen>
      <ScreenContent>
        <AccountHeader />
        {invitations.map((invitation) => (
          <InvitationCard key={invitation.id} invitation={invitation} replacesOrganization />
        ))}
        {isOwner ? (
          <ListGroup title={strings.account.companyGroup}>
            <ListRow
              icon="business"
              tone="primary"
              title={strings.account.companyName}
              onPress={() => navigation.navigate('CompanyName')}
            />
            <ListRow
              icon="people"
              tone="primary"
              title={strings.team.title}
              value={memberCount ? strings.team.size(memberCount) : undefined}
              onPress={() => navigation.navigate('Team')}
            />
            <RestorePurchases />
          </ListGroup>
        ) : (
          <ListGroup title={strings.account.companyGroup}>
            <ListRow
              icon="id-card"
              title={strings.account.staffAccess}
              detail={strings.account.staffAccessDetail}
            />
          </ListGroup>
        )}
        <ListGroup title={strings.account.personalGroup}>
          <ListRow
            icon="notifications"
            tone="primary"
            title={strings.alertSettings.title}
            onPress={() => navigation.navigate('AlertSettings')}
          />
          {/* A phone without passkeys can still remove those of a lost one. */}
          {(canUsePasskeys || Boolean(passkeyCount)) && (
            <ListRow
              icon="finger-print"
              tone="primary"
              title={strings.passkeys.title}
              value={passkeyCount === 0 ? strings.common.none : passkeyCount?.toString()}
              onPress={() => navigation.navigate('Passkeys')}
            />
          )}
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="log-out"
            title={strings.account.signOut}
            onPress={() => setIsConfirmingSignOut(true)}
          />
          <ListRow
            icon="trash"
            tone="danger"
            title={strings.deletion.title}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
        <Text variant="caption" color="secondary" className="pt-1 text-center">
          {strings.account.version(Constants.expoConfig?.version ?? '')}
        </Text>
      </ScreenContent>
      <ConfirmSheet
        isOpen={isConfirmingSignOut}
        icon="log-out"
        title={strings.account.signOutTitle}
        message={
          strings.account.signOutMessage +
          (draftCount > 0 ? ` ${strings.templates.signOutDrafts(draftCount)}` : '')
        }
        confirmLabel={strings.account.signOut}
        isDestructive
        isLoading={signOut.isRunning}
        error={signOut.error}
        onConfirm={signOut.run}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}

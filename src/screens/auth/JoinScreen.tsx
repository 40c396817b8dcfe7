import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DeletionForm } from '../../components/account/DeletionForm';
import { InvitationCard } from '../../components/account/InvitationCard';
import { DepartureNotice } from '../../components/auth/DepartureNotice';
import { SignInHeading, SignInLayout } from '../../components/auth/SignInLayout';
import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/Notice';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { useSignOut } from '../../hooks/useAuthActions';
import { useReceivedInvitations } from '../../hooks/useInvitations';
import { useCreateOrganization } from '../../hooks/useOrganization';
import { strings } from '../../locales/en';
import type { UnaffiliatedUser } from '../../services/auth/authService';

function JoinOptions({ user }: { user: UnaffiliatedUser }): ReactElement {
  const { data: invitations, error, isFetching, refetch } = useReceivedInvitations(user.userId);
  const createOrganization = useCreateOrganization();
  const subtitle = strings.join.subtitle(user.email);

  if (!invitations && error) {
    return (
      <>
        <SignInHeading title={strings.signIn.accountSlowTitle} subtitle={subtitle} />
        <ErrorNotice error={error} />
        <Button variant="pill" label={strings.common.retry} onPress={refetch} />
      </>
    );
  }
  if (!invitations) {
    return (
      <Skeleton>
        <View className="gap-3">
          <SkeletonBlock className="h-8 w-3/5" />
          <SkeletonBlock className="h-5 w-4/5" />
          <SkeletonBlock className="mt-1 h-48 w-full" />
        </View>
      </Skeleton>
    );
  }
  if (invitations.length > 0) {
    return (
      <>
        <SignInHeading title={strings.join.title} subtitle={subtitle} />
        {invitations.map((invitation) => (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ))}
      </>
    );
  }
  return (
    <>
      {user.departure && <DepartureNotice cause={user.departure} />}
      <SignInHeading title={strings.join.noTeamTitle} subtitle={subtitle} />
      <Text color="secondary">{strings.join.noTeamMessage}</Text>
      <ErrorNotice error={createOrganization.error ?? error} />
      <Button
        variant="pill"
        label={strings.join.createCompany}
        isLoading={createOrganization.isRunning}
        onPress={createOrganization.run}
      />
      <Button
        variant="outlinePill"
        label={strings.join.checkAgain}
        isLoading={isFetching}
        onPress={refetch}
      />
    </>
  );
}

/** For a signed-in user without an organization: join one, start one, or leave. */
export function JoinScreen({ user }: { user: UnaffiliatedUser }): ReactElement {
  const signOut = useSignOut();
  const [isDeleting, setIsDeleting] = useState(false);

  if (isDeleting) {
    return (
      <SignInLayout>
        <DeletionForm membership={null} />
        <Button variant="link" label={strings.common.cancel} onPress={() => setIsDeleting(false)} />
      </SignInLayout>
    );
  }
  return (
    <SignInLayout>
      <JoinOptions user={user} />
      <View className="flex-row flex-wrap justify-between">
        <Button variant="link" label={strings.account.signOut} onPress={signOut.run} />
        <Button variant="link" label={strings.deletion.title} onPress={() => setIsDeleting(true)} />
      </View>
    </SignInLayout>
  );
}

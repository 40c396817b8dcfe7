import type { ReceivedInvitation } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAcceptInvitation, useDeclineInvitation } from '../../hooks/useInvitations';
import { strings } from '../../locales/en';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface InvitationCardProps {
  invitation: ReceivedInvitation;
  /** True if the user has an empty organization, which accepting deletes. */
  replacesOrganization?: boolean;
}

export function InvitationCard({
  invitation,
  replacesOrganization = false,
}: InvitationCardProps): ReactElement {
  const accept = useAcceptInvitation();
  const decline = useDeclineInvitation();
  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        <Avatar name={invitation.organizationName} />
        <View className="flex-1">
          <Text variant="heading">{invitation.organizationName}</Text>
          <Text variant="caption" color="secondary">
            {strings.join.invitedBy(invitation.ownerEmail)}
          </Text>
        </View>
      </View>
      <Text color="secondary">
        {strings.join.explanation}
        {replacesOrganization && ` ${strings.join.replacesCompany}`}
      </Text>
      <ErrorNotice error={decline.error ?? accept.error} />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Button
            variant="secondary"
            label={strings.join.decline}
            isLoading={decline.isRunning}
            isDisabled={accept.isRunning}
            onPress={() => decline.run(invitation.id)}
          />
        </View>
        <View className="flex-1">
          <Button
            label={strings.join.accept}
            isLoading={accept.isRunning}
            isDisabled={decline.isRunning}
            onPress={() => accept.run(invitation.id)}
          />
        </View>
      </View>
    </Card>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOrganization } from '../../hooks/useOrganization';
import { useSession } from '../../hooks/useSession';
import { strings } from '../../locales/en';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';

export function AccountHeader(): ReactElement {
  const { email, role } = useSession();
  const organization = useOrganization();
  return (
    <View accessible className="items-center gap-3 pb-1">
      <Avatar name={organization?.name ?? email} isLarge />
      <View className="max-w-full gap-0.5">
        {organization && (
          <Text variant="figure" className="text-center">
            {organization.name}
          </Text>
        )}
        <Text color="secondary" className="text-center">
          {email}
        </Text>
      </View>
      <Badge label={strings.account.roles[role]} tone={role === 'owner' ? 'primary' : 'neutral'} />
    </View>
  );
}

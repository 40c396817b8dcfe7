import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Screen, ScreenContent } from '../../components/layout/Screen';
import { Avatar } from '../../components/ui/Avatar';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListGroup, ListRow } from '../../components/ui/List';
import { Text } from '../../components/ui/Text';
import { useSignOut } from '../../hooks/useAuthActions';
import { useOrganization } from '../../hooks/useOrganization';
import { useSession } from '../../hooks/useSession';
import { strings } from '../../locales/en';

export function AccountScreen(): ReactElement {
  const { email, role } = useSession();
  const organization = useOrganization();
  const signOut = useSignOut();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen>
      <ScreenContent>
        <View className="items-center gap-3 py-3">
          <Avatar name={organization?.name ?? email} isLarge />
          <Text variant="heading" className="max-w-full text-center">
            {email}
          </Text>
        </View>
        <ListGroup>
          <ListRow title={strings.account.company} value={organization?.name} />
          <ListRow title={strings.account.role} value={strings.account.roles[role]} />
          <ListRow title={strings.account.version} value={Constants.expoConfig?.version} />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="log-out"
            tone="danger"
            title={strings.account.signOut}
            onPress={() => setIsConfirmingSignOut(true)}
          />
        </ListGroup>
      </ScreenContent>
      <ConfirmSheet
        isOpen={isConfirmingSignOut}
        icon="log-out"
        title={strings.account.signOutTitle}
        message={strings.account.signOutMessage}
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

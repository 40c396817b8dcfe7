import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUnreadAlertCount } from '../../hooks/useAlerts';
import { strings } from '../../locales/en';
import { formatUnreadCount } from '../../locales/format';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** The bell, with the number of unread alerts. */
export function AlertsButton(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadAlertCount();
  const countText = formatUnreadCount(unreadCount);
  const { title, unread } = strings.alerts;

  return (
    <View>
      <IconButton
        variant="square"
        icon="notifications-outline"
        label={unreadCount > 0 ? `${title}, ${unread(countText)}` : title}
        onPress={() => navigation.navigate('Alerts')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute -right-1 -top-1.5 h-5 min-w-5 items-center justify-center rounded-full bg-destructive px-1"
        >
          <Text variant="label" color="onAction" allowFontScaling={false}>
            {countText}
          </Text>
        </View>
      )}
    </View>
  );
}

import type { Alert } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useMarkAlertRead } from '../../hooks/useAlerts';
import { useIsAppOffline } from '../../hooks/useConnection';
import { strings } from '../../locales/en';
import { formatTime } from '../../locales/format';
import type { WithId } from '../../services/subscription';
import { IconTile } from '../ui/Icon';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { ALERT_STYLES } from './alertStyles';

/** A tap opens the booth and marks the alert read. A tap on the dot only marks it. */
export function AlertRow({ alert }: { alert: WithId<Alert> }): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsAppOffline();
  const markRead = useMarkAlertRead();
  const { type, title, message, createdAt, clearedAt } = alert;
  const isUnread = alert.readAt === null;

  function openBooth(): void {
    if (isUnread && !isOffline) markRead.run(alert.id);
    navigation.navigate('BoothDetail', { boothId: alert.boothId });
  }

  return (
    <View>
      <View className="flex-row">
        <Pressable
          role="button"
          onPress={openBooth}
          className={`flex-1 flex-row items-center gap-3 py-3 pl-4 active:opacity-70 ${isUnread ? '' : 'pr-4'}`}
        >
          <IconTile name={ALERT_STYLES[type].icon} tone={ALERT_STYLES[type].tone} />
          <View className="flex-1">
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="secondary">
              {clearedAt === null
                ? message
                : strings.alerts.cleared[type](formatTime(clearedAt, createdAt))}
            </Text>
          </View>
          <Text variant="caption" color="secondary" isTabular>
            {formatTime(createdAt, createdAt)}
          </Text>
        </Pressable>
        {isUnread && (
          <Pressable
            role="button"
            aria-label={strings.alerts.markRead(title)}
            disabled={isOffline}
            onPress={() => markRead.run(alert.id)}
            className="w-11 items-center justify-center active:opacity-50"
          >
            <View className="h-2.5 w-2.5 rounded-full bg-primary" />
          </Pressable>
        )}
      </View>
      {isUnread && markRead.error && (
        <View className="px-4 pb-3">
          <ErrorNotice error={markRead.error} />
        </View>
      )}
    </View>
  );
}

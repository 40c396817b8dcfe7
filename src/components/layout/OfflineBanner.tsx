import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsAppOffline, useOfflineSince } from '../../hooks/useConnection';
import { strings } from '../../locales/en';
import { formatTime } from '../../locales/format';
import { useServices } from '../../providers/ServicesProvider';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function OfflineBanner(): ReactElement | null {
  const { deviceClock } = useServices();
  const isOffline = useIsAppOffline();
  const offlineSince = useOfflineSince();
  useAnnouncement(isOffline ? strings.offline.title : undefined);
  if (!isOffline) return null;

  return (
    <View className="flex-row items-center gap-2.5 bg-warningTint px-5 py-2.5">
      <Icon name="cloud-offline" color="warning" size={18} />
      <Text variant="caption" color="warning" className="flex-1">
        <Text variant="captionStrong" color="warning">
          {strings.offline.title}
        </Text>
        {offlineSince !== null &&
          ` ${strings.offline.lastUpdated(formatTime(offlineSince, deviceClock.now()))}`}
      </Text>
    </View>
  );
}

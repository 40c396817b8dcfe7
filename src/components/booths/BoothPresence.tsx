import { type Booth, type BoothStatus, isOnlineStatus } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServerNow } from '../../hooks/useNow';
import { strings } from '../../locales/en';
import { formatAge } from '../../locales/format';
import { Text } from '../ui/Text';
import { OnlineDot, StatusBadge } from './BoothStatus';

/** The first line of Booth Detail: connection, age of the last heartbeat and state. */
export function BoothPresence({
  booth,
  status,
}: {
  booth: Booth;
  status: BoothStatus;
}): ReactElement {
  const age = formatAge(booth.lastSeenAt, useServerNow());
  const isOnline = isOnlineStatus(status);
  const wasShutDown = !booth.online && !booth.isConnectionLost && booth.restartDeadline === null;
  const getOfflineText = wasShutDown ? strings.booth.shutDown : strings.booth.lastSeen;
  return (
    <View className="flex-row items-center gap-2">
      <OnlineDot isOnline={isOnline} />
      <Text variant="caption" color="secondary" className="flex-1">
        {isOnline ? `${strings.booth.online} · ${strings.booth.seen(age)}` : getOfflineText(age)}
      </Text>
      <StatusBadge status={status} />
    </View>
  );
}

import type { BoothStatus } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '../../locales/en';
import type { Tone } from '../../theme/tones';
import { Badge } from '../ui/Badge';

export const STATUS_TONES: Record<BoothStatus, Tone> = {
  idle: 'primary',
  running: 'success',
  stopped: 'warning',
  locked: 'locked',
  offline: 'neutral',
  restarting: 'primary',
};

export function StatusBadge({ status }: { status: BoothStatus }): ReactElement {
  return <Badge label={strings.booth.statuses[status]} tone={STATUS_TONES[status]} />;
}

export function OnlineDot({ isOnline }: { isOnline: boolean }): ReactElement {
  return (
    <View className={`h-2.5 w-2.5 rounded-full ${isOnline ? 'bg-levelNormal' : 'bg-levelStale'}`} />
  );
}

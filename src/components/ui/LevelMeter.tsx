import { getLevelSeverity, type LevelSeverity } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '../../locales/en';
import { Text } from './Text';

const BAR_CLASS_NAMES: Record<LevelSeverity | 'stale', string> = {
  normal: 'bg-levelNormal',
  low: 'bg-levelLow',
  critical: 'bg-levelCritical',
  stale: 'bg-levelStale',
};

interface LevelMeterProps {
  label: string;
  /** Null when the level is unknown. */
  levelPct: number | null;
  thresholdPct: number;
  isStale: boolean;
}

export function LevelMeter({
  label,
  levelPct,
  thresholdPct,
  isStale,
}: LevelMeterProps): ReactElement {
  const severity =
    isStale || levelPct === null ? 'stale' : getLevelSeverity(levelPct, thresholdPct);
  return (
    <View accessible className="flex-1 gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-1">
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text
          variant="captionStrong"
          isTabular
          color={severity === 'critical' ? 'danger' : 'content'}
        >
          {levelPct === null ? strings.common.unknownValue : `${levelPct}%`}
        </Text>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-muted">
        <View
          className={`h-full rounded-full ${BAR_CLASS_NAMES[severity]}`}
          style={{ width: `${levelPct ?? 0}%` }}
        />
      </View>
    </View>
  );
}

import { getLevelSeverity, type LevelSeverity } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '../../locales/en';
import type { ColorToken } from '../../theme/palette';
import { Text } from './Text';

const SEVERITY_STYLES: Record<
  LevelSeverity | 'stale',
  { barClassName: string; textColor: ColorToken }
> = {
  normal: { barClassName: 'bg-levelNormal', textColor: 'content' },
  low: { barClassName: 'bg-levelLow', textColor: 'content' },
  critical: { barClassName: 'bg-levelCritical', textColor: 'danger' },
  stale: { barClassName: 'bg-levelStale', textColor: 'secondary' },
};

interface LevelMeterProps {
  label: string;
  /** Null when the level is unknown. */
  levelPct: number | null;
  thresholdPct: number;
  isStale: boolean;
  isEstimated: boolean;
}

/** The gaps that cut an estimated level's bar into segments. */
const SEGMENT_GAP_COUNT = 9;

/** A stale level is grey, an estimated one is segmented with a "~", and an unknown one is empty. */
export function LevelMeter({
  label,
  levelPct,
  thresholdPct,
  isStale,
  isEstimated,
}: LevelMeterProps): ReactElement {
  const severity =
    isStale || levelPct === null ? 'stale' : getLevelSeverity(levelPct, thresholdPct);
  return (
    <View accessible className="flex-1 gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-1">
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text variant="captionStrong" isTabular color={SEVERITY_STYLES[severity].textColor}>
          {levelPct === null
            ? strings.common.unknownValue
            : `${isEstimated ? '~' : ''}${levelPct}%`}
        </Text>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-muted">
        <View
          className={`h-full rounded-full ${SEVERITY_STYLES[severity].barClassName}`}
          style={{ width: `${levelPct ?? 0}%` }}
        />
        {isEstimated && (
          <View className="absolute inset-0 flex-row justify-evenly">
            {Array.from({ length: SEGMENT_GAP_COUNT }, (_, index) => (
              <View key={index} className="w-0.5 bg-surface" />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

import type { PrinterStatus } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThresholdPct } from '../../hooks/useAlertPrefs';
import { strings } from '../../locales/en';
import { LevelMeter } from '../ui/LevelMeter';

interface PrinterLevelsProps {
  printer: PrinterStatus;
  isStale: boolean;
}

export function PrinterLevels({ printer, isStale }: PrinterLevelsProps): ReactElement {
  const meterProps = {
    thresholdPct: useThresholdPct(),
    isStale: isStale || printer.isUnreadable === true,
    isEstimated: printer.isEstimated ?? false,
  };
  return (
    <View className="grow flex-row gap-4">
      <LevelMeter label={strings.printer.paper} levelPct={printer.paperPct} {...meterProps} />
      <LevelMeter label={strings.printer.ribbon} levelPct={printer.ribbonPct} {...meterProps} />
    </View>
  );
}

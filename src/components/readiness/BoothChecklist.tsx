import {
  type BoothReadiness,
  type CheckResult,
  type Event,
  getBoothStatus,
  READINESS_CHECKS,
  type ReadinessCheck,
} from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { useBooth, useBoothPrinter } from '../../hooks/useBooth';
import { useStatusTime } from '../../hooks/useNow';
import { strings } from '../../locales/en';
import { formatCheck } from '../../locales/formatReadiness';
import type { ColorToken } from '../../theme/palette';
import { STATUS_TONES } from '../booths/BoothStatus';
import { Icon, type IconName } from '../ui/Icon';
import { ListGroup, ListRow } from '../ui/List';
import { Text } from '../ui/Text';
import { FixSheet } from './FixSheet';
import { ReadinessBadge } from './ReadinessBadge';

const RESULT_ICONS: Record<CheckResult, { name: IconName; color: ColorToken }> = {
  passed: { name: 'checkmark-circle', color: 'success' },
  failed: { name: 'alert-circle', color: 'warning' },
  unknown: { name: 'help-circle', color: 'secondary' },
};

interface CheckLineProps {
  result: CheckResult;
  text: string;
  onFix(): void;
}

function CheckLine({ result, text, onFix }: CheckLineProps): ReactElement {
  const content = (
    <>
      <Icon {...RESULT_ICONS[result]} size={18} />
      <Text
        variant={result === 'failed' ? 'captionStrong' : 'caption'}
        color={result === 'failed' ? 'content' : 'secondary'}
        className="flex-1"
      >
        {text}
      </Text>
    </>
  );
  if (result === 'passed') {
    return (
      <View accessible className="flex-row items-center gap-2.5 px-4 py-1.5">
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onFix()}
      className="min-h-11 flex-row items-center gap-2.5 px-4 py-1.5 active:bg-muted"
    >
      {content}
      <Text variant="captionStrong" color="primary">
        {strings.readiness.fix}
      </Text>
    </Pressable>
  );
}

interface BoothChecklistProps {
  event: Event;
  readiness: BoothReadiness & { boothId: string };
  /** Lists only the checks that need attention. */
  isCompact: boolean;
}

/** One booth of an event, with a line for each check. */
export function BoothChecklist({
  event,
  readiness,
  isCompact,
}: BoothChecklistProps): ReactElement | null {
  const { boothId, results } = readiness;
  const navigation = useNavigation();
  const statusTime = useStatusTime();
  const { data: booth } = useBooth(boothId);
  const printer = useBoothPrinter(boothId);
  const [checkToFix, setCheckToFix] = useState<ReadinessCheck | null>(null);
  if (!booth) return null;

  const status = getBoothStatus(booth, statusTime);
  const getText = (check: ReadinessCheck): string =>
    formatCheck(check, { event, booth, printer, readiness });
  const checks = READINESS_CHECKS.filter((check) => !isCompact || results[check] !== 'passed');

  return (
    <>
      <ListGroup>
        <ListRow
          icon="camera"
          tone={STATUS_TONES[status]}
          title={booth.name}
          detail={strings.booth.statuses[status]}
          accessory={<ReadinessBadge booths={[readiness]} />}
          onPress={() => navigation.navigate('BoothDetail', { boothId })}
        />
        {checks.length > 0 && (
          <View className="py-1.5">
            {checks.map((check) => (
              <CheckLine
                key={check}
                result={results[check]}
                text={getText(check)}
                onFix={() => setCheckToFix(check)}
              />
            ))}
          </View>
        )}
      </ListGroup>
      {checkToFix && (
        <FixSheet
          booth={booth}
          status={status}
          printer={printer}
          check={checkToFix}
          result={results[checkToFix]}
          isRateLoaded={readiness.expectedPrintCount !== undefined}
          title={getText(checkToFix)}
          onClose={() => setCheckToFix(null)}
        />
      )}
    </>
  );
}

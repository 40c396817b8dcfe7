import { MAX_THRESHOLD_PCT, MIN_THRESHOLD_PCT } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useSaveAlertPrefs } from '../../hooks/useAlertPrefs';
import { useIsAppOffline } from '../../hooks/useConnection';
import { strings } from '../../locales/en';
import { Chip } from '../ui/Chip';
import { ListGroup } from '../ui/List';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';

const THRESHOLD_CHOICES = [MIN_THRESHOLD_PCT, 10, 15, 20, 25, 30, 40, MAX_THRESHOLD_PCT];

export function ThresholdCard({ thresholdPct }: { thresholdPct: number }): ReactElement {
  const isOffline = useIsAppOffline();
  const save = useAction(useSaveAlertPrefs());
  return (
    <ListGroup title={strings.alertSettings.threshold}>
      <View className="gap-2 p-4">
        <Text color="secondary">{strings.alertSettings.thresholdDetail(thresholdPct)}</Text>
        <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
          {THRESHOLD_CHOICES.map((choice) => (
            <View key={choice} className="min-w-[22%] grow">
              <Chip
                label={`${choice}%`}
                isSelected={choice === thresholdPct}
                isDisabled={isOffline}
                onPress={() => save.run({ thresholdPct: choice })}
              />
            </View>
          ))}
        </View>
        <ErrorNotice error={save.error} />
      </View>
    </ListGroup>
  );
}

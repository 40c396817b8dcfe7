import { MINUTE_MS, UNLOCK_MAX_MINUTES } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '../../locales/en';
import { formatDuration } from '../../locales/formatEvent';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const UNLOCK_CHOICES = [15, 30, 60, UNLOCK_MAX_MINUTES];

interface UnlockSheetProps {
  isOpen: boolean;
  boothName: string;
  onUnlock(unlockMinutes: number): void;
  onClose(): void;
}

export function UnlockSheet({
  isOpen,
  boothName,
  onUnlock,
  onClose,
}: UnlockSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <IconTile name="lock-open" tone="locked" />
      <View className="gap-1 pb-2">
        <Text role="heading" variant="figure">
          {strings.lock.unlockTitle(boothName)}
        </Text>
        <Text color="secondary">{strings.lock.unlockMessage}</Text>
      </View>
      <View className="flex-row flex-wrap gap-3">
        {UNLOCK_CHOICES.map((minutes) => (
          <View key={minutes} className="min-w-[40%] grow">
            <Button
              label={formatDuration({ startsAt: 0, endsAt: minutes * MINUTE_MS })}
              onPress={() => onUnlock(minutes)}
            />
          </View>
        ))}
      </View>
      <Button label={strings.common.cancel} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

import { MINUTE_MS, UNLOCK_MAX_MINUTES } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '../../locales/en';
import { formatDuration } from '../../locales/formatEvent';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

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
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={strings.lock.unlockTitle(boothName)}
      icon={{ name: 'lock-open', tone: 'locked' }}
      message={strings.lock.unlockMessage}
    >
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

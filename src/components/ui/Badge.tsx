import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '../../theme/tones';
import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <View className={`rounded-full px-2.5 py-1 ${TONES[tone].tintClassName}`}>
      <Text variant="captionStrong" color={TONES[tone].color}>
        {label}
      </Text>
    </View>
  );
}

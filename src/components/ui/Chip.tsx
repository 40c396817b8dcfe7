import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** One choice of a `radiogroup`. */
export function Chip({ label, isSelected, isDisabled = false, onPress }: ChipProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 justify-center active:opacity-70 ${isDisabled ? 'opacity-50' : 'opacity-100'}`}
    >
      <View
        className={`items-center rounded-full px-3.5 py-2 ${isSelected ? 'bg-action' : 'bg-muted'}`}
      >
        <Text variant="captionStrong" color={isSelected ? 'onAction' : 'onMuted'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

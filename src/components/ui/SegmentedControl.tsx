import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" className="flex-row flex-wrap rounded-xl bg-muted">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 grow p-1 active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-lg px-1 ${isSelected ? 'bg-surface' : 'bg-transparent'}`}
            >
              <Text
                variant={options.length > 3 ? 'captionStrong' : 'bodyStrong'}
                color={isSelected ? 'content' : 'onMuted'}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { strings } from '../../../locales/en';
import { Text } from '../../ui/Text';

export function StepHeader({ stepIndex }: { stepIndex: number }): ReactElement {
  const { headings, step } = strings.generator;
  useAnnouncement(headings[stepIndex]);
  return (
    <View className="gap-2 px-5 pb-1 pt-1">
      <View className="flex-row gap-1.5">
        {headings.map((heading, index) => (
          <View
            key={heading}
            className={`h-1 flex-1 rounded-full ${index <= stepIndex ? 'bg-action' : 'bg-border'}`}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text role="heading" variant="figure">
          {headings[stepIndex]}
        </Text>
        <Text variant="caption" color="secondary">
          {step(stepIndex + 1, headings.length)}
        </Text>
      </View>
    </View>
  );
}

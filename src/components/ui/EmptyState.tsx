import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { Tone } from '../../theme/tones';
import { type IconName, IconTile } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that offer the next step. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to list, or that could not load. */
export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 px-10 pb-24 pt-6"
    >
      <IconTile name={icon} tone={tone} size="large" />
      <Text role="heading" variant="figure" className="pt-3 text-center">
        {title}
      </Text>
      <Text color="secondary" className="text-center">
        {message}
      </Text>
      <View className="gap-2 pt-3">{children}</View>
    </ScrollView>
  );
}

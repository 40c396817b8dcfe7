import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';

interface TabHeaderProps {
  title: string;
  overline: string;
  /** The buttons on the right. */
  children?: ReactNode;
}

export function TabHeader({ title, overline, children }: TabHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-5 pb-2 pt-3">
      <View className="flex-1">
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {overline}
        </Text>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

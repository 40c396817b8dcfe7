import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** Returns the first letters of the first two words: "Golden Hour Booths" gives "GH". */
function getInitials(name: string): string {
  const words = name.split(/[\s._-]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({
  name,
  isLarge = false,
}: {
  name: string;
  isLarge?: boolean;
}): ReactElement {
  const sizeClassName = isLarge ? 'h-20 w-20' : 'h-11 w-11';
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full bg-brand ${sizeClassName}`}
    >
      <Text variant={isLarge ? 'title' : 'bodyStrong'} color="onBrand" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

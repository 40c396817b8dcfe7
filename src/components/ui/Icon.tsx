import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../../theme/palette';
import { type Tone, TONES } from '../../theme/tones';
import { usePalette } from '../../theme/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({ name, color = 'secondary', size = 20 }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}

const TILE_SIZES = {
  small: { className: 'h-10 w-10 rounded-xl', iconSize: 20 },
  large: { className: 'h-[88px] w-[88px] rounded-3xl', iconSize: 42 },
};

interface IconTileProps {
  name: IconName;
  tone: Tone;
  size?: keyof typeof TILE_SIZES;
}

/** An icon on a tinted square. */
export function IconTile({ name, tone, size = 'small' }: IconTileProps): ReactElement {
  const { className, iconSize } = TILE_SIZES[size];
  return (
    <View className={`items-center justify-center ${className} ${TONES[tone].tintClassName}`}>
      <Icon name={name} color={TONES[tone].color} size={iconSize} />
    </View>
  );
}

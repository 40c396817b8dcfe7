import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Text } from '../ui/Text';

interface ChoiceTileProps {
  label: string;
  /** Makes the tile one choice of a `radiogroup`. Without it, the tile is a button. */
  isSelected?: boolean;
  onPress(): void;
  /** The picture. */
  children: ReactNode;
}

/** The width that the tile's border adds to its picture. */
export const TILE_BORDER_WIDTH = 4;

export function ChoiceTile({
  label,
  isSelected,
  onPress,
  children,
}: ChoiceTileProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`items-center overflow-hidden rounded-2xl border-2 bg-surface active:opacity-70 ${isSelected ? 'border-primary' : 'border-border'}`}
    >
      {children}
      <Text
        variant="captionStrong"
        color={isSelected ? 'primary' : 'content'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        className="px-1 py-1.5 text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

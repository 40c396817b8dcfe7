import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { strings } from '../../locales/en';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** The space that a list leaves at its end, so that the bar covers none of it. */
export const SELECTION_BAR_SPACE = 88;

interface SelectionBarProps {
  count: number;
  onClose(): void;
  /** `ToolbarButton`s. */
  children: ReactNode;
}

/** The floating actions of a list in selection mode. */
export function SelectionBar({ count, onClose, children }: SelectionBarProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1 rounded-2xl bg-toolbar px-2 py-1.5 shadow-lg">
      <IconButton variant="onDark" icon="close" label={strings.selection.end} onPress={onClose} />
      <Text
        variant="bodyStrong"
        color="onAction"
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        className="flex-1"
      >
        {strings.selection.count(count)}
      </Text>
      {children}
    </View>
  );
}

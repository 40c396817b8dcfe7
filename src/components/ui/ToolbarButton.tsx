import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '../../theme/palette';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  color?: ColorToken;
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** An icon above its label. */
export function ToolbarButton({
  icon,
  label,
  color = 'onAction',
  isLoading = false,
  isDisabled = false,
  onPress,
}: ToolbarButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`min-h-12 min-w-14 items-center justify-center gap-0.5 px-1 active:opacity-70 ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      {isLoading ? <Spinner color={color} /> : <Icon name={icon} color={color} size={22} />}
      <Text variant="small" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}

import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '../../ui/Icon';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

/** A quiet icon button, which is dimmed while its action is impossible. */
export function ToolButton({
  icon,
  label,
  isDisabled = false,
  onPress,
}: ToolButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-xl active:bg-border ${isDisabled ? 'opacity-30' : 'opacity-100'}`}
    >
      <Icon name={icon} color="onMuted" size={22} />
    </Pressable>
  );
}

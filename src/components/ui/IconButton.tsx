import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '../../theme/palette';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  round: { className: 'h-11 w-11 rounded-full bg-muted', color: 'onMuted', iconSize: 19 },
  square: { className: 'h-11 w-11 rounded-xl bg-muted', color: 'onMuted', iconSize: 21 },
  tinted: { className: 'h-11 w-11 rounded-xl bg-primaryTint', color: 'primary', iconSize: 24 },
  plain: { className: 'h-11 w-11', color: 'primary', iconSize: 24 },
  raised: {
    className: 'h-11 w-11 rounded-xl border border-border bg-surface',
    color: 'content',
    iconSize: 21,
  },
  raisedLarge: {
    className: 'min-h-[52px] w-[52px] rounded-xl border border-border bg-surface',
    color: 'content',
    iconSize: 22,
  },
  onDark: { className: 'h-11 w-11', color: 'onAction', iconSize: 24 },
  floating: {
    className: 'h-14 w-14 rounded-full bg-action shadow-lg',
    color: 'onAction',
    iconSize: 28,
  },
} satisfies Record<string, { className: string; color: ColorToken; iconSize: number }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'round',
}: IconButtonProps): ReactElement {
  const { className, color, iconSize } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`items-center justify-center active:opacity-70 ${className}`}
    >
      <Icon name={icon} color={color} size={iconSize} />
    </Pressable>
  );
}

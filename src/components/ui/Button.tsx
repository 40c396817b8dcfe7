import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '../../theme/palette';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'min-h-[52px] rounded-xl bg-action px-5', color: 'onAction' },
  destructive: { className: 'min-h-[52px] rounded-xl bg-destructive px-5', color: 'onAction' },
  secondary: { className: 'min-h-[52px] rounded-xl bg-muted px-5', color: 'content' },
  tinted: { className: 'min-h-11 rounded-xl bg-primaryTint px-4', color: 'primary' },
  pill: { className: 'min-h-14 rounded-full bg-content px-5', color: 'surface' },
  outlinePill: { className: 'min-h-14 rounded-full border border-border px-5', color: 'content' },
  link: { className: 'min-h-11 min-w-11 px-2', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const { className, color } = VARIANTS[variant];
  const opacityClassName = isDisabled ? 'opacity-50' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 py-2 active:opacity-70 ${className} ${opacityClassName}`}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FONT_FAMILIES } from '../../theme/fonts';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  /** The label stands above the field. */
  form: 'min-h-[52px] rounded-xl bg-surface px-4',
  /** The icon and the placeholder stand for the label, which only screen readers get. */
  pill: 'min-h-14 rounded-full bg-muted px-5',
  search: 'min-h-11 rounded-full bg-muted px-4',
};

interface TextFieldProps extends TextInputProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  errorText?: string;
}

export function TextField({
  label,
  variant = 'form',
  icon,
  errorText,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClassName(): string {
    if (errorText) return 'border-danger';
    if (isFocused) return 'border-primary';
    return variant === 'form' ? 'border-border' : 'border-muted';
  }

  return (
    <View className="gap-2">
      {variant === 'form' && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-3 border ${VARIANTS[variant]} ${getBorderClassName()}`}
      >
        {icon && <Icon name={icon} color="onMuted" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.onMuted}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 self-stretch ${inputProps.multiline ? 'min-h-20 py-3' : 'py-2'}`}
          style={{
            fontFamily: FONT_FAMILIES.regular,
            fontSize: 16,
            color: palette.content,
            outlineWidth: 0,
            outlineStyle: 'solid',
          }}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      <FieldError text={errorText} />
    </View>
  );
}

export function FieldError({ text }: { text: string | undefined }): ReactElement | null {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <View className="flex-row gap-1.5 px-1">
      <Icon name="alert-circle" color="danger" size={17} />
      <Text variant="caption" color="danger" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

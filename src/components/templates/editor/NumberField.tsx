import { type ReactElement, useState } from 'react';
import { Platform, TextInput, View } from 'react-native';

import { strings } from '../../../locales/en';
import { FONT_FAMILIES } from '../../../theme/fonts';
import { usePalette } from '../../../theme/usePalette';
import { Text } from '../../ui/Text';
import { ToolButton } from './ToolButton';

/** iOS's number pad has no minus sign. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFieldProps {
  label: string;
  /** Shown after the label. */
  unit?: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

/** A whole number that is typed or stepped. It takes half of a wrapping row. */
export function NumberField({
  label,
  unit,
  value,
  min,
  max,
  step,
  onChange,
}: NumberFieldProps): ReactElement {
  const palette = usePalette();
  // A number on its way to a valid one may be out of range, so it is not replaced while typed.
  const [typedText, setTypedText] = useState<string | null>(null);
  const roundedValue = Math.round(value);

  function changeValue(newValue: number): void {
    const clampedValue = Math.max(min, Math.min(max, newValue));
    if (clampedValue !== roundedValue) onChange(clampedValue);
  }

  function changeText(text: string): void {
    setTypedText(text);
    if (/^-?\d+$/.test(text)) changeValue(Number(text));
  }

  function stepValue(direction: 1 | -1): void {
    setTypedText(null);
    changeValue(roundedValue + direction * step);
  }

  return (
    <View className="grow basis-[45%] gap-1">
      <Text variant="label" color="secondary">
        {unit ? `${label} (${unit})` : label}
      </Text>
      <View className="flex-row items-center rounded-xl bg-muted">
        <ToolButton
          icon="remove"
          label={strings.editor.decrease(label)}
          isDisabled={roundedValue <= min}
          onPress={() => stepValue(-1)}
        />
        <TextInput
          aria-label={label}
          value={typedText ?? String(roundedValue)}
          onChangeText={changeText}
          onBlur={() => setTypedText(null)}
          keyboardType={min < 0 ? SIGNED_KEYBOARD : 'number-pad'}
          returnKeyType="done"
          selectTextOnFocus
          maxLength={5}
          maxFontSizeMultiplier={1.4}
          className="min-h-11 w-0 min-w-0 flex-1 p-0"
          style={{
            fontFamily: FONT_FAMILIES.semibold,
            fontSize: 16,
            color: palette.content,
            textAlign: 'center',
          }}
        />
        <ToolButton
          icon="add"
          label={strings.editor.increase(label)}
          isDisabled={roundedValue >= max}
          onPress={() => stepValue(1)}
        />
      </View>
    </View>
  );
}

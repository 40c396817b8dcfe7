import { hexColorSchema } from '@boothline/domain';
import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, TextInput, View } from 'react-native';

import { strings } from '../../../locales/en';
import { FONT_FAMILIES } from '../../../theme/fonts';
import { type SwatchName, templateSwatches } from '../../../theme/templateColors';
import { usePalette } from '../../../theme/usePalette';
import { Text } from '../../ui/Text';

const SWATCH_NAMES = Object.keys(templateSwatches) as SwatchName[];

interface ColorFieldProps {
  label: string;
  color: string;
  onChange(color: string): void;
}

/** A colour code, for a customer's brand, and a row of swatches. */
export function ColorField({ label, color, onChange }: ColorFieldProps): ReactElement {
  const palette = usePalette();
  const [typedText, setTypedText] = useState<string | null>(null);

  function changeText(text: string): void {
    setTypedText(text);
    const typedColor = hexColorSchema.safeParse(`#${text.trim().replace('#', '').toLowerCase()}`);
    if (typedColor.success) onChange(typedColor.data);
  }

  function chooseSwatch(name: SwatchName): void {
    setTypedText(null);
    onChange(templateSwatches[name]);
  }

  return (
    <View className="gap-1">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <View className="-mr-5 flex-row items-center gap-2">
        <View className="flex-row items-center gap-2 rounded-xl bg-muted pl-3">
          <View
            className="h-5 w-5 rounded-md border border-levelStale"
            style={{ backgroundColor: color }}
          />
          <TextInput
            aria-label={strings.editor.colorCode(label)}
            value={typedText ?? color.toUpperCase()}
            onChangeText={changeText}
            onBlur={() => setTypedText(null)}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            selectTextOnFocus
            maxLength={7}
            allowFontScaling={false}
            className="min-h-11 w-[86px] p-0"
            style={{ fontFamily: FONT_FAMILIES.semibold, fontSize: 15, color: palette.content }}
          />
        </View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <View role="radiogroup" aria-label={label} className="flex-row pr-5">
            {SWATCH_NAMES.map((name) => {
              const isSelected = templateSwatches[name] === color;
              return (
                <Pressable
                  key={name}
                  role="radio"
                  aria-label={strings.editor.swatches[name]}
                  aria-checked={isSelected}
                  onPress={() => chooseSwatch(name)}
                  className={`h-11 w-11 rounded-full border-2 p-[3px] active:opacity-70 ${isSelected ? 'border-primary' : 'border-transparent'}`}
                >
                  <View
                    className="flex-1 rounded-full border border-levelStale"
                    style={{ backgroundColor: templateSwatches[name] }}
                  />
                </Pressable>
              );
            })}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { strings } from '../../locales/en';
import { type MessageColor, messageColors } from '../../theme/palette';

const COLOR_NAMES = Object.keys(messageColors) as MessageColor[];

interface ColorPickerProps {
  color: MessageColor;
  onChange(color: MessageColor): void;
}

export function ColorPicker({ color, onChange }: ColorPickerProps): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={strings.messages.colorLabel}
      className="flex-row justify-between"
    >
      {COLOR_NAMES.map((name) => (
        <Pressable
          key={name}
          role="radio"
          aria-label={strings.messages.colors[name]}
          aria-checked={name === color}
          onPress={() => onChange(name)}
          className={`h-11 w-11 rounded-full border-2 p-0.5 active:opacity-70 ${name === color ? 'border-content' : 'border-transparent'}`}
        >
          <View
            className="flex-1 rounded-full border border-border"
            style={{ backgroundColor: messageColors[name] }}
          />
        </Pressable>
      ))}
    </View>
  );
}

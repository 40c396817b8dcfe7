import {
  findUnsupportedCharacters,
  FONT_IDS,
  FONT_SIZE_MAX,
  FONT_SIZE_MIN,
  type Layout,
  TEXT_MAX_LENGTH,
  type TextLayer,
} from '@boothline/domain';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { strings } from '../../../locales/en';
import { setFontSize, setText } from '../../../services/templates/textEdits';
import type { EditorStore } from '../../../stores/editorStore';
import { usePalette } from '../../../theme/usePalette';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TextField } from '../../ui/TextField';
import { ChoiceTile } from '../ChoiceTile';
import { ColorField } from './ColorField';
import { LayerSample } from './LayerSample';
import { NumberField } from './NumberField';

const text = strings.editor;
const FONT_SAMPLE = {
  text: 'Aa',
  width: 100,
  height: 50,
  fontSize: 56,
  letterSpacing: 0,
  opacity: 1,
  align: 'center',
} as const;
const ALIGNMENTS = (['left', 'center', 'right'] as const).map((value) => ({
  value,
  label: text.alignments[value],
}));

interface TextControlsProps {
  editor: EditorStore;
  layout: Layout;
  layer: TextLayer;
}

/** The words and their font. */
export function TextContentControls({ editor, layout, layer }: TextControlsProps): ReactElement {
  const { content } = usePalette();
  const unsupported = findUnsupportedCharacters(layer.text, layer.font);
  return (
    <>
      <TextField
        label={text.words}
        value={layer.text}
        onChangeText={(value) => editor.changeLayer(setText(layout, layer, value), 'text')}
        errorText={unsupported.length > 0 ? text.unsupported(unsupported) : undefined}
        maxLength={TEXT_MAX_LENGTH}
        selectTextOnFocus={layer.text === text.newText}
        multiline
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-5"
      >
        <View role="radiogroup" aria-label={text.font} className="flex-row gap-2 px-5">
          {FONT_IDS.map((font) => (
            <ChoiceTile
              key={font}
              label={text.fonts[font]}
              isSelected={font === layer.font}
              onPress={() => editor.changeLayer({ ...layer, font })}
            >
              <LayerSample
                layer={{ ...layer, ...FONT_SAMPLE, font, color: content }}
                width={72}
                height={38}
              />
            </ChoiceTile>
          ))}
        </View>
      </ScrollView>
    </>
  );
}

export function TextStyleControls({ editor, layout, layer }: TextControlsProps): ReactElement {
  return (
    <>
      <ColorField
        label={text.color}
        color={layer.color}
        onChange={(color) => editor.changeLayer({ ...layer, color })}
      />
      <View className="flex-row gap-3">
        <NumberField
          label={text.fontSize}
          value={layer.fontSize}
          min={FONT_SIZE_MIN}
          max={FONT_SIZE_MAX}
          step={4}
          onChange={(fontSize) =>
            editor.changeLayer(setFontSize(layout, layer, fontSize), 'fontSize')
          }
        />
        <NumberField
          label={text.letterSpacing}
          unit="%"
          value={layer.letterSpacing * 100}
          min={0}
          max={100}
          step={5}
          onChange={(value) =>
            editor.changeLayer({ ...layer, letterSpacing: value / 100 }, 'spacing')
          }
        />
      </View>
      <SegmentedControl
        options={ALIGNMENTS}
        value={layer.align}
        onChange={(align) => editor.changeLayer({ ...layer, align })}
      />
    </>
  );
}

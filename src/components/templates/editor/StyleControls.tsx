import type { ImageLayer, OrnamentLayer, SlotLayer } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '../../../locales/en';
import type { EditorStore } from '../../../stores/editorStore';
import { templateSwatches } from '../../../theme/templateColors';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ColorField } from './ColorField';
import { NumberField } from './NumberField';

const text = strings.editor;
const SHAPES = (['rectangle', 'oval', 'arch'] as const).map((value) => ({
  value,
  label: text.shapes[value],
}));
const FITS = (['contain', 'cover'] as const).map((value) => ({ value, label: text.fits[value] }));

interface StyleControlsProps<StyledLayer> {
  editor: EditorStore;
  layer: StyledLayer;
}

export function SlotStyleControls({ editor, layer }: StyleControlsProps<SlotLayer>): ReactElement {
  const { border } = layer;

  function changeBorderWidth(width: number): void {
    const color = border?.color ?? templateSwatches.gold;
    editor.changeLayer({ ...layer, border: width === 0 ? null : { color, width } }, 'border');
  }

  return (
    <>
      <SegmentedControl
        options={SHAPES}
        value={layer.shape}
        onChange={(shape) => editor.changeLayer({ ...layer, shape })}
      />
      <View className="flex-row gap-3">
        {layer.shape !== 'oval' && (
          <NumberField
            label={text.cornerRadius}
            value={layer.cornerRadius}
            min={0}
            max={900}
            step={8}
            onChange={(cornerRadius) => editor.changeLayer({ ...layer, cornerRadius }, 'corners')}
          />
        )}
        <NumberField
          label={text.border}
          value={border?.width ?? 0}
          min={0}
          max={60}
          step={2}
          onChange={changeBorderWidth}
        />
      </View>
      {border && (
        <ColorField
          label={text.borderColor}
          color={border.color}
          onChange={(color) => editor.changeLayer({ ...layer, border: { ...border, color } })}
        />
      )}
    </>
  );
}

function OpacityField({
  editor,
  layer,
}: StyleControlsProps<ImageLayer | OrnamentLayer>): ReactElement {
  return (
    <NumberField
      label={text.opacity}
      unit="%"
      value={layer.opacity * 100}
      min={0}
      max={100}
      step={10}
      onChange={(value) => editor.changeLayer({ ...layer, opacity: value / 100 }, 'opacity')}
    />
  );
}

export function ImageStyleControls({
  editor,
  layer,
}: StyleControlsProps<ImageLayer>): ReactElement {
  return (
    <>
      <SegmentedControl
        options={FITS}
        value={layer.fit}
        onChange={(fit) => editor.changeLayer({ ...layer, fit })}
      />
      <View className="flex-row">
        <OpacityField editor={editor} layer={layer} />
      </View>
    </>
  );
}

export function OrnamentStyleControls({
  editor,
  layer,
}: StyleControlsProps<OrnamentLayer>): ReactElement {
  const { colors } = layer;

  function changeColor(colorIndex: number, color: string): void {
    editor.changeLayer({
      ...layer,
      colors: colors.map((other, index) => (index === colorIndex ? color : other)),
    });
  }

  return (
    <>
      {colors.map((color, index) => (
        <ColorField
          key={index}
          label={colors.length > 1 ? text.numberedColor(index + 1) : text.color}
          color={color}
          onChange={(newColor) => changeColor(index, newColor)}
        />
      ))}
      <View className="flex-row items-end gap-3">
        <OpacityField editor={editor} layer={layer} />
        <Button
          variant="link"
          icon="swap-horizontal"
          label={text.mirror}
          onPress={() => editor.changeLayer({ ...layer, isMirrored: !layer.isMirrored })}
        />
      </View>
    </>
  );
}

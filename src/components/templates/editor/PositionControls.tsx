import {
  CANVAS_DIMENSIONS,
  type Dimensions,
  type Frame,
  type Layer,
  LAYER_MAX_SIZE,
  type Layout,
} from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '../../../locales/en';
import { setFrame, toDragLayer } from '../../../services/templates/layoutEdits';
import type { EditorStore } from '../../../stores/editorStore';
import { Button } from '../../ui/Button';
import { NumberField } from './NumberField';

const FRAME_FIELDS = ['x', 'y', 'width', 'height'] as const;
const FRAME_STEP = 6;

/** A slot's range ends at the canvas's edge, so that no number moves it by changing another. */
function getRange(
  layer: Layer,
  canvas: Dimensions,
  field: keyof Frame,
): { min: number; max: number } {
  const { minSize, isConfined } = toDragLayer(layer);
  const isLength = field === 'width' || field === 'height';
  if (!isConfined) return { min: isLength ? minSize : -LAYER_MAX_SIZE, max: LAYER_MAX_SIZE };
  const maxima = {
    x: canvas.width - layer.width,
    y: canvas.height - layer.height,
    width: canvas.width - layer.x,
    height: canvas.height - layer.y,
  };
  return { min: isLength ? minSize : 0, max: maxima[field] };
}

interface PositionControlsProps {
  editor: EditorStore;
  layout: Layout;
  layer: Layer;
}

/** Position and size in print pixels, without gestures. */
export function PositionControls({ editor, layout, layer }: PositionControlsProps): ReactElement {
  const canvas = CANVAS_DIMENSIONS[layout.format];
  const text = strings.editor;

  function changeFrame(fields: Partial<Frame>, mergeKey?: string): void {
    editor.changeLayer(setFrame(layout, layer, { ...layer, ...fields }), mergeKey);
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {FRAME_FIELDS.map((field) => (
          <NumberField
            key={field}
            label={text.frame[field]}
            value={layer[field]}
            {...getRange(layer, canvas, field)}
            step={FRAME_STEP}
            onChange={(value) => changeFrame({ [field]: value }, field)}
          />
        ))}
        {layer.type !== 'slot' && (
          <NumberField
            label={text.rotation}
            unit="°"
            value={layer.rotation}
            min={-180}
            max={180}
            step={5}
            onChange={(rotation) => editor.changeLayer({ ...layer, rotation }, 'rotation')}
          />
        )}
      </View>
      <View className="flex-row flex-wrap justify-between">
        <Button
          variant="link"
          label={text.centerX}
          onPress={() => changeFrame({ x: (canvas.width - layer.width) / 2 })}
        />
        <Button
          variant="link"
          label={text.centerY}
          onPress={() => changeFrame({ y: (canvas.height - layer.height) / 2 })}
        />
        {layer.type !== 'text' && (
          <Button
            variant="link"
            label={text.fillCanvas}
            onPress={() => changeFrame({ x: 0, y: 0, ...canvas })}
          />
        )}
      </View>
    </>
  );
}

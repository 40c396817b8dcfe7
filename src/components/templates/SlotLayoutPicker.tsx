import {
  CANVAS_DIMENSIONS,
  type StandardSlotLayout,
  STANDARD_SLOT_LAYOUTS,
  type StandardSlotLayoutId,
  type TemplateFormat,
  templateFormatSchema,
} from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useColumnWidth } from '../../hooks/useColumnWidth';
import { strings } from '../../locales/en';
import { usePalette } from '../../theme/usePalette';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ChoiceTile, TILE_BORDER_WIDTH } from './ChoiceTile';

const FORMATS = templateFormatSchema.options.map((value) => ({
  value,
  label: strings.generator.formats[value],
}));
const DIAGRAM_HEIGHT = 88;
const DIAGRAM_MARGIN = 160;

function SlotDiagram({
  slotLayout,
  isSelected,
}: {
  slotLayout: StandardSlotLayout;
  isSelected: boolean;
}): ReactElement {
  const palette = usePalette();
  const { width, height } = CANVAS_DIMENSIONS[slotLayout.format];
  return (
    <Svg
      width={useColumnWidth(3) - TILE_BORDER_WIDTH}
      height={DIAGRAM_HEIGHT}
      viewBox={`${-DIAGRAM_MARGIN} ${-DIAGRAM_MARGIN} ${width + 2 * DIAGRAM_MARGIN} ${height + DIAGRAM_MARGIN + 20}`}
    >
      <Rect
        width={width}
        height={height}
        rx={30}
        fill={palette.muted}
        stroke={palette.levelStale}
        strokeWidth={14}
      />
      {slotLayout.slots.map((frame, index) => (
        <Rect
          key={index}
          {...frame}
          rx={16}
          fill={isSelected ? palette.primary : palette.levelStale}
        />
      ))}
    </Svg>
  );
}

interface SlotLayoutPickerProps {
  format: TemplateFormat;
  /** Undefined when the slots are not a standard layout. */
  selectedId: string | undefined;
  onSelect(slotLayoutId: StandardSlotLayoutId): void;
}

/** The print's size, and the standard layouts of that size. */
export function SlotLayoutPicker({
  format,
  selectedId,
  onSelect,
}: SlotLayoutPickerProps): ReactElement {
  function changeFormat(newFormat: TemplateFormat): void {
    const firstLayout = STANDARD_SLOT_LAYOUTS.find((layout) => layout.format === newFormat);
    if (firstLayout && newFormat !== format) onSelect(firstLayout.id);
  }

  return (
    <>
      <SegmentedControl options={FORMATS} value={format} onChange={changeFormat} />
      <View role="radiogroup" className="flex-row justify-center gap-3">
        {STANDARD_SLOT_LAYOUTS.filter((layout) => layout.format === format).map((slotLayout) => (
          <ChoiceTile
            key={slotLayout.id}
            label={strings.templates.photoCount(slotLayout.slots.length)}
            isSelected={slotLayout.id === selectedId}
            onPress={() => onSelect(slotLayout.id)}
          >
            <SlotDiagram slotLayout={slotLayout} isSelected={slotLayout.id === selectedId} />
          </ChoiceTile>
        ))}
      </View>
    </>
  );
}

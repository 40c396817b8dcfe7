import { CANVAS_DIMENSIONS, getSlotArrangement, type Layout } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '../../locales/en';
import { Text } from '../ui/Text';

const COLUMNS = ['x', 'y', 'width', 'height'] as const;

/** The numbers that an operator enters in the booth software. */
export function SlotTable({ layout }: { layout: Layout }): ReactElement {
  const { width, height } = CANVAS_DIMENSIONS[layout.format];
  const { frame: labels, photo } = strings.editor;
  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row">
        <View className="flex-[1.2]" />
        {COLUMNS.map((column) => (
          <Text
            key={column}
            variant="label"
            color="secondary"
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-right"
          >
            {labels[column]}
          </Text>
        ))}
      </View>
      {getSlotArrangement(layout).slots.map((slot, index) => (
        <View
          key={index}
          accessible
          aria-label={[
            photo(index + 1),
            ...COLUMNS.map((column) => `${labels[column]} ${slot[column]}`),
          ].join(', ')}
          className="flex-row"
        >
          <Text maxFontSizeMultiplier={1.4} className="flex-[1.2]">
            {photo(index + 1)}
          </Text>
          {COLUMNS.map((column) => (
            <Text
              key={column}
              variant="bodyStrong"
              isTabular
              maxFontSizeMultiplier={1.4}
              className="flex-1 text-right"
            >
              {slot[column]}
            </Text>
          ))}
        </View>
      ))}
      <Text variant="caption" color="secondary">
        {strings.templateDelivery.positionsNote(width, height)}
      </Text>
    </View>
  );
}

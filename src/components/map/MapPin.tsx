import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '../../theme/tones';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export const PIN_HEIGHT = 56;

export interface MapPinProps {
  tone: Tone;
  boothCount: number;
  title: string;
  detail: string;
}

/** A label on a stem. Its size is fixed, so its text does not follow the phone's text size. */
export function MapPin({ tone, boothCount, title, detail }: MapPinProps): ReactElement {
  const color = usePalette()[TONES[tone].color];
  return (
    <View className="items-center" style={{ height: PIN_HEIGHT }}>
      <View
        className="h-11 max-w-44 flex-row items-center gap-1.5 rounded-full border-2 bg-surface pl-1 pr-3"
        style={{ borderColor: color }}
      >
        <View
          className="h-8 min-w-8 items-center justify-center rounded-full px-1"
          style={{ backgroundColor: color }}
        >
          {boothCount === 1 ? (
            <Icon name="camera" color="surface" size={17} />
          ) : (
            <Text variant="captionStrong" color="surface" allowFontScaling={false}>
              {boothCount}
            </Text>
          )}
        </View>
        <View className="shrink">
          <Text variant="captionStrong" numberOfLines={1} allowFontScaling={false}>
            {title}
          </Text>
          <Text variant="small" color="secondary" numberOfLines={1} allowFontScaling={false}>
            {detail}
          </Text>
        </View>
      </View>
      <View className="h-1.5 w-0.5" style={{ backgroundColor: color }} />
      <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor: color }} />
    </View>
  );
}

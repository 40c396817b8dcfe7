import type { ReactElement } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';

import { strings } from '../../locales/en';
import { FONT_FAMILIES } from '../../theme/fonts';
import { palettes, photoColors } from '../../theme/palette';

const FRAME_WIDTH = 92;
const FRAME_HEIGHT = 74;
/** The horizontal centre and scale of each guest, per frame. */
const GUESTS = [
  [
    { x: 34, scale: 1 },
    { x: 60, scale: 0.88 },
  ],
  [
    { x: 22, scale: 0.86 },
    { x: 46, scale: 1 },
    { x: 70, scale: 0.86 },
  ],
  [
    { x: 32, scale: 0.9 },
    { x: 58, scale: 1.02 },
  ],
];

/** The illustration of the sign-in screen. */
export function PhotoStrip(): ReactElement {
  const { surface, content } = palettes.light;
  return (
    <Svg width={112} height={318} viewBox="0 0 104 296">
      <Rect width={104} height={296} rx={2} fill={surface} />
      {photoColors.map(({ top, bottom, figure }, index) => (
        <G key={top} transform={`translate(6 ${6 + index * (FRAME_HEIGHT + 5)})`}>
          <Defs>
            <LinearGradient id={`frame${index}`} x1="0" y1="0" x2="0.6" y2="1">
              <Stop offset="0" stopColor={top} />
              <Stop offset="1" stopColor={bottom} />
            </LinearGradient>
          </Defs>
          <Rect width={FRAME_WIDTH} height={FRAME_HEIGHT} fill={`url(#frame${index})`} />
          <G fill={surface} opacity={0.45}>
            <Circle cx={16} cy={14} r={8} />
            <Circle cx={56} cy={10} r={3} />
            <Circle cx={78} cy={12} r={5} />
          </G>
          <G fill={figure} opacity={0.85}>
            {GUESTS[index]?.map(({ x, scale }) => (
              <G key={x} transform={`translate(${x} ${FRAME_HEIGHT}) scale(${scale})`}>
                <Circle cy={-41} r={9.5} />
                <Path d="M-19 0 C-18 -20 -9 -29 0 -29 S18 -20 19 0 Z" />
              </G>
            ))}
          </G>
        </G>
      ))}
      <Text
        x={52}
        y={271}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.extrabold}
        fontSize={10}
        letterSpacing={1}
        fill={content}
      >
        {strings.signIn.stripCaption}
      </Text>
    </Svg>
  );
}

import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { FONT_FAMILIES } from '../../theme/fonts';
import type { ColorToken } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';

const { regular, semibold, bold, extrabold } = FONT_FAMILIES;

const VARIANTS = {
  hero: { fontFamily: extrabold, fontSize: 38, lineHeight: 41, letterSpacing: -1.2 },
  title: { fontFamily: extrabold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  figure: { fontFamily: extrabold, fontSize: 21, lineHeight: 25, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: regular, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  /** Gives digits equal widths, so that a changing number does not shift its neighbours. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'content',
  isTabular = false,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        VARIANTS[variant],
        { color: palette[color] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}

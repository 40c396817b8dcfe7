import { Platform, type TextStyle } from 'react-native';

import { FONT_FAMILIES } from '../../theme/fonts';
import type { Palette } from '../../theme/palette';

export const LINE_HEIGHT = 23;
const MONOSPACE_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** Keyed by the node types of react-native-markdown-display. */
export function createMarkdownStyles(palette: Palette): Record<string, TextStyle> {
  // Each weight is a family of its own, which a `fontWeight` would replace on Android.
  const strong: TextStyle = { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' };
  const heading: TextStyle = { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 };
  const code: TextStyle = {
    fontFamily: MONOSPACE_FAMILY,
    fontSize: 13,
    backgroundColor: palette.muted,
    borderWidth: 0,
  };
  const codeBlock: TextStyle = { ...code, borderRadius: 8, padding: 10 };
  return {
    body: {
      gap: 10,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: 15,
      lineHeight: LINE_HEIGHT,
      color: palette.content,
    },
    ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
    paragraph: { marginTop: 0, marginBottom: 0 },
    strong,
    link: { color: palette.primary, textDecorationLine: 'underline' },
    bullet_list: { gap: 8 },
    ordered_list: { gap: 10 },
    blockquote: { backgroundColor: palette.muted, borderColor: palette.border, padding: 10 },
    hr: { backgroundColor: palette.border },
    code_inline: { ...code, padding: 0 },
    code_block: codeBlock,
    fence: codeBlock,
  };
}

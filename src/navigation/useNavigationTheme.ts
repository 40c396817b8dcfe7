import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { FONT_FAMILIES } from '../theme/fonts';
import { useIsDarkTheme, usePalette } from '../theme/usePalette';

/** Each weight is its own font file, and Android drops the family when a weight is also set. */
const FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES.extrabold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const isDark = useIsDarkTheme();
  const palette = usePalette();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: FONTS,
      colors: {
        primary: palette.primary,
        background: palette.background,
        card: palette.surface,
        text: palette.content,
        border: palette.border,
        notification: palette.destructive,
      },
    }),
    [isDark, palette],
  );
}

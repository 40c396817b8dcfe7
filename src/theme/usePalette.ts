import { useColorScheme } from 'nativewind';

import { type Palette, palettes } from './palette';

export function useIsDarkTheme(): boolean {
  return useColorScheme().colorScheme === 'dark';
}

/** Returns the theme's colours, for props that take a colour rather than a class. */
export function usePalette(): Palette {
  return useIsDarkTheme() ? palettes.dark : palettes.light;
}

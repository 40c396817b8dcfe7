import { useColorScheme } from 'react-native';

import { type Palette, palettes } from './palette';

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

/** Returns the theme's colours, for props that take a colour rather than a class. */
export function usePalette(): Palette {
  return useIsDarkTheme() ? palettes.dark : palettes.light;
}

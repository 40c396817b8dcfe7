import type { ScreenSize } from '@boothline/domain';

import type { DisplayMode } from '../displayWindow';

/** Of the screen's shorter side. */
const BAR_HEIGHT_RATIO = 0.06;
const BAR_MIN_HEIGHT = 48;

/** In physical pixels of the primary screen. Only a full-screen window takes the keyboard focus. */
export interface Placement {
  mode: DisplayMode;
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A hidden window has the bar's size, because the page treats the full size as being seen. */
export function getPlacement(
  mode: DisplayMode,
  barAspectRatio: number,
  screen: ScreenSize,
): Placement {
  if (mode === 'fullScreen') return { mode, left: 0, top: 0, ...screen };
  const shorterSide = Math.min(screen.width, screen.height);
  const height = Math.max(BAR_MIN_HEIGHT, Math.round(shorterSide * BAR_HEIGHT_RATIO));
  const width = Math.round(height * barAspectRatio);
  return { mode, left: screen.width - width, top: screen.height - height, width, height };
}

import { screenSizeSchema, type ScreenSize } from '@boothline/domain';

import type { Placement } from './placement';

/** The `<title>` of the display page, which its window has once the page has loaded. */
export const WINDOW_TITLE = 'Boothline display';

export interface NativeWindow {
  readScreenSize(): Promise<ScreenSize>;
  /** Also raises the window above every other. Rejects if the window no longer exists. */
  place(placement: Placement): Promise<void>;
}

/** The parts of the display window that differ between Windows and Linux. */
export interface Desktop {
  /** Program names on PATH or absolute paths, in order of preference. */
  browserPrograms: string[];
  browserArguments: string[];
  isSupported(): Promise<boolean>;
  /** Waits for the browser's window. `signal` ends the wait, and releases the window afterwards. */
  findWindow(browserPid: number, signal: AbortSignal): Promise<NativeWindow>;
}

/** Parses `width height`. */
export function parseScreenSize(text: string): ScreenSize {
  const [width, height] = text.split(' ').map(Number);
  return screenSizeSchema.parse({ width, height });
}

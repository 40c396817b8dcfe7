export type DisplayMode = 'hidden' | 'guestBar' | 'fullScreen';

/**
 * `browserMissing`: neither Edge nor Chromium is installed. `unsupportedDesktop`: Linux without an
 * X11 session or without `xdotool`. `reopening`: the window ended, and is being opened again.
 */
export type DisplayWindowStatus =
  'closed' | 'opening' | 'open' | 'reopening' | 'browserMissing' | 'unsupportedDesktop';

/** A window without a frame that stays above the booth software. */
export interface DisplayWindow {
  /**
   * Keeps `url` loaded in `mode` until `close()`. Returns at once and never throws.
   * `url` must not change. `barAspectRatio` is the width of the guest bar divided by its height.
   */
  show(url: string, mode: DisplayMode, barAspectRatio: number): void;
  getStatus(): DisplayWindowStatus;
  close(): Promise<void>;
}

import { MINUTE_MS, SECOND_MS } from '@boothline/domain';
import pTimeout from 'p-timeout';

import type { Logger } from '../../logger';
import { sleep } from '../../time/sleep';
import type { DisplayMode, DisplayWindow, DisplayWindowStatus } from '../displayWindow';
import { findBrowser, launchBrowser } from './browserProcess';
import type { Desktop, NativeWindow } from './desktop';
import { grantCapture } from './grantCapture';
import { getPlacement } from './placement';
import { createWindowsDesktop } from './windowsDesktop';
import { x11Desktop } from './x11Desktop';

const OPEN_TIMEOUT_MS = MINUTE_MS;
const REASSERT_INTERVAL_MS = SECOND_MS;
const MIN_REOPEN_DELAY_MS = SECOND_MS / 4;
/** A window that stayed open for this long also resets the backoff. */
const MAX_REOPEN_DELAY_MS = 10 * SECOND_MS;

export interface BrowserDisplayWindowOptions {
  /** The browser's `--user-data-dir`. Nothing else may use it. */
  profileDirectory: string;
  logger: Logger;
  /** Defaults to the desktop of this PC. */
  desktop?: Desktop;
  onStatusChange?: (status: DisplayWindowStatus) => void;
}

class BrowserDisplayWindow implements DisplayWindow {
  private status: DisplayWindowStatus = 'closed';
  private layout = { mode: 'hidden' as DisplayMode, barAspectRatio: 1 };
  private layoutChange = new AbortController();
  private running: { closing: AbortController; loop: Promise<void> } | null = null;

  constructor(private readonly options: BrowserDisplayWindowOptions & { desktop: Desktop }) {}

  show(url: string, mode: DisplayMode, barAspectRatio: number): void {
    this.layout = { mode, barAspectRatio };
    this.layoutChange.abort();
    if (this.running) return;
    const closing = new AbortController();
    this.setStatus('opening');
    this.running = { closing, loop: this.keepOpen(url, closing.signal) };
  }

  getStatus(): DisplayWindowStatus {
    return this.status;
  }

  async close(): Promise<void> {
    this.running?.closing.abort();
    await this.running?.loop;
    this.running = null;
    this.setStatus('closed');
  }

  private async keepOpen(url: string, signal: AbortSignal): Promise<void> {
    let delayMs = MIN_REOPEN_DELAY_MS;
    while (!signal.aborted) {
      const openedAt = performance.now();
      await this.open(url, signal).catch((error: unknown) => {
        if (!signal.aborted) this.reportFailure('reopening', error);
      });
      if (performance.now() - openedAt > MAX_REOPEN_DELAY_MS) delayMs = MIN_REOPEN_DELAY_MS;
      await sleep(delayMs, signal);
      delayMs = Math.min(2 * delayMs, MAX_REOPEN_DELAY_MS);
    }
  }

  /** Settles when the window has ended, or at once if this PC cannot open one. */
  private async open(url: string, closeSignal: AbortSignal): Promise<void> {
    const { desktop, profileDirectory, logger } = this.options;
    const browserPath = await findBrowser(desktop.browserPrograms);
    if (!browserPath) return this.reportFailure('browserMissing');
    if (!(await desktop.isSupported())) return this.reportFailure('unsupportedDesktop');

    // The lock and the PIN pad must open even if this write fails.
    await grantCapture(profileDirectory, url).catch((error: unknown) =>
      logger.error('Granting capture permission to the display failed', error),
    );
    const browser = await launchBrowser(browserPath, [
      ...desktop.browserArguments,
      `--user-data-dir=${profileDirectory}`,
      `--app=${url}`,
    ]);
    const release = new AbortController();
    const signal = AbortSignal.any([closeSignal, browser.endSignal, release.signal]);
    try {
      const search = desktop.findWindow(browser.pid, signal);
      await this.keepPlaced(await pTimeout(search, { milliseconds: OPEN_TIMEOUT_MS }), signal);
    } finally {
      release.abort();
      await browser.close();
    }
  }

  private async keepPlaced(window: NativeWindow, signal: AbortSignal): Promise<void> {
    const interruptSleep = (): void => this.layoutChange.abort();
    signal.addEventListener('abort', interruptSleep);
    while (!signal.aborted) {
      this.layoutChange = new AbortController();
      const { mode, barAspectRatio } = this.layout;
      await window.place(getPlacement(mode, barAspectRatio, await window.readScreenSize()));
      this.setStatus('open');
      await sleep(REASSERT_INTERVAL_MS, this.layoutChange.signal);
    }
    signal.throwIfAborted();
  }

  private reportFailure(status: DisplayWindowStatus, cause?: unknown): void {
    if (status !== this.status)
      this.options.logger.error(`Display window status: ${status}`, cause);
    this.setStatus(status);
  }

  private setStatus(status: DisplayWindowStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.options.onStatusChange?.(status);
  }
}

/**
 * Opens the display in the PC's Edge or Chromium. The browser also runs while the window is hidden,
 * so that a change of mode only moves a window.
 */
export function createBrowserDisplayWindow(options: BrowserDisplayWindowOptions): DisplayWindow {
  const isWindows = process.platform === 'win32';
  const desktop = options.desktop ?? (isWindows ? createWindowsDesktop(process.env) : x11Desktop);
  return new BrowserDisplayWindow({ ...options, desktop });
}

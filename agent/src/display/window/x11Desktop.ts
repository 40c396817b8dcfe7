import pRetry from 'p-retry';
import which from 'which';

import { runProgram } from '../../system/runProgram';
import { parseScreenSize, WINDOW_TITLE, type Desktop, type NativeWindow } from './desktop';

const SEARCH_INTERVAL_MS = 100;

/** Runs a chain of xdotool commands over one connection, so that they apply in order. */
function runXdotool(...commands: (string | number)[][]): Promise<string> {
  return runProgram('xdotool', commands.flat().map(String));
}

function createX11Window(windowId: string): NativeWindow {
  let hasFocus = false;
  return {
    readScreenSize: async () => parseScreenSize(await runXdotool(['getdisplaygeometry'])),
    async place({ mode, left, top, width, height }) {
      const isFullScreen = mode === 'fullScreen';
      // Unmapping makes the window manager return the focus to the booth software.
      const shouldUnmap = mode === 'hidden' || (hasFocus && !isFullScreen);
      await runXdotool(
        shouldUnmap ? ['windowunmap', windowId] : [],
        ['windowmove', windowId, left, top],
        ['windowsize', windowId, width, height],
        mode === 'hidden' ? [] : ['windowmap', windowId, 'windowraise', windowId],
        isFullScreen ? ['windowfocus', windowId] : [],
      );
      hasFocus = isFullScreen;
    },
  };
}

/**
 * A window manager stacks a focused full-screen program over windows in the "above" state. The
 * window is therefore made override-redirect: it is above all managed windows and has no frame.
 */
export const x11Desktop: Desktop = {
  browserPrograms: ['chromium', 'chromium-browser', 'microsoft-edge', 'google-chrome'],
  browserArguments: ['--ozone-platform=x11', '--password-store=basic'],
  isSupported: async () =>
    Boolean(process.env.DISPLAY && (await which('xdotool', { nothrow: true }))),
  async findWindow(browserPid, signal) {
    const filter = ['--all', '--onlyvisible', '--pid', browserPid, '--name', WINDOW_TITLE];
    const output = await pRetry(() => runXdotool(['search', '--limit', 1, ...filter]), {
      retries: Infinity,
      minTimeout: SEARCH_INTERVAL_MS,
      factor: 1,
      signal,
    });
    const windowId = output.trim();
    await runXdotool(
      ['windowunmap', '--sync', windowId],
      ['set_window', '--overrideredirect', 1, windowId],
    );
    return createX11Window(windowId);
  },
};

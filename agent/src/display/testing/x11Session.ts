import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { Readable } from 'node:stream';

import { onTestFinished, vi } from 'vitest';

import { runProgram } from '../../system/runProgram';

export const SCREEN = { width: 1024, height: 768 };
export const BOOTH_SOFTWARE_TITLE = 'Booth software';
export const WAIT_OPTIONS = { timeout: 20_000, interval: 50 };

export const runXdotool = async (...args: (string | number)[]) =>
  (await runProgram('xdotool', args.map(String))).trim();

function stopAfterTest(child: ChildProcess) {
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill();
    await exit;
  });
  return child;
}

/** Starts Xvfb and Openbox, and points `DISPLAY` at them until the test finishes. */
export async function startX11Session() {
  const size = `${SCREEN.width}x${SCREEN.height}x24`;
  const args = ['-displayfd', '1', '-screen', '0', size, '-nolisten', 'tcp', '-noreset'];
  const server = stopAfterTest(spawn('Xvfb', args, { stdio: ['ignore', 'pipe', 'ignore'] }));
  const [displayNumber] = await once(server.stdout as Readable, 'data');
  vi.stubEnv('DISPLAY', `:${String(displayNumber).trim()}`);
  onTestFinished(() => void vi.unstubAllEnvs());
  stopAfterTest(spawn('openbox', { stdio: 'ignore' }));
  await vi.waitFor(() => runXdotool('get_num_desktops'), WAIT_OPTIONS);
}

/** Opens a focused full-screen window that also asks to stay above others. */
export async function startBoothSoftware() {
  stopAfterTest(spawn('xev', ['-name', BOOTH_SOFTWARE_TITLE], { stdio: 'ignore' }));
  const windowId = await vi.waitFor(
    () => runXdotool('search', '--onlyvisible', '--name', BOOTH_SOFTWARE_TITLE),
    WAIT_OPTIONS,
  );
  await runProgram('wmctrl', ['-i', '-r', windowId, '-b', 'add,fullscreen,above']);
  await runProgram('wmctrl', ['-i', '-a', windowId]);
  await vi.waitUntil(async () => {
    const geometry = await runXdotool('getwindowgeometry', windowId);
    return geometry.includes(`${SCREEN.width}x${SCREEN.height}`);
  }, WAIT_OPTIONS);
}

/** Returns the title of the window that a tap at this point would reach. */
export async function readTitleAt(left: number, top: number) {
  const location = await runXdotool('mousemove', left, top, 'getmouselocation');
  // The window may be the window manager's frame, whose child has the title.
  const tree = await runProgram('xwininfo', ['-tree', '-id', location.replace(/.*window:/, '')]);
  return /"(.+?)"/.exec(tree)?.[1];
}

export const readFocusedTitle = () => runXdotool('getwindowfocus', 'getwindowname');

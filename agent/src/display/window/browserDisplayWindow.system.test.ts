// Needs the Debian packages chromium, openbox, procps, wmctrl, x11-utils, xdotool and xvfb.
import { spawn } from 'node:child_process';
import path from 'node:path';

import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { silentLogger } from '../../../../dev/booths/silentLogger';
import { runProgram } from '../../system/runProgram';
import { createTemporaryDirectory } from '../../testing/temporaryFiles';
import type { DisplayContent } from '../displayModel';
import { FAKE_CAMERA_LABEL } from '../testing/fakeCapture';
import { COUNTER, GUESTBOOK, MESSAGE, PLAIN_LOCK } from '../testing/fakeDisplayModel';
import { startTestDisplay } from '../testing/testDisplay';
import {
  BOOTH_SOFTWARE_TITLE,
  readFocusedTitle,
  readTitleAt,
  runXdotool,
  SCREEN,
  startBoothSoftware,
  startX11Session,
  WAIT_OPTIONS,
} from '../testing/x11Session';
import { createBrowserDisplayWindow } from './browserDisplayWindow';
import { WINDOW_TITLE } from './desktop';
import { x11Desktop } from './x11Desktop';

const BAR_BUTTON_POINT = [SCREEN.width - 20, SCREEN.height - 20] as const;

vi.setConfig({ testTimeout: 60_000 });
beforeEach(startX11Session);

const pollValue = <Value>(read: () => Value) => expect.poll(read, WAIT_OPTIONS);
const readCenterTitle = () => readTitleAt(SCREEN.width / 2, SCREEN.height / 2);
const readBarTitle = () => readTitleAt(...BAR_BUTTON_POINT);
const findWindowId = () => runXdotool('search', '--onlyvisible', '--name', WINDOW_TITLE);

/** Returns the processes that use `profileDirectory`, with `argument` before it if one is given. */
async function findBrowserPids(profileDirectory: string, argument = '') {
  const pattern = `${argument}.*--user-data-dir=${profileDirectory}`;
  const output = await runProgram('pgrep', ['--full', '--', pattern]).catch(() => '');
  return output.split('\n').filter(Boolean).map(Number);
}

async function openDisplay(content: Partial<DisplayContent>) {
  const profileDirectory = await createTemporaryDirectory();
  const browserArguments = [...x11Desktop.browserArguments, '--use-fake-device-for-media-stream'];
  const desktop = { ...x11Desktop, browserArguments };
  const window = createBrowserDisplayWindow({ profileDirectory, desktop, logger: silentLogger });
  const display = await startTestDisplay(content, window);
  onTestFinished(display.stop);
  await pollValue(() => window.getStatus()).toBe('open');
  return { ...display, window, profileDirectory };
}

test('keeps the lock above a full-screen program that starts later', async () => {
  await openDisplay({ lock: PLAIN_LOCK });
  await startBoothSoftware();
  expect(await readCenterTitle()).toBe(WINDOW_TITLE);
  await pollValue(readFocusedTitle).toBe(WINDOW_TITLE);
});

test('keeps the guest bar above a full-screen program that has the focus', async () => {
  await startBoothSoftware();
  await openDisplay({ counter: COUNTER });
  await pollValue(readBarTitle).toBe(WINDOW_TITLE);
  await runXdotool('click', 1);
  expect(await readCenterTitle()).toBe(BOOTH_SOFTWARE_TITLE);
  expect(await readFocusedTitle()).toBe(BOOTH_SOFTWARE_TITLE);
});

test('has capture permission, so it lists cameras by label while it is hidden', async () => {
  const { model } = await openDisplay({});
  await pollValue(() => model.captureDevices?.cameraLabels).toEqual([FAKE_CAMERA_LABEL]);
});

test('opens the guestbook from the guest bar, and returns to the booth software', async () => {
  await startBoothSoftware();
  await openDisplay({ guestbook: GUESTBOOK });
  await pollValue(readBarTitle).toBe(WINDOW_TITLE);
  // The page may still be loading at the first click.
  await pollValue(async () => {
    await readBarTitle();
    await runXdotool('click', 1);
    return readCenterTitle();
  }).toBe(WINDOW_TITLE);
  await pollValue(readFocusedTitle).toBe(WINDOW_TITLE);
  await runXdotool('key', 'Escape');
  await pollValue(readCenterTitle).toBe(BOOTH_SOFTWARE_TITLE);
});

test('shows a message from the hidden mode, then returns the screen and the focus', async () => {
  await startBoothSoftware();
  const { model } = await openDisplay({});
  expect(await readBarTitle()).toBe(BOOTH_SOFTWARE_TITLE);
  model.update({ message: MESSAGE });
  await pollValue(() => model.shownIds).toEqual([MESSAGE.id]);
  expect(await readCenterTitle()).toBe(WINDOW_TITLE);
  await runXdotool('click', 1);
  await pollValue(readBarTitle).toBe(BOOTH_SOFTWARE_TITLE);
  await pollValue(readFocusedTitle).toBe(BOOTH_SOFTWARE_TITLE);
});

test('gives the keyboard to the PIN pad, and back to the booth software', async () => {
  await startBoothSoftware();
  const { model } = await openDisplay({ isShutdownPinEnabled: true });
  await vi.waitFor(async () => {
    await runXdotool('mousemove', ...BAR_BUTTON_POINT, 'click', 1);
    expect(await readFocusedTitle()).toBe(WINDOW_TITLE);
  }, WAIT_OPTIONS);
  await runXdotool('key', '4', '3', '2', '1', 'Return');
  await pollValue(() => model.submittedPins).toEqual(['4321']);
  await runXdotool('key', 'Escape');
  await pollValue(readFocusedTitle).toBe(BOOTH_SOFTWARE_TITLE);
});

test('ignores browser shortcuts', async () => {
  const { model } = await openDisplay({ message: MESSAGE });
  await pollValue(() => model.shownIds).toHaveLength(1);
  const windowId = await findWindowId();
  await runXdotool('key', 'ctrl+n', 'ctrl+t', 'ctrl+w', 'ctrl+shift+n', 'ctrl+o', 'F12', 'Return');
  await pollValue(() => model.getContent().message).toBeNull();
  expect(await runProgram('wmctrl', ['-l'])).toBe('');
  expect(await runXdotool('search', '--name', WINDOW_TITLE)).toBe(windowId);
});

test.each<[string, (profileDirectory: string) => Promise<unknown>]>([
  ['its window is closed', async () => runXdotool('windowclose', await findWindowId())],
  [
    'the browser is killed',
    async () => process.kill(Number(await runXdotool('getwindowpid', await findWindowId())), 9),
  ],
  [
    'its page crashes',
    async (profileDirectory) => {
      const pids = await findBrowserPids(profileDirectory, '--type=renderer');
      for (const pid of pids) process.kill(pid, 'SIGKILL');
    },
  ],
])('reopens the lock after %s', async (_cause, endWindow) => {
  await startBoothSoftware();
  const { window, profileDirectory } = await openDisplay({ lock: PLAIN_LOCK });
  await endWindow(profileDirectory);
  await pollValue(() => window.getStatus()).toBe('reopening');
  await pollValue(() => window.getStatus()).toBe('open');
  expect(await readCenterTitle()).toBe(WINDOW_TITLE);
});

test('leaves no browser when the agent is killed', async () => {
  const { url, stop } = await startTestDisplay({ lock: PLAIN_LOCK });
  onTestFinished(stop);
  const profileDirectory = await createTemporaryDirectory();
  const scriptPath = path.join(__dirname, '../testing/agentProcess.ts');
  const agent = spawn(process.execPath, ['--import', 'tsx', scriptPath, profileDirectory, url]);
  onTestFinished(() => void agent.kill());
  await pollValue(readCenterTitle).toBe(WINDOW_TITLE);
  expect(await findBrowserPids(profileDirectory)).not.toEqual([]);
  agent.kill('SIGKILL');
  await pollValue(() => findBrowserPids(profileDirectory)).toEqual([]);
});

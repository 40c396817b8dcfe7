import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { ScreenSize } from '@boothline/domain';
import pTimeout from 'p-timeout';

import { getPowerShellArguments, PROGRAM_TIMEOUT_MS } from '../../system/runProgram';
import { parseScreenSize, WINDOW_TITLE, type Desktop, type NativeWindow } from './desktop';
import { WINDOWS_PLACEMENT_SOURCE } from './windowsPlacementSource';

const BROWSER_PATHS = [
  String.raw`Microsoft\Edge\Application\msedge.exe`,
  String.raw`Chromium\Application\chrome.exe`,
  String.raw`Google\Chrome\Application\chrome.exe`,
];
const INSTALL_DIRECTORY_VARIABLES = ['ProgramFiles(x86)', 'ProgramFiles', 'LOCALAPPDATA'];

const PLACEMENT_SCRIPT = [
  'Add-Type -TypeDefinition $env:BOOTHLINE_SOURCE',
  '[BoothlineWindow]::Run($env:BOOTHLINE_BROWSER_PID, $env:BOOTHLINE_WINDOW_TITLE)',
].join('; ');

/** One PowerShell serves the window for its whole life, because it takes a second to start. */
async function findWindow(browserPid: number, signal: AbortSignal): Promise<NativeWindow> {
  const child = spawn('powershell.exe', getPowerShellArguments(PLACEMENT_SCRIPT), {
    env: {
      ...process.env,
      BOOTHLINE_SOURCE: WINDOWS_PLACEMENT_SOURCE,
      BOOTHLINE_BROWSER_PID: String(browserPid),
      BOOTHLINE_WINDOW_TITLE: WINDOW_TITLE,
    },
    stdio: ['pipe', 'pipe', 'ignore'],
    windowsHide: true,
    signal,
  });
  const reader = createInterface(child.stdout);
  for (const emitter of [child, child.stdin]) emitter.on('error', () => reader.close());
  const lines = reader[Symbol.asyncIterator]();

  async function readResponse(): Promise<ScreenSize> {
    const line = await lines.next();
    if (line.done) throw new Error('powershell.exe ended without a response');
    return parseScreenSize(line.value);
  }

  let screenSize = await readResponse();
  return {
    readScreenSize: async () => screenSize,
    async place({ mode, left, top, width, height }) {
      child.stdin.write(`${mode} ${left} ${top} ${width} ${height}\n`);
      screenSize = await pTimeout(readResponse(), { milliseconds: PROGRAM_TIMEOUT_MS });
    },
  };
}

export function createWindowsDesktop(environment: Record<string, string | undefined>): Desktop {
  const directories = INSTALL_DIRECTORY_VARIABLES.flatMap((name) => environment[name] ?? []);
  const installedPaths = BROWSER_PATHS.flatMap((browserPath) =>
    directories.map((directory) => path.win32.join(directory, browserPath)),
  );
  return {
    browserPrograms: [...installedPaths, 'msedge', 'chrome'],
    // Edge may otherwise relaunch itself, which changes its process ID and closes its pipes.
    browserArguments: ['--edge-kiosk-type=fullscreen', '--edge-skip-compat-layer-relaunch'],
    isSupported: async () => true,
    findWindow,
  };
}

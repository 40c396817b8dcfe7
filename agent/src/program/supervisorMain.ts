// The entry of `boothline-agent.js`. It imports no library, so that its process stays small.
import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import path from 'node:path';

import { getErrorMessage } from '../errors';
import { PRINTER_COMMAND_FILE_NAME, WORKER_FILE_NAME, WORKER_NODE_OPTIONS } from './distribution';
import {
  formatOptions,
  parseOptions,
  USAGE,
  USAGE_EXIT_CODE,
  type ProgramOptions,
} from './options';
import { superviseWorker } from './supervisor';

function startInBackground(options: ProgramOptions): void {
  const args = [__filename, ...formatOptions({ ...options, isBackground: false })];
  spawn(process.execPath, args, { detached: true, stdio: 'ignore', windowsHide: true }).unref();
}

function startWorker(options: ProgramOptions, isRestart: boolean): ChildProcess {
  const shouldOpenBrowser = options.shouldOpenBrowser && !isRestart;
  const args = formatOptions({ ...options, shouldOpenBrowser });
  const workerPath = path.join(__dirname, WORKER_FILE_NAME);
  return spawn(process.execPath, [...WORKER_NODE_OPTIONS, workerPath, ...args], {
    // The worker exits when the IPC channel closes, so it never outlives the supervisor.
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    // Prevents a console window when the supervisor has none.
    detached: process.platform === 'win32',
    windowsHide: true,
  });
}

function runSupervisor(options: ProgramOptions): void {
  const controller = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => controller.abort());
  void superviseWorker((isRestart) => startWorker(options, isRestart), controller.signal);
}

function runAgent(options: ProgramOptions): void {
  if (options.isBackground) startInBackground(options);
  else runSupervisor(options);
}

function spawnPrinterCommand(args: string[]): void {
  const filePath = path.join(__dirname, PRINTER_COMMAND_FILE_NAME);
  const { status } = spawnSync(process.execPath, [filePath, ...args], { stdio: 'inherit' });
  process.exitCode = status ?? 1;
}

try {
  const args = process.argv.slice(2);
  if (args[0] === 'printer') spawnPrinterCommand(args);
  else runAgent(parseOptions(args));
} catch (error) {
  console.error(`${getErrorMessage(error)}\n${USAGE}`);
  process.exitCode = USAGE_EXIT_CODE;
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Readable, Writable } from 'node:stream';

import { SECOND_MS } from '@boothline/domain';
import which from 'which';

const EXIT_TIMEOUT_MS = 3 * SECOND_MS;

const KIOSK_ARGUMENTS = [
  '--kiosk',
  '--no-first-run',
  '--no-default-browser-check',
  '--noerrdialogs',
  '--hide-crash-restore-bubble',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-extensions',
  '--disable-sync',
  '--disable-pinch',
  '--disable-features=Translate,OverscrollHistoryNavigation',
  // A hidden window must show a message without delay.
  '--disable-renderer-backgrounding',
  // The browser exits when this pipe closes, so it ends with the agent, however that ends.
  '--remote-debugging-pipe',
];

/** Subscribes to the DevTools Protocol's target events. A NUL byte ends each message. */
const DISCOVER_TARGETS_COMMAND = `${JSON.stringify({
  id: 1,
  method: 'Target.setDiscoverTargets',
  params: { discover: true },
})}\0`;
const PAGE_CRASH_EVENT = '"method":"Target.targetCrashed"';

export interface BrowserProcess {
  pid: number;
  /** Aborts when the browser exits or its page crashes. */
  endSignal: AbortSignal;
  close(): Promise<void>;
}

export async function findBrowser(programs: string[]): Promise<string | null> {
  const paths = await Promise.all(programs.map((program) => which(program, { nothrow: true })));
  return paths.find((browserPath) => browserPath !== null) ?? null;
}

export async function launchBrowser(browserPath: string, args: string[]): Promise<BrowserProcess> {
  // Chromium refuses to run as root with its sandbox.
  const sandboxArguments = process.getuid?.() === 0 ? ['--no-sandbox'] : [];
  const child = spawn(browserPath, [...KIOSK_ARGUMENTS, ...sandboxArguments, ...args], {
    stdio: ['ignore', 'ignore', 'ignore', 'pipe', 'pipe'],
  });
  await once(child, 'spawn');
  const commands = child.stdio[3] as Writable;
  const events = child.stdio[4] as Readable;

  const ending = new AbortController();
  const exit = new Promise<void>((resolve) => {
    child.on('exit', (exitCode, signal) => {
      ending.abort(new Error(`${browserPath} ended with ${signal ?? `exit code ${exitCode}`}`));
      resolve();
    });
  });
  for (const emitter of [child, commands, events]) {
    emitter.on('error', (error) => ending.abort(error));
  }
  events.on('data', (chunk: Buffer) => {
    if (chunk.includes(PAGE_CRASH_EVENT)) ending.abort(new Error('The display page crashed'));
  });
  commands.write(DISCOVER_TARGETS_COMMAND);

  return {
    pid: child.pid as number,
    endSignal: ending.signal,
    async close() {
      commands.end();
      const killTimer = setTimeout(() => child.kill('SIGKILL'), EXIT_TIMEOUT_MS);
      await exit;
      clearTimeout(killTimer);
    },
  };
}

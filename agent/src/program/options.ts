import path from 'node:path';
import { parseArgs } from 'node:util';

const MAX_PORT = 65_535;

export const USAGE_EXIT_CODE = 2;
export const USAGE = `Usage: node boothline-agent.js [--state-directory DIR] [--port N] [--status-file FILE]
                               [--no-discovery] [--no-browser] [--no-display] [--background]
       node boothline-agent.js printer --status-file FILE`;

export interface ProgramOptions {
  stateDirectory?: string;
  port?: number;
  /** Replaces the default path of Hot Folder Print's status file. */
  statusFilePath?: string;
  /** Lets the agent ask the operating system for printers and for its location. */
  shouldDiscover: boolean;
  shouldOpenBrowser: boolean;
  /** Shows the lock, messages, PIN pad and guest bar on the PC's screen. */
  shouldShowDisplay: boolean;
  /** Detaches the agent from the console that started it. */
  isBackground: boolean;
}

export function parseOptions(args: string[]): ProgramOptions {
  const { values } = parseArgs({
    args,
    options: {
      'state-directory': { type: 'string' },
      port: { type: 'string' },
      'status-file': { type: 'string' },
      'no-discovery': { type: 'boolean', default: false },
      'no-browser': { type: 'boolean', default: false },
      'no-display': { type: 'boolean', default: false },
      background: { type: 'boolean', default: false },
    },
  });
  const { port, 'state-directory': stateDirectory, 'status-file': statusFilePath } = values;
  if (port !== undefined && (!/^\d+$/.test(port) || Number(port) > MAX_PORT)) {
    throw new Error(`--port must be an integer from 0 to ${MAX_PORT}, received ${port}`);
  }
  return {
    stateDirectory: stateDirectory ? path.resolve(stateDirectory) : undefined,
    port: port === undefined ? undefined : Number(port),
    statusFilePath: statusFilePath ? path.resolve(statusFilePath) : undefined,
    shouldDiscover: !values['no-discovery'],
    shouldOpenBrowser: !values['no-browser'],
    shouldShowDisplay: !values['no-display'],
    isBackground: values.background,
  };
}

/** The inverse of `parseOptions`. */
export function formatOptions(options: ProgramOptions): string[] {
  return [
    ...(options.stateDirectory ? ['--state-directory', options.stateDirectory] : []),
    ...(options.port === undefined ? [] : ['--port', String(options.port)]),
    ...(options.statusFilePath ? ['--status-file', options.statusFilePath] : []),
    ...(options.shouldDiscover ? [] : ['--no-discovery']),
    ...(options.shouldOpenBrowser ? [] : ['--no-browser']),
    ...(options.shouldShowDisplay ? [] : ['--no-display']),
    ...(options.isBackground ? ['--background'] : []),
  ];
}

import path from 'node:path';
import { parseArgs } from 'node:util';

const MAX_PORT = 65_535;

export const USAGE =
  'Usage: node boothline-agent.js [--state-directory DIR] [--port N] [--no-browser] [--background]';

export interface ProgramOptions {
  stateDirectory?: string;
  port?: number;
  shouldOpenBrowser: boolean;
  /** Detaches the agent from the console that started it. */
  isBackground: boolean;
}

export function parseOptions(args: string[]): ProgramOptions {
  const { values } = parseArgs({
    args,
    options: {
      'state-directory': { type: 'string' },
      port: { type: 'string' },
      'no-browser': { type: 'boolean', default: false },
      background: { type: 'boolean', default: false },
    },
  });
  const { port, 'state-directory': stateDirectory } = values;
  if (port !== undefined && (!/^\d+$/.test(port) || Number(port) > MAX_PORT)) {
    throw new Error(`--port must be an integer from 0 to ${MAX_PORT}, received ${port}`);
  }
  return {
    stateDirectory: stateDirectory ? path.resolve(stateDirectory) : undefined,
    port: port === undefined ? undefined : Number(port),
    shouldOpenBrowser: !values['no-browser'],
    isBackground: values.background,
  };
}

/** The inverse of `parseOptions`. */
export function formatOptions(options: ProgramOptions): string[] {
  return [
    ...(options.stateDirectory ? ['--state-directory', options.stateDirectory] : []),
    ...(options.port === undefined ? [] : ['--port', String(options.port)]),
    ...(options.shouldOpenBrowser ? [] : ['--no-browser']),
    ...(options.isBackground ? ['--background'] : []),
  ];
}

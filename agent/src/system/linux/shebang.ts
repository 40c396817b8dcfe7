import { createReadStream } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';

/** The kernel reads no further than this. */
const SHEBANG_MAX_BYTES = 256;

/** Returns the file name of the program that runs `source`, or null if it is not a script. */
export function getInterpreterName(source: string): string | null {
  const words = /^#!(.*)/.exec(source)?.[1]?.trim().split(/\s+/) ?? [];
  const program = words.find((word) => path.basename(word) !== 'env' && !/^-|=/.test(word));
  return program ? path.basename(program) : null;
}

export function readInterpreterName(filePath: string): Promise<string | null> {
  const stream = createReadStream(filePath, { end: SHEBANG_MAX_BYTES - 1 });
  return text(stream).then(getInterpreterName, () => null);
}

/** Returns the script that `commandLine` executes. An editor that has it open yields null. */
export function getScriptArgument(commandLine: string[], interpreterName: string): string | null {
  const [program = '', ...args] = commandLine;
  if (path.basename(program) !== interpreterName) return null;
  return args.find((argument) => !argument.startsWith('-')) ?? null;
}

import { access, constants, realpath, stat } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

/** Windows puts these invisible direction marks in a path copied from a Properties dialog. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e]/g;

/** Removes what copying adds to a path: quotes, surrounding whitespace and direction marks. */
export function normalizePastedPath(input: string): string {
  return input
    .replace(DIRECTION_MARKS, '')
    .trim()
    .replace(/^(["'])(.*)\1$/, '$2')
    .replace(/^~(?=\/)/, homedir);
}

/** Returns why the agent cannot launch `filePath`, in the operator's words, or null if it can. */
async function findLaunchProblem(filePath: string): Promise<string | null> {
  if (!path.isAbsolute(filePath)) return 'Enter the full path of the booth software.';
  const stats = await stat(filePath).catch(() => null);
  if (!stats) return 'There is no file at that path. Check it and try again.';
  if (!stats.isFile()) return 'That is a folder. Enter the path of the program inside it.';
  if (/\.(lnk|desktop)$/i.test(filePath)) {
    return 'That is a shortcut. Enter the path of the program that it opens.';
  }
  if ((await realpath(filePath)) === (await realpath(process.execPath))) {
    return 'That is Node.js itself. Enter the path of the booth software.';
  }
  if (process.platform === 'win32') {
    return /\.exe$/i.test(filePath) ? null : 'Choose a program whose name ends in .exe.';
  }
  return access(filePath, constants.X_OK).then(
    () => null,
    () => 'That file is not a program. If it is a script, allow it to run as one.',
  );
}

/** Checks the file system, so it must be parsed asynchronously. */
export const executablePathSchema = z
  .string()
  .transform(normalizePastedPath)
  .superRefine(async (filePath, context) => {
    const message = await findLaunchProblem(filePath);
    if (message) context.addIssue({ code: 'custom', message });
  })
  .transform((filePath) => path.normalize(filePath));

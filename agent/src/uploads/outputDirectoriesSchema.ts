import { stat } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { normalizePastedPath } from '../software/executablePath';

const MAX_DIRECTORY_COUNT = 10;

/** Returns why `directory` cannot be watched, in the operator's words, or null if it can. */
async function findDirectoryProblem(directory: string): Promise<string | null> {
  if (!path.isAbsolute(directory) || directory.includes('\0')) {
    return `“${directory}” is not a full path. Copy the folder’s path and paste it here.`;
  }
  const stats = await stat(directory).catch(() => null);
  const isFile = stats !== null && !stats.isDirectory();
  return isFile ? `“${directory}” is a file. Enter the folder that holds it.` : null;
}

/** One pasted path per line. Checks the file system, so it must be parsed asynchronously. */
export const outputDirectoriesSchema = z
  .string()
  .transform((text) => text.split('\n').map(normalizePastedPath).filter(Boolean))
  .pipe(z.array(z.string()).max(MAX_DIRECTORY_COUNT, `Enter up to ${MAX_DIRECTORY_COUNT} folders.`))
  .superRefine(async (directories, context) => {
    const message = (await Promise.all(directories.map(findDirectoryProblem))).find(Boolean);
    if (message) context.addIssue({ code: 'custom', message });
  })
  .transform((directories) => [
    ...new Set(directories.map((directory) => path.resolve(directory))),
  ]);

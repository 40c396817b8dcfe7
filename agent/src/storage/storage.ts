import { appendFile, mkdir, readdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import pLimit, { type LimitFunction } from 'p-limit';
import pRetry, { type Options as RetryOptions } from 'p-retry';
import writeFileAtomic from 'write-file-atomic';

import { getErrorCode } from '../errors';

export const OWNER_ONLY_DIRECTORY_MODE = 0o700;
export const OWNER_ONLY_FILE_MODE = 0o600;

/** On Windows, a virus scanner or the indexer briefly locks a file that was just written. */
const LOCKED_FILE_RETRY_OPTIONS: RetryOptions = {
  retries: 6,
  minTimeout: 20,
  shouldRetry: ({ error }) => ['EPERM', 'EBUSY', 'EACCES'].includes(getErrorCode(error) ?? ''),
};

export function retryWhileLocked<Result>(operation: () => Promise<Result>): Promise<Result> {
  return pRetry(operation, LOCKED_FILE_RETRY_OPTIONS);
}

export interface WriteOptions {
  /** Every write survives a crash of the agent. A durable one also survives a power cut. */
  isDurable: boolean;
}

/** Named files that outlast the agent. */
export interface Storage {
  /** Returns null if the file does not exist. */
  read(fileName: string): Promise<string | null>;
  readBytes(fileName: string): Promise<Uint8Array | null>;
  /** Replaces the file atomically. Writes and removals of one file complete in call order. */
  write(fileName: string, content: string | Uint8Array, options: WriteOptions): Promise<void>;
  /** Creates the file if it does not exist. A crash can leave a part of `text` written. */
  append(fileName: string, text: string): Promise<void>;
  rename(fileName: string, newFileName: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  remove(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
}

export async function createFileStorage(directory: string): Promise<Storage> {
  await mkdir(directory, { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
  const getPath = (fileName: string): string => path.join(directory, fileName);

  // A retried write must not overtake a later one.
  const writeQueues = new Map<string, LimitFunction>();
  function getWriteQueue(fileName: string): LimitFunction {
    const queue = writeQueues.get(fileName) ?? pLimit(1);
    writeQueues.set(fileName, queue);
    return queue;
  }

  const readBytes = (fileName: string): Promise<Buffer | null> =>
    readFile(getPath(fileName)).catch((error: unknown) => {
      if (getErrorCode(error) === 'ENOENT') return null;
      throw error;
    });

  return {
    read: async (fileName) => (await readBytes(fileName))?.toString() ?? null,
    readBytes,
    write: (fileName, content, { isDurable }) =>
      getWriteQueue(fileName)(() =>
        retryWhileLocked(() =>
          writeFileAtomic(getPath(fileName), Buffer.from(content), {
            mode: OWNER_ONLY_FILE_MODE,
            fsync: isDurable,
          }),
        ),
      ),
    append: (fileName, text) =>
      getWriteQueue(fileName)(() =>
        retryWhileLocked(() => appendFile(getPath(fileName), text, { mode: OWNER_ONLY_FILE_MODE })),
      ),
    rename: (fileName, newFileName) => rename(getPath(fileName), getPath(newFileName)),
    remove: (fileName) =>
      getWriteQueue(fileName)(() => retryWhileLocked(() => rm(getPath(fileName), { force: true }))),
    listFileNames: () => readdir(directory),
  };
}

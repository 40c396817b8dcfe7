import type { z } from 'zod';

import type { Logger } from '../logger';
import type { Storage, WriteOptions } from './storage';

const DURABLE: WriteOptions = { isDurable: true };

export interface StoreDefinition<Value> {
  fileName: string;
  /** A file with any other `formatVersion` is treated as corrupt. */
  formatVersion: number;
  schema: z.ZodType<Value>;
  initialValue: Value;
  /** Keeps a copy that replaces a corrupt file. For values that the agent cannot obtain again. */
  hasBackup?: boolean;
}

/** One validated JSON file, cached in memory. */
export interface Store<Value> {
  /** True if the file was invalid when opened and had no valid backup, so its value is lost. */
  readonly wasCorrupt: boolean;
  get(): Value;
  /** Applies `changes` in memory at once, then writes the file. Durable by default. */
  update(changes: Partial<Value>, options?: WriteOptions): Promise<void>;
  /** Resolves once no write is in progress. */
  flush(): Promise<void>;
}

function parseContent<Value>(content: string, definition: StoreDefinition<Value>): Value | null {
  try {
    const { formatVersion, ...value } = JSON.parse(content.trim());
    return formatVersion === definition.formatVersion ? definition.schema.parse(value) : null;
  } catch {
    return null;
  }
}

export async function openStore<Value extends object>(
  definition: StoreDefinition<Value>,
  { storage, logger }: { storage: Storage; logger: Logger },
): Promise<Store<Value>> {
  const { fileName, formatVersion, initialValue, hasBackup } = definition;
  const backupName = `${fileName}.backup`;
  const logWriteFailure = (error: unknown): void =>
    logger.error(`Copying between ${fileName} and ${backupName} failed`, error);

  /** Returns null unless the backup is valid. The file stays if a write fails, for the next start. */
  async function restoreBackup(corruptContent: string): Promise<Value | null> {
    const backup = (hasBackup && (await storage.read(backupName))) || '';
    const backupValue = parseContent(backup, definition);
    if (backupValue === null) return null;
    logger.error(`${fileName} is invalid; restoring it from ${backupName}`);
    await storage.write(`${fileName}.corrupt`, corruptContent, DURABLE).catch(logWriteFailure);
    await storage.write(fileName, backup, DURABLE).catch(logWriteFailure);
    return backupValue;
  }

  const content = await storage.read(fileName);
  const parsedValue =
    content === null
      ? initialValue
      : (parseContent(content, definition) ?? (await restoreBackup(content)));
  if (parsedValue === null) {
    logger.error(`${fileName} is invalid; renaming it to ${fileName}.corrupt`);
    await storage.rename(fileName, `${fileName}.corrupt`);
  } else if (hasBackup && content !== null) {
    // A file from an earlier release has no backup yet.
    const json = JSON.stringify({ formatVersion, ...parsedValue });
    if (json !== (await storage.read(backupName)))
      await storage.write(backupName, json, DURABLE).catch(logWriteFailure);
  }

  let value = parsedValue ?? initialValue;
  let lastWrite = Promise.resolve();
  return {
    wasCorrupt: parsedValue === null,
    get: () => value,
    update(changes, options = DURABLE) {
      value = { ...value, ...changes };
      const json = JSON.stringify({ formatVersion, ...value });
      lastWrite = storage.write(fileName, json, options);
      if (hasBackup) {
        const backupWrite = storage.write(backupName, json, options).catch(logWriteFailure);
        lastWrite = lastWrite.finally(() => backupWrite);
      }
      return lastWrite;
    },
    flush: () => lastWrite.catch(() => undefined),
  };
}

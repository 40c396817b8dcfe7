import type { z } from 'zod';

import type { Logger } from '../logger';
import type { Storage, WriteOptions } from './storage';

export interface StoreDefinition<Value> {
  fileName: string;
  /** A file with any other `formatVersion` is treated as corrupt. */
  formatVersion: number;
  schema: z.ZodType<Value>;
  initialValue: Value;
}

/** One validated JSON file, cached in memory. */
export interface Store<Value> {
  /** True if the file was invalid when opened, and was renamed to `<fileName>.corrupt`. */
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
  const { fileName, formatVersion, initialValue } = definition;
  const content = await storage.read(fileName);
  const parsedValue = content === null ? initialValue : parseContent(content, definition);
  if (parsedValue === null) {
    logger.error(`${fileName} is invalid; renaming it to ${fileName}.corrupt`);
    await storage.rename(fileName, `${fileName}.corrupt`);
  }

  let value = parsedValue ?? initialValue;
  let lastWrite = Promise.resolve();
  return {
    wasCorrupt: parsedValue === null,
    get: () => value,
    update(changes, options = { isDurable: true }) {
      value = { ...value, ...changes };
      lastWrite = storage.write(fileName, JSON.stringify({ formatVersion, ...value }), options);
      return lastWrite;
    },
    flush: () => lastWrite.catch(() => undefined),
  };
}

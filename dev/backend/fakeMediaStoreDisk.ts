import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { StoredPart } from '@boothline/functions';

export const CONTENT_FILE = 'content';
const CONTENT_TYPE_FILE = 'content-type';
const KEY_FILE = 'key';
const PART_FILE_PATTERN = /^part-(\d+)$/;

export type FileContent = Parameters<typeof writeFile>[1];

async function writeFileAtomically(filePath: string, data: FileContent): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}`;
  await writeFile(temporaryPath, data);
  await rename(temporaryPath, filePath);
}

/** Returns null if `read` fails because its file or directory does not exist. */
export async function ignoreMissing<T>(read: Promise<T>): Promise<T | null> {
  try {
    return await read;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** The directory of one object, or of one multipart upload, of a `FakeMediaStore`. */
export class StoreEntry {
  private constructor(readonly directory: string) {}

  /** The directory's name is a hash, so that no key can address a path outside `root`. */
  static forKey(root: string, key: string, multipartId = ''): StoreEntry {
    const hash = createHash('sha256').update(key).update(multipartId).digest('hex');
    return new StoreEntry(path.resolve(root, hash));
  }

  static async listAll(root: string): Promise<StoreEntry[]> {
    const names = (await ignoreMissing(readdir(root))) ?? [];
    return names.map((name) => new StoreEntry(path.resolve(root, name)));
  }

  getPath(fileName: string): string {
    return path.join(this.directory, fileName);
  }

  getPartPath(partNumber: number): string {
    return this.getPath(`part-${partNumber}`);
  }

  hasContent(): boolean {
    return existsSync(this.getPath(CONTENT_FILE));
  }

  async create(key: string, contentType: string): Promise<void> {
    await mkdir(this.directory, { recursive: true });
    await writeFileAtomically(this.getPath(KEY_FILE), key);
    await writeFileAtomically(this.getPath(CONTENT_TYPE_FILE), contentType);
  }

  writeContent(content: FileContent): Promise<void> {
    return writeFileAtomically(this.getPath(CONTENT_FILE), content);
  }

  writePart(partNumber: number, bytes: Uint8Array): Promise<void> {
    return writeFileAtomically(this.getPartPath(partNumber), bytes);
  }

  readKey(): Promise<string | null> {
    return ignoreMissing(readFile(this.getPath(KEY_FILE), 'utf8'));
  }

  readContentType(): Promise<string> {
    return readFile(this.getPath(CONTENT_TYPE_FILE), 'utf8');
  }

  async listParts(): Promise<StoredPart[]> {
    const partNumbers = (await readdir(this.directory))
      .map((name) => Number(PART_FILE_PATTERN.exec(name)?.[1]))
      .filter(Number.isInteger)
      .sort((first, second) => first - second);
    return Promise.all(
      partNumbers.map(async (partNumber) => {
        const { size, mtimeMs } = await stat(this.getPartPath(partNumber));
        return { partNumber, byteCount: size, etag: String(mtimeMs) };
      }),
    );
  }

  remove(): Promise<void> {
    return rm(this.directory, { recursive: true, force: true, maxRetries: 3 });
  }
}

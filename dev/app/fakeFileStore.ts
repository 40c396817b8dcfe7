import type { FileStore } from '../../src/services/templates/fileStore';

export type FileContent = string | Uint8Array<ArrayBuffer>;

/** File contents by path. A `Map` qualifies. */
export interface FileTable {
  get(path: string): Promise<FileContent | undefined> | FileContent | undefined;
  set(path: string, content: FileContent): unknown;
  delete(path: string): unknown;
  keys(): Promise<string[]> | Iterable<string>;
}

export function createFakeFileStore(
  table: FileTable,
  createUri: (path: string, content: FileContent) => string,
): FileStore {
  async function readContent(path: string): Promise<FileContent> {
    const content = await table.get(path);
    if (content === undefined) throw new Error(`${path} does not exist`);
    return content;
  }

  return {
    listFiles: async (directory) =>
      [...(await table.keys())]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1))
        .filter((name) => !name.includes('/')),
    readText: async (path) => (await readContent(path)) as string,
    readBytes: async (path) => (await readContent(path)) as Uint8Array<ArrayBuffer>,
    writeFile: async (path, content) => void (await table.set(path, content)),
    async getUri(path) {
      const content = await table.get(path);
      return content === undefined ? null : createUri(path, content);
    },
    deleteFile: async (path) => void (await table.delete(path)),
  };
}

import { phoneFileStore } from './phoneFileStore';

const mockFiles = new Map<string, unknown>();
let mockIsDiskFull = false;
let mockIsInterruptedInMove = false;

/** Follows expo-file-system's documented errors for a missing parent and an existing target. */
jest.mock('expo-file-system', () => {
  class File {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    create({ intermediates = false, overwrite = false } = {}) {
      if (!intermediates || (this.exists && !overwrite)) throw new Error('Cannot create');
      mockFiles.set(this.uri, '');
    }
    write(content: unknown) {
      if (mockIsDiskFull) throw new Error('No space left');
      mockFiles.set(this.uri, content);
    }
    moveSync(target: File, { overwrite = false } = {}) {
      if (target.exists && !overwrite) throw new Error('The destination exists');
      if (mockFiles.delete(target.uri) && mockIsInterruptedInMove) throw new Error('Interrupted');
      mockFiles.set(target.uri, mockFiles.get(this.uri));
      this.delete();
    }
    delete() {
      if (!mockFiles.delete(this.uri)) throw new Error('No such file');
    }
    text = async () => mockFiles.get(this.uri);
    bytes = this.text;
  }
  class Directory {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    get exists() {
      return [...mockFiles.keys()].some((uri) => uri.startsWith(`${this.uri}/`));
    }
    list() {
      if (!this.exists) throw new Error('No such directory');
      return [...mockFiles.keys()].map((uri) =>
        uri.slice(this.uri.length + 1).includes('/') ? new Directory(uri) : new File(uri),
      );
    }
  }
  return { File, Directory, Paths: { document: 'file:///documents' } };
});

beforeEach(() => {
  mockFiles.clear();
  mockIsDiskFull = false;
  mockIsInterruptedInMove = false;
});

test('replaces a file in the document directory', async () => {
  await phoneFileStore.writeFile('drafts/a.json', 'first');
  await phoneFileStore.writeFile('drafts/a.json', 'second');

  expect([...mockFiles]).toEqual([['file:///documents/drafts/a.json', 'second']]);
});

test('reads bytes back, and gives their address', async () => {
  await phoneFileStore.writeFile('images/a.png', new Uint8Array([1, 2]));

  expect(await phoneFileStore.readBytes('images/a.png')).toEqual(new Uint8Array([1, 2]));
  expect(await phoneFileStore.getUri('images/a.png')).toBe('file:///documents/images/a.png');
});

test('keeps the previous content when a write fails', async () => {
  await phoneFileStore.writeFile('drafts/a.json', 'first');
  mockIsDiskFull = true;

  await expect(phoneFileStore.writeFile('drafts/a.json', 'second')).rejects.toThrow('No space');
  expect(await phoneFileStore.readText('drafts/a.json')).toBe('first');
  expect(await phoneFileStore.listFiles('drafts')).toEqual(['a.json']);
});

test('recovers a write that was interrupted after the move deleted its target', async () => {
  await phoneFileStore.writeFile('drafts/a.json', 'first');
  mockIsInterruptedInMove = true;
  await expect(phoneFileStore.writeFile('drafts/a.json', 'second')).rejects.toThrow('Interrupted');

  expect(await phoneFileStore.listFiles('drafts')).toEqual(['a.json']);
  expect(await phoneFileStore.readText('drafts/a.json')).toBe('second');
});

test('lists no subdirectory', async () => {
  await phoneFileStore.writeFile('cache/images/a.png', 'image');

  expect(await phoneFileStore.listFiles('cache')).toEqual([]);
});

test('accepts a missing file or directory', async () => {
  expect(await phoneFileStore.listFiles('drafts')).toEqual([]);
  expect(await phoneFileStore.getUri('drafts/a.json')).toBeNull();
  await expect(phoneFileStore.deleteFile('drafts/a.json')).resolves.toBeUndefined();
});

import type { Storage } from '../storage/storage';

export class FakeStorage implements Storage {
  readonly files = new Map<string, string | Uint8Array>();
  isFull = false;

  async read(fileName: string) {
    return this.files.get(fileName)?.toString() ?? null;
  }

  async readBytes(fileName: string) {
    const content = this.files.get(fileName);
    return content === undefined ? null : Buffer.from(content);
  }

  async write(fileName: string, content: string | Uint8Array) {
    if (this.isFull) throw new Error('ENOSPC');
    this.files.set(fileName, content);
  }

  append(fileName: string, text: string) {
    return this.write(fileName, `${this.files.get(fileName) ?? ''}${text}`);
  }

  async rename(fileName: string, newFileName: string) {
    this.files.set(newFileName, this.files.get(fileName)!);
    this.files.delete(fileName);
  }

  async remove(fileName: string) {
    this.files.delete(fileName);
  }

  async listFileNames() {
    return [...this.files.keys()];
  }
}

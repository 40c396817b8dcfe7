import type { Storage } from '../storage/storage';

export class FakeStorage implements Storage {
  readonly files = new Map<string, string>();
  isFull = false;

  async read(fileName: string) {
    return this.files.get(fileName) ?? null;
  }

  async write(fileName: string, content: string) {
    if (this.isFull) throw new Error('ENOSPC');
    this.files.set(fileName, content);
  }

  async rename(fileName: string, newFileName: string) {
    this.files.set(newFileName, this.files.get(fileName)!);
    this.files.delete(fileName);
  }
}

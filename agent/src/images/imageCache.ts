import { createHash } from 'node:crypto';

import type { RemoteImage } from '@boothline/domain';

import { ChangeEmitter } from '../changeEmitter';
import type { Storage } from '../storage/storage';

const FILE_NAME_PATTERN = /^image-[\da-f]{64}\.jpg$/;

export type DownloadImage = (url: string) => Promise<Uint8Array>;

function getFileName(imageKey: string): string {
  return `image-${createHash('sha256').update(imageKey).digest('hex')}.jpg`;
}

/** Lock and message images by key. Emits a change when one becomes readable. */
export class ImageCache extends ChangeEmitter {
  /** These three are keyed by file name. */
  private readonly savedFiles: Set<string>;
  private readonly unsavedFiles = new Map<string, Uint8Array>();
  private readonly downloads = new Map<string, Promise<Uint8Array>>();

  /** `fileNames` lists the files that `storage` holds. */
  constructor(
    private readonly storage: Storage,
    fileNames: string[],
  ) {
    super();
    this.savedFiles = new Set(fileNames.filter((fileName) => FILE_NAME_PATTERN.test(fileName)));
  }

  hasImage(imageKey: string): boolean {
    const fileName = getFileName(imageKey);
    return this.savedFiles.has(fileName) || this.unsavedFiles.has(fileName);
  }

  async readImage(imageKey: string): Promise<Uint8Array | null> {
    const fileName = getFileName(imageKey);
    return this.unsavedFiles.get(fileName) ?? this.storage.readBytes(fileName);
  }

  /** Makes the image readable from memory. Concurrent calls share one download. */
  async loadImage({ key, url }: RemoteImage, downloadImage: DownloadImage): Promise<void> {
    if (this.hasImage(key)) return;
    const fileName = getFileName(key);
    const download =
      this.downloads.get(fileName) ??
      downloadImage(url).finally(() => this.downloads.delete(fileName));
    this.downloads.set(fileName, download);
    this.unsavedFiles.set(fileName, await download);
    this.emitChange();
  }

  /** Moves a loaded image from memory to the disk. */
  async saveImage(imageKey: string): Promise<void> {
    const fileName = getFileName(imageKey);
    const bytes = this.unsavedFiles.get(fileName);
    if (!bytes) return;
    await this.storage.write(fileName, bytes, { isDurable: true });
    if (this.unsavedFiles.delete(fileName)) this.savedFiles.add(fileName);
  }

  async removeUnusedImages(usedKeys: string[]): Promise<void> {
    const usedFileNames = new Set(usedKeys.map(getFileName));
    const unusedFileNames = [...this.savedFiles, ...this.unsavedFiles.keys()].filter(
      (fileName) => !usedFileNames.has(fileName),
    );
    await Promise.all(unusedFileNames.map((fileName) => this.removeFile(fileName)));
  }

  private removeFile(fileName: string): Promise<void> {
    this.savedFiles.delete(fileName);
    this.unsavedFiles.delete(fileName);
    return this.storage.remove(fileName);
  }
}

import { downloadZip } from 'client-zip';

import type { FetchOptions } from './fetchOriginal';
import type { AlbumFile, DownloadPart } from './planParts';

const CONCURRENCY = 3;
const RETRY_DELAYS_MS = [500, 2000];
const CLIP_DIRECTORY = 'Guestbook';

export type FileFetcher = (file: AlbumFile, options: FetchOptions) => Promise<Blob | null>;

export interface ZipResult {
  blob: Blob;
  /** The number of files that were deleted from the album after it was listed. */
  deletedCount: number;
}

/** Builds one part. It keeps each finished file, so that a repeated `build` fetches only the rest. */
export class ZipBuilder {
  private readonly blobs = new Map<AlbumFile, Blob | null>();

  constructor(
    readonly part: DownloadPart,
    private readonly fetchFile: FileFetcher,
    private readonly retryDelaysMs = RETRY_DELAYS_MS,
  ) {}

  /** `onProgress` receives the number of bytes of the whole part so far. */
  async build({ signal, onProgress }: FetchOptions): Promise<ZipResult> {
    const pending = this.part.files.filter((file) => !this.blobs.has(file));
    let receivedByteCount = [...this.blobs.keys()].reduce((sum, file) => sum + file.byteCount, 0);
    onProgress(receivedByteCount);

    const runWorker = async (): Promise<void> => {
      for (let file = pending.shift(); file; file = pending.shift()) {
        let fileByteCount = 0;
        const handleProgress = (byteCount: number): void => {
          onProgress((receivedByteCount += byteCount - fileByteCount));
          fileByteCount = byteCount;
        };
        const options = { signal, onProgress: handleProgress };
        this.blobs.set(file, await this.fetchWithRetries(file, options));
      }
    };
    // After a failure the other workers finish their files, and start no further ones.
    const workers = Array.from({ length: CONCURRENCY }, () =>
      runWorker().finally(() => pending.splice(0)),
    );
    await Promise.allSettled(workers);
    await Promise.all(workers);

    const deletedCount = [...this.blobs.values()].filter((blob) => blob === null).length;
    const blob = await downloadZip(this.takeEntries()).blob();
    signal.throwIfAborted();
    return { blob, deletedCount };
  }

  private async fetchWithRetries(file: AlbumFile, options: FetchOptions): Promise<Blob | null> {
    for (const delayMs of this.retryDelaysMs) {
      try {
        return await this.fetchFile(file, options);
      } catch {
        options.signal.throwIfAborted();
        await new Promise((resolve) => setTimeout(resolve, delayMs));
      }
    }
    return this.fetchFile(file, options);
  }

  /** Releases each file as the archive takes it, so that memory need not hold the part twice. */
  private *takeEntries(): Generator<{ name: string; lastModified: Date; input: Blob }> {
    for (const file of this.part.files) {
      const input = this.blobs.get(file);
      this.blobs.delete(file);
      const name = file.collection === 'clips' ? `${CLIP_DIRECTORY}/${file.name}` : file.name;
      if (input) yield { name, lastModified: new Date(file.time), input };
    }
  }
}

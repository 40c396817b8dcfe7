import type { PublicCollection, PublicFile } from '@boothline/domain/src/publicAlbum';

import { checkAvailability, createPageLoader, getMediaUrl } from '../albumApi';
import { createElement } from '../dom';
import { fetchOriginal } from './fetchOriginal';
import { type AlbumFile, type DownloadPart, planParts } from './planParts';
import { type FileFetcher, ZipBuilder } from './zipBuilder';

const PHONE_PART_MAX_BYTES = 200_000_000;
const DESKTOP_PART_MAX_BYTES = 500_000_000;

const fetchFile: FileFetcher = ({ collection, id, byteCount }, options) =>
  fetchOriginal(getMediaUrl(collection, id, 'original'), byteCount, options);

/** Oldest first, so that later photos leave the earlier parts unchanged. */
async function listFiles(collection: PublicCollection): Promise<AlbumFile[]> {
  const loadPage = createPageLoader<PublicFile>(`${collection}/files`);
  const files: AlbumFile[] = [];
  for (let hasMore = true; hasMore;) {
    const page = await loadPage(files.at(-1));
    files.push(...page.items.map((file) => ({ ...file, collection })));
    hasMore = page.hasMore;
  }
  return files.reverse();
}

export async function listParts(namePrefix: string): Promise<DownloadPart[]> {
  const files = (await Promise.all([listFiles('photos'), listFiles('clips')])).flat();
  const isPhone = matchMedia('(pointer: coarse)').matches;
  return planParts(files, isPhone ? PHONE_PART_MAX_BYTES : DESKTOP_PART_MAX_BYTES, namePrefix);
}

/** Downloads one part at a time, and holds at most one in memory. */
export class DownloadSession {
  readonly savedParts = new Set<DownloadPart>();
  activePart: DownloadPart | null = null;
  failedPart: DownloadPart | null = null;
  progressPct = 0;
  deletedCount = 0;
  private builder: ZipBuilder | null = null;
  private archive: { part: DownloadPart; url: string } | null = null;
  private cancellation = new AbortController();

  constructor(
    readonly parts: DownloadPart[],
    private readonly onChange: () => void,
  ) {}

  async downloadPart(part: DownloadPart): Promise<void> {
    if (this.activePart) return;
    this.failedPart = null;
    const url = this.getReadyUrl(part) ?? (await this.buildArchive(part));
    if (url) {
      const attributes: Record<string, string> = part.type === 'zip' ? { download: part.name } : {};
      createElement('a', { href: url, ...attributes }).click();
      this.savedParts.add(part);
    }
    this.onChange();
  }

  cancel(): void {
    this.cancellation.abort();
  }

  releaseArchive(): void {
    if (this.archive) URL.revokeObjectURL(this.archive.url);
    this.archive = null;
  }

  private getReadyUrl(part: DownloadPart): string | null {
    const [file] = part.files;
    if (part.type === 'file' && file) return getMediaUrl(file.collection, file.id, 'download');
    return this.archive?.part === part ? this.archive.url : null;
  }

  /** Returns null after a cancellation or a failure. */
  private async buildArchive(part: DownloadPart): Promise<string | null> {
    this.releaseArchive();
    if (this.builder?.part !== part) this.builder = new ZipBuilder(part, fetchFile);
    this.cancellation = new AbortController();
    const { signal } = this.cancellation;
    this.activePart = part;
    this.progressPct = -1;
    // A phone suspends the page when its screen locks.
    const wakeLock = navigator.wakeLock?.request('screen').catch(() => undefined);
    try {
      const onProgress = (byteCount: number): void => this.setProgress(byteCount / part.byteCount);
      const { blob, deletedCount } = await this.builder.build({ signal, onProgress });
      this.deletedCount = deletedCount;
      this.archive = { part, url: URL.createObjectURL(blob) };
      return this.archive.url;
    } catch {
      if (signal.aborted) return null;
      this.failedPart = part;
      void checkAvailability();
      return null;
    } finally {
      this.activePart = null;
      void wakeLock?.then((sentinel) => sentinel?.release());
    }
  }

  private setProgress(fraction: number): void {
    const progressPct = Math.floor(fraction * 100);
    if (progressPct === this.progressPct) return;
    this.progressPct = progressPct;
    this.onChange();
  }
}

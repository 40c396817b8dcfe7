import {
  PUBLIC_PAGE_SIZE,
  PUBLIC_URL_TTL_SEC,
  type PublicPhoto,
} from '@boothline/domain/src/publicAlbum';

import type { PageLoader } from '../albumApi';

/** Leaves a minute for the request. Ages are measured locally, so a wrong clock does no harm. */
const MAX_URL_AGE_MS = (PUBLIC_URL_TTL_SEC - 60) * 1000;

/** Keeps the signed URL of each thumbnail, and renews a page of them when one is needed again. */
export class ThumbnailUrls {
  private readonly entries = new Map<string, { url: string; receivedAt: number }>();
  private readonly renewals = new Map<number, Promise<unknown>>();

  constructor(
    private readonly fetchPage: PageLoader<PublicPhoto>,
    initialPhotos: PublicPhoto[],
    private readonly getTime: () => number = Date.now,
  ) {
    this.storeUrls(initialPhotos);
  }

  /** Loads a page, and keeps its URLs. */
  readonly loadPage: PageLoader<PublicPhoto> = async (after) => {
    const page = await this.fetchPage(after);
    this.storeUrls(page.items);
    return page;
  };

  /** Returns null if the renewal failed or did not include `photos[index]`. */
  async getUrl(photos: PublicPhoto[], index: number): Promise<string | null> {
    const id = photos[index]?.id ?? '';
    if (!this.getValidUrl(id)) await this.renewPage(photos, index - (index % PUBLIC_PAGE_SIZE));
    return this.getValidUrl(id);
  }

  private getValidUrl(id: string): string | null {
    const entry = this.entries.get(id);
    return entry && this.getTime() - entry.receivedAt < MAX_URL_AGE_MS ? entry.url : null;
  }

  private renewPage(photos: PublicPhoto[], startIndex: number): Promise<unknown> {
    const renewal =
      this.renewals.get(startIndex) ??
      this.loadPage(photos[startIndex - 1])
        .catch(() => undefined)
        .finally(() => this.renewals.delete(startIndex));
    this.renewals.set(startIndex, renewal);
    return renewal;
  }

  private storeUrls(photos: PublicPhoto[]): void {
    const receivedAt = this.getTime();
    for (const { id, thumbnailUrl } of photos)
      this.entries.set(id, { url: thumbnailUrl, receivedAt });
  }
}

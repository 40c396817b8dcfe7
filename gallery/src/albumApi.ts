import {
  type AlbumSummary,
  getPageCursor,
  type PublicCollection,
  type PublicItem,
  type PublicPage,
} from '@boothline/domain/src/publicAlbum';

const REQUEST_TIMEOUT_MS = 20_000;

export type MediaVariant = 'thumbnail' | 'preview' | 'original' | 'download';
export type PageLoader<Item extends PublicItem> = (after?: PublicItem) => Promise<PublicPage<Item>>;

function getAlbumPath(): string {
  return location.pathname.replace(/\/$/, '');
}

/** Status 404 means that the link was revoked. The reload replaces the album with that notice. */
async function fetchJson<Body>(route: string): Promise<Body> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetch(`${getAlbumPath()}/${route}`, { signal });
  if (response.status === 404) location.reload();
  if (!response.ok) throw new Error(`GET ${route} returned status ${response.status}`);
  return response.json();
}

export function fetchSummary(): Promise<AlbumSummary> {
  return fetchJson('summary');
}

/** A media element does not expose the status of a failed request, so this asks separately. */
export async function checkAvailability(): Promise<void> {
  await fetchSummary().catch(() => undefined);
}

export function createPageLoader<Item extends PublicItem>(
  route: PublicCollection | `${PublicCollection}/files`,
): PageLoader<Item> {
  return (after) => fetchJson(after ? `${route}?after=${getPageCursor(after)}` : route);
}

/** Returns a URL that does not expire: each request is redirected to a newly signed one. */
export function getMediaUrl(
  collection: PublicCollection,
  id: string,
  variant: MediaVariant,
): string {
  return `${getAlbumPath()}/${collection}/${id}/${variant}`;
}

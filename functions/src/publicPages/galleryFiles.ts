import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * The built album page by file name: `album.html`, `unavailable.html`, `error.html` and the assets,
 * whose names hold a content hash. `NAME.br` and `NAME.gz` are compressed copies of `NAME`.
 */
export type GalleryFiles = Map<string, Buffer>;

/** The directory beside the deployed bundle that holds the `GalleryFiles`. */
export const GALLERY_DIRECTORY_NAME = 'gallery';

export async function readGalleryFiles(bundleDirectory: string): Promise<GalleryFiles> {
  const directory = path.join(bundleDirectory, GALLERY_DIRECTORY_NAME);
  const entries = (await readdir(directory)).map(
    async (name) => [name, await readFile(path.join(directory, name))] as const,
  );
  return new Map(await Promise.all(entries));
}

import path from 'node:path';

import type { PhotoContentType } from '@boothline/domain';

const CONTENT_TYPES: Record<string, PhotoContentType | undefined> = {
  '.jpg': 'image/jpeg',
  '.jpeg': 'image/jpeg',
  '.png': 'image/png',
  '.gif': 'image/gif',
};

/** dslrBooth can save one print both as a single strip (`_1x`) and two-up (`_2x`). */
const VARIANT_SUFFIX = /_([12])(x\.\w+)$/i;

/** Returns null for a file that is not a photo, or is hidden. */
export function getPhotoContentType(filePath: string): PhotoContentType | null {
  if (path.basename(filePath).startsWith('.')) return null;
  return CONTENT_TYPES[path.extname(filePath).toLowerCase()] ?? null;
}

export function isTwoUpVariant(filePath: string): boolean {
  return VARIANT_SUFFIX.exec(filePath)?.[1] === '2';
}

/** Returns the path of the `_2x` file for a `_1x` file and the reverse, or else null. */
export function getOtherVariantPath(filePath: string): string | null {
  if (!VARIANT_SUFFIX.test(filePath)) return null;
  return filePath.replace(VARIANT_SUFFIX, isTwoUpVariant(filePath) ? '_1$2' : '_2$2');
}

/** Returns what identifies a print in a file name, or in a path with either separator. */
export function getPrintName(file: string): string {
  return path.win32
    .basename(file)
    .replace(/_[12]x(?=\.\w+$)/i, '')
    .normalize()
    .toLowerCase();
}

export function isInDirectory(filePath: string, directory: string): boolean {
  return filePath.startsWith(directory.endsWith(path.sep) ? directory : directory + path.sep);
}

import type { PublicCollection, PublicFile } from '@boothline/domain/src/publicAlbum';

export interface AlbumFile extends PublicFile {
  collection: PublicCollection;
}

export interface DownloadPart {
  /** A `file` part is one file over the size limit. The browser streams it straight to disk. */
  type: 'zip' | 'file';
  name: string;
  files: AlbumFile[];
  byteCount: number;
}

/** Numbers any name that repeats. Case is ignored, as on Windows and macOS. */
function deduplicateNames(files: AlbumFile[]): AlbumFile[] {
  const usedNames = new Set<string>();
  return files.map((file) => {
    let { name } = file;
    for (let number = 2; usedNames.has(name.toLowerCase()); number++) {
      name = file.name.replace(/(\.[^.]*)?$/, `-${number}$1`);
    }
    usedNames.add(name.toLowerCase());
    return { ...file, name };
  });
}

/** Fills ZIP parts of at most `maxByteCount` in the order of `files`. Larger files come last. */
export function planParts(
  files: AlbumFile[],
  maxByteCount: number,
  namePrefix: string,
): DownloadPart[] {
  const zipParts: DownloadPart[] = [];
  const fileParts: DownloadPart[] = [];
  for (const file of deduplicateNames(files)) {
    const { name, byteCount } = file;
    const part = zipParts.at(-1);
    if (byteCount > maxByteCount) {
      fileParts.push({ type: 'file', name, files: [file], byteCount });
    } else if (part && part.byteCount + byteCount <= maxByteCount) {
      part.files.push(file);
      part.byteCount += byteCount;
    } else {
      zipParts.push({ type: 'zip', name: `${namePrefix}.zip`, files: [file], byteCount });
    }
  }

  const count = String(zipParts.length);
  if (zipParts.length > 1) {
    zipParts.forEach((part, index) => {
      const number = String(index + 1).padStart(count.length, '0');
      part.name = `${namePrefix}_part-${number}-of-${count}.zip`;
    });
  }
  return [...zipParts, ...fileParts];
}

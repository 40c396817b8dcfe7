const GPS_DIRECTORY_TAG = 0x8825;
const ENTRY_BYTES = 12;
/** The size of one value, indexed by TIFF field type. */
const TYPE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8];
export const EXIF_HEADER = 'Exif\0\0';
/** A property whose name starts with GPS, as an attribute or as an element with text. */
const XMP_GPS_PATTERN =
  /\s[\w-]{1,40}:GPS\w{0,40}=(?:"[^"]{0,200}"|'[^']{0,200}')|<([\w-]{1,40}:GPS\w{0,40})>[^<]{0,200}<\/\1>/gi;

export function hasPrefix(bytes: Buffer, prefix: string): boolean {
  return bytes.toString('latin1', 0, prefix.length) === prefix;
}

/** Zeroes the GPS directory and its values, and removes the entry that refers to it. */
export function eraseExifGps(exif: Buffer): void {
  const tiff = hasPrefix(exif, EXIF_HEADER) ? exif.subarray(EXIF_HEADER.length) : exif;
  const isLittleEndian = hasPrefix(tiff, 'II');
  // An offset outside malformed EXIF data reads as 0.
  const readInteger = (offset: number, size: 2 | 4): number => {
    if (offset + size > tiff.length) return 0;
    return isLittleEndian ? tiff.readUIntLE(offset, size) : tiff.readUIntBE(offset, size);
  };
  const listEntries = (directory: number): number[] =>
    Array.from(
      { length: readInteger(directory, 2) },
      (_, index) => directory + 2 + index * ENTRY_BYTES,
    ).filter((entry) => entry + ENTRY_BYTES <= tiff.length);
  const erase = (offset: number, size: number): Buffer =>
    tiff.subarray(offset, offset + size).fill(0);

  const rootDirectory = readInteger(4, 4);
  const rootEntries = listEntries(rootDirectory);
  const pointer = rootEntries.find((entry) => readInteger(entry, 2) === GPS_DIRECTORY_TAG);
  if (pointer === undefined) return;

  const gpsDirectory = readInteger(pointer + 8, 4);
  const gpsEntries = gpsDirectory === 0 ? [] : listEntries(gpsDirectory);
  // The limit keeps overlapping values in malformed data from taking quadratic time.
  let remainingBytes = tiff.length;
  for (const entry of gpsEntries) {
    const size = (TYPE_BYTES[readInteger(entry + 2, 2)] ?? 0) * readInteger(entry + 4, 4);
    if (size <= 4 || size > remainingBytes) continue;
    remainingBytes -= erase(readInteger(entry + 8, 4), size).length;
  }
  if (gpsEntries.length > 0) erase(gpsDirectory, 2 + gpsEntries.length * ENTRY_BYTES);

  // The entries are followed by the 4-byte offset of the next directory.
  const rootEnd = rootDirectory + 2 + rootEntries.length * ENTRY_BYTES + 4;
  tiff.copyWithin(pointer, pointer + ENTRY_BYTES, rootEnd);
  erase(rootEnd - ENTRY_BYTES, ENTRY_BYTES);
  if (isLittleEndian) tiff.writeUInt16LE(rootEntries.length - 1, rootDirectory);
  else tiff.writeUInt16BE(rootEntries.length - 1, rootDirectory);
}

export function eraseXmpGps(xmp: Buffer): void {
  for (const { index, 0: property } of xmp.toString('latin1').matchAll(XMP_GPS_PATTERN)) {
    xmp.fill(' ', index, index + property.length);
  }
}

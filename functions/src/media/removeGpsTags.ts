import { crc32, deflateSync, inflateSync } from 'node:zlib';

import type { PhotoContentType } from '@boothline/domain';

import { eraseExifGps, eraseXmpGps, EXIF_HEADER, hasPrefix } from './eraseGps';
import { type PngChunk, readPngChunks } from './imageStructure';

const XMP_HEADER = 'http://ns.adobe.com/';
const JPEG_APP1_MARKER = Buffer.from('ffe1', 'hex');
/** The fields that precede the text in each kind of PNG text chunk, for the XMP keyword. */
const PNG_XMP_HEADERS: Record<string, RegExp> = {
  tEXt: /^XML:com\.adobe\.xmp\0/,
  zTXt: /^XML:com\.adobe\.xmp\0(?<compressed>\0)/,
  iTXt: /^XML:com\.adobe\.xmp\0(?:\0|(?<compressed>[^\0]))\0[^\0]*\0[^\0]*\0/,
};
const PNG_XMP_MAX_BYTES = 16 * 1024 * 1024;

/** Searches the whole file, to include the further images that a camera appends to a JPEG. */
function eraseJpegGps(jpeg: Buffer): void {
  let offset = jpeg.indexOf(JPEG_APP1_MARKER);
  while (offset >= 0 && offset + 4 <= jpeg.length) {
    const data = jpeg.subarray(offset + 4, offset + 2 + jpeg.readUInt16BE(offset + 2));
    const isExif = hasPrefix(data, EXIF_HEADER);
    const isXmp = hasPrefix(data, XMP_HEADER);
    if (isExif) eraseExifGps(data);
    if (isXmp) eraseXmpGps(data);
    offset = jpeg.indexOf(JPEG_APP1_MARKER, offset + 2 + (isExif || isXmp ? data.length : 0));
  }
}

/** Returns null if `bytes` is corrupt or inflates to more than `PNG_XMP_MAX_BYTES`. */
function tryInflate(bytes: Buffer): Buffer | null {
  try {
    return inflateSync(bytes, { maxOutputLength: PNG_XMP_MAX_BYTES });
  } catch {
    return null;
  }
}

/** Returns the chunk's data without GPS tags. Compressed text is recompressed only if it has any. */
function sanitizeChunkData({ type, data }: PngChunk): Buffer {
  if (type === 'eXIf') {
    const exif = Buffer.from(data);
    eraseExifGps(exif);
    return exif;
  }
  const header = PNG_XMP_HEADERS[type]?.exec(data.toString('latin1'));
  if (!header) return data;

  const isCompressed = header.groups?.compressed !== undefined;
  const body = data.subarray(header[0].length);
  const text = isCompressed ? tryInflate(body) : body;
  if (!text) return data;
  const xmp = Buffer.from(text);
  eraseXmpGps(xmp);
  if (xmp.equals(text)) return data;
  return Buffer.concat([data.subarray(0, header[0].length), isCompressed ? deflateSync(xmp) : xmp]);
}

function formatChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

function removePngGps(png: Buffer): Buffer {
  const slices: Buffer[] = [];
  let copiedBytes = 0;
  for (const chunk of readPngChunks(png)) {
    const data = sanitizeChunkData(chunk);
    if (data.equals(chunk.data)) continue;
    slices.push(png.subarray(copiedBytes, chunk.offset), formatChunk(chunk.type, data));
    copiedBytes = chunk.end;
  }
  return Buffer.concat([...slices, png.subarray(copiedBytes)]);
}

/** Returns a copy in which only the GPS tags of EXIF and XMP data differ. */
export function removeGpsTags(image: Uint8Array, contentType: PhotoContentType): Buffer {
  const copy = Buffer.from(image);
  if (contentType === 'image/jpeg') eraseJpegGps(copy);
  return contentType === 'image/png' ? removePngGps(copy) : copy;
}

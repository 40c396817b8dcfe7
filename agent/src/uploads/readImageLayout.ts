import type { FileHandle } from 'node:fs/promises';

import type { PhotoContentType } from '@boothline/domain';

const SEARCH_BLOCK_BYTES = 64 * 1024;
const HEADER_BYTES = 24;

const SIGNATURES: Record<PhotoContentType, Buffer> = {
  'image/jpeg': Buffer.from('ffd8ff', 'hex'),
  'image/png': Buffer.from('89504e470d0a1a0a', 'hex'),
  'image/gif': Buffer.from('GIF8'),
};
const JPEG_END = Buffer.from('ffd9', 'hex');
const JPEG_SCAN_MARKER = 0xda;
const JPEG_FRAME_MARKERS = [
  0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf,
];
/** The `IEND` chunk with its checksum. */
const PNG_END = Buffer.from('49454e44ae426082', 'hex');
/** The last block's terminator and the trailer. */
const GIF_END = Buffer.from('003b', 'hex');

export type ImageLayout = { pixelCount: number } | 'truncated' | 'mislabelled';

async function readRange(file: FileHandle, position: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
  return buffer.subarray(0, bytesRead);
}

/** Searches backwards from `end`, because cameras append their own data after an image's end. */
async function containsBytes(
  file: FileHandle,
  bytes: Buffer,
  start: number,
  end: number,
): Promise<boolean> {
  for (let blockEnd = end; blockEnd > start; blockEnd -= SEARCH_BLOCK_BYTES) {
    const position = Math.max(start, blockEnd - SEARCH_BLOCK_BYTES - bytes.length);
    if ((await readRange(file, position, blockEnd - position)).includes(bytes)) return true;
  }
  return false;
}

/** Skips each header segment, since an EXIF thumbnail has an end marker of its own. */
async function readJpegLayout(file: FileHandle, byteCount: number): Promise<ImageLayout> {
  let pixelCount = 0;
  let position = 2;
  for (;;) {
    const segment = await readRange(file, position, 9);
    if (segment.length < 9) return 'truncated';
    // Decoders tolerate stray bytes between segments, so the server decides on such a file.
    if (segment[0] !== 0xff || segment[1] === JPEG_SCAN_MARKER) break;
    if (JPEG_FRAME_MARKERS.includes(segment.readUInt8(1))) {
      pixelCount = segment.readUInt16BE(5) * segment.readUInt16BE(7);
    }
    const isFillByte = segment[1] === 0xff;
    position += isFillByte ? 1 : 2 + segment.readUInt16BE(2);
  }
  return (await containsBytes(file, JPEG_END, position, byteCount)) ? { pixelCount } : 'truncated';
}

/** Only zero padding may follow `GIF_END`, because those two bytes also occur in image data. */
async function hasGifEnd(file: FileHandle, byteCount: number): Promise<boolean> {
  const position = Math.max(0, byteCount - SEARCH_BLOCK_BYTES);
  const block = await readRange(file, position, byteCount - position);
  const end = block.findLastIndex((byte) => byte !== 0) + 1;
  return block.subarray(0, end).subarray(-GIF_END.length).equals(GIF_END);
}

/** Checks an image's signature and end, and reads its size, without decoding or loading it. */
export async function readImageLayout(
  file: FileHandle,
  contentType: PhotoContentType,
  byteCount: number,
): Promise<ImageLayout> {
  const header = await readRange(file, 0, HEADER_BYTES);
  const signature = SIGNATURES[contentType].subarray(0, header.length);
  if (!header.subarray(0, signature.length).equals(signature)) return 'mislabelled';
  if (header.length < HEADER_BYTES) return 'truncated';

  if (contentType === 'image/jpeg') return readJpegLayout(file, byteCount);
  if (contentType === 'image/png') {
    const pixelCount = header.readUInt32BE(16) * header.readUInt32BE(20);
    return (await containsBytes(file, PNG_END, 0, byteCount)) ? { pixelCount } : 'truncated';
  }
  const pixelCount = header.readUInt16LE(6) * header.readUInt16LE(8);
  return (await hasGifEnd(file, byteCount)) ? { pixelCount } : 'truncated';
}

import type { PhotoContentType } from '@boothline/domain';

const SIGNATURES: Record<PhotoContentType, Buffer> = {
  'image/jpeg': Buffer.from('ffd8ff', 'hex'),
  'image/png': Buffer.from('89504e470d0a1a0a', 'hex'),
  'image/gif': Buffer.from('GIF8'),
};
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = Buffer.from('ffd9', 'hex');
const GIF_HEADER_BYTES = 13;
const GIF_BLOCKS = { extension: 0x21, image: 0x2c, trailer: 0x3b };

export function hasImageSignature(bytes: Buffer, contentType: PhotoContentType): boolean {
  const signature = SIGNATURES[contentType];
  return bytes.subarray(0, signature.length).equals(signature);
}

export interface PngChunk {
  type: string;
  /** The range of the chunk's length, type, data and CRC in the file. */
  offset: number;
  end: number;
  data: Buffer;
}

/** Yields the complete chunks of a PNG. */
export function* readPngChunks(png: Buffer): Generator<PngChunk> {
  let offset = SIGNATURES['image/png'].length;
  while (offset + 12 <= png.length) {
    const end = offset + 12 + png.readUInt32BE(offset);
    if (end > png.length) return;
    const bytes = png.subarray(offset, end);
    yield { type: bytes.toString('latin1', 4, 8), offset, end, data: bytes.subarray(8, -4) };
    offset = end;
  }
}

function hasPngEnd(png: Buffer): boolean {
  for (const { type } of readPngChunks(png)) if (type === 'IEND') return true;
  return false;
}

/** Skips the segments before the first scan, because an EXIF thumbnail has an end marker too. */
function hasJpegEnd(jpeg: Buffer): boolean {
  let offset = jpeg.indexOf(0xff, 2);
  while (offset >= 0 && offset + 4 <= jpeg.length) {
    const marker = jpeg[offset + 1];
    if (marker === JPEG_START_OF_SCAN) return jpeg.includes(JPEG_END_OF_IMAGE, offset);
    const isFillByte = marker === 0xff;
    offset = jpeg.indexOf(0xff, offset + (isFillByte ? 1 : 2 + jpeg.readUInt16BE(offset + 2)));
  }
  return false;
}

function getColorTableBytes(flags = 0): number {
  return flags & 0x80 ? 3 << ((flags & 0x07) + 1) : 0;
}

function hasGifEnd(gif: Buffer): boolean {
  let offset = GIF_HEADER_BYTES + getColorTableBytes(gif[10]);
  for (;;) {
    if (gif[offset] === GIF_BLOCKS.extension) offset += 2;
    else if (gif[offset] === GIF_BLOCKS.image) offset += 11 + getColorTableBytes(gif[offset + 9]);
    else return gif[offset] === GIF_BLOCKS.trailer;
    // Sub-blocks start with their length, and an empty one is the last.
    while (gif[offset]) offset += 1 + gif.readUInt8(offset);
    offset++;
  }
}

/** True if the image has its format's end marker. Decoders tolerate its absence. */
export function hasImageEnd(bytes: Buffer, contentType: PhotoContentType): boolean {
  const checks = { 'image/jpeg': hasJpegEnd, 'image/png': hasPngEnd, 'image/gif': hasGifEnd };
  return checks[contentType](bytes);
}

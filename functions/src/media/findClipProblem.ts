import type { ClipContentType, RefusalReason } from '@boothline/domain';

import type { ByteReader } from './byteReader';

const EBML_HEADER_ID = '1a45dfa3';
const SEGMENT_ID = '18538067';
const CLUSTER_ID = '1f43b675';

/** Walks the top-level boxes of ISO/IEC 14496-12. */
async function findMp4Problem(reader: ByteReader): Promise<RefusalReason | null> {
  const types = new Set<string>();
  let lastType = '';
  do {
    const header = await reader.read(8);
    lastType = header?.toString('latin1', 4) ?? '';
    if (types.size === 0 && lastType !== 'ftyp') return 'mislabelled';
    if (!header) return 'truncated';
    if (['ftyp', 'moov', 'mdat'].includes(lastType)) types.add(lastType);

    // A size of 0 extends the box to the end of the file, and 1 announces a 64-bit size.
    const size = header.readUInt32BE();
    if (size === 0) break;
    const bodyBytes =
      size === 1 ? Number((await reader.read(8))?.readBigUInt64BE() ?? 0) - 16 : size - 8;
    if (bodyBytes < 0 || !(await reader.skip(bodyBytes))) return 'truncated';
  } while (!(await reader.isAtEnd()));

  // A fragment's header is followed by its data.
  return types.has('moov') && types.has('mdat') && lastType !== 'moof' ? null : 'truncated';
}

/** Reads a variable-size integer of RFC 8794, whose leading zero bits give its length. */
async function readVint(reader: ByteReader): Promise<Buffer | null> {
  const first = await reader.read(1);
  if (!first?.[0]) return null;
  const rest = await reader.read(Math.clz32(first[0]) - 24);
  return rest && Buffer.concat([first, rest]);
}

/** Returns null for the unknown size, which a live recording gives its Segment and Clusters. */
function parseElementSize(vint: Buffer): number | null {
  const mask = (1n << BigInt(7 * vint.length)) - 1n;
  const size = BigInt(`0x${vint.toString('hex')}`) & mask;
  return size === mask ? null : Number(size);
}

/** Walks the EBML elements, and enters those of unknown size. */
async function findWebmProblem(reader: ByteReader): Promise<RefusalReason | null> {
  let isFirst = true;
  let hasMedia = false;
  do {
    const id = (await readVint(reader))?.toString('hex');
    if (isFirst && id !== EBML_HEADER_ID) return 'mislabelled';
    isFirst = false;
    const sizeVint = id && (await readVint(reader));
    if (!sizeVint) return 'truncated';

    const size = parseElementSize(sizeVint);
    hasMedia ||= id === CLUSTER_ID || (id === SEGMENT_ID && size !== null);
    if (size !== null && !(await reader.skip(size))) return 'truncated';
  } while (!(await reader.isAtEnd()));
  return hasMedia ? null : 'truncated';
}

/** Checks the container, without decoding its tracks. Returns null if it is complete. */
export function findClipProblem(
  reader: ByteReader,
  contentType: ClipContentType,
): Promise<RefusalReason | null> {
  return contentType.endsWith('/mp4') ? findMp4Problem(reader) : findWebmProblem(reader);
}

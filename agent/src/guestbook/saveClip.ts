import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { CLIP_MAX_BYTES, type Clock } from '@boothline/domain';

import type { DisplayClip } from '../display/displayModel';
import { OWNER_ONLY_FILE_MODE } from '../storage/storage';
import type { ClipQueue } from '../uploads/clipQueue';

interface SaveClipOptions {
  clips: ClipQueue;
  monotonicClock: Clock;
  maxBytes?: number;
}

async function* checkSize(chunks: AsyncIterable<Buffer>, maxBytes: number): AsyncIterable<Buffer> {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) break;
    yield chunk;
  }
  if (byteCount === 0 || byteCount > maxBytes) {
    throw new RangeError(`A clip must have 1 to ${maxBytes} bytes, received ${byteCount}`);
  }
}

/** Streams `content` to a draft and queues it. A failure leaves no file: the page has the clip. */
export async function saveClip(
  { content, contentType, durationSec, ageMs }: DisplayClip,
  { clips, monotonicClock, maxBytes = CLIP_MAX_BYTES }: SaveClipOptions,
): Promise<void> {
  const startedAt = monotonicClock.now() - ageMs;
  const kind = contentType.startsWith('video/') ? 'video' : 'audio';
  const filePath = clips.createDraftPath();
  try {
    await pipeline(
      checkSize(content, maxBytes),
      createWriteStream(filePath, { mode: OWNER_ONLY_FILE_MODE }),
    );
    await clips.keepClip({ filePath, kind, contentType, durationSec, startedAt });
  } catch (error) {
    await rm(filePath, { force: true });
    throw error;
  }
}

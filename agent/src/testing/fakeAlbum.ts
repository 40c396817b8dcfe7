import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { UPLOAD_PART_BYTES, type UploadRequest, type UploadResponse } from '@boothline/domain';

import type { UploadPart } from '../server/putFilePart';

export const hashBytes = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

/** The upload protocol in memory, with one album. An upload's ID is its hash. */
export class FakeAlbum {
  readonly requests: UploadRequest[] = [];
  readonly storedFiles = new Map<string, UploadRequest>();
  /** The offset of each part received, in order. */
  readonly partOffsets: number[] = [];
  /** Overrides the response to each request for which it returns one. */
  getResponse: (request: UploadRequest) => UploadResponse | undefined = () => undefined;
  /** Awaited before each part is accepted. */
  beforePart: (part: UploadPart, signal: AbortSignal) => Promise<void> = async () => {};
  private readonly uploads = new Map<string, { request: UploadRequest; parts: Buffer[] }>();

  getFileNames() {
    return [...this.storedFiles.values()].map(({ fileName }) => fileName).sort();
  }

  findFile(fileName: string) {
    return [...this.storedFiles.values()].find((file) => file.fileName === fileName);
  }

  beginUpload(request: UploadRequest): UploadResponse {
    const { sha256, byteCount } = request;
    this.requests.push(request);
    const response = this.getResponse(request);
    if (response) return response;
    const stored = this.storedFiles.get(sha256);
    if (stored?.kind === 'photo' && request.kind === 'photo') stored.printed ||= request.printed;
    if (stored) return { status: 'stored' };

    const received = this.uploads.get(sha256)?.parts ?? [];
    this.uploads.set(sha256, { request: { ...request }, parts: received });
    const parts = Array.from({ length: Math.ceil(byteCount / UPLOAD_PART_BYTES) }, (_, index) => ({
      offset: index * UPLOAD_PART_BYTES,
      byteCount: Math.min(UPLOAD_PART_BYTES, byteCount - index * UPLOAD_PART_BYTES),
      url: sha256,
      headers: {},
    })).filter((_part, index) => !received[index]);
    return { status: 'pending', uploadId: sha256, parts, completionUrl: '' };
  }

  async putFilePart(filePath: string, part: UploadPart, signal: AbortSignal) {
    await this.beforePart(part, signal);
    const bytes = (await readFile(filePath)).subarray(part.offset, part.offset + part.byteCount);
    signal.throwIfAborted();
    this.uploads.get(part.url)!.parts[part.offset / UPLOAD_PART_BYTES] = bytes;
    this.partOffsets.push(part.offset);
  }

  completeUpload(uploadId: string): UploadResponse {
    const { request, parts } = this.uploads.get(uploadId)!;
    this.uploads.delete(uploadId);
    if (hashBytes(Buffer.concat(parts)) !== uploadId)
      return { status: 'refused', reason: 'truncated' };
    this.storedFiles.set(uploadId, request);
    return { status: 'stored' };
  }
}

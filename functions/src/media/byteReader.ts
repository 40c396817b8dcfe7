import { createHash } from 'node:crypto';

/** Reads a stream from start to end while holding one chunk of it, and hashes all of it. */
export class ByteReader {
  private readonly chunks: AsyncIterator<Uint8Array>;
  private readonly hash = createHash('sha256');
  private chunk: Uint8Array = new Uint8Array();

  constructor(stream: AsyncIterable<Uint8Array>) {
    this.chunks = stream[Symbol.asyncIterator]();
  }

  async isAtEnd(): Promise<boolean> {
    while (this.chunk.length === 0) {
      const result = await this.chunks.next();
      if (result.done) return true;
      this.chunk = result.value;
      this.hash.update(this.chunk);
    }
    return false;
  }

  /** Returns null if the stream ends before `byteCount` bytes. */
  async read(byteCount: number): Promise<Buffer | null> {
    const slices: Uint8Array[] = [];
    const isComplete = await this.consume(byteCount, (slice) => slices.push(slice));
    return isComplete ? Buffer.concat(slices) : null;
  }

  /** Returns false if the stream ends before `byteCount` bytes. */
  skip(byteCount: number): Promise<boolean> {
    return this.consume(byteCount);
  }

  /** Reads the remainder, and returns the SHA-256 of the whole stream in hexadecimal. */
  async getDigest(): Promise<string> {
    await this.skip(Infinity);
    return this.hash.digest('hex');
  }

  private async consume(
    byteCount: number,
    onSlice?: (slice: Uint8Array) => void,
  ): Promise<boolean> {
    let remainingCount = byteCount;
    while (remainingCount > 0) {
      if (await this.isAtEnd()) return false;
      const slice = this.chunk.subarray(0, remainingCount);
      onSlice?.(slice);
      this.chunk = this.chunk.subarray(slice.length);
      remainingCount -= slice.length;
    }
    return true;
  }
}

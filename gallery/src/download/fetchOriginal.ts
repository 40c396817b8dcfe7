const STALL_TIMEOUT_MS = 30_000;
const STATUS_DELETED = 410;

export interface FetchOptions {
  signal: AbortSignal;
  /** Receives the number of bytes of this file so far. */
  onProgress(byteCount: number): void;
}

/** Returns null if the file was deleted. Rejects if the transfer stalls or has the wrong size. */
export async function fetchOriginal(
  url: string,
  expectedByteCount: number,
  { signal, onProgress }: FetchOptions,
): Promise<Blob | null> {
  signal.throwIfAborted();
  const transfer = new AbortController();
  const abortTransfer = (): void => transfer.abort();
  signal.addEventListener('abort', abortTransfer);
  let stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: transfer.signal, cache: 'no-store' });
    if (response.status === STATUS_DELETED) return null;
    if (!response.ok || !response.body) throw new Error(`GET returned status ${response.status}`);

    const reader = response.body.getReader();
    const chunks: BlobPart[] = [];
    let byteCount = 0;
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
      chunks.push(chunk.value);
      onProgress((byteCount += chunk.value.length));
    }
    if (byteCount !== expectedByteCount) {
      throw new Error(`Expected ${expectedByteCount} bytes, received ${byteCount}`);
    }
    return new Blob(chunks);
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortTransfer);
  }
}

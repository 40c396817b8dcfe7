import { createReadStream } from 'node:fs';
import http from 'node:http';
import https from 'node:https';

import { SECOND_MS, type UploadResponse } from '@boothline/domain';

import { ServerError } from './serverError';
import { requireSecureUrl } from './serverUrl';

/** Applies to a connection that moves no bytes, so a slow link never reaches it. */
const STALL_TIMEOUT_MS = 20 * SECOND_MS;

export type UploadPart = Extract<UploadResponse, { status: 'pending' }>['parts'][number];

/**
 * Streams one range of a file to a signed URL, without credentials or redirects. Rejects with the
 * file's error or with a `ServerError`, whose message leaves out the URL's signature.
 */
export async function putFilePart(
  filePath: string,
  { url, headers, offset, byteCount }: UploadPart,
  signal: AbortSignal,
  stallTimeoutMs = STALL_TIMEOUT_MS,
): Promise<void> {
  const unsignedUrl = requireSecureUrl(url);
  const label = `PUT ${unsignedUrl}`;
  // `timeout` is the socket's idle time here, unlike that of axios, which limits the whole request.
  const request = (unsignedUrl.startsWith('https:') ? https : http).request(url, {
    method: 'PUT',
    headers: { ...headers, 'content-length': byteCount },
    timeout: stallTimeoutMs,
    signal,
  });
  const file = createReadStream(filePath, { start: offset, end: offset + byteCount - 1 });
  try {
    await new Promise<void>((resolve, reject) => {
      request.on('timeout', () => request.destroy(new Error(`stalled for ${stallTimeoutMs} ms`)));
      request.on('error', ({ message }) =>
        reject(new ServerError('unreachable', `${label} failed: ${message}`)),
      );
      request.on('response', (response) => {
        const { statusCode = 0 } = response.resume();
        if (statusCode >= 200 && statusCode < 300) resolve();
        else reject(new ServerError('unexpectedResponse', `${label} returned ${statusCode}`));
      });
      file.on('error', reject).pipe(request);
    });
  } catch (error) {
    request.destroy();
    throw error;
  } finally {
    file.destroy();
  }
}

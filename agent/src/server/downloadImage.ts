import { IMAGE_MAX_BYTES, MINUTE_MS, SECOND_MS } from '@boothline/domain';
import axios from 'axios';

import { getErrorMessage } from '../errors';
import { ServerError } from './serverError';
import { requireSecureUrl } from './serverUrl';

const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;
const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/**
 * Downloads a file from a signed URL, without credentials or redirects. Rejects with a
 * `ServerError`, whose message leaves out the URL's signature.
 */
export async function downloadFile(
  url: string,
  maxByteCount: number,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const unsignedUrl = requireSecureUrl(url);
  const { data } = await axios
    .get<Buffer>(url, {
      responseType: 'arraybuffer',
      timeout: RESPONSE_TIMEOUT_MS,
      signal: AbortSignal.any([signal, AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS)]),
      maxRedirects: 0,
      maxContentLength: maxByteCount,
      proxy: false,
    })
    .catch((error: unknown) => {
      throw new ServerError('unreachable', `GET ${unsignedUrl} failed: ${getErrorMessage(error)}`);
    });
  return data;
}

/** Like `downloadFile`, for a JPEG. */
export async function downloadImage(url: string, signal: AbortSignal): Promise<Uint8Array> {
  const data = await downloadFile(url, IMAGE_MAX_BYTES, signal);
  if (JPEG_SIGNATURE.every((byte, index) => data[index] === byte)) return data;
  throw new ServerError('unexpectedResponse', `GET ${requireSecureUrl(url)} returned no JPEG`);
}

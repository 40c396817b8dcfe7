import {
  DeleteObjectCommand,
  GetObjectCommand,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';
import { SECOND_MS } from '@boothline/domain';

import { isLoopbackHost } from './loopback';
import type { MediaStore } from './mediaStore';

/** Shorter than the 15 s for which the app waits, so that it can show the failure. */
const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

export interface S3MediaStoreOptions {
  /** The server's URL, without the bucket. Phones and booths must be able to reach it too. */
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** Defaults to true: `endpoint/bucket/key`. With false, the bucket is a subdomain. */
  forcePathStyle?: boolean;
  /** The limit for one `put` or `delete`, including its retries. */
  timeoutMs?: number;
}

export function createS3Client(options: S3MediaStoreOptions): S3Client {
  const { endpoint, region, accessKeyId, secretAccessKey, forcePathStyle = true } = options;
  const { protocol, hostname } = new URL(endpoint);
  if (protocol !== 'https:' && !(protocol === 'http:' && isLoopbackHost(hostname))) {
    throw new Error(`endpoint must use https outside loopback, received ${endpoint}`);
  }
  return new S3Client({
    endpoint,
    region,
    forcePathStyle,
    // Left unset, each of these two can make the SDK query the instance metadata service.
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    // Not every server supports checksums, and a signed upload would get that of an empty body.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
}

export function createS3MediaStore(options: S3MediaStoreOptions): MediaStore {
  const { bucket, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const client = createS3Client(options);
  return {
    async put(key, bytes, contentType) {
      await client.send(
        new PutObjectCommand({ Bucket: bucket, Key: key, Body: bytes, ContentType: contentType }),
        { abortSignal: AbortSignal.timeout(timeoutMs) },
      );
    },

    getUrl(key, ttlSec) {
      const command = new GetObjectCommand({ Bucket: bucket, Key: key });
      return getSignedUrl(client, command, { expiresIn: ttlSec });
    },

    async delete(key) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }), {
        abortSignal: AbortSignal.timeout(timeoutMs),
      });
    },

    async getUploadUrl({ key, contentType, byteCount, ttlSec }) {
      const command = new PutObjectCommand({
        Bucket: bucket,
        Key: key,
        ContentType: contentType,
        ContentLength: byteCount,
      });
      const url = await getSignedUrl(client, command, {
        expiresIn: ttlSec,
        // By default the signature does not cover Content-Type.
        signableHeaders: new Set(['content-type', 'content-length']),
      });
      return { url, headers: { 'Content-Type': contentType } };
    },
  };
}

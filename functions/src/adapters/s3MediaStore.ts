import type { Readable } from 'node:stream';

import {
  AbortMultipartUploadCommand,
  type AbortMultipartUploadRequest,
  CompleteMultipartUploadCommand,
  CreateMultipartUploadCommand,
  DeleteObjectCommand,
  GetObjectCommand,
  type GetObjectCommandOutput,
  HeadObjectCommand,
  ListMultipartUploadsCommand,
  ListObjectsV2Command,
  ListPartsCommand,
  PutObjectCommand,
  S3Client,
  UploadPartCommand,
} from '@aws-sdk/client-s3';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';
import { MINUTE_MS, SECOND_MS } from '@boothline/domain';

import { formatAttachmentHeader } from './formatAttachmentHeader';
import { isLoopbackHost } from './loopback';
import type { MediaStore, MultipartUpload } from './mediaStore';

/** Shorter than the 15 s for which the app waits, so that it can show the failure. */
const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
/** For the requests whose duration grows with the size of the object. */
const TRANSFER_TIMEOUT_MS = 4 * MINUTE_MS;
/** The lowest rate, 1 MB/s, at which a `put` of any size meets its timeout. */
const PUT_BYTES_PER_MS = 1000;
/** The number of concurrent requests of `deletePrefix`. */
const DELETE_PAGE_SIZE = 50;

export interface S3MediaStoreOptions {
  /** The server's URL, without the bucket. Phones and booths must be able to reach it too. */
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** Defaults to true: `endpoint/bucket/key`. With false, the bucket is a subdomain. */
  forcePathStyle?: boolean;
  /** The limit for one request and its retries. A request that transfers an object gets more. */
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

/** The SDK types every field of a response as optional. */
function requireField<T>(name: string, value: T | undefined): T {
  if (value === undefined) throw new Error(`The S3 response has no ${name}`);
  return value;
}

/** Returns null if `request` fails with the S3 error `errorName`. */
async function ignoreError<T>(errorName: string, request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof Error && error.name === errorName) return null;
    throw error;
  }
}

export function createS3MediaStore(options: S3MediaStoreOptions): MediaStore {
  const { bucket: Bucket, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const client = createS3Client(options);
  const limitTime = (limitMs = timeoutMs): { abortSignal: AbortSignal } => ({
    abortSignal: AbortSignal.timeout(limitMs),
  });
  const toUploadInput = ({ key, multipartId }: MultipartUpload): AbortMultipartUploadRequest => ({
    Bucket,
    Key: key,
    UploadId: multipartId,
  });

  async function getBody(key: string): Promise<GetObjectCommandOutput['Body']> {
    const command = new GetObjectCommand({ Bucket, Key: key });
    const request = client.send(command, limitTime(TRANSFER_TIMEOUT_MS));
    return (await ignoreError('NoSuchKey', request))?.Body;
  }

  async function deleteObject(key: string): Promise<void> {
    await client.send(new DeleteObjectCommand({ Bucket, Key: key }), limitTime());
  }

  async function abortMultipartUpload(upload: MultipartUpload): Promise<void> {
    const command = new AbortMultipartUploadCommand(toUploadInput(upload));
    await ignoreError('NoSuchUpload', client.send(command, limitTime()));
  }

  async function abortUploadsWithPrefix(prefix: string): Promise<void> {
    const command = new ListMultipartUploadsCommand({ Bucket, Prefix: prefix });
    const { Uploads = [], IsTruncated } = await client.send(command, limitTime());
    for (const { Key, UploadId } of Uploads) {
      await abortMultipartUpload({
        key: requireField('Key', Key),
        multipartId: requireField('UploadId', UploadId),
      });
    }
    if (IsTruncated && Uploads.length > 0) await abortUploadsWithPrefix(prefix);
  }

  /** DeleteObjects is not used, because servers disagree on the checksum that it requires. */
  async function deleteObjectsWithPrefix(prefix: string): Promise<void> {
    const command = new ListObjectsV2Command({ Bucket, Prefix: prefix, MaxKeys: DELETE_PAGE_SIZE });
    const { Contents = [], IsTruncated } = await client.send(command, limitTime());
    await Promise.all(Contents.map(({ Key }) => deleteObject(requireField('Key', Key))));
    if (IsTruncated && Contents.length > 0) await deleteObjectsWithPrefix(prefix);
  }

  return {
    async put(key, bytes, contentType) {
      const input = { Bucket, Key: key, Body: bytes, ContentType: contentType };
      const transferMs = Math.floor(bytes.length / PUT_BYTES_PER_MS);
      await client.send(new PutObjectCommand(input), limitTime(timeoutMs + transferMs));
    },

    getUrl(key, ttlSec, { downloadName } = {}) {
      const command = new GetObjectCommand({
        Bucket,
        Key: key,
        ResponseContentDisposition: downloadName && formatAttachmentHeader(downloadName),
      });
      return getSignedUrl(client, command, { expiresIn: ttlSec });
    },

    async has(key) {
      const request = client.send(new HeadObjectCommand({ Bucket, Key: key }), limitTime());
      return (await ignoreError('NotFound', request)) !== null;
    },

    get: async (key) => (await (await getBody(key))?.transformToByteArray()) ?? null,
    // In Node.js the body is a Readable.
    getStream: async (key) => ((await getBody(key)) as Readable | undefined) ?? null,
    delete: deleteObject,

    async deletePrefix(prefix) {
      if (prefix === '') throw new Error('prefix must not be empty');
      await abortUploadsWithPrefix(prefix);
      await deleteObjectsWithPrefix(prefix);
    },

    async getUploadUrl({ key, contentType, byteCount, ttlSec }) {
      const input = { Bucket, Key: key, ContentType: contentType, ContentLength: byteCount };
      const url = await getSignedUrl(client, new PutObjectCommand(input), {
        expiresIn: ttlSec,
        // By default the signature does not cover Content-Type.
        signableHeaders: new Set(['content-type', 'content-length']),
      });
      return { url, headers: { 'Content-Type': contentType } };
    },

    async beginMultipartUpload(key, contentType) {
      const input = { Bucket, Key: key, ContentType: contentType };
      const { UploadId } = await client.send(new CreateMultipartUploadCommand(input), limitTime());
      return requireField('UploadId', UploadId);
    },

    async getPartUploadUrl(upload, { partNumber, byteCount, ttlSec }) {
      const input = { ...toUploadInput(upload), PartNumber: partNumber, ContentLength: byteCount };
      const url = await getSignedUrl(client, new UploadPartCommand(input), {
        expiresIn: ttlSec,
        signableHeaders: new Set(['content-length']),
      });
      return { url, headers: {} };
    },

    async listParts(upload) {
      const request = client.send(new ListPartsCommand(toUploadInput(upload)), limitTime());
      const response = await ignoreError('NoSuchUpload', request);
      if (!response) return null;
      return (response.Parts ?? []).map(({ PartNumber, Size, ETag }) => ({
        partNumber: requireField('PartNumber', PartNumber),
        byteCount: requireField('Size', Size),
        etag: requireField('ETag', ETag),
      }));
    },

    async completeMultipartUpload(upload, parts) {
      const Parts = parts.map(({ partNumber, etag }) => ({ PartNumber: partNumber, ETag: etag }));
      const input = { ...toUploadInput(upload), MultipartUpload: { Parts } };
      await client.send(new CompleteMultipartUploadCommand(input), limitTime(TRANSFER_TIMEOUT_MS));
    },

    abortMultipartUpload,
  };
}

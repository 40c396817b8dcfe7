import type { SignedUpload } from '@boothline/domain';

export interface UploadOptions {
  key: string;
  contentType: string;
  /** The exact size of the object. */
  byteCount: number;
  ttlSec: number;
}

export interface DownloadOptions {
  /** Makes the response an attachment with this file name. */
  downloadName?: string;
}

export interface MultipartUpload {
  key: string;
  /** The result of `beginMultipartUpload`. */
  multipartId: string;
}

export interface PartOptions {
  /** Starts at 1. */
  partNumber: number;
  /** The exact size of the part. Every part but the last must have at least 5 MiB. */
  byteCount: number;
  ttlSec: number;
}

export interface StoredPart {
  partNumber: number;
  byteCount: number;
  etag: string;
}

/** Private object storage. Clients read and write objects directly, through signed URLs. */
export interface MediaStore {
  /** Replaces any object at `key`. */
  put(key: string, bytes: Uint8Array, contentType: string): Promise<void>;
  /** Signs a GET request, without checking that an object exists at `key`. */
  getUrl(key: string, ttlSec: number, options?: DownloadOptions): Promise<string>;
  has(key: string): Promise<boolean>;
  /** Returns null if no object exists at `key`. */
  get(key: string): Promise<Uint8Array | null>;
  /** Like `get`, for an object that is too large for memory. */
  getStream(key: string): Promise<AsyncIterable<Uint8Array> | null>;
  /** Also resolves if no object exists at `key`. */
  delete(key: string): Promise<void>;
  /**
   * Removes every object and unfinished multipart upload whose key starts with `prefix`, which must
   * not be empty. After a failure, a repeated call removes the remainder.
   */
  deletePrefix(prefix: string): Promise<void>;
  /**
   * Signs a PUT request. One with another key, content type or size, or after `ttlSec`, is refused.
   * The headers omit Content-Length, which HTTP clients derive from the body.
   */
  getUploadUrl(options: UploadOptions): Promise<SignedUpload>;

  /** Returns the `multipartId`. */
  beginMultipartUpload(key: string, contentType: string): Promise<string>;
  /** Signs the PUT request of one part. It cannot change the object of a completed upload. */
  getPartUploadUrl(upload: MultipartUpload, options: PartOptions): Promise<SignedUpload>;
  /**
   * Returns the first 1,000 parts by `partNumber`. For an upload that was completed or aborted, a
   * server answers null or no parts.
   */
  listParts(upload: MultipartUpload): Promise<StoredPart[] | null>;
  /** Joins `parts` into the object at `upload.key`. */
  completeMultipartUpload(upload: MultipartUpload, parts: StoredPart[]): Promise<void>;
  /** Removes the parts. Also resolves if the upload was completed or aborted. */
  abortMultipartUpload(upload: MultipartUpload): Promise<void>;
}

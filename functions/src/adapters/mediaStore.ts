import type { SignedUpload } from '@boothline/domain';

export interface UploadOptions {
  key: string;
  contentType: string;
  /** The exact size of the object. */
  byteCount: number;
  ttlSec: number;
}

/** Private object storage. Clients read and write objects directly, through signed URLs. */
export interface MediaStore {
  /** Replaces any object at `key`. */
  put(key: string, bytes: Uint8Array, contentType: string): Promise<void>;
  /** Signs a GET request, without checking that an object exists at `key`. */
  getUrl(key: string, ttlSec: number): Promise<string>;
  /** Also resolves if no object exists at `key`. */
  delete(key: string): Promise<void>;
  /**
   * Signs a PUT request. One with another key, content type or size, or after `ttlSec`, is refused.
   * The headers omit Content-Length, which HTTP clients derive from the body.
   */
  getUploadUrl(options: UploadOptions): Promise<SignedUpload>;
}

import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { open, readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { SECOND_MS, type SignedUpload } from '@boothline/domain';
import type {
  DownloadOptions,
  MediaStore,
  MultipartUpload,
  PartOptions,
  StoredPart,
  UploadOptions,
} from '@boothline/functions';
import cors from 'cors';
import { type Request, type Response, Router } from 'express';

import { CONTENT_FILE, type FileContent, ignoreMissing, StoreEntry } from './fakeMediaStoreDisk';

export interface FakeMediaStoreOptions {
  directory: string;
  /** Returns the URL at which clients reach `router`, such as `http://127.0.0.1:5001/media`. */
  getBaseUrl(): string;
}

/** The parts of a request, outside its query, that its signature covers. */
interface SignedFields {
  method: 'GET' | 'PUT';
  key: string;
  contentType?: string;
  byteCount?: number;
}

type Query = Record<string, string>;
type ObjectRequest = Request<{ keySegments: string[] }, unknown, unknown, Query>;

/** Keeps objects on disk. Like an S3 server, it expires signed URLs by system time. */
export class FakeMediaStore implements MediaStore {
  /** Serves the signed URLs. Mount it where no body parser runs first. */
  readonly router: Router = Router()
    .use(cors({ methods: ['GET', 'HEAD', 'PUT'] }))
    .get('/*keySegments', (request: ObjectRequest, response) =>
      this.handleDownload(request, response),
    )
    .put('/*keySegments', (request: ObjectRequest, response) =>
      this.handleUpload(request, response),
    );

  /** While true, a signed upload gets status 503 and stores nothing. */
  isUploadFailing = false;

  private readonly signingKey = randomBytes(32);

  constructor(private readonly options: FakeMediaStoreOptions) {}

  async put(key: string, content: FileContent, contentType: string): Promise<void> {
    const entry = this.getEntry(key);
    await entry.create(key, contentType);
    await entry.writeContent(content);
  }

  async getUrl(key: string, ttlSec: number, options: DownloadOptions = {}): Promise<string> {
    const { downloadName } = options;
    const query: Query = downloadName ? { downloadName } : {};
    return this.createSignedUrl({ method: 'GET', key }, ttlSec, query);
  }

  async has(key: string): Promise<boolean> {
    return this.getEntry(key).hasContent();
  }

  get(key: string): Promise<Uint8Array | null> {
    return ignoreMissing(readFile(this.getEntry(key).getPath(CONTENT_FILE)));
  }

  async getStream(key: string): Promise<AsyncIterable<Uint8Array> | null> {
    const file = await ignoreMissing(open(this.getEntry(key).getPath(CONTENT_FILE)));
    return file?.createReadStream() ?? null;
  }

  delete(key: string): Promise<void> {
    return this.getEntry(key).remove();
  }

  async deletePrefix(prefix: string): Promise<void> {
    if (prefix === '') throw new Error('prefix must not be empty');
    for (const { entry } of await this.findEntries(prefix)) await entry.remove();
  }

  /** For tests: returns the keys of the objects and unfinished uploads under `prefix`, sorted. */
  async listKeys(prefix: string): Promise<string[]> {
    return (await this.findEntries(prefix)).map(({ key }) => key).sort();
  }

  async getUploadUrl({ ttlSec, ...fields }: UploadOptions): Promise<SignedUpload> {
    return {
      url: this.createSignedUrl({ method: 'PUT', ...fields }, ttlSec),
      headers: { 'Content-Type': fields.contentType },
    };
  }

  async beginMultipartUpload(key: string, contentType: string): Promise<string> {
    const multipartId = randomUUID();
    await this.getEntry(key, multipartId).create(key, contentType);
    return multipartId;
  }

  async getPartUploadUrl(
    { key, multipartId }: MultipartUpload,
    { partNumber, byteCount, ttlSec }: PartOptions,
  ): Promise<SignedUpload> {
    const query = { multipartId, partNumber: String(partNumber) };
    return {
      url: this.createSignedUrl({ method: 'PUT', key, byteCount }, ttlSec, query),
      headers: {},
    };
  }

  listParts({ key, multipartId }: MultipartUpload): Promise<StoredPart[] | null> {
    return ignoreMissing(this.getEntry(key, multipartId).listParts());
  }

  async completeMultipartUpload(upload: MultipartUpload, parts: StoredPart[]): Promise<void> {
    const entry = this.getEntry(upload.key, upload.multipartId);
    async function* readParts(): AsyncIterable<Uint8Array> {
      for (const { partNumber } of parts) yield readFile(entry.getPartPath(partNumber));
    }
    await this.put(upload.key, readParts(), await entry.readContentType());
    await entry.remove();
  }

  abortMultipartUpload({ key, multipartId }: MultipartUpload): Promise<void> {
    return this.getEntry(key, multipartId).remove();
  }

  private async handleDownload(request: ObjectRequest, response: Response): Promise<unknown> {
    const key = request.params.keySegments.join('/');
    if (!this.isAuthorized(request, { method: 'GET', key })) return response.sendStatus(403);

    const entry = this.getEntry(key);
    if (!entry.hasContent()) return response.sendStatus(404);

    if (request.query.downloadName) response.attachment(request.query.downloadName);
    response.setHeader('Content-Type', await entry.readContentType());
    return response.sendFile(CONTENT_FILE, { root: entry.directory });
  }

  private async handleUpload(request: ObjectRequest, response: Response): Promise<unknown> {
    const key = request.params.keySegments.join('/');
    const { multipartId, partNumber } = request.query;
    const contentType = multipartId ? undefined : (request.get('Content-Type') ?? '');
    const byteCount = Number(request.get('Content-Length'));
    if (!this.isAuthorized(request, { method: 'PUT', key, contentType, byteCount })) {
      return response.sendStatus(403);
    }
    if (this.isUploadFailing) return response.sendStatus(503);

    // The read fails if the client disconnects.
    const bytes = await buffer(request).catch(() => null);
    if (!bytes) return response.sendStatus(400);

    const write =
      contentType === undefined
        ? this.getEntry(key, multipartId).writePart(Number(partNumber), bytes)
        : this.put(key, bytes, contentType);
    return (await ignoreMissing(write)) === null ? response.sendStatus(404) : response.end();
  }

  private getEntry(key: string, multipartId?: string): StoreEntry {
    return StoreEntry.forKey(this.options.directory, key, multipartId);
  }

  private async findEntries(prefix: string): Promise<{ key: string; entry: StoreEntry }[]> {
    const matches = [];
    for (const entry of await StoreEntry.listAll(this.options.directory)) {
      const key = await entry.readKey();
      if (key?.startsWith(prefix)) matches.push({ key, entry });
    }
    return matches;
  }

  private createSignedUrl(fields: SignedFields, ttlSec: number, parameters: Query = {}): string {
    const query = { ...parameters, expiresAt: String(Date.now() + ttlSec * SECOND_MS) };
    const keyPath = fields.key.split('/').map(encodeURIComponent).join('/');
    const search = new URLSearchParams({ ...query, signature: this.getSignature(fields, query) });
    return `${this.options.getBaseUrl()}/${keyPath}?${search}`;
  }

  private isAuthorized(request: ObjectRequest, fields: SignedFields): boolean {
    const { signature, ...query } = request.query;
    return Date.now() < Number(query.expiresAt) && signature === this.getSignature(fields, query);
  }

  private getSignature(
    { method, key, contentType, byteCount }: SignedFields,
    query: Query,
  ): string {
    return createHmac('sha256', this.signingKey)
      .update(JSON.stringify([method, key, contentType, byteCount, query]))
      .digest('hex');
  }
}

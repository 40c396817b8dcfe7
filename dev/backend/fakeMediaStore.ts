import { createHash, createHmac, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { SECOND_MS, type SignedUpload } from '@boothline/domain';
import type { MediaStore, UploadOptions } from '@boothline/functions';
import cors from 'cors';
import { type Request, type Response, Router } from 'express';

const CONTENT_FILE = 'content';
const CONTENT_TYPE_FILE = 'content-type';

export interface FakeMediaStoreOptions {
  directory: string;
  /** Returns the URL at which clients reach `router`, such as `http://127.0.0.1:5001/media`. */
  getBaseUrl(): string;
}

/** The parts of a request that its signature covers, apart from the expiry. */
interface SignedFields {
  method: 'GET' | 'PUT';
  key: string;
  contentType?: string;
  byteCount?: number;
}

type ObjectRequest = Request<{ keySegments: string[] }>;

/** Keeps objects on disk. Like an S3 server, it expires signed URLs by system time. */
export class FakeMediaStore implements MediaStore {
  /** Serves the signed URLs. Mount it where no body parser runs first. */
  readonly router: Router = Router()
    .use(cors({ methods: ['GET', 'HEAD', 'PUT'] }))
    .get('/*keySegments', (request, response) => this.handleDownload(request, response))
    .put('/*keySegments', (request, response) => this.handleUpload(request, response));

  /** While true, a signed upload gets status 503 and stores nothing. */
  isUploadFailing = false;

  private readonly signingKey = randomBytes(32);

  constructor(private readonly options: FakeMediaStoreOptions) {}

  async put(key: string, bytes: Uint8Array, contentType: string): Promise<void> {
    const objectDirectory = this.getObjectDirectory(key);
    await mkdir(objectDirectory, { recursive: true });
    await writeFileAtomically(path.join(objectDirectory, CONTENT_TYPE_FILE), contentType);
    await writeFileAtomically(path.join(objectDirectory, CONTENT_FILE), bytes);
  }

  async getUrl(key: string, ttlSec: number): Promise<string> {
    return this.createSignedUrl({ method: 'GET', key }, ttlSec);
  }

  async delete(key: string): Promise<void> {
    await rm(this.getObjectDirectory(key), { recursive: true, force: true });
  }

  async getUploadUrl({ ttlSec, ...fields }: UploadOptions): Promise<SignedUpload> {
    return {
      url: this.createSignedUrl({ method: 'PUT', ...fields }, ttlSec),
      headers: { 'Content-Type': fields.contentType },
    };
  }

  private async handleDownload(request: ObjectRequest, response: Response): Promise<unknown> {
    const key = request.params.keySegments.join('/');
    if (!this.isAuthorized(request, { method: 'GET', key })) return response.sendStatus(403);

    const objectDirectory = this.getObjectDirectory(key);
    if (!existsSync(path.join(objectDirectory, CONTENT_FILE))) return response.sendStatus(404);

    const contentType = await readFile(path.join(objectDirectory, CONTENT_TYPE_FILE), 'utf8');
    response.setHeader('Content-Type', contentType);
    return response.sendFile(CONTENT_FILE, { root: objectDirectory });
  }

  private async handleUpload(request: ObjectRequest, response: Response): Promise<unknown> {
    const key = request.params.keySegments.join('/');
    const contentType = request.get('Content-Type') ?? '';
    const byteCount = Number(request.get('Content-Length'));
    if (!this.isAuthorized(request, { method: 'PUT', key, contentType, byteCount })) {
      return response.sendStatus(403);
    }
    if (this.isUploadFailing) return response.sendStatus(503);

    await this.put(key, await buffer(request), contentType);
    return response.end();
  }

  /** The name is a hash, so that no key can address a path outside `directory`. */
  private getObjectDirectory(key: string): string {
    return path.resolve(this.options.directory, createHash('sha256').update(key).digest('hex'));
  }

  private createSignedUrl(fields: SignedFields, ttlSec: number): string {
    const expiresAt = Date.now() + ttlSec * SECOND_MS;
    const keyPath = fields.key.split('/').map(encodeURIComponent).join('/');
    const signature = this.getSignature(fields, expiresAt);
    return `${this.options.getBaseUrl()}/${keyPath}?expiresAt=${expiresAt}&signature=${signature}`;
  }

  private isAuthorized({ query }: ObjectRequest, fields: SignedFields): boolean {
    const expiresAt = Number(query.expiresAt);
    return Date.now() < expiresAt && query.signature === this.getSignature(fields, expiresAt);
  }

  private getSignature(fields: SignedFields, expiresAt: number): string {
    const { method, key, contentType, byteCount } = fields;
    return createHmac('sha256', this.signingKey)
      .update(JSON.stringify([method, key, contentType, byteCount, expiresAt]))
      .digest('hex');
  }
}

async function writeFileAtomically(filePath: string, data: string | Uint8Array): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}`;
  await writeFile(temporaryPath, data);
  await rename(temporaryPath, filePath);
}

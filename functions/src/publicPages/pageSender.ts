import path from 'node:path';

import { type InitialAlbumData, PUBLIC_URL_TTL_SEC } from '@boothline/domain';
import type { Request, Response } from 'express';

import type { Dependencies } from '../dependencies';
import type { GalleryFiles } from './galleryFiles';

const ASSET_CACHE_CONTROL = 'public, max-age=31536000, immutable';
const ASSET_NAME_PATTERN = /\.(?:js|css|woff2|svg)$/;
const ENCODINGS = [
  { encoding: 'br', extension: '.br' },
  { encoding: 'gzip', extension: '.gz' },
];

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function getContentSecurityPolicy(mediaOrigin: string): string {
  return [
    "default-src 'none'",
    ...['script', 'style', 'font'].map((type) => `${type}-src 'self'`),
    ...['img', 'media', 'connect'].map((type) => `${type}-src 'self' ${mediaOrigin}`),
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Sends the files that the gallery workspace builds. */
export class PageSender {
  private files?: GalleryFiles;

  constructor(private readonly dependencies: Dependencies) {}

  async sendAlbum(response: Response, data: InitialAlbumData): Promise<void> {
    const { eventName, operatorName } = data.summary;
    const values: Record<string, string> = {
      title: escapeHtml(eventName),
      credit: operatorName === null ? '' : escapeHtml(`Photos by ${operatorName}`),
      // No `<` remains, so that no text can end the script element which holds the JSON.
      data: JSON.stringify(data).replaceAll('<', '\\u003c'),
    };
    const template = await this.readPage('album.html');
    // The store's origin depends on its addressing style. Signing makes no request.
    const signedUrl = await this.dependencies.mediaStore.getUrl('origin', PUBLIC_URL_TTL_SEC);
    response.set('Content-Security-Policy', getContentSecurityPolicy(new URL(signedUrl).origin));
    response.send(template.replace(/\{\{(\w+)\}\}/g, (match, name) => values[name] ?? match));
  }

  async sendNotice(response: Response, name: 'unavailable' | 'error'): Promise<void> {
    response.set('Content-Security-Policy', getContentSecurityPolicy(''));
    response.send(await this.readPage(`${name}.html`));
  }

  /** Returns false, and sends nothing, if no asset is named `name`. */
  async sendAsset(request: Request, response: Response, name: string): Promise<boolean> {
    const files = await this.loadFiles();
    if (!ASSET_NAME_PATTERN.test(name) || !files.has(name)) return false;

    const compressed = ENCODINGS.find(
      ({ encoding, extension }) =>
        files.has(name + extension) && request.acceptsEncodings(encoding),
    );
    if (compressed) response.set('Content-Encoding', compressed.encoding);
    response.type(path.extname(name)).vary('Accept-Encoding');
    response.set('Cache-Control', ASSET_CACHE_CONTROL);
    response.send(files.get(name + (compressed?.extension ?? '')));
    return true;
  }

  private async loadFiles(): Promise<GalleryFiles> {
    return (this.files ??= await this.dependencies.loadGalleryFiles());
  }

  private async readPage(name: string): Promise<string> {
    const page = (await this.loadFiles()).get(name);
    if (!page) throw new Error(`The gallery build has no file named ${name}`);
    return page.toString();
  }
}

import {
  documentIdSchema,
  PUBLIC_PAGE_SIZE,
  PUBLIC_URL_TTL_SEC,
  type PublicClip,
  type PublicFile,
  type PublicPage,
  type PublicPhoto,
} from '@boothline/domain';
import { Router } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { type AlbumAccess, createAlbumAuthorizer } from './albumAccess';
import { AlbumMedia, type PageRequest } from './albumMedia';
import { createFileNamer } from './fileNames';
import type { PageSender } from './pageSender';

const FILE_PAGE_SIZE = 1000;

const collectionSchema = z.enum(['photos', 'clips']);
const variantSchema = z.enum(['thumbnail', 'preview', 'original', 'download']);
const cursorSchema = z
  .string()
  .regex(/^\d{1,14}\.[^.]+$/)
  .transform((cursor) => ({ time: Number(cursor.split('.')[0]), id: cursor.split('.')[1] ?? '' }))
  .pipe(z.object({ time: z.number(), id: documentIdSchema }));

function parsePageRequest(after: unknown, pageSize = PUBLIC_PAGE_SIZE): PageRequest {
  return { after: cursorSchema.optional().parse(after), pageSize };
}

/** The routes under `/a`, described in docs/albums.md. Each response lists its fields by name. */
export function createAlbumRoutes(dependencies: Dependencies, pageSender: PageSender): Router {
  const { firestore } = dependencies;
  const authorizeRequest = createAlbumAuthorizer(dependencies);
  const media = new AlbumMedia(firestore);
  const router = Router();

  async function listPhotos(album: AlbumAccess, after?: unknown): Promise<PublicPage<PublicPhoto>> {
    const { items, hasMore } = await media.listPage(album, 'photos', parsePageRequest(after));
    const photos = items.map(async ({ id, time, width, height, thumbnailKey }) => {
      const thumbnailUrl = await dependencies.mediaStore.getUrl(thumbnailKey, PUBLIC_URL_TTL_SEC);
      return { id, time, width, height, thumbnailUrl };
    });
    return { items: await Promise.all(photos), hasMore };
  }

  router.get('/:shareToken', async (request, response) => {
    const album = await authorizeRequest(request);
    await pageSender.sendAlbum(response, {
      summary: album.summary,
      photos: await listPhotos(album),
    });
  });

  router.get('/:shareToken/summary', async (request, response) => {
    response.json((await authorizeRequest(request)).summary);
  });

  router.get('/:shareToken/photos', async (request, response) => {
    response.json(await listPhotos(await authorizeRequest(request), request.query.after));
  });

  router.get('/:shareToken/clips', async (request, response) => {
    const album = await authorizeRequest(request);
    const page = await media.listPage(album, 'clips', parsePageRequest(request.query.after));
    const items = page.items.map(({ id, time, kind, durationSec }): PublicClip => ({
      id,
      time,
      kind,
      durationSec,
    }));
    response.json({ items, hasMore: page.hasMore });
  });

  router.get('/:shareToken/:collection/files', async (request, response) => {
    const album = await authorizeRequest(request);
    const collection = collectionSchema.parse(request.params.collection);
    const pageRequest = parsePageRequest(request.query.after, FILE_PAGE_SIZE);
    const page = await media.listPage(album, collection, pageRequest);
    const getFileName = createFileNamer(album.summary);
    const items = page.items.map((item): PublicFile => {
      const { id, time, byteCount } = item;
      return { id, time, byteCount, name: getFileName(item) };
    });
    response.json({ items, hasMore: page.hasMore });
  });

  // Signs at the time of use, so that a link in a page which has been open for hours still works.
  router.get('/:shareToken/:collection/:id/:variant', async (request, response) => {
    const album = await authorizeRequest(request);
    const collection = collectionSchema.parse(request.params.collection);
    const variant = variantSchema.parse(request.params.variant);
    const item = await media.findItem(album, collection, documentIdSchema.parse(request.params.id));
    if (!item) return void response.status(410).type('text').send('This file has been deleted.');

    const isResized = 'previewKey' in item && (variant === 'thumbnail' || variant === 'preview');
    const key = isResized ? item[`${variant}Key`] : item.key;
    const downloadName = variant === 'download' ? createFileNamer(album.summary)(item) : undefined;
    response.redirect(
      await dependencies.mediaStore.getUrl(key, PUBLIC_URL_TTL_SEC, { downloadName }),
    );
  });

  return router;
}

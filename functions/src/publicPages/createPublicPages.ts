import compression from 'compression';
import express, {
  type ErrorRequestHandler,
  type Express,
  type RequestHandler,
  type Router,
} from 'express';
import type { HttpsOptions } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { ZodError } from 'zod';

import type { Dependencies } from '../dependencies';
import { AlbumUnavailableError } from './albumAccess';
import { createAlbumRoutes } from './albumRoutes';
import { PageSender } from './pageSender';
import { ReadBudgetError } from './readBudget';

/** `maxInstances` bounds the cost of anonymous traffic. */
export const PUBLIC_PAGES_OPTIONS: HttpsOptions = {
  cpu: 1,
  memory: '512MiB',
  concurrency: 200,
  maxInstances: 10,
  timeoutSeconds: 30,
  invoker: 'public',
};

const setPrivacyHeaders: RequestHandler = (_request, response, next) => {
  response.set({
    'Cache-Control': 'private, no-store',
    'Referrer-Policy': 'no-referrer',
    'X-Robots-Tag': 'noindex, nofollow, noimageindex, noarchive',
    'X-Content-Type-Options': 'nosniff',
    'Cross-Origin-Opener-Policy': 'same-origin',
  });
  next();
};

function createErrorHandler(pageSender: PageSender): ErrorRequestHandler {
  return async (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    // Express raises `URIError` for a path with a malformed percent escape.
    if (error instanceof AlbumUnavailableError || error instanceof URIError) {
      return pageSender.sendNotice(response.status(404), 'unavailable');
    }
    if (error instanceof ZodError) {
      return void response.status(400).type('text').send('The path or `after` is malformed');
    }
    if (error instanceof ReadBudgetError) {
      response.status(429).set('Retry-After', String(error.retryAfterSec));
    } else {
      logError('A public page request failed', error);
      response.status(500);
    }
    return pageSender.sendNotice(response, 'error');
  };
}

/** Serves the root of `PUBLIC_ORIGIN`. `routers` are mounted at the root, before the albums. */
export function createPublicPages(dependencies: Dependencies, routers: Router[] = []): Express {
  const app = express().disable('x-powered-by').disable('etag');
  const pageSender = new PageSender(dependencies);
  for (const router of routers) app.use(router);

  app.use(setPrivacyHeaders);
  app.get('/assets/:name', async (request, response, next) => {
    if (!(await pageSender.sendAsset(request, response, request.params.name))) next();
  });
  app.use('/a', compression(), createAlbumRoutes(dependencies, pageSender));
  app.use((_request, _response, next) => next(new AlbumUnavailableError()));
  return app.use(createErrorHandler(pageSender));
}

import express, { type Express, type Router } from 'express';
import type { HttpsOptions } from 'firebase-functions/https';

import type { Dependencies } from '../dependencies';

/** `maxInstances` bounds the cost of anonymous traffic. */
export const PUBLIC_PAGES_OPTIONS: HttpsOptions = {
  cpu: 1,
  memory: '512MiB',
  concurrency: 200,
  maxInstances: 10,
  timeoutSeconds: 30,
  invoker: 'public',
};

/** Serves the root of `PUBLIC_ORIGIN`. `routers` are mounted at the root, before the albums. */
export function createPublicPages(_dependencies: Dependencies, routers: Router[] = []): Express {
  const app = express().disable('x-powered-by').disable('etag');
  for (const router of routers) app.use(router);
  return app;
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';

import { LOOPBACK_HOST } from '../../dev/backend/loopbackEnvironment';
import { PREVIEW_DIRECTORY } from './exportPreview';

/** Serves the exported browser preview on a free port. */
export async function startPreviewServer() {
  const server = express()
    .use(express.static(PREVIEW_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    stop: () => void server.close(),
  };
}

import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import express, { type RequestHandler } from 'express';
import helmet from 'helmet';

const LOOPBACK_ADDRESS = '127.0.0.1';

export interface LocalServer {
  url: string;
  server: Server;
}

/** The Host check stops DNS rebinding. The Origin check stops cross-site request forgery. */
const refuseForeignRequests: RequestHandler = (request, response, next) => {
  const { host = '', origin } = request.headers;
  const port = request.socket.localPort;
  const isOwnHost = [`${LOOPBACK_ADDRESS}:${port}`, `localhost:${port}`].includes(host);
  const isOwnOrigin = origin === undefined ? request.method === 'GET' : origin === `http://${host}`;
  if (isOwnHost && isOwnOrigin) next();
  else response.sendStatus(403);
};

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // The guestbook replays a recording from memory.
      mediaSrc: ['blob:'],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  referrerPolicy: { policy: 'same-origin' },
  strictTransportSecurity: false,
  xFrameOptions: { action: 'deny' },
});

/**
 * Serves `routes` to this PC only, and only to pages of its own origin. `keyedRoutes` are for other
 * programs on this PC, and must check a secret of their own. Port 0 picks a free one.
 */
export async function startLocalServer(
  routes: RequestHandler,
  port: number,
  keyedRoutes: RequestHandler[] = [],
): Promise<LocalServer> {
  const app = express().use(setSecurityHeaders, ...keyedRoutes, refuseForeignRequests, routes);
  const server = app.listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  return { url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}/`, server };
}

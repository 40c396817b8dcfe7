import { AsyncLocalStorage } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Router } from 'express';

import { FakeMediaStore } from './fakeMediaStore';

const MEDIA_PATH = '/media';

export interface MediaHosting {
  mediaStore: FakeMediaStore;
  /** Mount it at the root, before every other route. */
  router: Router;
  /** Returns the origin at which the current requester reached the server. */
  getOrigin(): string;
  /** Removes the objects, unless `directory` was given. */
  close(): Promise<void>;
}

/**
 * A signed URL names the host at which its requester reached the server, so that a phone on the
 * LAN and a booth on loopback each get one that they can use.
 */
export function createMediaHosting(getHostUrl: () => string, directory?: string): MediaHosting {
  const temporaryDirectory = path.join(tmpdir(), `boothline-media-${randomUUID()}`);
  const requestOrigin = new AsyncLocalStorage<string>();
  const getOrigin = (): string => requestOrigin.getStore() ?? getHostUrl();
  const mediaStore = new FakeMediaStore({
    directory: directory ?? temporaryDirectory,
    getBaseUrl: () => getOrigin() + MEDIA_PATH,
  });
  return {
    mediaStore,
    getOrigin,
    router: Router()
      .use(MEDIA_PATH, mediaStore.router)
      .use(({ host }, _response, next) => requestOrigin.run(`http://${host}`, next)),
    close: () => rm(temporaryDirectory, { recursive: true, force: true }),
  };
}

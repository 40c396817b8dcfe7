import { randomUUID } from 'node:crypto';

import { test as base } from '@playwright/test';

import { type Backend, startBackend } from '../../dev/backend/backend';
import { type OperatorClient, signInOperator } from '../../dev/backend/operatorClient';
import { AppDriver } from './appDriver';
import { startPreviewServer } from './previewServer';

export { expect } from '@playwright/test';

interface TestFixtures {
  /** An address that has never signed in. */
  email: string;
  /** The owner of `email`'s organization, on another phone. */
  owner: OperatorClient;
  app: AppDriver;
}

interface WorkerFixtures {
  backend: Backend;
  previewUrl: string;
}

export function getAddresses(backend: Backend) {
  const { authHost, firestoreHost } = backend.emulators;
  return { hostUrl: backend.url, authHost, firestoreHost };
}

export function createEmail(name = 'owner') {
  return `${name}.${randomUUID().slice(0, 6)}@boothline.test`;
}

export async function setServerClockOffset(backend: Backend, offsetMs: number) {
  await fetch(`${backend.url}/dev/clock`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ offsetMs }),
  });
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  backend: [
    async ({}, use) => {
      const backend = await startBackend();
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  previewUrl: [
    async ({}, use) => {
      const server = await startPreviewServer();
      await use(server.url);
      server.stop();
    },
    { scope: 'worker' },
  ],

  email: async ({}, use) => use(createEmail()),

  owner: async ({ backend, email }, use) => {
    const owner = await signInOperator(getAddresses(backend), email);
    await use(owner);
    await owner.close();
  },

  app: async ({ page, backend, previewUrl }, use) => {
    await page.addInitScript((addresses) => {
      globalThis.testBackendAddresses = addresses;
    }, getAddresses(backend));
    await use(new AppDriver(page, backend, previewUrl));
    await setServerClockOffset(backend, 0);
  },
});

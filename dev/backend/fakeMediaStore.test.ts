import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import express from 'express';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { describeMediaStoreContract } from '../testing/mediaStoreContract';
import { FakeMediaStore } from './fakeMediaStore';
import { LOOPBACK_HOST } from './loopbackEnvironment';

/** Express refuses to send files from a path with a dot segment, unless it is below `root`. */
const DIRECTORY_NAME = '.media';
const KEY = 'organizations/first/lock/image.jpg';
const BYTES = Uint8Array.of(1, 2, 3);
const UPLOAD = { key: KEY, contentType: 'image/jpeg', byteCount: BYTES.length, ttlSec: 60 };

let parentDirectory: string;
let baseUrl: string;
let store: FakeMediaStore;
let server: Server;

function createStore() {
  const directory = path.join(parentDirectory, DIRECTORY_NAME);
  return new FakeMediaStore({ directory, getBaseUrl: () => baseUrl });
}

async function sendUpload() {
  const { url, headers } = await store.getUploadUrl(UPLOAD);
  return fetch(url, { method: 'PUT', headers, body: BYTES });
}

async function downloadObject() {
  return fetch(await store.getUrl(KEY, 60));
}

beforeEach(async () => {
  parentDirectory = await mkdtemp(path.join(tmpdir(), 'boothline-media-'));
  store = createStore();
  server = express().use('/media', store.router).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  baseUrl = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}/media`;
});

afterEach(async () => {
  server.close().closeAllConnections();
  await rm(parentDirectory, { recursive: true });
});

describeMediaStoreContract(() => store);

test('serves the objects that another instance stored in its directory', async () => {
  await createStore().put(KEY, BYTES, 'image/jpeg');
  expect(new Uint8Array(await (await downloadObject()).arrayBuffer())).toEqual(BYTES);
});

test('reads the base URL for each signature', async () => {
  baseUrl = 'http://localhost:1/other';
  expect(await store.getUrl(KEY, 60)).toContain(`${baseUrl}/${KEY}?`);
});

test.each(['../outside', 'inside/../../outside', '..'])(
  'writes the key %s inside its directory',
  async (key) => {
    await store.put(key, BYTES, 'image/jpeg');
    expect(await readdir(parentDirectory)).toEqual([DIRECTORY_NAME]);
  },
);

test('answers an upload with 503 and stores nothing while isUploadFailing is set', async () => {
  store.isUploadFailing = true;
  expect((await sendUpload()).status).toBe(503);
  expect((await downloadObject()).status).toBe(404);
});

test('allows the preflight request of an upload from another origin', async () => {
  const { headers } = await fetch((await store.getUploadUrl(UPLOAD)).url, {
    method: 'OPTIONS',
    headers: {
      Origin: 'http://localhost:8081',
      'Access-Control-Request-Method': 'PUT',
      'Access-Control-Request-Headers': 'content-type',
    },
  });
  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': expect.stringContaining('PUT'),
    'access-control-allow-headers': 'content-type',
  });
});

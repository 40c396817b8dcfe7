import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { describe, expect, onTestFinished, test } from 'vitest';

import type { MediaStore } from './mediaStore';
import { createS3MediaStore, type S3MediaStoreOptions } from './s3MediaStore';

const KEY = 'lock/image.jpg';

function createStore(options: Partial<S3MediaStoreOptions> = {}) {
  return createS3MediaStore({
    endpoint: 'https://s3.example.com',
    region: 'us-east-1',
    bucket: 'media',
    accessKeyId: 'access-key',
    secretAccessKey: 'secret-key',
    ...options,
  });
}

async function startServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

test.each(['http://s3.example.com', 'http://localhost.example.com', 'ftp://localhost'])(
  'refuses the endpoint %s',
  (endpoint) => {
    expect(() => createStore({ endpoint })).toThrow(/endpoint must use https/);
  },
);

test.each([
  [{}, 'https://s3.example.com/media'],
  [{ forcePathStyle: false }, 'https://media.s3.example.com'],
  [{ endpoint: 'http://localhost:8333' }, 'http://localhost:8333/media'],
])('with %j, addresses the bucket at %s', async (options, expectedBucketUrl) => {
  const { origin, pathname } = new URL(await createStore(options).getUrl(KEY, 60));
  expect(origin + pathname).toBe(`${expectedBucketUrl}/${KEY}`);
});

test('signs the content type and size of an upload, and no checksum', async () => {
  const upload = { key: KEY, contentType: 'image/jpeg', byteCount: 3, ttlSec: 60 };
  const { searchParams, search } = new URL((await createStore().getUploadUrl(upload)).url);
  expect(searchParams.get('X-Amz-SignedHeaders')).toBe('content-length;content-type;host');
  expect(search).not.toMatch(/checksum/i);
});

describe.each([
  ['put', (store: MediaStore) => store.put(KEY, Uint8Array.of(1), 'image/jpeg')],
  ['delete', (store: MediaStore) => store.delete(KEY)],
])('%s', (_method, sendRequest) => {
  test('rejects after timeoutMs without a response', async () => {
    const store = createStore({ endpoint: await startServer(() => {}), timeoutMs: 100 });
    await expect(sendRequest(store)).rejects.toMatchObject({ name: 'AbortError' });
  });

  test('rejects when the server refuses the request', async () => {
    const endpoint = await startServer((_request, response) => {
      response.writeHead(403).end('<Error><Code>AccessDenied</Code></Error>');
    });
    await expect(sendRequest(createStore({ endpoint }))).rejects.toMatchObject({
      name: 'AccessDenied',
    });
  });
});

test('the timeout of put grows with the size of the object', async () => {
  const endpoint = await startServer((request, response) => {
    request.resume().on('end', () => setTimeout(() => response.end(), 20));
  });
  const store = createStore({ endpoint, timeoutMs: 1 });
  await expect(store.put(KEY, new Uint8Array(10_000_000), 'image/jpeg')).resolves.toBeUndefined();
});

import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { expect, onTestFinished, test } from 'vitest';

import { createTemporaryDirectory } from '../testing/temporaryFiles';
import { createTestSignal } from '../testing/testSignal';
import { putFilePart } from './putFilePart';

async function putTo(listener: RequestListener, stallTimeoutMs?: number) {
  const filePath = path.join(await createTemporaryDirectory(), 'clip');
  await writeFile(filePath, '0123456789');
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}/part?signature=secret`;
  const part = { url, headers: { 'x-part': '2' }, offset: 2, byteCount: 5 };
  return putFilePart(filePath, part, createTestSignal(), stallTimeoutMs);
}

test('sends the range with its length and headers', async () => {
  let received;
  await putTo(async (request, response) => {
    received = { headers: request.headers, body: await text(request) };
    response.end();
  });
  expect(received).toMatchObject({
    headers: { 'content-length': '5', 'x-part': '2' },
    body: '23456',
  });
});

test('times out a stalled connection', async () => {
  await expect(putTo(() => {}, 50)).rejects.toThrow('stalled for 50 ms');
});

test('rejects a refusal, and keeps the signature out of its error', async () => {
  await expect(putTo((_request, response) => response.writeHead(403).end())).rejects.toThrow(
    /\/part returned 403$/,
  );
});

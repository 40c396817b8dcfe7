import { IMAGE_MAX_BYTES } from '@boothline/domain';
import axios from 'axios';
import type { RequestHandler } from 'express';
import { expect, onTestFinished, test, vi } from 'vitest';

import { startLocalServer } from '../setup/localServer';
import { createTestSignal } from '../testing/testSignal';
import { createHttpServerClient } from './serverClient';

const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

function createClient(serverUrl: string) {
  return createHttpServerClient({
    serverUrl,
    agentToken: 'secretToken',
    signal: createTestSignal(),
  });
}

async function downloadFrom(handler: RequestHandler) {
  const { url, server } = await startLocalServer(handler, 0);
  onTestFinished(() => server.close().closeAllConnections());
  return createClient(url).downloadImage(`${url}image.jpg?signature=secretSignature`);
}

test('downloads a JPEG without sending the token', async () => {
  const handler = vi.fn((_request, response) => response.send(JPEG));
  expect(await downloadFrom(handler)).toEqual(JPEG);
  expect(handler.mock.calls[0][0].rawHeaders.join()).not.toContain('secretToken');
});

test.each([
  ['a web page', '<html>Sign in to the Wi-Fi</html>', /no JPEG/],
  ['an oversized file', Buffer.concat([JPEG, Buffer.alloc(IMAGE_MAX_BYTES)]), /maxContentLength/],
])('refuses %s', async (_name, body, expected) => {
  await expect(downloadFrom((_request, response) => response.send(body))).rejects.toThrow(expected);
});

test('follows no redirect, and keeps the signature out of its error', async () => {
  const download = downloadFrom((_request, response) => response.redirect('/other.jpg'));
  await expect(download).rejects.toThrow(/image\.jpg failed: .*302/);
});

test('requests nothing from a public plain-HTTP address', async () => {
  const get = vi.spyOn(axios, 'get').mockResolvedValue({ data: JPEG });
  onTestFinished(() => get.mockRestore());
  const download = createClient('https://example.com').downloadImage('http://example.com/a.jpg');
  await expect(download).rejects.toThrow('HTTPS');
  expect(get).not.toHaveBeenCalled();
});

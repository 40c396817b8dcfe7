import axios from 'axios';
import { expect, onTestFinished, test } from 'vitest';

import { startLocalServer } from './localServer';

async function startServer() {
  const { url, server } = await startLocalServer((_request, response) => void response.end(), 0);
  onTestFinished(() => server.close().closeAllConnections());
  const sendRequest = (method: string, headers = {}) =>
    axios({ url, method, headers, proxy: false, validateStatus: null });
  return { server, origin: new URL(url).origin, sendRequest };
}

test('listens on loopback only', async () => {
  const { server } = await startServer();
  expect(server.address()).toMatchObject({ address: '127.0.0.1' });
});

test('accepts a POST from its own page', async () => {
  const { origin, sendRequest } = await startServer();
  expect((await sendRequest('POST', { Origin: origin })).status).toBe(200);
});

test.each([
  ['GET', { Host: 'example.com' }],
  ['GET', { Origin: 'https://example.com' }],
  ['POST', { Host: 'example.com', Origin: 'http://example.com' }],
  ['POST', { Origin: 'http://127.0.0.1:1' }],
  ['POST', { Origin: 'null' }],
  ['POST', {}],
])('refuses %s with %j', async (method, headers) => {
  const { sendRequest } = await startServer();
  expect((await sendRequest(method, headers)).status).toBe(403);
});

test('forbids framing and foreign content', async () => {
  const { headers } = await (await startServer()).sendRequest('GET');
  expect(headers['content-security-policy']).toMatch(/default-src 'self';.*frame-ancestors 'none'/);
});

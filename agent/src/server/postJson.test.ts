import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';

import { postJson } from './postJson';

const INVALID_TOKEN_BODY = JSON.stringify({ error: { code: 'invalidToken', message: 'revoked' } });

async function postTo(listener: RequestListener, timeoutMs = 5000) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return postJson({
    url: `http://127.0.0.1:${server.address().port}/v1/poll`,
    agentToken: 'secretToken',
    body: {},
    responseSchema: z.object({ authorization: z.string() }),
    timeoutMs,
    signal: new AbortController().signal,
  });
}

test('sends the token and returns the parsed response', async () => {
  const response = await postTo((request, response) =>
    response.end(JSON.stringify(request.headers)),
  );
  expect(response).toEqual({ authorization: 'Bearer secretToken' });
});

test.each([
  [401, INVALID_TOKEN_BODY, 'invalidToken'],
  [500, INVALID_TOKEN_BODY, 'unexpectedResponse'],
  [401, '<html>Sign in to the Wi-Fi</html>', 'unexpectedResponse'],
  [401, '{"error":{"code":"login","message":"Sign in"}}', 'unexpectedResponse'],
  [200, '<html>Welcome</html>', 'unexpectedResponse'],
])('rejects status %i with body %s as %s', async (status, body, code) => {
  const result = postTo((_request, response) => response.writeHead(status).end(body));
  await expect(result).rejects.toMatchObject({ code });
});

test('does not follow a redirect', async () => {
  const listener = vi.fn((_request, response) => response.writeHead(307, { Location: '/a' }).end());
  await expect(postTo(listener)).rejects.toMatchObject({ code: 'unexpectedResponse' });
  expect(listener).toHaveBeenCalledOnce();
});

test('times out when the server never answers', async () => {
  await expect(postTo(() => {}, 20)).rejects.toMatchObject({ code: 'unreachable' });
});

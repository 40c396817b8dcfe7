import { expect, test, vi } from 'vitest';

import { MOCK_ACCESS_TOKEN, startMockExpoServer } from '../../../dev/testing/mockExpoServer';
import { createExpoPushClient, MAX_PUSH_ATTEMPTS } from './expoPushClient';

// The SDK's default address, read at import. A request that ignores `url` stays on loopback.
vi.hoisted(() => vi.stubEnv('EXPO_BASE_URL', 'http://127.0.0.1:2'));

const MESSAGE = { to: 'ExpoPushToken[a]', title: 'Title' };

async function startClient(failures = [], options = {}) {
  const mock = await startMockExpoServer();
  mock.failures.push(...failures);
  const client = createExpoPushClient({
    url: mock.url,
    accessToken: MOCK_ACCESS_TOKEN,
    retryDelayMs: 1,
    ...options,
  });
  return { mock, client };
}

test('sends to the configured address, also a body that the SDK compresses', async () => {
  const { mock, client } = await startClient();
  const messages = [MESSAGE, { ...MESSAGE, body: 'x'.repeat(2000) }];

  expect(await client.sendMessages(messages)).toMatchObject([{ status: 'ok' }, { status: 'ok' }]);
  expect(mock.messages).toEqual(messages);
});

test.each([429, 503, 'reset'])('succeeds on the last attempt after %s', async (failure) => {
  const { mock, client } = await startClient([failure, failure]);

  await client.sendMessages([MESSAGE]);

  expect(mock.messages).toEqual([MESSAGE]);
});

test.each([429, 500, 'reset'])('makes 3 attempts in all when each ends in %s', async (failure) => {
  const { mock, client } = await startClient(Array(10).fill(failure));

  await expect(client.sendMessages([MESSAGE])).rejects.toThrow();

  expect(mock.requestCount).toBe(MAX_PUSH_ATTEMPTS);
});

test('abandons an attempt that gets no response', async () => {
  const { mock, client } = await startClient(['hang'], { timeoutMs: 200 });

  await client.sendMessages([MESSAGE]);

  expect(mock.requestCount).toBe(2);
});

test.each([
  ['a malformed request', [400], {}],
  ['a wrong access token', [], { accessToken: 'wrong' }],
  ['errors in a 200 response', [200], {}],
])('does not retry after %s', async (_name, failures, options) => {
  const { mock, client } = await startClient(failures, options);

  await expect(client.sendMessages([MESSAGE])).rejects.toThrow();

  expect(mock.requestCount).toBe(1);
});

test('reads more receipts than one request may name', async () => {
  const { mock, client } = await startClient();
  mock.receipts.set(MESSAGE.to, { status: 'ok' });
  const batches = await Promise.all(
    Array.from({ length: 4 }, () => client.sendMessages(Array(100).fill(MESSAGE))),
  );
  const ticketIds = batches.flat().map(({ id }) => id);

  expect(Object.keys(await client.getReceipts(ticketIds))).toEqual(ticketIds);
});

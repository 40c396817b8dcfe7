import { randomUUID } from 'node:crypto';

import { ALERT_CHANNEL_ID } from '@boothline/domain';
import { expect, vi } from 'vitest';

import {
  createPushFailure,
  MOCK_ACCESS_TOKEN,
  startMockExpoServer,
} from '../../../dev/testing/mockExpoServer';
import { createTestPushToken, test } from '../../../dev/testing/serverTest';
import { createExpoPushClient } from './expoPushClient';
import { createExpoPushService, RECEIPT_DELAY_MS } from './expoPushService';

// The SDK's default address, read at import. A request that ignores `url` stays on loopback.
vi.hoisted(() => vi.stubEnv('EXPO_BASE_URL', 'http://127.0.0.1:2'));

const DATA = { boothId: 'booth', alertIds: ['alert'] };

/** Starts the service with a user who has two phones. */
async function startService({ firestore, push }, clock) {
  await firestore.recursiveDelete(firestore.collection('pushTickets'));
  const mock = await startMockExpoServer();
  const client = createExpoPushClient({ url: mock.url, accessToken: MOCK_ACCESS_TOKEN });
  const service = createExpoPushService({ firestore, clock }, client);
  const userId = randomUUID();
  const tokens = [createTestPushToken(), createTestPushToken()];
  for (const token of tokens) await service.register(userId, token, 'android');
  return {
    mock,
    service,
    userId,
    tokens,
    sendPush: () => service.send(userId, 'Title', 'Body', DATA),
    listTokens: () => push.listTokens(userId),
    checkReceiptsAfter(durationMs) {
      clock.advance(durationMs);
      return service.checkReceipts();
    },
  };
}

test("sends an urgent message to each of the user's phones", async ({ clock, host }) => {
  const { mock, tokens, sendPush } = await startService(host, clock);

  await sendPush();

  const content = {
    title: 'Title',
    body: 'Body',
    data: DATA,
    priority: 'high',
    sound: 'default',
    channelId: ALERT_CHANNEL_ID,
  };
  expect(new Set(mock.messages)).toEqual(new Set(tokens.map((to) => ({ to, ...content }))));
});

test('makes no request without a token or a ticket', async ({ clock, host }) => {
  const { mock, service } = await startService(host, clock);

  await service.send(randomUUID(), 'Title', 'Body', DATA);
  await service.checkReceipts();

  expect(mock.requestCount).toBe(0);
});

test('drops only the token whose ticket reports it dead', async ({ clock, host }) => {
  const { mock, tokens, sendPush, listTokens } = await startService(host, clock);
  mock.ticketFailures.set(tokens[0], createPushFailure('DeviceNotRegistered'));
  mock.ticketFailures.set(tokens[1], createPushFailure('MessageRateExceeded'));

  await sendPush();

  expect(await listTokens()).toEqual([tokens[1]]);
});

test('drops a token whose receipt reports it dead, after the delay', async ({ clock, host }) => {
  const { mock, tokens, sendPush, listTokens, checkReceiptsAfter } = await startService(
    host,
    clock,
  );
  mock.receipts.set(tokens[0], createPushFailure('DeviceNotRegistered'));
  await sendPush();

  await checkReceiptsAfter(RECEIPT_DELAY_MS - 1);
  expect(await listTokens()).toHaveLength(2);

  await checkReceiptsAfter(1);
  expect(await listTokens()).toEqual([tokens[1]]);
});

test('keeps only the tickets whose receipt is not ready', async ({ clock, host }) => {
  const { mock, tokens, sendPush, checkReceiptsAfter } = await startService(host, clock);
  mock.receipts.set(tokens[0], { status: 'ok' });
  await sendPush();

  await checkReceiptsAfter(RECEIPT_DELAY_MS);

  const { docs } = await host.firestore.collection('pushTickets').get();
  expect(docs.map((ticket) => ticket.get('token'))).toEqual([tokens[1]]);
});

test('keeps a token that was registered again after the failed push', async ({ clock, host }) => {
  const { mock, service, userId, tokens, sendPush, listTokens, checkReceiptsAfter } =
    await startService(host, clock);
  mock.receipts.set(tokens[0], createPushFailure('DeviceNotRegistered'));
  await sendPush();
  clock.advance(1);
  await service.register(userId, tokens[0], 'android');

  await checkReceiptsAfter(RECEIPT_DELAY_MS);

  expect(await listTokens()).toHaveLength(2);
});

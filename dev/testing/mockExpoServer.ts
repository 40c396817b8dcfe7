import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import express from 'express';
import { onTestFinished } from 'vitest';

import { LOOPBACK_HOST } from '../backend/loopbackEnvironment';

export const MOCK_ACCESS_TOKEN = 'mock-access-token';

export function createPushFailure(error: string) {
  return { status: 'error', message: `The push failed with ${error}`, details: { error } };
}

/**
 * Serves Expo's push API on loopback until the test ends, as documented at
 * https://docs.expo.dev/push-notifications/sending-notifications/.
 */
export async function startMockExpoServer() {
  const mock = {
    requestCount: 0,
    /** Each request takes the first: an HTTP status, a closed connection or no response. */
    failures: [] as (number | 'reset' | 'hang')[],
    messages: [],
    /** By push token. Any other token succeeds. */
    ticketFailures: new Map(),
    /** By push token. Any other token has no receipt yet. */
    receipts: new Map(),
  };
  const tokensByTicketId = new Map();

  const app = express().use(express.json(), (request, response, next) => {
    mock.requestCount++;
    const isAuthorized = request.headers.authorization === `Bearer ${MOCK_ACCESS_TOKEN}`;
    const failure = isAuthorized ? mock.failures.shift() : 401;
    if (failure === undefined) next();
    else if (failure === 'reset') request.socket.destroy();
    else if (failure !== 'hang')
      response.status(failure).json({ errors: [{ code: 'MOCK_ERROR', message: 'Refused' }] });
  });

  app.post('/--/api/v2/push/send', ({ body: messages }, response) => {
    mock.messages.push(...messages);
    const tickets = messages.map(({ to }) => {
      const id = randomUUID();
      tokensByTicketId.set(id, to);
      return mock.ticketFailures.get(to) ?? { status: 'ok', id };
    });
    response.json({ data: tickets });
  });

  app.post('/--/api/v2/push/getReceipts', ({ body: { ids } }, response) => {
    const entries = ids.map((id) => [id, mock.receipts.get(tokensByTicketId.get(id))]);
    response.json({ data: Object.fromEntries(entries) });
  });

  const server = app.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return Object.assign(mock, { url: `http://${LOOPBACK_HOST}:${server.address().port}` });
}

import { HEARTBEAT_INTERVAL_MS, HOUR_MS } from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import {
  advanceTime,
  createPairedBooth,
  createTestBooth,
  PAIRING_INPUT,
} from './testing/testBooth';

test('resumes its pairing after a restart', async () => {
  const booth = await createPairedBooth();
  await booth.restartAgent();
  expect(booth.agent.getStatus()).toEqual({
    connection: 'connected',
    pairing: { serverUrl: 'https://example.com', boothId: 'booth1', name: 'Mirror 1' },
    state: 'idle',
  });
});

test('repeats the idempotency key of an unanswered pairing, even after a restart', async () => {
  const booth = await createTestBooth();
  booth.server.failures.pair = 'unreachable';
  await expect(booth.agent.pair(PAIRING_INPUT)).rejects.toMatchObject({ code: 'unreachable' });
  booth.server.failures = {};
  await booth.restartAgent();
  await booth.agent.pair({ ...PAIRING_INPUT, code: 'k7m-4qx' });
  const [first, second] = booth.server.pairRequests;
  expect(second.idempotencyKey).toBe(first.idempotencyKey);
});

test('uses a new idempotency key once a pairing has succeeded', async () => {
  const { agent, server } = await createPairedBooth();
  await agent.pair(PAIRING_INPUT);
  expect(server.pairRequests[1].idempotencyKey).not.toBe(server.pairRequests[0].idempotencyKey);
});

test('keeps its pairing when a new code is refused', async () => {
  const { agent, server } = await createPairedBooth();
  server.failures.pair = 'pairingCodeExpired';
  await expect(agent.pair(PAIRING_INPUT)).rejects.toMatchObject({ code: 'pairingCodeExpired' });
  expect(agent.getStatus().connection).toBe('connected');
});

test('sends no code to a public plain-HTTP server', async () => {
  const { agent, server } = await createTestBooth();
  await expect(agent.pair({ ...PAIRING_INPUT, serverUrl: 'http://example.com' })).rejects.toThrow();
  expect(server.pairRequests).toEqual([]);
});

test('returns to pairing and sends nothing more once its token is revoked', async () => {
  const booth = await createPairedBooth();
  booth.server.failures.sendHeartbeat = 'invalidToken';
  await advanceTime(HEARTBEAT_INTERVAL_MS);
  await booth.restartAgent();
  await advanceTime(HOUR_MS);
  expect(booth.agent.getStatus().connection).toBe('revoked');
  expect(booth.server.heartbeats).toHaveLength(2);
});

test('keeps its pairing behind a captive portal', async () => {
  const { agent, server } = await createPairedBooth();
  server.failures = { sendHeartbeat: 'unexpectedResponse', poll: 'unexpectedResponse' };
  await advanceTime(HOUR_MS);
  expect(agent.getStatus().connection).toBe('reconnecting');
  server.failures = {};
  await advanceTime(HEARTBEAT_INTERVAL_MS);
  expect(agent.getStatus().connection).toBe('connected');
});

test('reports a corrupt pairing file without a backup as its state', async () => {
  const booth = await createPairedBooth();
  booth.storage.files.delete('pairing.json.backup');
  await booth.restartAgent(() => booth.storage.files.set('pairing.json', '{"formatV'));
  expect(booth.agent.getStatus()).toMatchObject({ connection: 'stateCorrupt', pairing: null });
});

test('connects with a full disk', async () => {
  const booth = await createPairedBooth();
  booth.storage.isFull = true;
  await booth.restartAgent();
  expect(booth.agent.getStatus().connection).toBe('connected');
});

test('leaves no timer after stop', async () => {
  const { agent } = await createPairedBooth();
  await agent.stop();
  await advanceTime();
  expect(vi.getTimerCount()).toBe(0);
});

import { randomUUID } from 'node:crypto';

import {
  getCollectionPath,
  MAX_BOOTHS_PER_ORGANIZATION,
  PAIRING_CODE_TTL_MS,
} from '@boothline/domain';
import { describe, expect, onTestFinished } from 'vitest';

import { createCallerAddress } from '../../../dev/backend/signInClient';
import { matchCallableError, test } from '../../../dev/testing/serverTest';
import { matchRefusal, pairTestAgent, postPairRequest } from '../../../dev/testing/testAgent';
import { RATE_LIMITS } from '../security/rateLimits';

const getBoothCollection = (host, owner) =>
  host.firestore.collection(getCollectionPath(owner.orgId, 'booths'));
const getBooths = async (host, owner) =>
  (await getBoothCollection(host, owner).get()).docs.map((booth) => booth.data());

describe('pairing a new booth', () => {
  test('creates an idle, online booth with the pairingId', async ({ clock, host, owner }) => {
    const { code, expiresAt, pairingId } = await owner.call('createPairingCode', {});
    expect(Date.parse(expiresAt)).toBe(clock.now() + PAIRING_CODE_TTL_MS);
    clock.advance(PAIRING_CODE_TTL_MS - 1);

    await postPairRequest(host, { code: `${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase() });

    expect(await getBooths(host, owner)).toMatchObject([
      { orgId: owner.orgId, name: 'Lobby', state: 'idle', online: true, pairingId },
    ]);
  });

  test('stores only a hash of the token', async ({ agent, host, owner }) => {
    const secrets = host.firestore.doc(
      `organizations/${owner.orgId}/boothSecrets/${agent.boothId}`,
    );

    expect((await secrets.get()).data()).toEqual({
      tokenHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    });
  });

  test('refuses an expired code', async ({ clock, host, owner }) => {
    const { code } = await owner.call('createPairingCode', {});
    clock.advance(PAIRING_CODE_TTL_MS);

    const response = await postPairRequest(host, { code });

    expect(response).toMatchObject(matchRefusal(400, 'pairingCodeExpired'));
    expect(await getBooths(host, owner)).toEqual([]);
  });

  test('a malformed request does not use the code up', async ({ host, owner }) => {
    const { code } = await owner.call('createPairingCode', {});

    const response = await postPairRequest(host, { code, name: ' ' });

    expect(response).toMatchObject(matchRefusal(400, 'invalidRequest'));
    expect((await postPairRequest(host, { code })).status).toBe(200);
  });

  test('a code works once, even concurrently', async ({ host, owner }) => {
    const { code } = await owner.call('createPairingCode', {});

    const responses = await Promise.all([1, 2, 3, 4].map(() => postPairRequest(host, { code })));

    expect(responses.filter(({ status }) => status !== 200)).toMatchObject(
      Array(3).fill(matchRefusal(400, 'pairingCodeUsed')),
    );
    expect(await getBooths(host, owner)).toHaveLength(1);
  });

  test('a repeated idempotencyKey yields the same booth and token', async ({ host, owner }) => {
    const { code } = await owner.call('createPairingCode', {});
    const request = { code, idempotencyKey: randomUUID() };

    const [first, second] = await Promise.all([1, 2].map(() => postPairRequest(host, request)));

    expect(first.status).toBe(200);
    expect(second.body).toEqual(first.body);
    expect(await getBooths(host, owner)).toHaveLength(1);
  });

  test('limits failures per caller, and does not count successes', async ({ host, owner }) => {
    const caller = createCallerAddress();
    const pairValidCode = async () =>
      postPairRequest(host, await owner.call('createPairingCode', {}), caller);
    const pairUnknownCode = () => postPairRequest(host, { code: '222222' }, caller);
    for (let index = 1; index < RATE_LIMITS.pairingFailuresPerCaller.maxCount; index++) {
      expect(await pairUnknownCode()).toMatchObject(matchRefusal(404, 'pairingCodeNotFound'));
    }
    expect([await pairValidCode(), await pairValidCode()]).toMatchObject(
      Array(2).fill({ status: 200 }),
    );
    await pairUnknownCode();

    const response = await pairValidCode();

    expect(response).toMatchObject(matchRefusal(429, 'rateLimited'));
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  test('refuses a booth beyond the limit, but pairs one again', async ({ agent, host, owner }) => {
    const { code } = await owner.call('createPairingCode', {});
    const booths = getBoothCollection(host, owner);
    onTestFinished(() => host.firestore.recursiveDelete(booths));
    const batch = host.firestore.batch();
    for (let index = 1; index < MAX_BOOTHS_PER_ORGANIZATION; index++) batch.set(booths.doc(), {});
    await batch.commit();

    expect(await postPairRequest(host, { code })).toMatchObject(
      matchRefusal(403, 'boothLimitReached'),
    );
    await expect(owner.call('createPairingCode', {})).rejects.toMatchObject(
      matchCallableError('boothLimitReached'),
    );
    await pairTestAgent(host, owner, { boothId: agent.boothId });
  });
});

describe('pairing a booth again', () => {
  test('keeps its name, settings and history', async ({ agent, host, owner }) => {
    const commandId = await agent.receiveCommand('start');
    await agent.sendResult(commandId);
    await agent.boothRef.update({ counterBaseline: 40 });
    const { code, pairingId } = await owner.call('createPairingCode', { boothId: agent.boothId });

    const { body } = await postPairRequest(host, { code, name: 'New PC', os: 'Windows 10' });

    expect(body.boothId).toBe(agent.boothId);
    expect(await getBooths(host, owner)).toMatchObject([
      { name: 'Lobby', counterBaseline: 40, os: 'Windows 10', state: 'idle', pairingId },
    ]);
    expect(await agent.getCommand(commandId)).toMatchObject({ status: 'done' });
  });

  test('revokes the old token on every route', async ({ agent, host, owner }) => {
    const commandId = await agent.receiveCommand('start');

    await pairTestAgent(host, owner, { boothId: agent.boothId });

    expect([
      await agent.sendHeartbeat(),
      await agent.poll(),
      await agent.sendResult(commandId),
    ]).toMatchObject(Array(3).fill(matchRefusal(401, 'invalidToken')));
  });

  test('resets the sequence', async ({ agent, host, owner }) => {
    await agent.sendHeartbeat({ sequence: 500 });
    const nextAgent = await pairTestAgent(host, owner, { boothId: agent.boothId });

    await nextAgent.sendHeartbeat({ state: 'running', sequence: 0 });

    expect(await agent.getBooth()).toMatchObject({ state: 'running' });
  });

  test('ends unfinished commands', async ({ agent, host, owner }) => {
    const ackedId = await agent.receiveCommand('restart');
    const pendingId = await owner.sendCommand(agent.boothId, 'shutdown');

    const nextAgent = await pairTestAgent(host, owner, { boothId: agent.boothId });

    expect((await nextAgent.poll()).body.commands).toEqual([]);
    expect(await agent.getCommand(ackedId)).toMatchObject({ status: 'failed' });
    expect(await agent.getCommand(pendingId)).toMatchObject({ status: 'failed' });
    expect(await agent.getBooth()).toMatchObject({ restartDeadline: null });
  });

  test('an earlier idempotencyKey does not win the booth back', async ({ host, owner }) => {
    const { code } = await owner.call('createPairingCode', {});
    const request = { code, idempotencyKey: randomUUID() };
    const { body } = await postPairRequest(host, request);
    await pairTestAgent(host, owner, { boothId: body.boothId });

    expect(await postPairRequest(host, request)).toMatchObject(
      matchRefusal(400, 'pairingCodeUsed'),
    );
  });

  test('does not restore a deleted booth', async ({ agent: { boothId }, host, owner }) => {
    const { code } = await owner.call('createPairingCode', { boothId });
    await owner.call('deleteBooth', { boothId });

    const response = await postPairRequest(host, { code });

    expect(response).toMatchObject(matchRefusal(404, 'pairingCodeNotFound'));
    expect(await getBooths(host, owner)).toEqual([]);
  });
});

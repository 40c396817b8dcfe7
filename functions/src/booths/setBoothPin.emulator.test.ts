import { scryptSync } from 'node:crypto';

import { PIN_HASH_BYTES } from '@boothline/domain';
import { expect } from 'vitest';

import { matchCallableError, signInStaff, test } from '../../../dev/testing/serverTest';
import { pairTestAgent } from '../../../dev/testing/testAgent';

const setPin = (operator, { boothId }, kind, pin) =>
  operator.call('setBoothPin', { boothId, kind, pin });

test.for([
  ['shutdown', 'pinEnabled'],
  ['staff', 'staffPinEnabled'],
])('the %s PIN reaches the booth as a scrypt hash', async ([kind, flag], { agent, owner }) => {
  await setPin(owner, agent, kind, '0123');

  const { salt, hash } = (await agent.getConfig())[`${kind}PinHash`];
  const expectedHash = scryptSync('0123', Buffer.from(salt, 'base64'), PIN_HASH_BYTES, {
    N: 16384,
    r: 8,
    p: 1,
  });
  expect(hash).toBe(expectedHash.toString('base64'));
  expect(await agent.getBooth()).toMatchObject({ [flag]: true });
  expect(JSON.stringify(await agent.getBooth())).not.toContain(hash);
  expect(await agent.listRefreshes()).toHaveLength(1);
});

test('null turns one PIN off', async ({ agent, owner }) => {
  await setPin(owner, agent, 'shutdown', '1234');
  await setPin(owner, agent, 'staff', '5678');

  await setPin(owner, agent, 'shutdown', null);

  expect(await agent.getConfig()).toMatchObject({
    shutdownPinHash: null,
    staffPinHash: { hash: expect.any(String) },
  });
  expect(await agent.getBooth()).toMatchObject({ pinEnabled: false, staffPinEnabled: true });
});

test('a PIN survives pairing again', async ({ agent, host, owner }) => {
  await setPin(owner, agent, 'shutdown', '1234');
  const { shutdownPinHash } = await agent.getConfig();

  const newAgent = await pairTestAgent(host, owner, { boothId: agent.boothId });

  expect(await newAgent.getConfig()).toMatchObject({ shutdownPinHash });
});

test("refuses the other PIN's digits", async ({ agent, owner }) => {
  await setPin(owner, agent, 'shutdown', '1234');

  await expect(setPin(owner, agent, 'staff', '1234')).rejects.toMatchObject(
    matchCallableError('pinInUse'),
  );
});

test("refuses another organization's booth", async ({ agent, host }) => {
  await expect(setPin(await host.signIn(), agent, 'staff', '1234')).rejects.toMatchObject(
    matchCallableError('boothNotFound'),
  );
});

test('refuses staff', async ({ agent, host, owner }) => {
  await expect(
    setPin(await signInStaff(host, owner), agent, 'staff', '1234'),
  ).rejects.toMatchObject(matchCallableError('ownerOnly'));
});

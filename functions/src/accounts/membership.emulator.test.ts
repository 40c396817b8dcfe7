import { getCollectionPath } from '@boothline/domain';
import { describe, expect } from 'vitest';

import { callSignedOut } from '../../../dev/backend/signInClient';
import { matchCallableError, signInStaff, test } from '../../../dev/testing/serverTest';

describe.each(['createPairingCode', 'deleteBooth'] as const)('%s', (name) => {
  test('refuses a signed-out caller', async ({ agent: { boothId }, host }) => {
    await expect(callSignedOut(host.url, name, { boothId })).rejects.toMatchObject(
      matchCallableError('unauthenticated'),
    );
  });

  test.for([
    { status: 'active', expectedCode: 'ownerOnly' },
    { status: 'invited', expectedCode: 'notMember' },
  ] as const)('refuses $status staff', async ({ status, expectedCode }, { agent, host, owner }) => {
    const staff = await signInStaff(host, owner, status);

    await expect(staff.call(name, { boothId: agent.boothId })).rejects.toMatchObject(
      matchCallableError(expectedCode),
    );
  });

  test('refuses a removed member at once', async ({ agent: { boothId }, host, owner }) => {
    await host.firestore
      .doc(`${getCollectionPath(owner.orgId, 'members')}/${owner.userId}`)
      .delete();

    await expect(owner.call(name, { boothId })).rejects.toMatchObject(
      matchCallableError('notMember'),
    );
  });

  test("does not find another organization's booth", async ({ agent, host }) => {
    const otherOwner = await host.signIn();

    await expect(otherOwner.call(name, { boothId: agent.boothId })).rejects.toMatchObject(
      matchCallableError('boothNotFound'),
    );
    expect((await agent.sendHeartbeat()).status).toBe(200);
  });

  test('refuses a boothId that is a path', async ({ owner }) => {
    await expect(owner.call(name, { boothId: 'a/commands/b' })).rejects.toMatchObject(
      matchCallableError('invalidRequest'),
    );
  });
});

import { getOrganizationPath } from '@boothline/domain';
import { expect } from 'vitest';

import { test } from '../../../dev/testing/serverTest';
import { matchRefusal, pairTestAgent } from '../../../dev/testing/testAgent';

test('removes every document of the booth, and no other', async ({ agent, host, owner }) => {
  async function listDocumentPaths() {
    const collections = await host.firestore
      .doc(getOrganizationPath(owner.orgId))
      .listCollections();
    const documents = await Promise.all(collections.map((entry) => entry.listDocuments()));
    return documents.flat().map(({ path }) => path);
  }
  await agent.reportPrinter({ paperPct: 5 });
  await agent.receiveCommand('start');
  const expectedPaths = await listDocumentPaths();
  const otherAgent = await pairTestAgent(host, owner);
  await otherAgent.reportPrinter({ paperPct: 5 });
  await otherAgent.receiveCommand('start');
  await owner.sendMessage(otherAgent.boothId, { text: 'Hello' });
  await owner.call('setBoothPin', { boothId: otherAgent.boothId, kind: 'staff', pin: '1234' });

  await owner.call('deleteBooth', { boothId: otherAgent.boothId });

  expect(await listDocumentPaths()).toEqual(expectedPaths);
});

test('revokes the token', async ({ agent, owner }) => {
  await owner.call('deleteBooth', { boothId: agent.boothId });

  expect(await agent.sendHeartbeat()).toMatchObject(matchRefusal(401, 'invalidToken'));
  expect(await agent.getBooth()).toBeUndefined();
});

import { serverTimestamp } from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';

import {
  getAllowedRoles,
  MEMBERS,
  ORG,
  seedDocuments,
  startRulesEnvironment,
} from '../dev/testing/rulesEnvironment';

beforeAll(startRulesEnvironment);

test.for(['templates', 'templateDeliveries'])(
  'members read %s, and no client writes them',
  async (name) => {
    const path = `${ORG}/${name}/existing`;
    await seedDocuments({ [path]: { source: 'own' } });

    expect(await getAllowedRoles((client) => client.collection(`${ORG}/${name}`).get())).toEqual(
      MEMBERS,
    );
    for (const write of [
      (client) => client.collection(`${ORG}/${name}`).add({ source: 'shop' }),
      (client) => client.doc(path).update({ source: 'shop' }),
      (client) => client.doc(path).delete(),
    ]) {
      expect(await getAllowedRoles(write)).toEqual([]);
    }
  },
);

test('no client creates a sendTemplate command', async () => {
  const command = {
    boothId: 'booth',
    type: 'sendTemplate',
    payload: {},
    status: 'pending',
    expiresAt: null,
  };

  const roles = await getAllowedRoles((client, role) =>
    client
      .collection(`${ORG}/commands`)
      .add({ ...command, createdBy: role, createdAt: serverTimestamp() }),
  );

  expect(roles).toEqual([]);
});

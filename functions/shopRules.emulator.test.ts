import { beforeAll, expect, test } from 'vitest';

import {
  getAllowedRoles,
  MEMBERS,
  ORG,
  seedDocuments,
  startRulesEnvironment,
} from '../dev/testing/rulesEnvironment';

beforeAll(startRulesEnvironment);

test.for([
  ['shopItems', [...MEMBERS, 'invited', 'outsider']],
  [`${ORG}/purchases`, MEMBERS],
  ['shopLayouts', []],
  ['shopPreviews', []],
  ['storeTransactions', []],
])('%s is read by %j, and no client writes it', async ([collectionPath, expectedReaders]) => {
  const path = `${collectionPath}/existing`;
  await seedDocuments({ [path]: { shopItemId: 'first' } });

  expect(await getAllowedRoles((client) => client.doc(path).get())).toEqual(expectedReaders);
  expect(await getAllowedRoles((client) => client.collection(collectionPath).get())).toEqual(
    expectedReaders,
  );
  for (const write of [
    (client) => client.collection(collectionPath).add({ shopItemId: 'second' }),
    (client) => client.doc(path).update({ shopItemId: 'second' }),
    (client) => client.doc(path).delete(),
  ]) {
    expect(await getAllowedRoles(write)).toEqual([]);
  }
});

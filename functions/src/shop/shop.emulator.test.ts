import { randomUUID } from 'node:crypto';

import { getCollectionPath } from '@boothline/domain';
import { beforeAll, expect, test } from 'vitest';

import { FakeStore } from '../../../dev/backend/fakeStore';
import { matchCallableError, signInStaff } from '../../../dev/testing/serverTest';
import { startTestHost } from '../../../dev/testing/testHost';
import { createSaveRequest, getTemplate } from '../../../dev/testing/testTemplates';
import { createSlots } from '../../catalog/layers';
import { createDesignLayout, publishCatalog } from '../../catalog/publishCatalog';

const DESIGNS = ['first', 'second'].map((id, index) => ({
  id,
  name: `The ${id}`,
  description: '',
  category: 'wedding',
  slotLayoutId: 'strip3',
  accentColor: '#336699',
  background: { color: `#00000${index}` },
  createLayers: () => createSlots('strip3'),
}));

/** One host for the file, because a store's keys take a while to generate. */
let host;
beforeAll(async () => {
  host = await startTestHost({ runSchedules: false });
  await publishCatalog(host.firestore, DESIGNS, host.url);
  return () => host.stop();
});

function createTransaction({
  itemId = 'first',
  platform = 'ios',
  id = randomUUID(),
  fields = {},
  store = host.store,
} = {}) {
  return store.signTransaction(
    { platform, productId: `template.${itemId}`, transactionId: id },
    fields,
  );
}

function verifyPurchase(owner, transaction = createTransaction()) {
  return owner.call('verifyPurchase', { shopItemId: 'first', transaction });
}

async function listDocuments({ orgId }, name) {
  const { docs } = await host.firestore.collection(getCollectionPath(orgId, name)).get();
  return docs.map((snapshot) => snapshot.data());
}

async function countDocuments(owner) {
  const [purchases, templates] = await Promise.all(
    ['purchases', 'templates'].map((name) => listDocuments(owner, name)),
  );
  return { purchases: purchases.length, templates: templates.length };
}

test.for(['ios', 'android'])('a purchase on %s is recorded and unlocked', async (platform) => {
  const owner = await host.signIn();
  const id = randomUUID();

  const { templateId } = await verifyPurchase(owner, createTransaction({ platform, id }));

  expect(await listDocuments(owner, 'purchases')).toMatchObject([
    { orgId: owner.orgId, shopItemId: 'first', storeTransactionId: id, platform },
  ]);
  expect(await getTemplate(host, owner, templateId)).toMatchObject({
    name: 'The first',
    source: 'shop',
    shopItemId: 'first',
    layout: createDesignLayout(DESIGNS[0]),
  });
});

test('a replay adds nothing and keeps the owner’s edits', async () => {
  const owner = await host.signIn();
  const transaction = createTransaction();
  const { templateId } = await verifyPurchase(owner, transaction);
  await owner.call(
    'saveTemplate',
    createSaveRequest({ id: templateId, baseRevision: 1, name: 'Edited' }),
  );

  await verifyPurchase(owner, transaction);
  await owner.call('restorePurchases', { transactions: [transaction, transaction] });

  expect(await countDocuments(owner)).toEqual({ purchases: 1, templates: 1 });
  expect(await getTemplate(host, owner, templateId)).toMatchObject({ name: 'Edited' });
});

test.for([
  ['forged', { store: new FakeStore() }, 'purchaseInvalid'],
  ['for another item', { itemId: 'second' }, 'purchaseInvalid'],
  ['for an unknown product', { itemId: 'unknown' }, 'purchaseInvalid'],
  ['from the sandbox', { fields: { environment: 'Sandbox' } }, 'purchaseInvalid'],
  ['revoked', { fields: { revocationDate: 1 } }, 'purchaseRevoked'],
  ['pending', { platform: 'android', fields: { purchaseState: 4 } }, 'purchasePending'],
])('a transaction that is %s unlocks nothing', async ([, options, code]) => {
  const owner = await host.signIn();

  await expect(verifyPurchase(owner, createTransaction(options))).rejects.toMatchObject(
    matchCallableError(code),
  );

  expect(await countDocuments(owner)).toEqual({ purchases: 0, templates: 0 });
});

test('of organizations that submit one transaction at once, exactly one gets it', async () => {
  const owners = await Promise.all([host.signIn(), host.signIn(), host.signIn()]);
  const id = randomUUID();

  const outcomes = await Promise.all(
    owners.map((owner) =>
      verifyPurchase(owner, createTransaction({ id })).then(
        () => 'ok',
        (error) => error.details.code,
      ),
    ),
  );

  expect(outcomes.toSorted()).toEqual(['ok', 'purchaseAlreadyClaimed', 'purchaseAlreadyClaimed']);
  expect(await Promise.all(owners.map(countDocuments))).toEqual(
    outcomes.map((outcome) =>
      outcome === 'ok' ? { purchases: 1, templates: 1 } : { purchases: 0, templates: 0 },
    ),
  );
});

test('staff are refused, and the transaction stays usable', async () => {
  const owner = await host.signIn();
  const transaction = createTransaction();

  await expect(verifyPurchase(await signInStaff(host, owner), transaction)).rejects.toMatchObject(
    matchCallableError('ownerOnly'),
  );

  expect(await countDocuments(owner)).toEqual({ purchases: 0, templates: 0 });
  await verifyPurchase(owner, transaction);
});

test('only an owned item can be unlocked again', async () => {
  const owner = await host.signIn();
  await owner.call('deleteTemplate', await verifyPurchase(owner));

  await owner.call('unlockShopItem', { shopItemId: 'first' });

  await expect(owner.call('unlockShopItem', { shopItemId: 'second' })).rejects.toMatchObject(
    matchCallableError('purchaseNotFound'),
  );
  expect(await listDocuments(owner, 'templates')).toMatchObject([{ shopItemId: 'first' }]);
});

test('restore adds deleted and unverified items, past a refused transaction', async () => {
  const owner = await host.signIn();
  await owner.call('deleteTemplate', await verifyPurchase(owner));
  const transactions = [
    { platform: 'ios', signedTransaction: 'forged' },
    createTransaction({ itemId: 'second' }),
  ];

  const result = await owner.call('restorePurchases', { transactions });

  expect(result).toEqual({ addedCount: 2, ownedCount: 2, refusals: ['purchaseInvalid'] });
  expect(await countDocuments(owner)).toEqual({ purchases: 2, templates: 2 });
});

test('a refund removes the Purchase, and the earlier transaction no longer restores it', async () => {
  const owner = await host.signIn();
  const id = randomUUID();
  const original = createTransaction({ id });
  await owner.call('deleteTemplate', await verifyPurchase(owner, original));

  const transactions = [createTransaction({ id, fields: { revocationDate: 1 } }), original];
  const { refusals } = await owner.call('restorePurchases', { transactions });

  expect(refusals).toEqual(['purchaseRevoked', 'purchaseRevoked']);
  expect(await countDocuments(owner)).toEqual({ purchases: 0, templates: 0 });
});

test('a transaction signed after its refund is accepted again', async () => {
  const owner = await host.signIn();
  const id = randomUUID();
  const refunded = createTransaction({
    id,
    fields: { revocationDate: 1, signedDate: Date.now() - 1000 },
  });

  const transactions = [refunded, createTransaction({ id }), refunded];
  const result = await owner.call('restorePurchases', { transactions });

  expect(result).toEqual({ addedCount: 1, ownedCount: 1, refusals: ['purchaseRevoked'] });
});

test('a deleted organization’s transaction can be restored into another', async () => {
  const transaction = createTransaction();
  const owner = await host.signIn();
  await verifyPurchase(owner, transaction);
  await owner.call('requestDeletion', { confirmation: 'DELETE' });
  await host.runSchedules();

  const result = await (
    await host.signIn()
  ).call('restorePurchases', { transactions: [transaction] });

  expect(result).toMatchObject({ addedCount: 1, refusals: [] });
});

test('previewUrl serves a cacheable JPEG', async () => {
  const { previewUrl } = (await host.firestore.doc('shopItems/first').get()).data();

  const { headers } = await fetch(previewUrl);

  expect(headers.get('content-type')).toBe('image/jpeg');
  expect(headers.get('cache-control')).toContain('immutable');
  expect((await fetch(`${host.url}/shop/${'0'.repeat(32)}.jpg`)).status).toBe(404);
});

test('publishing again changes no document', async () => {
  const getUpdateTimes = async () => {
    const snapshots = await Promise.all(
      ['shopItems', 'shopLayouts', 'shopPreviews'].map((name) =>
        host.firestore.collection(name).get(),
      ),
    );
    return snapshots.flatMap(({ docs }) => docs.map(({ updateTime }) => updateTime));
  };
  const expected = await getUpdateTimes();

  await publishCatalog(host.firestore, DESIGNS, host.url);

  expect(await getUpdateTimes()).toEqual(expected);
});

test('a design that leaves the catalog is unlisted and can still be restored', async ({
  onTestFinished,
}) => {
  onTestFinished(() => publishCatalog(host.firestore, DESIGNS, host.url));
  await publishCatalog(host.firestore, DESIGNS.slice(1), host.url);

  const result = await (
    await host.signIn()
  ).call('restorePurchases', { transactions: [createTransaction()] });

  expect((await host.firestore.doc('shopItems/first').get()).data().isListed).toBe(false);
  expect(result.addedCount).toBe(1);
});

import { describe, expect, test } from 'vitest';

import { FakeStore, MARKER_OIDS } from '../../../dev/backend/fakeStore';
import { createPurchaseVerifier } from './purchaseVerifier';
import { storeSettingsSchema } from './storeSettings';

const store = new FakeStore();
const otherStore = new FakeStore();
const INVALID = { refusal: 'purchaseInvalid' };

function signTransaction(platform, fields = {}, signer = store) {
  return signer.signTransaction({ platform, productId: 'template.a', transactionId: '1' }, fields);
}

function verifyTransaction(transaction, settings = store.getSettings(), orgId = 'org1') {
  return createPurchaseVerifier(() => settings).verify(transaction, orgId);
}

/** Returns an App Store transaction with one JSON part changed after signing. */
function replaceJwsPart({ signedTransaction }, partIndex, change) {
  const parts = signedTransaction.split('.');
  const value = change(JSON.parse(Buffer.from(parts[partIndex], 'base64url').toString()));
  parts[partIndex] = Buffer.from(JSON.stringify(value)).toString('base64url');
  return { platform: 'ios', signedTransaction: parts.join('.') };
}

describe.for(['ios', 'android'])('%s', (platform) => {
  test('accepts a transaction that the store signed', async () => {
    const expected = {
      transactionId: '1',
      productId: 'template.a',
      status: 'purchased',
      signedAt: expect.any(Number),
    };
    expect(await verifyTransaction(signTransaction(platform))).toEqual(expected);
  });

  test('refuses one that another key signed', async () => {
    const transaction = signTransaction(platform, {}, otherStore);
    await expect(verifyTransaction(transaction)).rejects.toMatchObject(INVALID);
  });

  test('refuses one for another app', async () => {
    const fields = { bundleId: 'com.example.other', packageName: 'com.example.other' };
    await expect(verifyTransaction(signTransaction(platform, fields))).rejects.toMatchObject(
      INVALID,
    );
  });

  test('refuses malformed text', async () => {
    const transaction = { platform, signedTransaction: 'a.b.c', purchaseData: '{', signature: '!' };
    await expect(verifyTransaction(transaction)).rejects.toMatchObject(INVALID);
  });

  test('refuses everything without settings', async () => {
    await expect(verifyTransaction(signTransaction(platform), {})).rejects.toMatchObject({
      refusal: 'purchasesUnavailable',
    });
  });
});

test.for([
  ['ios', { revocationDate: 1 }, 'revoked'],
  ['android', { purchaseState: 2 }, 'revoked'],
  ['android', { purchaseState: 4 }, 'pending'],
  ['android', { purchaseState: 9 }, 'pending'],
])('%s with %o is %s', async ([platform, fields, status]) => {
  expect(await verifyTransaction(signTransaction(platform, fields))).toMatchObject({ status });
});

test('refuses Play data that was changed after signing', async () => {
  const transaction = signTransaction('android');
  transaction.purchaseData = transaction.purchaseData.replace('template.a', 'template.b');
  await expect(verifyTransaction(transaction)).rejects.toMatchObject(INVALID);
});

test.for([
  ['payload', 1, (payload) => ({ ...payload, productId: 'template.b' })],
  ['algorithm', 0, (header) => ({ ...header, alg: 'none' })],
  ['chain length', 0, (header) => ({ ...header, x5c: header.x5c.slice(0, 1) })],
])('refuses a JWS whose %s was changed', async ([, partIndex, change]) => {
  const transaction = replaceJwsPart(signTransaction('ios'), partIndex, change);
  await expect(verifyTransaction(transaction)).rejects.toMatchObject(INVALID);
});

test('refuses a signing certificate that the trusted intermediate did not issue', async () => {
  const [header] = signTransaction('ios').signedTransaction.split('.');
  const [, ...issuers] = JSON.parse(Buffer.from(header, 'base64url').toString()).x5c;
  const transaction = replaceJwsPart(signTransaction('ios', {}, otherStore), 0, ({ alg, x5c }) => ({
    alg,
    x5c: [x5c[0], ...issuers],
  }));
  await expect(verifyTransaction(transaction)).rejects.toThrow('x5c must be a chain');
});

test.for(['leaf', 'intermediate'])('refuses a trusted chain whose %s is unmarked', async (name) => {
  const signer = new FakeStore({ ...MARKER_OIDS, [name]: undefined });
  const result = verifyTransaction(signTransaction('ios', {}, signer), signer.getSettings());
  await expect(result).rejects.toThrow('must have the extensions');
});

test.for([Date.UTC(2019, 0), Date.UTC(2051, 0)])(
  'refuses a signedDate of %i, outside the certificates’ validity',
  async (signedDate) => {
    await expect(verifyTransaction(signTransaction('ios', { signedDate }))).rejects.toThrow(
      'signedDate',
    );
  },
);

test('accepts a sandbox transaction only for a listed organization', async () => {
  const transaction = signTransaction('ios', { environment: 'Sandbox' });
  const settings = { ...store.getSettings(), APP_STORE_SANDBOX_ORG_IDS: ['review'] };

  await expect(verifyTransaction(transaction)).rejects.toMatchObject(INVALID);
  await expect(verifyTransaction(transaction, settings)).rejects.toMatchObject(INVALID);
  expect(await verifyTransaction(transaction, settings, 'review')).toMatchObject({
    status: 'purchased',
  });
});

test.for(['APP_STORE_ROOT_CERTIFICATES', 'PLAY_PUBLIC_KEY', 'PLAY_PACKAGE_NAME'])(
  'a malformed %s is named',
  (name) => {
    expect(storeSettingsSchema.safeParse({ [name]: 'abc' }).error?.issues).toMatchObject([
      { path: [name] },
    ]);
  },
);

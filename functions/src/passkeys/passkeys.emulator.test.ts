import { MAX_PASSKEYS_PER_USER, PASSKEY_CHALLENGE_TTL_MS } from '@boothline/domain';
import { describe, expect } from 'vitest';

import { connectOperator } from '../../../dev/backend/operatorClient';
import { callSignedOut, createCallerAddress } from '../../../dev/backend/signInClient';
import { matchCallableError, test } from '../../../dev/testing/serverTest';
import { addTestPasskey, TestAuthenticator } from '../../../dev/testing/testAuthenticator';
import { getRateLimit, RATE_LIMITS } from '../security/rateLimits';
import { createRelyingParty } from './relyingParty';

const INVALID = matchCallableError('passkeyInvalid');
const FINGERPRINT = Array(32).fill('FB').join(':');
const PHONE_RELYING_PARTY = createRelyingParty({
  PUBLIC_ORIGIN: 'https://albums.example.com',
  PASSKEY_IOS_APP_ID: 'ABCDE12345.app.boothline',
  PASSKEY_ANDROID_APP: `app.boothline,${FINGERPRINT.toLowerCase()}`,
});

async function createAssertion(host, authenticator) {
  return authenticator.getCredential(await callSignedOut(host.url, 'startPasskeySignIn', {}));
}

function submitAssertion(host, credential, address = createCallerAddress()) {
  return callSignedOut(host.url, 'finishPasskeySignIn', { credential }, address);
}

async function signInWithPasskey(host, authenticator) {
  return submitAssertion(host, await createAssertion(host, authenticator));
}

describe('sign-in', () => {
  test("returns a token of the passkey's user, and records the use", async ({
    clock,
    host,
    owner,
  }) => {
    const { customToken } = await signInWithPasskey(host, await addTestPasskey(owner));

    const operator = await connectOperator({ hostUrl: host.url, ...host.emulators }, customToken);
    await operator.close();
    expect(operator.userId).toBe(owner.userId);
    expect(await owner.call('listPasskeys', {})).toMatchObject({
      passkeys: [{ name: 'Phone', lastUsedAt: clock.now() }],
    });
  });

  test('accepts an assertion once, even concurrently', async ({ host, owner }) => {
    const credential = await createAssertion(host, await addTestPasskey(owner));

    const results = await Promise.allSettled(
      [1, 2, 3].map(() => submitAssertion(host, credential)),
    );

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    await expect(submitAssertion(host, credential)).rejects.toMatchObject(INVALID);
  });

  test('refuses an expired challenge', async ({ clock, host, owner }) => {
    const credential = await createAssertion(host, await addTestPasskey(owner));
    clock.advance(PASSKEY_CHALLENGE_TTL_MS);

    await expect(submitAssertion(host, credential)).rejects.toMatchObject(INVALID);
  });

  test.for([
    ['origin', 'https://other.example.com'],
    ['isUserVerified', false],
    ['userHandle', 'b3RoZXI'],
    ['keyPair', new TestAuthenticator().keyPair],
  ])('refuses a wrong %s', async ([field, value], { host, owner }) => {
    const authenticator = Object.assign(await addTestPasskey(owner), { [field]: value });

    await expect(signInWithPasskey(host, authenticator)).rejects.toMatchObject(INVALID);
  });

  test('refuses a removed passkey', async ({ host, owner }) => {
    const authenticator = await addTestPasskey(owner);
    const { passkeys } = await owner.call('listPasskeys', {});
    await owner.call('deletePasskey', { passkeyId: passkeys[0].id });

    await expect(signInWithPasskey(host, authenticator)).rejects.toMatchObject(
      matchCallableError('passkeyNotFound'),
    );
  });

  test('refuses a user who is being deleted', async ({ host, owner }) => {
    const authenticator = await addTestPasskey(owner);
    await owner.call('requestDeletion', { confirmation: 'DELETE' });

    await expect(signInWithPasskey(host, authenticator)).rejects.toMatchObject(
      matchCallableError('deletionPending'),
    );
  });

  test("limits a caller's challenges", async ({ clock, host }) => {
    const address = createCallerAddress();
    const limit = getRateLimit({ ...host, clock }, 'passkeyChallengesPerCaller', address);
    for (let count = 0; count < RATE_LIMITS.passkeyChallengesPerCaller.maxCount; count++)
      await limit.increment();

    await expect(callSignedOut(host.url, 'startPasskeySignIn', {}, address)).rejects.toMatchObject(
      matchCallableError('rateLimited'),
    );
  });
});

describe('registration', () => {
  test("refuses another user's challenge", async ({ host, owner }) => {
    const credential = new TestAuthenticator().createCredential(
      await owner.call('startPasskeyRegistration', {}),
    );
    const otherUser = await host.signIn();

    await expect(
      otherUser.call('finishPasskeyRegistration', { name: 'Phone', credential }),
    ).rejects.toMatchObject(INVALID);
  });

  test('refuses a credential ID that is already registered', async ({ host, owner }) => {
    const authenticator = await addTestPasskey(owner);

    await expect(addTestPasskey(await host.signIn(), authenticator)).rejects.toMatchObject(INVALID);
  });

  test('refuses an attestation format that has certificates', async ({ owner }) => {
    const authenticator = Object.assign(new TestAuthenticator(), {
      attestationFormat: 'android-key',
    });

    await expect(addTestPasskey(owner, authenticator)).rejects.toThrow('fmt must be none');
  });

  test('limits the passkeys of a user', async ({ owner }) => {
    for (let count = 0; count < MAX_PASSKEYS_PER_USER; count++) await addTestPasskey(owner);

    await expect(addTestPasskey(owner)).rejects.toMatchObject(
      matchCallableError('passkeyLimitReached'),
    );
  });
});

describe('configuration', () => {
  test.for(['https://albums.example.com', `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`])(
    'accepts the phone origin %s',
    async (origin, { host, owner }) => {
      host.passkeyConfig.relyingParty = PHONE_RELYING_PARTY;
      const authenticator = await addTestPasskey(
        owner,
        Object.assign(new TestAuthenticator(), { origin }),
      );

      expect(await signInWithPasskey(host, authenticator)).toHaveProperty('customToken');
    },
  );

  test('serves the association files', async ({ host }) => {
    host.passkeyConfig.relyingParty = PHONE_RELYING_PARTY;
    const fetchJson = async (name) => (await fetch(`${host.url}/.well-known/${name}`)).json();

    expect(await fetchJson('apple-app-site-association')).toEqual({
      webcredentials: { apps: ['ABCDE12345.app.boothline'] },
    });
    expect(await fetchJson('assetlinks.json')).toEqual([
      {
        relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
        target: {
          namespace: 'android_app',
          package_name: 'app.boothline',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });

  test('offers no passkeys without a configured app', async ({ host }) => {
    host.passkeyConfig.relyingParty = createRelyingParty({ PUBLIC_ORIGIN: 'https://example.com' });

    expect(await callSignedOut(host.url, 'getPasskeyDomain', {})).toEqual({ domain: null });
    await expect(callSignedOut(host.url, 'startPasskeySignIn', {})).rejects.toMatchObject(
      matchCallableError('passkeysUnavailable'),
    );
    expect((await fetch(`${host.url}/.well-known/assetlinks.json`)).status).toBe(404);
  });
});

import {
  DAY_MS,
  getOrganizationPath,
  SIGN_IN_CODE_MAX_ATTEMPTS,
  SIGN_IN_CODE_TTL_MS,
} from '@boothline/domain';
import { describe, expect, onTestFinished, vi } from 'vitest';

import {
  callSignedOut,
  createCallerAddress,
  obtainSignInCode,
} from '../../../dev/backend/signInClient';
import { matchCallableError, test } from '../../../dev/testing/serverTest';
import { createTestEmail } from '../../../dev/testing/testHost';
import { RATE_LIMITS } from '../security/rateLimits';
import { ensureAccount } from './ensureAccount';

const CODE_INVALID = matchCallableError('signInCodeInvalid');
const RATE_LIMITED = { details: { code: 'rateLimited', retryAfterSec: expect.any(Number) } };

const requestCode = (host, email, caller?) =>
  callSignedOut(host.url, 'requestSignInCode', { email }, caller);
const verifyCode = (host, email, code, caller?) =>
  callSignedOut(host.url, 'verifySignInCode', { email, code }, caller);

async function startSignIn(host, email = createTestEmail()) {
  const code = await obtainSignInCode(host.url, email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  return { email, code, wrongCode };
}

async function failRepeatedly(count, verify) {
  for (let index = 0; index < count; index++) {
    await expect(verify()).rejects.toMatchObject(CODE_INVALID);
  }
}

describe('requestSignInCode', () => {
  test('mails the code in the subject, the text and the HTML', async ({ host }) => {
    const { email, code } = await startSignIn(host);

    const withCode = expect.stringContaining(code);
    expect(host.inbox.getEmails()).toEqual([
      { to: email, subject: withCode, text: withCode, html: withCode },
    ]);
  });

  test('stores neither the code nor the address', async ({ host }) => {
    const { email, code } = await startSignIn(host);

    const { docs } = await host.firestore.collection('signInCodes').get();
    const values = docs.flatMap((document) => [document.id, ...Object.values(document.data())]);
    expect(values).not.toHaveLength(0);
    expect(values).not.toContain(code);
    expect(values).not.toContain(email);
  });

  test('answers alike for a known and an unknown address', async ({ host }) => {
    const email = createTestEmail();
    await host.signIn(email);

    expect(await requestCode(host, email)).toEqual(await requestCode(host, createTestEmail()));
  });

  test.for(['', 'name', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the address %j',
    async (email, { host }) => {
      await expect(requestCode(host, email)).rejects.toMatchObject(
        matchCallableError('invalidRequest'),
      );
      expect(host.inbox.getEmails()).toEqual([]);
    },
  );

  test('reports an unreachable mail server', async ({ host }) => {
    await host.inbox.stop();

    await expect(requestCode(host, createTestEmail())).rejects.toMatchObject(
      matchCallableError('mailUnavailable'),
    );
  });

  test('limits an address across callers until retryAfterSec', async ({ clock, host }) => {
    const email = createTestEmail();
    const { maxCount } = RATE_LIMITS.signInCodesPerEmail;
    for (let index = 0; index < maxCount; index++) await requestCode(host, email);

    const error = await requestCode(host, email).catch((reason) => reason);
    expect(error).toMatchObject(RATE_LIMITED);
    expect(host.inbox.getEmails(email)).toHaveLength(maxCount);

    clock.advance(error.details.retryAfterSec * 1000);
    await expect(requestCode(host, email)).resolves.toEqual({});
  });

  test('limits a caller across addresses and forged entries', async ({ host }) => {
    const limit = vi.spyOn(RATE_LIMITS.signInCodesPerCaller, 'maxCount', 'get').mockReturnValue(2);
    onTestFinished(() => limit.mockRestore());
    const caller = createCallerAddress();
    await requestCode(host, createTestEmail(), caller);
    await requestCode(host, createTestEmail(), caller);

    await expect(
      requestCode(host, createTestEmail(), `${createCallerAddress()}, ${caller}`),
    ).rejects.toMatchObject(RATE_LIMITED);
  });
});

describe('verifySignInCode', () => {
  test('a first sign-in creates an organization that the user owns', async ({ host, owner }) => {
    const organization = host.firestore.doc(getOrganizationPath(owner.orgId));

    expect((await organization.get()).data()).toMatchObject({ ownerId: owner.userId });
    const { docs } = await organization.collection('members').get();
    expect(docs.map((member) => member.data())).toMatchObject([
      { userId: owner.userId, role: 'owner', status: 'active' },
    ]);
  });

  test('a later sign-in in another letter case finds the same account', async ({ host }) => {
    const email = createTestEmail();
    const { userId, orgId } = await host.signIn(email);

    expect(await host.signIn(` ${email.toUpperCase()} `)).toMatchObject({ userId, orgId });
  });

  test('concurrent first sign-ins create one account', async ({ clock, host }) => {
    const email = createTestEmail();

    const userIds = await Promise.all(
      Array.from({ length: 5 }, () => ensureAccount({ ...host, clock }, email)),
    );

    expect(new Set(userIds).size).toBe(1);
    const organizations = host.firestore.collection('organizations');
    expect((await organizations.where('ownerId', '==', userIds[0]).get()).size).toBe(1);
  });

  test('a wrong code creates no account', async ({ host }) => {
    const { email, wrongCode } = await startSignIn(host);

    await expect(verifyCode(host, email, wrongCode)).rejects.toMatchObject(CODE_INVALID);
    await expect(host.auth.getUserByEmail(email)).rejects.toThrow('no user record');
  });

  test('a code works for its own address only', async ({ host }) => {
    const { code } = await startSignIn(host);

    await expect(verifyCode(host, createTestEmail(), code)).rejects.toMatchObject(CODE_INVALID);
  });

  test('a code works once, even concurrently', async ({ host }) => {
    const { email, code } = await startSignIn(host);

    const outcomes = await Promise.allSettled(
      Array.from({ length: 5 }, () => verifyCode(host, email, code)),
    );

    const refusals = outcomes.filter(({ status }) => status === 'rejected');
    expect(refusals).toMatchObject(Array(4).fill({ reason: CODE_INVALID }));
  });

  test('a code expires', async ({ clock, host }) => {
    const { email, code } = await startSignIn(host);
    clock.advance(SIGN_IN_CODE_TTL_MS);

    await expect(verifyCode(host, email, code)).rejects.toMatchObject(CODE_INVALID);
  });

  test('a new code replaces the previous one', async ({ host }) => {
    const { email, code } = await startSignIn(host);
    let next;
    do next = await startSignIn(host, email);
    while (next.code === code);

    await expect(verifyCode(host, email, code)).rejects.toMatchObject(CODE_INVALID);
    await expect(verifyCode(host, email, next.code)).resolves.toHaveProperty('customToken');
  });

  test('the last allowed attempt can succeed', async ({ host }) => {
    const { email, code, wrongCode } = await startSignIn(host);
    await failRepeatedly(SIGN_IN_CODE_MAX_ATTEMPTS - 1, () => verifyCode(host, email, wrongCode));

    await expect(verifyCode(host, email, code)).resolves.toHaveProperty('customToken');
  });

  test('concurrent wrong attempts use the code up', async ({ host }) => {
    const { email, code, wrongCode } = await startSignIn(host);
    await Promise.allSettled(
      Array.from({ length: SIGN_IN_CODE_MAX_ATTEMPTS }, () => verifyCode(host, email, wrongCode)),
    );

    await expect(verifyCode(host, email, code)).rejects.toMatchObject(CODE_INVALID);
  });

  test('failures across resends lock the address for the day', async ({ clock, host }) => {
    const email = createTestEmail();
    const codeCount = RATE_LIMITS.signInFailuresPerEmail.maxCount / SIGN_IN_CODE_MAX_ATTEMPTS;
    for (let index = 0; index < codeCount; index++) {
      const { wrongCode } = await startSignIn(host, email);
      await failRepeatedly(SIGN_IN_CODE_MAX_ATTEMPTS, () => verifyCode(host, email, wrongCode));
    }

    await expect(verifyCode(host, email, '123456')).rejects.toMatchObject(RATE_LIMITED);
    await expect(requestCode(host, email)).rejects.toMatchObject(RATE_LIMITED);
    clock.advance(DAY_MS);
    await expect(host.signIn(email)).resolves.toHaveProperty('userId');
  });

  test('failures across addresses lock the caller', async ({ host }) => {
    const caller = createCallerAddress();
    const verify = () => verifyCode(host, createTestEmail(), '123456', caller);
    await failRepeatedly(RATE_LIMITS.signInFailuresPerCaller.maxCount, verify);

    await expect(verify()).rejects.toMatchObject(RATE_LIMITED);
  });
});

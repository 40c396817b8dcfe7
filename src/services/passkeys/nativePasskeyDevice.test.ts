import * as Passkeys from 'react-native-passkeys';

import { createNativePasskeyDevice } from './nativePasskeyDevice';

jest.mock('react-native-passkeys', () => ({
  isSupported: jest.fn(),
  create: jest.fn(),
  get: jest.fn(),
}));

const OPTIONS = { challenge: 'Y2hhbGxlbmdl' };
const createError = (code: string, message: string) => Object.assign(new Error(message), { code });
const createDevice = () => createNativePasskeyDevice('example.com');

test.each([
  ['example.com', true, 'example.com'],
  ['example.com', false, null],
  ['', true, null],
  [undefined, true, null],
])('build domain %j with support %s gives %s', (domain, isSupported, expected) => {
  jest.mocked(Passkeys.isSupported).mockReturnValue(isSupported);

  expect(createNativePasskeyDevice(domain).domain).toBe(expected);
});

test('returns only the serializable fields of a new credential', async () => {
  const response = { clientDataJSON: 'YQ', attestationObject: 'Yg' };
  jest.mocked(Passkeys.create).mockResolvedValue({
    id: 'aWQ',
    rawId: 'aWQ',
    response: { ...response, getPublicKey: () => null },
  });

  expect(await createDevice().createCredential(OPTIONS)).toEqual({ id: 'aWQ', response });
  expect(Passkeys.create).toHaveBeenCalledWith(OPTIONS);
});

test('returns the assertion with its user handle', async () => {
  const response = {
    clientDataJSON: 'YQ',
    authenticatorData: 'Yg',
    signature: 'Yw',
    userHandle: 'ZA',
  };
  jest.mocked(Passkeys.get).mockResolvedValue({ id: 'aWQ', type: 'public-key', response });

  expect(await createDevice().getCredential(OPTIONS)).toEqual({ id: 'aWQ', response });
});

// The codes and messages are those in the Swift and Kotlin sources of react-native-passkeys.
test.each([
  ['ERR_USER_CANCELLED', 'User cancelled the passkey interaction'],
  ['Passkey Get', 'UserCancelled'],
])('treats %s "%s" as a dismissal', async (code, message) => {
  jest.mocked(Passkeys.get).mockRejectedValue(createError(code, message));

  expect(await createDevice().getCredential(OPTIONS)).toBeNull();
});

test.each([
  ['Passkey Get', 'NoCredentials', 'passkeyMissing'],
  ['Passkey Create', 'DomError: InvalidStateError - excluded', 'passkeyDuplicate'],
  ['ERR_BIOMETRIC', 'Biometrics must be enabled', 'passkeyFailed'],
])('reports %s "%s" as %s', async (code, message, expectedCode) => {
  jest.mocked(Passkeys.create).mockRejectedValue(createError(code, message));

  await expect(createDevice().createCredential(OPTIONS)).rejects.toMatchObject({
    code: expectedCode,
  });
});

import { passkeyAssertionSchema, passkeyAttestationSchema } from '@boothline/domain';
import Constants from 'expo-constants';
import * as Passkeys from 'react-native-passkeys';

import { ServiceError } from '../serviceError';
import type { PasskeyDevice } from './passkeyDevice';

/** iOS names a failure in `code`, Android in `message`, and WebAuthn in `name`. */
function handlePromptError(error: Error & { code?: unknown }): null {
  const description = `${error.name} ${String(error.code)} ${error.message}`;
  if (/User_?Cancelled|NotAllowedError/i.test(description)) return null;
  if (/NoCredentials/.test(description)) throw new ServiceError('passkeyMissing', description);
  const isDuplicate = /InvalidStateError/.test(description);
  throw new ServiceError(isDuplicate ? 'passkeyDuplicate' : 'passkeyFailed', description);
}

/** `domain` is the one in the build's `associatedDomains`, if it has one. */
export function createNativePasskeyDevice(domain: string | undefined): PasskeyDevice {
  return {
    domain: domain && Passkeys.isSupported() ? domain : null,
    name: Constants.deviceName,
    async createCredential(options) {
      const credential = await Passkeys.create(options).catch(handlePromptError);
      return credential && passkeyAttestationSchema.parse(credential);
    },
    async getCredential(options) {
      const credential = await Passkeys.get(options).catch(handlePromptError);
      return credential && passkeyAssertionSchema.parse(credential);
    },
  };
}

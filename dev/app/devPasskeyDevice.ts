import { Platform } from 'react-native';

import type { PasskeyDevice } from '../../src/services/passkeys/passkeyDevice';

const DOMAIN = 'localhost';

// react-native-passkeys throws when Expo Go imports it.
async function loadDevice(): Promise<PasskeyDevice> {
  const { createNativePasskeyDevice } =
    await import('../../src/services/passkeys/nativePasskeyDevice');
  return createNativePasskeyDevice(DOMAIN);
}

/** The browser's passkeys in the preview on `localhost`. A phone cannot associate with that domain. */
export const devPasskeyDevice: PasskeyDevice = {
  domain: Platform.OS === 'web' && location.hostname === DOMAIN ? DOMAIN : null,
  name: 'Browser preview',
  createCredential: async (options) => (await loadDevice()).createCredential(options),
  getCredential: async (options) => (await loadDevice()).getCredential(options),
};

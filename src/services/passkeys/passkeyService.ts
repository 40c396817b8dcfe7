import type { PasskeySummary } from '@boothline/domain';
import { signInWithCustomToken } from 'firebase/auth';

import type { FirebaseClient } from '../firebase/firebaseClient';
import { rethrowAsServiceError } from '../firebase/firebaseErrors';
import { withTimeout } from '../withTimeout';
import type { PasskeyDevice } from './passkeyDevice';

export interface PasskeyService {
  /** Returns the server's relying party ID, or null if the deployment has no passkeys. */
  fetchDomain(): Promise<string | null>;
  listPasskeys(): Promise<PasskeySummary[]>;
  /** Resolves with false if the user dismisses the phone's prompt. */
  addPasskey(name: string): Promise<boolean>;
  deletePasskey(passkeyId: string): Promise<void>;
  /** Also resolves if the user dismisses the phone's prompt. */
  signInWithPasskey(): Promise<void>;
}

/** Each request has its own timeout, because the prompt between two may stay open for minutes. */
export function createPasskeyService(
  { auth, callFunction }: FirebaseClient,
  device: PasskeyDevice,
): PasskeyService {
  return {
    fetchDomain: async () => (await callFunction('getPasskeyDomain', {})).domain,
    listPasskeys: async () => (await callFunction('listPasskeys', {})).passkeys,

    async addPasskey(name) {
      const options = await withTimeout(callFunction('startPasskeyRegistration', {}));
      const credential = await device.createCredential(options);
      if (!credential) return false;
      await withTimeout(callFunction('finishPasskeyRegistration', { name, credential }));
      return true;
    },

    async deletePasskey(passkeyId) {
      await callFunction('deletePasskey', { passkeyId });
    },

    async signInWithPasskey() {
      const options = await withTimeout(callFunction('startPasskeySignIn', {}));
      const credential = await device.getCredential(options);
      if (!credential) return;
      const { customToken } = await withTimeout(
        callFunction('finishPasskeySignIn', { credential }),
      );
      await withTimeout(signInWithCustomToken(auth, customToken).catch(rethrowAsServiceError));
    },
  };
}

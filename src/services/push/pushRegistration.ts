import { SECOND_MS } from '@boothline/domain';

import type { FirebaseClient } from '../firebase/firebaseClient';
import { withTimeout } from '../withTimeout';
import type { PushDevice } from './pushDevice';

const UNREGISTER_TIMEOUT_MS = 3 * SECOND_MS;

/** Tells the server which phone gets the signed-in user's pushes. */
export interface PushRegistration {
  register(): Promise<void>;
  /** Never rejects: a sign-out also invalidates the token, which the server then drops. */
  unregister(): Promise<void>;
}

export function createPushRegistration(
  { callFunction }: Pick<FirebaseClient, 'callFunction'>,
  pushDevice: PushDevice,
): PushRegistration {
  let registeredToken: string | null = null;

  return {
    async register() {
      const pushToken = await pushDevice.getToken();
      registeredToken = pushToken.token;
      await callFunction('registerPushToken', pushToken);
    },

    async unregister() {
      if (registeredToken === null) return;
      const request = callFunction('unregisterPushToken', { token: registeredToken });
      registeredToken = null;
      await withTimeout(request, UNREGISTER_TIMEOUT_MS).catch(console.warn);
    },
  };
}

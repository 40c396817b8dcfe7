import type { CallableName, CallableInput, CallableResponse } from '@boothline/domain';
import { initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';

import { rethrowAsServiceError } from './firebaseErrors';
import type { FirebaseSettings } from './firebaseSettings';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  callFunction<Name extends CallableName>(
    name: Name,
    request: CallableInput<Name>,
  ): Promise<CallableResponse<Name>>;
}

export function createFirebaseClient(
  { apiKey, projectId, functionsUrl }: FirebaseSettings,
  persistence: Persistence,
): FirebaseClient {
  const app = initializeApp({ apiKey, projectId });
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app);

  async function callFunction<Name extends CallableName>(
    name: Name,
    request: CallableInput<Name>,
  ): Promise<CallableResponse<Name>> {
    const callable = httpsCallableFromURL<CallableInput<Name>, CallableResponse<Name>>(
      functions,
      `${functionsUrl}/${name}`,
    );
    const { data } = await callable(request).catch(rethrowAsServiceError);
    return data;
  }

  return { auth, firestore: getFirestore(app), callFunction };
}

import { randomUUID } from 'node:crypto';

import {
  type BoothMessage,
  type CallableInput,
  type CallableName,
  type CallableResponse,
  COMMAND_TTL_MS,
  type CommandType,
  getCollectionPath,
  getUserPath,
  MESSAGE_TTL_MS,
  type User,
} from '@boothline/domain';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import {
  addDoc,
  collection,
  connectFirestoreEmulator,
  doc,
  type Firestore,
  getDoc,
  getFirestore,
  runTransaction,
  serverTimestamp,
  Timestamp,
} from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';

import type { EmulatorHosts } from './emulators';
import { FUNCTIONS_PATH } from './functionsRuntime';
import { PROJECT_ID } from './loopbackEnvironment';
import { callSignedOut, obtainSignInCode } from './signInClient';

export interface BackendAddresses extends EmulatorHosts {
  hostUrl: string;
}

type MessageContent = Pick<BoothMessage, 'text'> &
  Partial<Pick<BoothMessage, 'bgColor' | 'imageKey'>>;

/** A signed-in user of the `firebase` client SDK, subject to the rules like the phone app. */
export interface OperatorClient {
  userId: string;
  /** As of the sign-in. Empty for a user without an organization. */
  orgId: string;
  firestore: Firestore;
  call<Name extends CallableName>(
    name: Name,
    request: CallableInput<Name>,
  ): Promise<CallableResponse<Name>>;
  /** Resolves with the command's ID once the server has accepted it. */
  sendCommand(boothId: string, type: CommandType, payload?: object): Promise<string>;
  /** Sends a message in a transaction, as the app does. Resolves with its ID. */
  sendMessage(boothId: string, content: MessageContent): Promise<string>;
  close(): Promise<void>;
}

function splitAddress(url: string): [host: string, port: number] {
  const { hostname, port } = new URL(url);
  return [hostname, Number(port)];
}

export async function connectOperator(
  { hostUrl, authHost, firestoreHost, firestoreProjectId = PROJECT_ID }: BackendAddresses,
  customToken: string,
): Promise<OperatorClient> {
  const app = initializeApp({ projectId: firestoreProjectId, apiKey: 'emulator' }, randomUUID());
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, hostUrl + FUNCTIONS_PATH);
  connectAuthEmulator(auth, `http://${authHost}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, ...splitAddress(`http://${firestoreHost}`));

  const userId = (await signInWithCustomToken(auth, customToken)).user.uid;
  const orgId = ((await getDoc(doc(firestore, getUserPath(userId)))).data() as User).orgId ?? '';

  return {
    userId,
    orgId,
    firestore,
    async call<Name extends CallableName>(name: Name, request: CallableInput<Name>) {
      const callable = httpsCallable<unknown, CallableResponse<Name>>(functions, name);
      return (await callable(request)).data;
    },
    async sendCommand(boothId, type, payload = {}) {
      const command = await addDoc(collection(firestore, getCollectionPath(orgId, 'commands')), {
        boothId,
        type,
        payload,
        status: 'pending',
        createdBy: userId,
        createdAt: serverTimestamp(),
        expiresAt:
          type === 'lockRefresh' ? null : Timestamp.fromMillis(Date.now() + COMMAND_TTL_MS),
      });
      return command.id;
    },
    async sendMessage(boothId, { text, bgColor = '#000000', imageKey = null }) {
      const messageRef = doc(collection(firestore, getCollectionPath(orgId, 'messages')));
      await runTransaction(firestore, async (transaction) => {
        if ((await transaction.get(messageRef)).exists()) return;
        transaction.set(messageRef, {
          boothId,
          text,
          bgColor,
          imageKey,
          status: 'sent',
          createdBy: userId,
          sentAt: serverTimestamp(),
          expiresAt: Timestamp.fromMillis(Date.now() + MESSAGE_TTL_MS),
        });
      });
      return messageRef.id;
    },
    close: () => deleteApp(app),
  };
}

/** Signs in with an emailed code. A first sign-in without an invitation creates an organization. */
export async function signInOperator(
  addresses: BackendAddresses,
  email: string,
): Promise<OperatorClient> {
  const { hostUrl } = addresses;
  const code = await obtainSignInCode(hostUrl, email);
  const { customToken } = await callSignedOut(hostUrl, 'verifySignInCode', { email, code });
  return connectOperator(addresses, customToken);
}

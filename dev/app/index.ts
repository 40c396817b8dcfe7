import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { browserLocalPersistence, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { Platform } from 'react-native';

import { createApp } from '../../src/createApp';
import { createServices } from '../../src/services/createServices';
import { createFirebaseClient } from '../../src/services/firebase/firebaseClient';
import { createPhonePersistence } from '../../src/services/firebase/phonePersistence';
import { PROJECT_ID } from '../backend/loopbackEnvironment';

const hostUrl = process.env.EXPO_PUBLIC_DEV_HOST_URL;
const authUrl = `http://${process.env.EXPO_PUBLIC_AUTH_EMULATOR_HOST}`;
const firestoreUrl = new URL(`http://${process.env.EXPO_PUBLIC_FIRESTORE_EMULATOR_HOST}`);

const firebase = createFirebaseClient(
  { apiKey: 'demo', projectId: PROJECT_ID, functionsUrl: `${hostUrl}/${PROJECT_ID}/us-central1` },
  Platform.OS === 'web' ? browserLocalPersistence : createPhonePersistence(),
);
connectAuthEmulator(firebase.auth, authUrl, { disableWarnings: true });
connectFirestoreEmulator(firebase.firestore, firestoreUrl.hostname, Number(firestoreUrl.port));

registerRootComponent(createApp(createServices(firebase)));

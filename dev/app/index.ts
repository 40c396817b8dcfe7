import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { browserLocalPersistence, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { colorScheme } from 'nativewind';
import { Platform } from 'react-native';

import { NativeDateTimeInput } from '../../src/components/events/NativeDateTimeInput';
import { createApp } from '../../src/createApp';
import { createServices } from '../../src/services/createServices';
import { createFirebaseClient } from '../../src/services/firebase/firebaseClient';
import { createPhonePersistence } from '../../src/services/firebase/phonePersistence';
import { createPhotoLibrary } from '../../src/services/images/photoLibrary';
import { PROJECT_ID } from '../backend/loopbackEnvironment';
import { devFileStore } from './devFileStore';
import { DevMapSurface } from './DevMapSurface';
import { devMediaSharing } from './devMediaSharing';
import { devPasskeyDevice } from './devPasskeyDevice';
import { devPhotoAccess } from './devPhotoAccess';
import { FakeBilling } from './fakeBilling';
import { addBillingSheet } from './FakeBillingSheet';
import { FakeDateTimeInput } from './FakeDateTimeInput';
import { FakePushDevice } from './fakePushDevice';

declare global {
  /** Set by the browser tests, whose backend listens on free ports. */
  var testBackendAddresses: Record<'hostUrl' | 'authHost' | 'firestoreHost', string> | undefined;
  /** Lets the browser tests answer the permission dialog and tap a notification. */
  var fakePushDevice: FakePushDevice;
}

const { hostUrl, authHost, firestoreHost } = globalThis.testBackendAddresses ?? {
  hostUrl: process.env.EXPO_PUBLIC_DEV_HOST_URL,
  authHost: process.env.EXPO_PUBLIC_AUTH_EMULATOR_HOST,
  firestoreHost: process.env.EXPO_PUBLIC_FIRESTORE_EMULATOR_HOST,
};
const firestoreUrl = new URL(`http://${firestoreHost}`);

const firebase = createFirebaseClient(
  { apiKey: 'demo', projectId: PROJECT_ID, functionsUrl: `${hostUrl}/${PROJECT_ID}/us-central1` },
  Platform.OS === 'web' ? browserLocalPersistence : createPhonePersistence(),
);
connectAuthEmulator(firebase.auth, `http://${authHost}`, { disableWarnings: true });
connectFirestoreEmulator(firebase.firestore, firestoreUrl.hostname, Number(firestoreUrl.port));

// In a browser, NativeWind starts in the light theme unless told to follow the system.
if (Platform.OS === 'web') colorScheme.set('system');

const pushDevice = new FakePushDevice();
globalThis.fakePushDevice = pushDevice;

const billing = new FakeBilling(`${hostUrl}/store`);

const services = createServices(firebase, {
  pushDevice,
  passkeyDevice: devPasskeyDevice,
  photoLibrary: createPhotoLibrary(devPhotoAccess),
  billing,
  mediaSharing: devMediaSharing,
  fileStore: devFileStore,
  DateTimeInput: Platform.OS === 'web' ? FakeDateTimeInput : NativeDateTimeInput,
  MapSurface: DevMapSurface,
});

registerRootComponent(addBillingSheet(createApp(services), billing));

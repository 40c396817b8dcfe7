import { registerRootComponent } from 'expo';

import { NativeDateTimeInput } from './src/components/events/NativeDateTimeInput';
import { NativeMapSurface } from './src/components/map/NativeMapSurface';
import { createApp } from './src/createApp';
import { phoneMediaSharing } from './src/services/albums/phoneMediaSharing';
import { createServices } from './src/services/createServices';
import { createFirebaseClient } from './src/services/firebase/firebaseClient';
import { parseFirebaseSettings } from './src/services/firebase/firebaseSettings';
import { createPhonePersistence } from './src/services/firebase/phonePersistence';
import { phonePhotoAccess } from './src/services/images/phonePhotoAccess';
import { createPhotoLibrary } from './src/services/images/photoLibrary';
import { createNativePasskeyDevice } from './src/services/passkeys/nativePasskeyDevice';
import { createExpoPushDevice } from './src/services/push/expoPushDevice';
import { unavailableBilling } from './src/services/shop/billing';
import { phoneFileStore } from './src/services/templates/phoneFileStore';

const settings = parseFirebaseSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
});
const firebase = createFirebaseClient(settings, createPhonePersistence());
const services = createServices(firebase, {
  pushDevice: createExpoPushDevice(),
  passkeyDevice: createNativePasskeyDevice(process.env.EXPO_PUBLIC_PASSKEY_DOMAIN),
  photoLibrary: createPhotoLibrary(phonePhotoAccess),
  billing: unavailableBilling,
  mediaSharing: phoneMediaSharing,
  fileStore: phoneFileStore,
  DateTimeInput: NativeDateTimeInput,
  MapSurface: NativeMapSurface,
});

registerRootComponent(createApp(services));

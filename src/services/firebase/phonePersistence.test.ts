import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';

import { createPhonePersistence } from './phonePersistence';

test('Firebase Auth looks for its session in AsyncStorage', async () => {
  const app = initializeApp({ apiKey: 'key', projectId: 'demo-boothline' });

  await initializeAuth(app, { persistence: createPhonePersistence() }).authStateReady();

  expect(AsyncStorage.getItem).toHaveBeenCalledWith(
    expect.stringContaining('firebase:authUser:key'),
  );
  await deleteApp(app);
});

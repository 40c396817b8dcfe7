import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

// The package's React Native build exports this function, but its type declarations omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

/** Keeps the Firebase session between launches. */
export function createPhonePersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}

import type { TestProject } from 'vitest/node';

import { type EmulatorHosts, startEmulators } from '../backend/emulators';
import { configureTestJvm } from './configureTestJvm';

declare module 'vitest' {
  export interface ProvidedContext {
    emulators: EmulatorHosts;
  }
}

/** The Vitest global setup of `*.emulator.test.ts` files, which call `getTestEmulators`. */
export default async function startTestEmulators(project: TestProject) {
  configureTestJvm();
  const { authHost, firestoreHost, stop } = await startEmulators();
  project.provide('emulators', { authHost, firestoreHost });
  return stop;
}

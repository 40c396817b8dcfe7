import { randomUUID } from 'node:crypto';

import { inject } from 'vitest';

import type { EmulatorHosts } from '../backend/emulators';

/** This module is evaluated once per test file. */
const firestoreProjectId = `demo-${randomUUID().slice(0, 18)}`;

/**
 * Returns the run's emulators with a Firestore database for this test file alone, so that a host's
 * schedules cannot sweep the documents of a concurrent file. All files share the Auth accounts.
 */
export function getTestEmulators(): Required<EmulatorHosts> {
  return { ...inject('emulators'), firestoreProjectId };
}

import { randomUUID } from 'node:crypto';

import { type DevelopmentHostOptions, startDevelopmentHost } from '../backend/developmentHost';
import { type OperatorClient, signInOperator } from '../backend/operatorClient';
import { getTestEmulators } from './testEmulators';

export type TestHost = Awaited<ReturnType<typeof startTestHost>>;

export function createTestEmail() {
  return `${randomUUID()}@example.com`;
}

/** Starts a development host on the test file's Firestore database. */
export async function startTestHost(
  options: Pick<DevelopmentHostOptions, 'assistant' | 'clock' | 'runSchedules'> = {},
) {
  const emulators = getTestEmulators();
  const host = await startDevelopmentHost({ ...options, emulators });
  const operators: OperatorClient[] = [];

  return {
    ...host,
    emulators,
    /** Without `email`, signs in as the owner of a new organization. `stop()` closes the client. */
    async signIn(email = createTestEmail()) {
      const operator = await signInOperator({ hostUrl: host.url, ...emulators }, email);
      operators.push(operator);
      return operator;
    },
    async stop() {
      // A client that a test has already closed rejects.
      await Promise.allSettled(operators.map((operator) => operator.close()));
      await host.stop();
    },
  };
}

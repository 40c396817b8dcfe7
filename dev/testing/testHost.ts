import { randomUUID } from 'node:crypto';

import { inject } from 'vitest';

import { type DevelopmentHostOptions, startDevelopmentHost } from '../backend/developmentHost';
import { type OperatorClient, signInOperator } from '../backend/operatorClient';

export type TestHost = Awaited<ReturnType<typeof startTestHost>>;

export function createTestEmail() {
  return `${randomUUID()}@example.com`;
}

/**
 * Starts a development host on the run's emulators. Schedules sweep every organization, so
 * vitest.config.mts runs these test files one at a time.
 */
export async function startTestHost(
  options: Pick<DevelopmentHostOptions, 'clock' | 'runSchedules'> = {},
) {
  const emulators = inject('emulators');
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

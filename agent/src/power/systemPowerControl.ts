import { randomUUID } from 'node:crypto';

import { SECOND_MS } from '@boothline/domain';

import { OperatorError } from '../errors';
import type { Platform } from '../system/platform';
import type { RunProgram } from '../system/runProgram';
import type { PowerAction, PowerControl } from './powerControl';

/** Leaves time to report a Shutdown, even if the first attempt times out. */
const POWER_ACTION_DELAY_MS = 15 * SECOND_MS;

const REFUSAL_TEXTS: Record<PowerAction, string> = {
  restart: 'The booth PC refused to restart. Check that its user account is allowed to.',
  shutdown: 'The booth PC refused to shut down. Check that its user account is allowed to.',
};

export async function createSystemPowerControl(
  platform: Pick<Platform, 'getPowerCall' | 'readBootId'>,
  runProgram: RunProgram,
): Promise<PowerControl> {
  // Where the system provides no boot ID, each start of the agent counts as a boot.
  const bootId = (await platform.readBootId()) ?? randomUUID();
  return {
    getBootId: () => bootId,
    async schedule(action) {
      const { file, args } = platform.getPowerCall(action, POWER_ACTION_DELAY_MS);
      await runProgram(file, args).catch((cause: unknown) => {
        throw new OperatorError(REFUSAL_TEXTS[action], { cause });
      });
    },
  };
}

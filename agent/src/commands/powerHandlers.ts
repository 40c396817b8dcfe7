import { MINUTE_MS } from '@boothline/domain';

import { OperatorError } from '../errors';
import type { PowerAction } from '../power/powerControl';
import type { SessionContext } from '../session/sessionContext';
import type { StatusReporter } from '../session/statusReporter';
import { sleep } from '../time/sleep';
import type { CommandHandler } from './commandHandler';

/** An agent that still runs this long after an accepted power action assumes it was cancelled. */
export const POWER_ACTION_TIMEOUT_MS = 2 * MINUTE_MS;

export function createPowerHandlers(
  { booth, software, powerControl, logger, signal }: SessionContext,
  reporter: StatusReporter,
): Record<PowerAction, CommandHandler> {
  /** Announces the action, closes the software and asks the operating system. Undone on refusal. */
  async function schedulePowerAction(action: PowerAction): Promise<void> {
    const wasRunning = software.isRunning();
    const logFailure = (error: unknown): void => logger.error(`A step of ${action} failed`, error);
    booth.setPoweringOff(true);
    try {
      // Neither failure stops the action: a restart is the remedy for hung software or networking.
      await reporter.sendHeartbeat().catch(logFailure);
      await software.stop().catch(logFailure);
      signal.throwIfAborted();
      await powerControl.schedule(action);
    } catch (error) {
      if (wasRunning && !signal.aborted) await software.start().catch(logFailure);
      booth.setPoweringOff(false);
      throw error;
    }
  }

  /** Keeps the booth offline until the power goes, which ends this process, or until the timeout. */
  async function waitForPowerOff(): Promise<void> {
    booth.setPoweringOff(true);
    await sleep(POWER_ACTION_TIMEOUT_MS, signal);
    booth.setPoweringOff(false);
  }

  async function waitForReboot(): Promise<never> {
    await waitForPowerOff();
    throw new OperatorError('The PC did not restart. It may have been cancelled at the booth.');
  }

  return {
    restart: {
      isDurable: true,
      execute: () => schedulePowerAction('restart').then(waitForReboot),
      resume: ({ bootId }) =>
        bootId === powerControl.getBootId() ? waitForReboot() : software.start(),
    },
    shutdown: {
      isDurable: true,
      async execute() {
        await schedulePowerAction('shutdown');
        // Not awaited: `done` must be sent during the operating system's delay.
        void waitForPowerOff();
      },
    },
  };
}

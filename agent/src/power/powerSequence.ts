import { MINUTE_MS } from '@boothline/domain';

import type { BoothController } from '../boothController';
import type { AgentDependencies } from '../dependencies';
import { sleep } from '../time/sleep';
import type { PowerAction } from './powerControl';

/** An agent that still runs this long after an accepted power action assumes it was cancelled. */
export const POWER_ACTION_TIMEOUT_MS = 2 * MINUTE_MS;

type PowerDependencies = Pick<AgentDependencies, 'software' | 'powerControl' | 'logger'> & {
  booth: BoothController;
  signal: AbortSignal;
};

/** The steps of a restart or a shutdown, whether a command or the PIN asks for it. */
export class PowerSequence {
  constructor(
    private readonly dependencies: PowerDependencies,
    /** Makes one attempt to tell the server the booth's state. */
    private readonly announceState: () => Promise<void>,
  ) {}

  /** Announces the action, closes the software and asks the operating system. Undone on refusal. */
  async scheduleAction(action: PowerAction): Promise<void> {
    const { booth, software, powerControl, logger, signal } = this.dependencies;
    const wasRunning = software.isRunning();
    const logFailure = (error: unknown): void => logger.error(`A step of ${action} failed`, error);
    booth.setPoweringOff(true);
    try {
      // Neither failure stops the action: a restart is the remedy for hung software or networking.
      await this.announceState().catch(logFailure);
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
  async waitForPowerOff(): Promise<void> {
    const { booth, signal } = this.dependencies;
    booth.setPoweringOff(true);
    await sleep(POWER_ACTION_TIMEOUT_MS, signal);
    booth.setPoweringOff(false);
  }

  /** Resolves once the operating system has accepted the shutdown. */
  async shutDown(): Promise<void> {
    await this.scheduleAction('shutdown');
    // Not awaited: the result must be reported during the operating system's delay.
    void this.waitForPowerOff();
  }
}

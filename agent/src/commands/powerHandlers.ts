import { OperatorError } from '../errors';
import type { PowerAction } from '../power/powerControl';
import { PowerSequence } from '../power/powerSequence';
import type { SessionContext } from '../session/sessionContext';
import type { StatusReporter } from '../session/statusReporter';
import type { CommandHandler } from './commandHandler';

export function createPowerHandlers(
  context: SessionContext,
  reporter: StatusReporter,
): Record<PowerAction, CommandHandler> {
  const { software, powerControl } = context;
  const power = new PowerSequence(context, () => reporter.sendHeartbeat());

  async function waitForReboot(): Promise<never> {
    await power.waitForPowerOff();
    throw new OperatorError('The PC did not restart. It may have been cancelled at the booth.');
  }

  return {
    restart: {
      isDurable: true,
      execute: () => power.scheduleAction('restart').then(waitForReboot),
      resume: ({ bootId }) =>
        bootId === powerControl.getBootId() ? waitForReboot() : software.start(),
    },
    shutdown: { isDurable: true, execute: () => power.shutDown() },
  };
}

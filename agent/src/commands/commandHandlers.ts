import type { CommandType } from '@boothline/domain';

import type { SessionContext } from '../session/sessionContext';
import type { StatusReporter } from '../session/statusReporter';
import type { CommandHandler } from './commandHandler';
import { createPowerHandlers } from './powerHandlers';

export function createCommandHandlers(
  context: SessionContext,
  reporter: StatusReporter,
): Map<string, CommandHandler> {
  const handlers: Record<CommandType, CommandHandler> = {
    start: { isDurable: false, execute: () => context.software.start() },
    stop: { isDurable: false, execute: () => context.booth.stopSoftware() },
    ...createPowerHandlers(context, reporter),
  };
  return new Map(Object.entries(handlers));
}

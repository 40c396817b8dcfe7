import {
  startPayloadSchema,
  type DeliveredCommand,
  type DeliveredCommandType,
} from '@boothline/domain';

import type { ConfigRefresher } from '../config/configRefresher';
import type { SessionContext } from '../session/sessionContext';
import type { StatusReporter } from '../session/statusReporter';
import type { TemplateReceiver } from '../templates/templateReceiver';
import type { CommandHandler } from './commandHandler';
import { createPowerHandlers } from './powerHandlers';

export function createCommandHandlers(
  context: SessionContext,
  reporter: StatusReporter,
  configRefresher: ConfigRefresher,
  templateReceiver: TemplateReceiver,
): Map<string, CommandHandler> {
  const { booth, lock, software } = context;

  /** Unlocks first, so that staff can reach the PC even if the software does not launch. */
  async function startBooth({ payload }: DeliveredCommand): Promise<void> {
    const { unlockMinutes } = startPayloadSchema.parse(payload);
    if (unlockMinutes) lock.startTimedUnlock(unlockMinutes);
    await software.start();
  }

  async function stopBooth(): Promise<void> {
    lock.endTimedUnlock();
    await booth.stopSoftware();
  }

  const handlers: Record<DeliveredCommandType, CommandHandler> = {
    start: { isDurable: false, execute: startBooth },
    stop: { isDurable: false, execute: stopBooth },
    ...createPowerHandlers(context, reporter),
    lockRefresh: {
      isDurable: false,
      isConcurrent: true,
      execute: () => configRefresher.refreshConfig(),
    },
    sendTemplate: {
      isDurable: false,
      isConcurrent: true,
      execute: (command) => templateReceiver.receiveTemplate(command),
    },
  };
  return new Map(Object.entries(handlers));
}

import type { DeliveredCommand } from '@boothline/domain';

import type { CommandRecord } from './commandJournal';

/** Resolving means `done`. Rejecting means `failed`, with the message of an `OperatorError`. */
export interface CommandHandler {
  /** Whether the command's record must survive a power cut, at the cost of an fsync. */
  isDurable: boolean;
  /** Runs beside other commands and is not recorded first, so it must be safe to repeat. */
  isConcurrent?: boolean;
  execute(command: DeliveredCommand): Promise<void>;
  /** Continues a command that an earlier agent process began. Without it, the command fails. */
  resume?(record: CommandRecord): Promise<void>;
}

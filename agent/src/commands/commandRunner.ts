import {
  POLL_MAX_ID_COUNT,
  COMMAND_ERROR_TEXT_MAX_LENGTH,
  COMMAND_TTL_MS,
  type DeliveredCommand,
} from '@boothline/domain';
import pLimit from 'p-limit';

import { OperatorError } from '../errors';
import { hasServerErrorCode } from '../server/serverError';
import type { SessionContext } from '../session/sessionContext';
import type { StatusReporter } from '../session/statusReporter';
import type { CommandHandler } from './commandHandler';
import type { CommandRecord, CommandResult } from './commandJournal';

export const COMMAND_ERROR_TEXTS = {
  unknownType: 'This booth does not know that command. Update Boothline on the booth PC.',
  expired: 'The booth could not begin the command in time, so it did not run. Try again.',
  poweringOff: 'The booth PC is already restarting or shutting down.',
  unsaved: 'The booth PC could not write to its disk, so the command did not run. Is it full?',
  interrupted: 'Boothline closed on the booth PC before the command finished. Try again.',
  unexpected: 'Something went wrong on the booth PC. Try again.',
};

/** Executes commands one at a time and at most once each, unless concurrent. Reports every result. */
export class CommandRunner {
  private readonly enqueue = pLimit(1);
  /** Commands that are queued, executing, or waiting for the server to accept their result. */
  private readonly inProgressIds = new Set<string>();
  /** Monotonic time. */
  private readonly startedAt: number;

  constructor(
    private readonly context: SessionContext,
    private readonly reporter: StatusReporter,
    private readonly handlers: Map<string, CommandHandler>,
  ) {
    this.startedAt = context.monotonicClock.now();
  }

  getInProgressCommandIds(): string[] {
    return [...this.inProgressIds].slice(-POLL_MAX_ID_COUNT);
  }

  /** Finishes and reports the commands that an earlier agent process left. */
  resumeCommands(): void {
    for (const record of this.context.journal.getUnreportedRecords()) {
      void this.processCommand(record, () => this.resumeCommand(record));
    }
  }

  /** Queues `commands` without waiting for them. Returns how many were not seen before. */
  acceptCommands(commands: DeliveredCommand[]): number {
    const { journal, powerControl } = this.context;
    let newCommandCount = 0;
    for (const command of commands) {
      const { id, type } = command;
      if (this.inProgressIds.has(id)) continue;
      const knownRecord = journal.findRecord(id);
      if (!knownRecord) newCommandCount++;
      const bootId = powerControl.getBootId();
      const record = knownRecord ?? { id, type, bootId, result: null, isReported: false };
      void this.processCommand(record, () => this.executeCommand(command, record));
    }
    return newCommandCount;
  }

  /** Runs `action` unless `record` already has a result, then reports the result. */
  private async processCommand(record: CommandRecord, action: () => Promise<void>): Promise<void> {
    const { signal, logger } = this.context;
    this.inProgressIds.add(record.id);
    try {
      const run = (): Promise<CommandResult> => this.getResult(record, action);
      const isConcurrent = this.handlers.get(record.type)?.isConcurrent;
      const result = record.result ?? (await (isConcurrent ? run() : this.enqueue(run)));
      this.saveInBackground({ ...record, result });
      await this.reportResult(record.id, result);
      this.saveInBackground({ ...record, result, isReported: true });
    } catch (error) {
      if (!signal.aborted) logger.error(`Reporting command ${record.id} failed`, error);
    } finally {
      this.inProgressIds.delete(record.id);
    }
  }

  private async executeCommand(command: DeliveredCommand, record: CommandRecord): Promise<void> {
    const { booth, journal, serverClock, signal } = this.context;
    const handler = this.handlers.get(command.type);
    if (!handler) throw new OperatorError(COMMAND_ERROR_TEXTS.unknownType);
    if (handler.isConcurrent) return handler.execute(command);
    if (booth.getState() === 'offline') throw new OperatorError(COMMAND_ERROR_TEXTS.poweringOff);
    if (journal.wasCorrupt() && this.isOlderThanSession(command))
      throw new OperatorError(COMMAND_ERROR_TEXTS.interrupted);

    await journal.saveRecord(record, { isDurable: handler.isDurable }).catch((cause: unknown) => {
      throw new OperatorError(COMMAND_ERROR_TEXTS.unsaved, { cause });
    });
    signal.throwIfAborted();
    if (command.expiresAt && serverClock.now() >= Date.parse(command.expiresAt)) {
      throw new OperatorError(COMMAND_ERROR_TEXTS.expired);
    }
    await handler.execute(command);
  }

  /** Such a command may have run already, which only the journal would show. */
  private isOlderThanSession({ expiresAt }: DeliveredCommand): boolean {
    const { serverClock, monotonicClock } = this.context;
    const sessionStart = serverClock.now() - (monotonicClock.now() - this.startedAt);
    return !expiresAt || Date.parse(expiresAt) - COMMAND_TTL_MS < sessionStart;
  }

  private async resumeCommand(record: CommandRecord): Promise<void> {
    const handler = this.handlers.get(record.type);
    if (!handler?.resume) throw new OperatorError(COMMAND_ERROR_TEXTS.interrupted);
    await handler.resume(record);
  }

  private async getResult(
    { id, type }: CommandRecord,
    action: () => Promise<void>,
  ): Promise<CommandResult> {
    const { signal, logger } = this.context;
    try {
      signal.throwIfAborted();
      await action();
      logger.info(`Command ${id} (${type}) is done`);
      return { status: 'done' };
    } catch (error) {
      // A command that the end of the session interrupts keeps its open record and is resumed.
      signal.throwIfAborted();
      logger.error(`Command ${id} (${type}) failed`, error);
      const text = error instanceof OperatorError ? error.message : COMMAND_ERROR_TEXTS.unexpected;
      return { status: 'failed', errorText: text.slice(0, COMMAND_ERROR_TEXT_MAX_LENGTH) };
    }
  }

  /** Each attempt carries the state at that moment, so a late result cannot restore an old one. */
  private reportResult(commandId: string, result: CommandResult): Promise<void> {
    return this.context.connection.sendUntilAccepted(async (client) => {
      try {
        await client.sendCommandResult(commandId, {
          ...result,
          ...this.reporter.createStateReport(),
        });
      } catch (error) {
        if (!hasServerErrorCode(error, 'commandNotFound', 'boothMismatch')) throw error;
        this.context.logger.error(`The server discarded the result of command ${commandId}`, error);
      }
    });
  }

  /** Not awaited, which keeps the disk out of the command's latency. */
  private saveInBackground(record: CommandRecord): void {
    const { journal, signal, logger } = this.context;
    signal.throwIfAborted();
    journal
      .saveRecord(record, { isDurable: false })
      .catch((error: unknown) => logger.error(`Saving command ${record.id} failed`, error));
  }
}

import { commandResultRequestSchema } from '@boothline/domain';
import { z } from 'zod';

import type { WriteOptions } from '../storage/storage';
import type { Store, StoreDefinition } from '../storage/store';

/** The server never delivers a finished command, so old records only guard against late responses. */
export const REPORTED_RECORD_MAX_COUNT = 50;

const commandResultSchema = commandResultRequestSchema.pick({ status: true, errorText: true });
export type CommandResult = z.infer<typeof commandResultSchema>;

const commandRecordSchema = z.object({
  id: z.string(),
  type: z.string(),
  /** The boot during which the command began. */
  bootId: z.string(),
  /** Null until the command has finished. */
  result: commandResultSchema.nullable(),
  isReported: z.boolean(),
});
export type CommandRecord = z.infer<typeof commandRecordSchema>;

const journalSchema = z.object({ records: z.array(commandRecordSchema) });
type Journal = z.infer<typeof journalSchema>;

/** A file of its own, so that losing one of its unsynced writes cannot damage the pairing. */
export const COMMAND_STORE: StoreDefinition<Journal> = {
  fileName: 'commands.json',
  formatVersion: 1,
  schema: journalSchema,
  initialValue: { records: [] },
};

/** The commands that this booth has begun, oldest first. */
export class CommandJournal {
  constructor(private readonly store: Store<Journal>) {}

  /** True if the records of earlier agent processes are lost. */
  wasCorrupt(): boolean {
    return this.store.wasCorrupt;
  }

  findRecord(commandId: string): CommandRecord | undefined {
    return this.store.get().records.find((record) => record.id === commandId);
  }

  getUnreportedRecords(): CommandRecord[] {
    return this.store.get().records.filter((record) => !record.isReported);
  }

  saveRecord(record: CommandRecord, options: WriteOptions): Promise<void> {
    const records = [...this.store.get().records.filter(({ id }) => id !== record.id), record];
    const reportedRecords = records.filter(({ isReported }) => isReported);
    const prunedRecords = new Set(reportedRecords.slice(0, -REPORTED_RECORD_MAX_COUNT));
    return this.store.update(
      { records: records.filter((entry) => !prunedRecords.has(entry)) },
      options,
    );
  }

  clearRecords(): Promise<void> {
    return this.store.update({ records: [] }, { isDurable: false });
  }
}

import path from 'node:path';

import { MINUTE_MS } from '@boothline/domain';
import { z } from 'zod';

import type { AgentDependencies } from '../dependencies';
import type { Store, StoreDefinition } from '../storage/store';
import type { FileRecord } from './fileRecord';
import { getPrintName } from './photoNames';
import type { UploadQueue } from './uploadQueue';

const MAX_PENDING_MARK_COUNT = 200;
/** A file written this long after a print job is another photo with the same name. */
const MAX_SAVE_DELAY_MS = 10 * MINUTE_MS;

const marksRecordSchema = z.object({
  /** Print jobs whose file was not known yet. `markedAt` is on the wall clock. */
  pendingMarks: z.array(z.object({ printName: z.string(), markedAt: z.number() })),
});
type MarksRecord = z.infer<typeof marksRecordSchema>;

export const PRINT_MARK_STORE: StoreDefinition<MarksRecord> = {
  fileName: 'print-marks.json',
  formatVersion: 1,
  schema: marksRecordSchema,
  initialValue: { pendingMarks: [] },
};

type MarkDependencies = Pick<AgentDependencies, 'wallClock' | 'logger'> & {
  queue: UploadQueue;
  isWatchedPath(filePath: string): boolean;
};

/** Matches print jobs to photos, whichever the agent learns of first. */
export class PrintMarks {
  constructor(
    private readonly store: Store<MarksRecord>,
    private readonly dependencies: MarkDependencies,
  ) {}

  /** `file` is a name or a path. A name, or a path that is not watched, means its newest photo. */
  markFile(file: string): void {
    const { queue, wallClock, isWatchedPath } = this.dependencies;
    const printName = getPrintName(file);
    const directory = isWatchedPath(file) ? path.dirname(file) : null;
    const [newest] = queue.journal
      .getRecords()
      .filter(({ filePath }) => getPrintName(filePath) === printName)
      .filter(({ filePath }) => directory === null || path.dirname(filePath) === directory)
      .sort((first, second) => second.modifiedAt - first.modifiedAt);
    if (newest) queue.updateRecord(newest, { isPrinted: true });
    else this.save([...this.store.get().pendingMarks, { printName, markedAt: wallClock.now() }]);
  }

  /** Applies a pending mark to a photo that was just discovered. */
  applyPendingMark(record: FileRecord): void {
    const { pendingMarks } = this.store.get();
    if (pendingMarks.length === 0) return;
    const printName = getPrintName(record.filePath);
    const remaining = pendingMarks.filter(
      (mark) =>
        mark.printName !== printName || record.modifiedAt > mark.markedAt + MAX_SAVE_DELAY_MS,
    );
    if (remaining.length === pendingMarks.length) return;
    this.dependencies.queue.updateRecord(record, { isPrinted: true });
    this.save(remaining);
  }

  private save(pendingMarks: MarksRecord['pendingMarks']): void {
    this.store
      .update({ pendingMarks: pendingMarks.slice(-MAX_PENDING_MARK_COUNT) })
      .catch((error: unknown) =>
        this.dependencies.logger.error('Saving a print mark failed', error),
      );
  }
}

import pLimit from 'p-limit';
import { z } from 'zod';

import type { AgentDependencies } from '../dependencies';
import { fileRecordSchema, type FileRecord } from './fileRecord';

export const JOURNAL_FILE_NAME = 'uploads.jsonl';
/** The journal is rewritten when its superseded lines outnumber its records by this many. */
const MAX_EXCESS_LINE_COUNT = 1000;

const lineSchema = z.union([fileRecordSchema, z.object({ removedPath: z.string() })]);
type Line = z.infer<typeof lineSchema>;
type JournalDependencies = Pick<AgentDependencies, 'storage' | 'logger'>;

function parseLine(text: string): Line | null {
  try {
    return lineSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** The leading line break ends a line that a kill left incomplete. */
const formatLines = (lines: Iterable<Line>): string =>
  Array.from(lines, (line) => `\n${JSON.stringify(line)}`).join('');

/** File records by path, saved as an append-only log so that a change costs one line. */
export class FileJournal {
  private readonly records = new Map<string, FileRecord>();
  private readonly enqueueWrite = pLimit(1);
  private unsavedLines = new Map<string, Line>();
  private lineCount = 0;

  private constructor(private readonly dependencies: JournalDependencies) {}

  /** Skips invalid lines. Their files are discovered again, and the server ignores repetitions. */
  static async open(dependencies: JournalDependencies): Promise<FileJournal> {
    const journal = new FileJournal(dependencies);
    const content = (await dependencies.storage.read(JOURNAL_FILE_NAME)) ?? '';
    for (const [text] of content.matchAll(/[^\n]+/g)) {
      const line = parseLine(text);
      journal.lineCount++;
      if (line && 'removedPath' in line) journal.records.delete(line.removedPath);
      else if (line) journal.records.set(line.filePath, line);
    }
    return journal;
  }

  getRecord(filePath: string): FileRecord | undefined {
    return this.records.get(filePath);
  }

  getRecords(): FileRecord[] {
    return [...this.records.values()];
  }

  saveRecord(record: FileRecord): void {
    this.records.set(record.filePath, record);
    this.addLine(record.filePath, record);
  }

  removeRecord(filePath: string): void {
    if (this.records.delete(filePath)) this.addLine(filePath, { removedPath: filePath });
  }

  /** Resolves once every change is written, or its write has failed and is left to the next. */
  flush(): Promise<void> {
    return this.enqueueWrite(() => this.writeLines());
  }

  private addLine(filePath: string, line: Line): void {
    this.unsavedLines.set(filePath, line);
    if (this.enqueueWrite.pendingCount === 0) void this.flush();
  }

  private async writeLines(): Promise<void> {
    const { storage, logger } = this.dependencies;
    const lines = this.unsavedLines;
    if (lines.size === 0) return;
    this.unsavedLines = new Map();
    this.lineCount += lines.size;
    try {
      if (this.lineCount <= 2 * this.records.size + MAX_EXCESS_LINE_COUNT) {
        await storage.append(JOURNAL_FILE_NAME, formatLines(lines.values()));
      } else {
        this.lineCount = this.records.size;
        const content = formatLines(this.records.values());
        await storage.write(JOURNAL_FILE_NAME, content, { isDurable: true });
      }
    } catch (error) {
      this.unsavedLines = new Map([...lines, ...this.unsavedLines]);
      logger.error(`Saving ${JOURNAL_FILE_NAME} failed`, error);
    }
  }
}

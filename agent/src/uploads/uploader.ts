import { MINUTE_MS, SECOND_MS } from '@boothline/domain';

import { getErrorCode } from '../errors';
import { hasServerErrorCode } from '../server/serverError';
import type { SessionContext } from '../session/sessionContext';
import { getRetryDelayMs } from '../time/retryDelay';
import { sleep } from '../time/sleep';
import { waitForChange } from '../time/waitForChange';
import type { FileRecord } from './fileRecord';
import { isTwoUpVariant } from './photoNames';
import { uploadFile } from './uploadFile';

/** A file is inspected once it has not changed for this long. */
export const SETTLE_DELAY_MS = 0.4 * SECOND_MS;
/** Leaves time for the `_1x` variant to appear. */
const TWO_UP_SETTLE_DELAY_MS = 1.2 * SECOND_MS;
/** A file that fails inspection is refused once it has not changed for this long. */
export const REFUSAL_DELAY_MS = 10 * SECOND_MS;
const REINSPECTION_DELAY_MS = SECOND_MS;
const MAX_FILE_RETRY_DELAY_MS = MINUTE_MS;

type Lane = 'photo' | 'clip';
/** One worker each. Few connections leave a slow uplink room for heartbeats and commands. */
const WORKER_LANES: Lane[] = ['photo', 'photo', 'clip'];

/** Times are on the monotonic clock. */
interface Schedule {
  queuedAt: number;
  readyAt: number;
  failureCount: number;
}

/** Uploads the waiting files, newest first, so that a backlog does not delay the guests' photos. */
export class Uploader {
  private readonly schedules = new WeakMap<FileRecord, Schedule>();
  private readonly activeRecords = new Set<FileRecord>();

  constructor(private readonly context: SessionContext) {}

  /** Runs until the session ends. */
  async uploadFiles(): Promise<void> {
    await Promise.all(WORKER_LANES.map((lane) => this.runWorker(lane)));
  }

  private async runWorker(lane: Lane): Promise<void> {
    const { uploadQueue, logger, signal } = this.context;
    let failureCount = 0;
    while (!signal.aborted) {
      const { record, delayMs } = this.findNextRecord(lane);
      if (!record) {
        await waitForChange(uploadQueue, signal, delayMs);
        continue;
      }
      const schedule = this.getSchedule(record);
      try {
        await this.attemptUpload(record, schedule);
        failureCount = 0;
      } catch (error) {
        if (signal.aborted) return;
        // No scanner watches the clips, so nothing else notices that one is gone.
        if (record.clip && getErrorCode(error) === 'ENOENT') {
          logger.error(`The clip ${record.filePath} no longer exists`, error);
          uploadQueue.removeFile(record.filePath);
          continue;
        }
        if (schedule.failureCount === 0 && failureCount === 0) {
          logger.error(`Uploading ${record.filePath} failed; retrying`, error);
        }
        const isLinkFailure = hasServerErrorCode(error, 'unreachable', 'rateLimited');
        schedule.failureCount++;
        const maxDelayMs = isLinkFailure ? undefined : MAX_FILE_RETRY_DELAY_MS;
        this.delayFile(schedule, getRetryDelayMs(schedule.failureCount, maxDelayMs));
        // A file that keeps failing on a working link must not pause the worker.
        if (isLinkFailure || schedule.failureCount === 1)
          await sleep(getRetryDelayMs(++failureCount), signal);
      }
    }
  }

  private async attemptUpload(record: FileRecord, schedule: Schedule): Promise<void> {
    const { monotonicClock } = this.context;
    this.activeRecords.add(record);
    try {
      await uploadFile(record, this.context, {
        canRefuse: monotonicClock.now() - schedule.queuedAt >= REFUSAL_DELAY_MS,
        onPartSent() {
          if (record.clip) schedule.failureCount = 0;
        },
      });
      if (!record.sha256) this.delayFile(schedule, REINSPECTION_DELAY_MS);
    } finally {
      this.activeRecords.delete(record);
    }
  }

  private delayFile(schedule: Schedule, delayMs: number): void {
    schedule.readyAt = this.context.monotonicClock.now() + delayMs;
  }

  /** Returns the newest ready file of `lane`, or else the time until one is ready. */
  private findNextRecord(lane: Lane): { record: FileRecord | null; delayMs: number } {
    const now = this.context.monotonicClock.now();
    let newest: FileRecord | null = null;
    let delayMs = Infinity;
    for (const record of this.context.uploadQueue.getRecords('waiting')) {
      if ((record.clip ? 'clip' : 'photo') !== lane || this.activeRecords.has(record)) continue;
      const { readyAt } = this.getSchedule(record);
      if (readyAt > now) delayMs = Math.min(delayMs, readyAt - now);
      else if (!newest || Number(record.capturedAt) > Number(newest.capturedAt)) newest = record;
    }
    return { record: newest, delayMs };
  }

  /** Each version of a file has its own record, so a change restarts its schedule. */
  private getSchedule(record: FileRecord): Schedule {
    let schedule = this.schedules.get(record);
    if (!schedule) {
      const queuedAt = this.context.monotonicClock.now();
      const delayMs = isTwoUpVariant(record.filePath) ? TWO_UP_SETTLE_DELAY_MS : SETTLE_DELAY_MS;
      schedule = { queuedAt, readyAt: queuedAt + delayMs, failureCount: 0 };
      this.schedules.set(record, schedule);
    }
    return schedule;
  }
}

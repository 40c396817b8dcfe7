import { randomUUID } from 'node:crypto';

import {
  MINUTE_MS,
  STATS_REQUEST_MAX_MINUTE_COUNT,
  sumCounts,
  type StatCounts,
  type StatsRequest,
} from '@boothline/domain';
import { z } from 'zod';

import type { ActivityEvent } from '../activity/boothActivity';
import { ChangeEmitter } from '../changeEmitter';
import type { AgentDependencies } from '../dependencies';
import type { Store, StoreDefinition } from '../storage/store';
import type { CaptureClock } from '../time/captureClock';
import { clockStampSchema } from '../time/clockSegments';

/** About 20 events of 8 hours with activity in every minute. The oldest are dropped. */
export const MAX_UNSENT_MINUTE_COUNT = 10_000;
/** A sent total is kept while a clock correction could still add to its minute. */
export const MAX_SENT_MINUTE_COUNT = 120;
/** The protocol's limit on each count of a minute. */
const MAX_COUNT = 10_000;

const countsSchema = z.object({ views: z.int(), sessions: z.int(), prints: z.int() });
const statsRecordSchema = z.object({
  /** Null until the first pairing, which takes over what was counted before it. */
  owner: z.object({ boothId: z.string(), installationId: z.string() }).nullable(),
  /** In server time, oldest first. */
  minutes: z.array(z.object({ startsAt: z.number(), counts: countsSchema, isSent: z.boolean() })),
  /** Counts whose server time is uncertain, by minute of the wall clock. */
  unresolved: z.array(z.object({ stamp: clockStampSchema, counts: countsSchema })),
});
type StatsRecord = z.infer<typeof statsRecordSchema>;

export const STATS_STORE: StoreDefinition<StatsRecord> = {
  fileName: 'stats.json',
  formatVersion: 1,
  schema: statsRecordSchema,
  initialValue: { owner: null, minutes: [], unresolved: [] },
  hasBackup: true,
};

type StatsDependencies = Pick<AgentDependencies, 'activity' | 'logger'> & {
  captureClock: CaptureClock;
  signal: AbortSignal;
};

export interface StatsBatch {
  request: StatsRequest;
  /** Marks the minutes of `request` as sent, except those that have grown since. */
  markSent(): void;
}

const getMinuteStart = (time: number): number => Math.floor(time / MINUTE_MS) * MINUTE_MS;

function countEvent(event: ActivityEvent): StatCounts {
  return {
    views: Number(event.type === 'view'),
    sessions: Number(event.type === 'session'),
    prints: event.type === 'print' ? event.copies : 0,
  };
}

/** Keeps durable totals of guest activity per minute, and emits their changes. */
export class StatsRecorder extends ChangeEmitter {
  constructor(
    private readonly store: Store<StatsRecord>,
    private readonly dependencies: StatsDependencies,
  ) {
    super();
    const { activity, captureClock, signal } = dependencies;
    const unsubscribe = activity?.onEvent((event) => this.recordEvent(event));
    signal.addEventListener('abort', () => unsubscribe?.());
    captureClock.onChange(() => this.resolveCounts(store.get().unresolved));
  }

  /** Drops the totals of any other booth, which may belong to another organization. */
  setBooth(boothId: string): void {
    const { owner } = this.store.get();
    if (owner?.boothId === boothId) return;
    const kept = owner ? STATS_STORE.initialValue : this.store.get();
    this.save({ ...kept, owner: { boothId, installationId: randomUUID() } });
  }

  /** Returns the newest unsent minutes, or null if there are none. */
  getUnsentBatch(): StatsBatch | null {
    const { owner, minutes } = this.store.get();
    const unsent = minutes.filter(({ isSent }) => !isSent).slice(-STATS_REQUEST_MAX_MINUTE_COUNT);
    if (!owner || unsent.length === 0) return null;
    return {
      request: {
        installationId: owner.installationId,
        minutes: unsent.map(({ startsAt, counts }) => ({
          minuteStart: new Date(startsAt).toISOString(),
          views: Math.min(counts.views, MAX_COUNT),
          sessions: Math.min(counts.sessions, MAX_COUNT),
          prints: Math.min(counts.prints, MAX_COUNT),
        })),
      },
      markSent: () => {
        const marked = this.store
          .get()
          .minutes.map((minute) =>
            unsent.includes(minute) ? { ...minute, isSent: true } : minute,
          );
        const expired = new Set(
          marked.filter(({ isSent }) => isSent).slice(0, -MAX_SENT_MINUTE_COUNT),
        );
        this.save({ minutes: marked.filter((minute) => !expired.has(minute)) });
      },
    };
  }

  private recordEvent(event: ActivityEvent): void {
    const stamp = this.dependencies.captureClock.createStamp();
    const { unresolved } = this.store.get();
    const last = unresolved.at(-1);
    const isSameMinute =
      last?.stamp.segmentId === stamp.segmentId &&
      getMinuteStart(last.stamp.wallTime) === getMinuteStart(stamp.wallTime);
    const counts = countEvent(event);
    this.resolveCounts(
      isSameMinute
        ? [...unresolved.slice(0, -1), { ...last, counts: sumCounts([last.counts, counts]) }]
        : [...unresolved, { stamp, counts }],
    );
  }

  /** Adds each item whose server time is known to its minute, and saves the rest as unresolved. */
  private resolveCounts(items: StatsRecord['unresolved']): void {
    if (items.length === 0) return;
    const minutes = new Map(this.store.get().minutes.map((minute) => [minute.startsAt, minute]));
    const unresolved = [];
    for (const item of items) {
      const time = this.dependencies.captureClock.resolveStamp(item.stamp);
      if (time === null) {
        unresolved.push(item);
        continue;
      }
      const startsAt = getMinuteStart(time);
      const previous = minutes.get(startsAt);
      const counts = previous ? sumCounts([previous.counts, item.counts]) : item.counts;
      minutes.set(startsAt, { startsAt, counts, isSent: false });
    }
    this.save({
      minutes: [...minutes.values()]
        .sort((first, second) => first.startsAt - second.startsAt)
        .slice(-MAX_UNSENT_MINUTE_COUNT),
      unresolved: unresolved.slice(-MAX_UNSENT_MINUTE_COUNT),
    });
  }

  private save(changes: Partial<StatsRecord>): void {
    this.store
      .update(changes)
      .catch((error: unknown) => this.dependencies.logger.error('Saving the stats failed', error));
    this.emitChange();
  }
}

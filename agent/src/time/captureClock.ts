import { MINUTE_MS, SECOND_MS } from '@boothline/domain';
import { z } from 'zod';

import { ChangeEmitter } from '../changeEmitter';
import type { AgentDependencies } from '../dependencies';
import type { Store, StoreDefinition } from '../storage/store';
import {
  clockSegmentSchema,
  finalizeEndedBoots,
  resolveFileTime,
  resolveStamp,
  type ClockSegment,
  type ClockStamp,
} from './clockSegments';
import type { ServerClock } from './serverClock';

const MIN_WALL_STEP_MS = 2 * SECOND_MS;
const SAVE_INTERVAL_MS = MINUTE_MS;
const MAX_SEGMENT_COUNT = 100;

interface SegmentRecord {
  segments: ClockSegment[];
}

export const CLOCK_SEGMENT_STORE: StoreDefinition<SegmentRecord> = {
  fileName: 'clock-segments.json',
  formatVersion: 1,
  schema: z.object({ segments: z.array(clockSegmentSchema) }),
  initialValue: { segments: [] },
};

type CaptureClockDependencies = Pick<
  AgentDependencies,
  'wallClock' | 'monotonicClock' | 'powerControl' | 'logger'
> & { serverClock: ServerClock; signal: AbortSignal };

/**
 * Records how wrong the PC's clock was at each time, to convert past times to server time. Emits a
 * change when uncertain times may have become known.
 */
export class CaptureClock extends ChangeEmitter {
  private segments: ClockSegment[];

  constructor(
    private readonly store: Store<SegmentRecord>,
    private readonly dependencies: CaptureClockDependencies,
  ) {
    super();
    const { serverClock, signal } = dependencies;
    this.segments = store.get().segments;
    this.saveSegments();
    serverClock.onChange(() => {
      this.saveSegments();
      this.emitChange();
    });
    const timer = setInterval(() => this.saveSegments(), SAVE_INTERVAL_MS);
    signal.addEventListener('abort', () => {
      clearInterval(timer);
      this.saveSegments();
    });
  }

  /** Stamps the moment `ageMs` before now. */
  createStamp(ageMs = 0): ClockStamp {
    const previousId = this.segments.at(-1)?.id;
    const { id, endsAt } = this.extendSegments();
    if (id !== previousId) this.saveSegments();
    return { segmentId: id, wallTime: Math.round(endsAt - ageMs) };
  }

  resolveStamp(stamp: ClockStamp): number | null {
    return resolveStamp(this.segments, stamp);
  }

  resolveFileTime(modifiedAt: number, discovery: ClockStamp): number | null {
    return resolveFileTime(this.segments, modifiedAt, discovery);
  }

  /** Extends the last segment to now, or appends one after a boot or a step, and returns it. */
  private extendSegments(): ClockSegment {
    const { wallClock, monotonicClock, powerControl } = this.dependencies;
    const bootId = powerControl.getBootId();
    const now = wallClock.now();
    const bootWallTime = now - monotonicClock.now();
    const last = this.segments.at(-1);
    let startsAt = now;
    if (last?.bootId === bootId) {
      const stepMs = bootWallTime - last.bootWallTime;
      if (Math.abs(stepMs) < MIN_WALL_STEP_MS) return Object.assign(last, { endsAt: now });
      // The step happened at an unknown time since `last.endsAt`, so both segments cover it.
      startsAt = last.endsAt + stepMs;
      last.endsAt = now - stepMs;
    }
    const segment: ClockSegment = {
      id: (last?.id ?? 0) + 1,
      bootId,
      bootWallTime,
      startsAt,
      endsAt: now,
      offsetMs: 0,
      accuracy: 'lowerBound',
    };
    this.segments = [...this.segments, segment].slice(-MAX_SEGMENT_COUNT);
    return segment;
  }

  private saveSegments(): void {
    const { serverClock, monotonicClock, logger } = this.dependencies;
    const { id, bootId } = this.extendSegments();
    const bootServerTime = serverClock.now() - monotonicClock.now();
    const isSynchronized = serverClock.isSynchronized();
    for (const segment of this.segments) {
      const isFixed = segment.accuracy === 'final' && !(isSynchronized && segment.id === id);
      if (segment.bootId !== bootId || isFixed) continue;
      segment.offsetMs = bootServerTime - segment.bootWallTime;
      if (isSynchronized) segment.accuracy = 'final';
      else segment.accuracy = serverClock.isLowerBound() ? 'lowerBound' : 'estimated';
    }
    this.segments = finalizeEndedBoots(this.segments, bootId);
    this.store
      .update({ segments: this.segments })
      .catch((error: unknown) => logger.error('Saving the clock segments failed', error));
  }
}

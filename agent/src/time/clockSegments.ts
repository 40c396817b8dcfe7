import { MINUTE_MS, SECOND_MS } from '@boothline/domain';
import { z } from 'zod';

/** FAT rounds a modification time to 2 s. */
const FILE_TIME_TOLERANCE_MS = 2 * SECOND_MS;
/** A network share stamps files with its own clock, which may be ahead by this much. */
const MAX_SHARE_SKEW_MS = 10 * MINUTE_MS;

/** A period of one boot in which the wall clock did not step. Times are on the wall clock. */
export const clockSegmentSchema = z.object({
  id: z.int(),
  bootId: z.string(),
  /** The wall clock minus the monotonic clock. */
  bootWallTime: z.number(),
  startsAt: z.number(),
  endsAt: z.number(),
  /** Server time minus wall time. */
  offsetMs: z.number(),
  /** An `estimated` offset becomes `final` when its boot ends. A `lowerBound` may never. */
  accuracy: z.enum(['final', 'estimated', 'lowerBound']),
});
export type ClockSegment = z.infer<typeof clockSegmentSchema>;

/** A reading of the wall clock, which converts to server time once its segment is `final`. */
export const clockStampSchema = z.object({ segmentId: z.int(), wallTime: z.number() });
export type ClockStamp = z.infer<typeof clockStampSchema>;

function toServerTime(wallTime: number, segment: ClockSegment | undefined): number | null {
  return segment?.accuracy === 'final' ? Math.round(wallTime + segment.offsetMs) : null;
}

/** Returns the server time of `stamp`, or null while it is uncertain. */
export function resolveStamp(segments: ClockSegment[], stamp: ClockStamp): number | null {
  const segment = segments.find(({ id }) => id === stamp.segmentId);
  return toServerTime(stamp.wallTime, segment);
}

/** Returns the time, by the offset of a neighbouring segment, if it falls while no agent ran. */
function findTimeBetweenSegments(segments: ClockSegment[], wallTime: number): number | null {
  for (const [index, next] of [...segments.entries()].reverse()) {
    const previous = segments[index - 1];
    const gapStart = previous ? previous.endsAt + previous.offsetMs : -Infinity;
    for (const segment of [next, previous]) {
      const time = toServerTime(wallTime, segment);
      if (time !== null && time >= gapStart && time <= next.startsAt + next.offsetMs) return time;
    }
  }
  return null;
}

/**
 * Returns the server time at which a file was written, or null while it is uncertain. `modifiedAt`
 * is its modification time, and `discovery` is when the agent first saw that value.
 */
export function resolveFileTime(
  allSegments: ClockSegment[],
  modifiedAt: number,
  discovery: ClockStamp,
): number | null {
  const segments = allSegments.filter(({ id }) => id <= discovery.segmentId);
  const containing = segments.findLast(({ id, startsAt, endsAt }) => {
    const lastTime = id === discovery.segmentId ? discovery.wallTime : endsAt;
    return (
      modifiedAt >= startsAt - FILE_TIME_TOLERANCE_MS &&
      modifiedAt <= lastTime + FILE_TIME_TOLERANCE_MS
    );
  });
  if (containing) return toServerTime(modifiedAt, containing);

  const discoveredAt = resolveStamp(segments, discovery);
  if (discoveredAt === null) return null;
  const gapTime = findTimeBetweenSegments(segments, modifiedAt);
  if (gapTime !== null) return gapTime;
  // No known state of this PC's clock explains the value, so another clock wrote it.
  return modifiedAt <= discoveredAt + MAX_SHARE_SKEW_MS
    ? Math.round(Math.min(modifiedAt, discoveredAt))
    : null;
}

/** Finalizes the offsets of boots that ended without a server response, where that is possible. */
export function finalizeEndedBoots(segments: ClockSegment[], bootId: string): ClockSegment[] {
  const result = [...segments];
  for (let index = result.length - 2; index >= 0; index--) {
    const [segment, next] = [result[index], result[index + 1]];
    if (!segment || !next || segment.bootId === bootId || segment.accuracy === 'final') continue;
    // A clock that kept running through the reboot is still wrong by the same amount.
    const isContinuous = next.startsAt >= segment.endsAt && next.offsetMs >= segment.offsetMs;
    if (segment.accuracy === 'estimated') result[index] = { ...segment, accuracy: 'final' };
    else if (isContinuous && next.accuracy === 'final') {
      result[index] = { ...segment, offsetMs: next.offsetMs, accuracy: 'final' };
    }
  }
  return result;
}

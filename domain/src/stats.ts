import { z } from 'zod';

import { documentIdSchema } from './documentId';
import { isoTimeSchema, MINUTE_MS } from './time';

export const QUARTER_HOUR_MS = 15 * MINUTE_MS;
export const STATS_REQUEST_MAX_MINUTE_COUNT = 120;

export interface StatCounts {
  /** Guests who started the booth's flow. */
  views: number;
  /** Guests who completed it. */
  sessions: number;
  /** Copies. */
  prints: number;
}

/** `organizations/{orgId}/fleetStatBuckets/{id}`: one UTC hour of all booths together. */
export interface FleetStatBucket<Time = number> extends StatCounts {
  hourStart: Time;
  /** The hour's four quarters, so that local hours are right in zones such as UTC+5:30. */
  quarters: StatCounts[];
}

/** `organizations/{orgId}/statBuckets/{id}`: one booth's UTC hour in one event, or in none. */
export interface StatBucket<Time = number> extends FleetStatBucket<Time> {
  boothId: string;
  eventId: string | null;
}

const countSchema = z.int().min(0).max(10_000);

/** The body of `POST /v1/stats`. Totals are absolute and never lowered, so it is safe to repeat. */
export const statsRequestSchema = z.object({
  /** Identifies the agent's state. The totals of a booth's installations are added together. */
  installationId: documentIdSchema,
  minutes: z
    .array(
      z.object({
        /** In server time. Seconds are ignored. */
        minuteStart: isoTimeSchema,
        views: countSchema,
        sessions: countSchema,
        prints: countSchema,
      }),
    )
    .min(1)
    .max(STATS_REQUEST_MAX_MINUTE_COUNT),
});
export type StatsRequest = z.infer<typeof statsRequestSchema>;

export function sumCounts(items: StatCounts[]): StatCounts {
  const total = { views: 0, sessions: 0, prints: 0 };
  for (const { views, sessions, prints } of items) {
    total.views += views;
    total.sessions += sessions;
    total.prints += prints;
  }
  return total;
}

/** Returns sessions ÷ views × 100, or null if `views` is 0. */
export function getConversionPct({ views, sessions }: StatCounts): number | null {
  return views === 0 ? null : (sessions / views) * 100;
}

import { z } from 'zod';

import { containsTime, type Interval } from './event';

export const UNLOCK_MAX_MINUTES = 120;

/** The payload of a Start. `unlockMinutes` lifts the lock for that long. */
export const startPayloadSchema = z.object({
  unlockMinutes: z.int().min(1).max(UNLOCK_MAX_MINUTES).optional(),
});
export type StartPayload = z.infer<typeof startPayloadSchema>;

export interface LockSchedule {
  lockEnforced: boolean;
  events: Interval[];
  /** The end of a timed unlock. */
  unlockedUntil: number | null;
}

export function isBoothLocked(
  { lockEnforced, events, unlockedUntil }: LockSchedule,
  now: number,
): boolean {
  if (!lockEnforced || now < (unlockedUntil ?? -Infinity)) return false;
  return !events.some((event) => containsTime(event, now));
}

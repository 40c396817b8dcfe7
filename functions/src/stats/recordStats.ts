import { DAY_MS, HOUR_MS, MINUTE_MS, type StatsRequest } from '@boothline/domain';

import { type AgentCredentials, readAsAgent } from '../agentApi/agentToken';
import { retryOnConflict } from '../database/conflicts';
import type { Dependencies } from '../dependencies';
import { groupBy } from '../groupBy';
import { AgentError } from '../requests/errors';
import { writeStatHour } from './writeStatHour';

export const STATS_MAX_AGE_MS = 366 * DAY_MS;
export const STATS_MAX_LEAD_MS = HOUR_MS;

const lastWrites = new Map<string, Promise<unknown>>();

/**
 * Runs the writes with the same `key` one at a time in this instance. All booths of a fleet write
 * one document per hour, and would otherwise exhaust their attempts on each other's conflicts.
 */
async function serializeWrite(key: string, write: () => Promise<void>): Promise<void> {
  const result = (lastWrites.get(key) ?? Promise.resolve()).then(write, write);
  lastWrites.set(key, result);
  try {
    await result;
  } finally {
    if (lastWrites.get(key) === result) lastWrites.delete(key);
  }
}

/** Stores the minutes with plausible times, and then refuses the request if it has any other. */
export async function recordStats(
  { firestore, clock }: Dependencies,
  { installationId, minutes }: StatsRequest,
  credentials: AgentCredentials,
): Promise<void> {
  await readAsAgent(firestore, credentials, []);
  const { orgId, boothId } = credentials;
  const now = clock.now();

  const plausibleMinutes = minutes.flatMap(({ minuteStart, ...counts }) => {
    const time = Date.parse(minuteStart);
    if (time < now - STATS_MAX_AGE_MS || time > now + STATS_MAX_LEAD_MS) return [];
    const minuteIndex = Math.floor((time % HOUR_MS) / MINUTE_MS);
    return {
      hourStart: time - (time % HOUR_MS),
      totals: { installationId, minuteIndex, ...counts },
    };
  });
  await Promise.all(
    groupBy(plausibleMinutes, ({ hourStart }) => String(hourStart)).map((group) => {
      const hour = { orgId, boothId, hourStart: group[0].hourStart };
      const reported = group.map(({ totals }) => totals);
      return serializeWrite(`${orgId}/${hour.hourStart}`, () =>
        retryOnConflict(() => writeStatHour(firestore, hour, reported)),
      );
    }),
  );

  const skippedCount = minutes.length - plausibleMinutes.length;
  if (skippedCount > 0) {
    const range = 'from 366 days before server time to 1 hour after it';
    throw new AgentError('invalidRequest', `minuteStart must be ${range}; skipped ${skippedCount}`);
  }
}

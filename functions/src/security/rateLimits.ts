import {
  DAY_MS,
  HOUR_MS,
  MAX_BOOTHS_PER_ORGANIZATION,
  MINUTE_MS,
  SECOND_MS,
} from '@boothline/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { getServerCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import { RateLimitError } from '../requests/errors';
import { computeHash } from './secrets';

export const RATE_LIMITS = {
  signInCodesPerEmail: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  signInCodesPerCaller: { maxCount: 100, windowMs: HOUR_MS },
  signInFailuresPerEmail: { maxCount: 20, windowMs: DAY_MS },
  signInFailuresPerCaller: { maxCount: 100, windowMs: HOUR_MS },
  passkeyChallengesPerCaller: { maxCount: 100, windowMs: HOUR_MS },
  passkeyRegistrationsPerUser: { maxCount: 20, windowMs: HOUR_MS },
  invitationsPerOrganization: { maxCount: 50, windowMs: DAY_MS },
  invitationsPerRecipient: { maxCount: 5, windowMs: DAY_MS },
  pairingCodesPerOrganization: { maxCount: MAX_BOOTHS_PER_ORGANIZATION, windowMs: HOUR_MS },
  pairingFailuresPerCaller: { maxCount: 30, windowMs: 10 * MINUTE_MS },
  pinShutdownsPerBooth: { maxCount: 20, windowMs: HOUR_MS },
  templateSavesPerUser: { maxCount: 300, windowMs: HOUR_MS },
  templateSendsPerUser: { maxCount: 300, windowMs: HOUR_MS },
  questionsPerUser: { maxCount: 30, windowMs: 15 * MINUTE_MS },
  questionsPerOrganization: { maxCount: 300, windowMs: DAY_MS },
  shopRequestsPerUser: { maxCount: 100, windowMs: HOUR_MS },
  imageUploadsPerUser: { maxCount: 100, windowMs: HOUR_MS },
  pushesPerPrinterError: { maxCount: 3, windowMs: 15 * MINUTE_MS },
};

export interface RateLimit {
  /** Counts this request, and throws `RateLimitError` if it is over the limit. */
  consume(): Promise<void>;
  /** Throws `RateLimitError` if the limit is used up. Precedes an attempt that may fail. */
  check(): Promise<void>;
  /** Counts one failed attempt. */
  increment(): Promise<void>;
}

/** Returns the counter of `key` in the current fixed window. Increments need no transaction. */
export function getRateLimit(
  { firestore, clock }: Dependencies,
  name: keyof typeof RATE_LIMITS,
  key: string,
): RateLimit {
  const { maxCount, windowMs } = RATE_LIMITS[name];
  const now = clock.now();
  const windowEnd = now - (now % windowMs) + windowMs;
  const windowId = computeHash(`${name}:${windowEnd}:${key}`);
  const windowRef = getServerCollection(firestore, 'rateLimits').doc(windowId);

  async function requireCountAtMost(limit: number): Promise<void> {
    const count = (await windowRef.get()).data()?.count ?? 0;
    if (count > limit) throw new RateLimitError(name, Math.ceil((windowEnd - now) / SECOND_MS));
  }

  async function increment(): Promise<void> {
    const deleteAt = Timestamp.fromMillis(windowEnd);
    await windowRef.set({ count: FieldValue.increment(1), deleteAt }, { merge: true });
  }

  return {
    consume: () => increment().then(() => requireCountAtMost(maxCount)),
    check: () => requireCountAtMost(maxCount - 1),
    increment,
  };
}

import { SECOND_MS } from '@boothline/domain';

import { hasServerErrorCode } from '../server/serverError';
import type { SessionContext } from '../session/sessionContext';
import { getRetryDelayMs } from '../time/retryDelay';
import { sleep } from '../time/sleep';
import { waitForChange } from '../time/waitForChange';

/** Lets the triggers that end a photo session share one request. */
export const STATS_DEBOUNCE_MS = SECOND_MS;

/** Sends each minute's totals after they change, until the session ends. */
export async function uploadStats({
  stats,
  client,
  logger,
  signal,
}: SessionContext): Promise<void> {
  let failureCount = 0;
  while (!signal.aborted) {
    const batch = stats.getUnsentBatch();
    if (!batch) {
      await waitForChange(stats, signal);
      await sleep(STATS_DEBOUNCE_MS, signal);
      continue;
    }
    try {
      await client.sendStats(batch.request);
      failureCount = 0;
      batch.markSent();
    } catch (error) {
      if (signal.aborted) return;
      if (++failureCount === 1) logger.error('Sending the stats failed', error);
      // The server would refuse every repetition, which would block the other minutes.
      if (hasServerErrorCode(error, 'invalidRequest')) batch.markSent();
      await sleep(getRetryDelayMs(failureCount), signal);
    }
  }
}

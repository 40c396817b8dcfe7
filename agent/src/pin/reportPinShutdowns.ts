import { hasServerErrorCode } from '../server/serverError';
import type { SessionContext } from '../session/sessionContext';
import { getRetryDelayMs } from '../time/retryDelay';
import { sleep } from '../time/sleep';
import { waitForChange } from '../time/waitForChange';

/** Sends each shutdown by PIN until the session ends: before the power goes, or after a boot. */
export async function reportPinShutdowns(context: SessionContext): Promise<void> {
  const { pinShutdowns, client, logger, signal } = context;
  let failureCount = 0;
  while (!signal.aborted) {
    const report = pinShutdowns.getNextReport();
    if (!report) {
      await waitForChange(pinShutdowns, signal);
      continue;
    }
    try {
      await client.sendPinShutdown(report);
      failureCount = 0;
      pinShutdowns.removeReport(report.id);
    } catch (error) {
      if (signal.aborted) return;
      if (++failureCount === 1) logger.error('Reporting a PIN shutdown failed', error);
      // A repetition of an invalid request would be refused too.
      if (hasServerErrorCode(error, 'invalidRequest')) pinShutdowns.removeReport(report.id);
      await sleep(getRetryDelayMs(failureCount), signal);
    }
  }
}

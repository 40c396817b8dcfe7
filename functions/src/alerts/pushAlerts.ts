import * as logger from 'firebase-functions/logger';

import type { Dependencies } from '../dependencies';
import { RateLimitError } from '../requests/errors';
import { getRateLimit } from '../security/rateLimits';
import { composePushes } from './composePushes';
import type { RaisedAlert } from './raiseAlert';

/** Omits the alerts of a printer error that keeps clearing and returning. */
async function omitFlappingError(
  dependencies: Dependencies,
  alerts: RaisedAlert[],
): Promise<RaisedAlert[]> {
  const errorAlert = alerts.find(({ type }) => type === 'printerError');
  if (!errorAlert) return alerts;
  try {
    const key = `${errorAlert.boothId}:${errorAlert.errorKey}`;
    await getRateLimit(dependencies, 'pushesPerPrinterError', key).consume();
  } catch (error) {
    if (error instanceof RateLimitError)
      return alerts.filter(({ type }) => type !== 'printerError');
    logger.error('Counting a printer error push failed', error);
  }
  return alerts;
}

/** Pushes the committed alerts of one heartbeat or of one offline sweep. Never rejects. */
export async function pushAlerts(dependencies: Dependencies, alerts: RaisedAlert[]): Promise<void> {
  const pushes = composePushes(await omitFlappingError(dependencies, alerts));
  await Promise.all(
    pushes.map(({ userId, title, body, data }) =>
      dependencies.push
        .send(userId, title, body, data)
        .catch((error: unknown) => logger.error(`A push to user ${userId} failed`, error)),
    ),
  );
}

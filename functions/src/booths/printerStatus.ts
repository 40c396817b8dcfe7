import { isDeepStrictEqual } from 'node:util';

import { type HeartbeatRequest, mergePrinterReport, type PrinterStatus } from '@boothline/domain';
import type { Timestamp } from 'firebase-admin/firestore';

/** Firestore refuses a field whose value is undefined. */
function omitUndefined<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Fields;
}

/** Returns the PrinterStatus that replaces `stored`, or null if the heartbeat changes nothing. */
export function getChangedPrinterStatus(
  stored: PrinterStatus<Timestamp> | undefined,
  { boothId, printer, state }: HeartbeatRequest,
  now: Timestamp,
): PrinterStatus<Timestamp> | null {
  if (!printer) {
    // A booth that no longer finds its printer keeps its last levels, marked as not current.
    const isNewlyMissing = stored && !stored.isUnreadable && state !== 'offline';
    return isNewlyMissing ? { ...stored, isUnreadable: true, updatedAt: now } : null;
  }
  const status = { ...omitUndefined(mergePrinterReport(stored, printer)), boothId, updatedAt: now };
  return isDeepStrictEqual({ ...stored, updatedAt: now }, status) ? null : status;
}

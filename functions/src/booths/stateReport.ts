import type { BoothState } from '@boothline/domain';
import type { Timestamp } from 'firebase-admin/firestore';

import type { StoredBooth } from '../database/documents';

/** The part of a heartbeat or a command result that describes the booth's state. */
export interface StateReport {
  state: BoothState;
  sequence?: number;
}

export function isReportStale(booth: StoredBooth | undefined, { sequence }: StateReport): boolean {
  return sequence !== undefined && sequence <= (booth?.stateSequence ?? -1);
}

/** Returns the Booth fields to write for a report that is not stale. */
export function getStateUpdate(
  { state, sequence }: StateReport,
  now: Timestamp,
): Partial<StoredBooth> {
  return {
    state,
    online: state !== 'offline',
    isConnectionLost: false,
    lastSeenAt: now,
    ...(sequence !== undefined && { stateSequence: sequence }),
  };
}

import type { FleetStatBucket, StatBucket, StatCounts } from '@boothline/domain';
import type { Timestamp } from 'firebase-admin/firestore';

export interface MinuteTotals extends StatCounts {
  installationId: string;
  /** From 0 to 59. */
  minuteIndex: number;
}

/** What one booth reported for one UTC hour. Its StatBuckets are derived from it. */
export interface StatHour {
  boothId: string;
  hourStart: Timestamp;
  minutes: MinuteTotals[];
  /** The `eventId` of each StatBucket that exists for this hour. */
  eventIds: (string | null)[];
  /** Counts writes, so that each one conflicts with a concurrent one. */
  revision: number;
}

/** A range of one booth's hours whose StatBuckets must be derived again. */
export interface StatRebuild {
  orgId: string;
  boothId: string;
  startsAt: Timestamp;
  endsAt: Timestamp;
  dueAt: Timestamp;
}

export interface StatDocuments {
  statBuckets: StatBucket<Timestamp>;
  fleetStatBuckets: FleetStatBucket<Timestamp>;
  statHours: StatHour;
  statRebuilds: StatRebuild;
}

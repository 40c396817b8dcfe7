import { Timestamp } from 'firebase-admin/firestore';

const MIN_TIME = Date.parse('0001-01-01T00:00:00Z');
const MAX_TIME = Date.parse('9999-12-31T23:59:59Z');

/** Clamps `isoTime`, because a Timestamp cannot hold every ISO 8601 time. */
export function parseTimestamp(isoTime: string): Timestamp {
  return Timestamp.fromMillis(Math.min(Math.max(Date.parse(isoTime), MIN_TIME), MAX_TIME));
}

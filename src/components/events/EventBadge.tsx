import { containsTime, DAY_MS, type Event } from '@boothline/domain';
import type { ReactElement } from 'react';

import { strings } from '../../locales/en';
import { EventReadinessBadge } from '../readiness/ReadinessBadge';
import { Badge } from '../ui/Badge';

/** Today's paper level says nothing about an event that is further away. */
const READINESS_HORIZON_MS = 7 * DAY_MS;

/** "Live" or "Ended", and the readiness of an event in the coming week. */
export function EventBadge({ event, now }: { event: Event; now: number }): ReactElement | null {
  if (containsTime(event, now)) return <Badge label={strings.events.live} tone="success" />;
  if (now >= event.endsAt) return <Badge label={strings.events.ended} tone="neutral" />;
  const isSoon = event.startsAt - now <= READINESS_HORIZON_MS;
  return isSoon ? <EventReadinessBadge event={event} now={now} /> : null;
}

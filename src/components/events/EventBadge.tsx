import { containsTime, type Interval } from '@boothline/domain';
import type { ReactElement } from 'react';

import { strings } from '../../locales/en';
import { Badge } from '../ui/Badge';

/** "Live" or "Ended", and nothing for an event that has not begun. */
export function EventBadge({ event, now }: { event: Interval; now: number }): ReactElement | null {
  if (containsTime(event, now)) return <Badge label={strings.events.live} tone="success" />;
  return now >= event.endsAt ? <Badge label={strings.events.ended} tone="neutral" /> : null;
}

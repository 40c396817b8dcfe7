import { type BoothReadiness, type Event, summarizeReadiness } from '@boothline/domain';
import type { ReactElement } from 'react';

import { useEventReadiness } from '../../hooks/useReadiness';
import { strings } from '../../locales/en';
import { Badge } from '../ui/Badge';

export function ReadinessBadge({ booths }: { booths: BoothReadiness[] }): ReactElement {
  const { failedCount, unknownCount } = summarizeReadiness(booths);
  const text = strings.readiness;
  if (failedCount > 0) return <Badge label={text.toFix(failedCount)} tone="warning" />;
  if (unknownCount > 0 || booths.length === 0) return <Badge label={text.unknown} tone="neutral" />;
  return <Badge label={text.ready} tone="success" />;
}

export function EventReadinessBadge({
  event,
  now,
}: {
  event: Event;
  now: number;
}): ReactElement | null {
  const readiness = useEventReadiness(event, now);
  return readiness ? <ReadinessBadge booths={readiness.booths} /> : null;
}

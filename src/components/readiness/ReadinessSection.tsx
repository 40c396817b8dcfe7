import type { Event } from '@boothline/domain';
import type { ReactElement } from 'react';

import { useEventReadiness } from '../../hooks/useReadiness';
import { strings } from '../../locales/en';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { BoothChecklist } from './BoothChecklist';

/** With more booths, the lines that pass would bury those that do not. */
const FULL_LIST_MAX_BOOTH_COUNT = 2;

/** The checks of each booth of an event that has not ended. */
export function ReadinessSection({ event, now }: { event: Event; now: number }): ReactElement {
  const readiness = useEventReadiness(event, now);
  const text = strings.readiness;
  if (!readiness) {
    return (
      <Skeleton>
        <SkeletonBlock className="h-60" />
      </Skeleton>
    );
  }

  const { booths, printsPerHour, isRateAssumed } = readiness;
  return (
    <>
      <Text role="heading" variant="label" color="secondary" className="-mb-1 pt-2">
        {text.title}
      </Text>
      {booths.map((booth) => (
        <BoothChecklist
          key={booth.boothId}
          event={event}
          readiness={booth}
          isCompact={booths.length > FULL_LIST_MAX_BOOTH_COUNT}
        />
      ))}
      {printsPerHour !== undefined && (
        <Text variant="caption" color="secondary">
          {(isRateAssumed ? text.assumedRate : text.usualRate)(Math.round(printsPerHour))}
        </Text>
      )}
    </>
  );
}

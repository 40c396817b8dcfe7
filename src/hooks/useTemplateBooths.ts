import {
  type BoothStatus,
  type BoothTemplates,
  getBoothStatus,
  getSlotArrangement,
  hasSameSlots,
  type Layout,
} from '@boothline/domain';
import { useMemo } from 'react';

import { useSessionScope } from '../providers/SessionProvider';
import { sortByName } from '../services/booths/fleetFilter';
import { useLiveQuery } from './useLiveQuery';
import { useStatusTime } from './useNow';

export interface TemplateBooth {
  id: string;
  name: string;
  status: BoothStatus;
  current: BoothTemplates['current'];
}

/** Returns the booths whose software is set up for other photo positions than those of `layout`. */
export function listBoothsWithOtherSlots(booths: TemplateBooth[], layout: Layout): TemplateBooth[] {
  const arrangement = getSlotArrangement(layout);
  return booths.filter(({ current }) => current && !hasSameSlots(current, arrangement));
}

/** Returns every booth with the template that it has now, sorted by name. */
export function useTemplateBooths(): TemplateBooth[] {
  const statusTime = useStatusTime();
  const { data } = useLiveQuery(useSessionScope().queries.booths, (fleet) =>
    Object.values(fleet).map((booth) => ({
      id: booth.id,
      name: booth.name,
      status: getBoothStatus(booth, statusTime),
      current: booth.templates?.current ?? null,
    })),
  );
  return useMemo(() => sortByName(data ?? []), [data]);
}

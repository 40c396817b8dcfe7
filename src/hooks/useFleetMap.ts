import { type BoothStatus, getBoothStatus } from '@boothline/domain';
import { useMemo } from 'react';

import { useSessionScope } from '../providers/SessionProvider';
import { sortByName } from '../services/booths/fleetFilter';
import type { LocatedBooth } from '../services/map/boothClusters';
import { useLiveQuery } from './useLiveQuery';
import { useStatusTime } from './useNow';

export interface MapBooth {
  id: string;
  name: string;
  status: BoothStatus;
}

export interface FleetMapData {
  /** Undefined until the fleet has loaded. */
  booths: { located: LocatedBooth[]; unlocated: MapBooth[] } | undefined;
  error: Error | null;
}

function isLocated(booth: MapBooth): booth is LocatedBooth {
  return 'coordinate' in booth;
}

export function useFleetMap(): FleetMapData {
  const statusTime = useStatusTime();
  const { data, error } = useLiveQuery(useSessionScope().queries.booths, (booths) =>
    Object.values(booths).map((booth): MapBooth | LocatedBooth => {
      const { id, name, lat, lng, locatedAt } = booth;
      const summary = { id, name, status: getBoothStatus(booth, statusTime) };
      if (lat === null || lng === null || locatedAt === null) return summary;
      return { ...summary, coordinate: { latitude: lat, longitude: lng }, locatedAt };
    }),
  );

  const booths = useMemo(() => {
    if (!data) return undefined;
    const sorted = sortByName(data);
    return {
      located: sorted.filter(isLocated),
      unlocated: sorted.filter((booth) => !isLocated(booth)),
    };
  }, [data]);
  return { booths, error };
}

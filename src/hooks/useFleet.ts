import { getBoothStatus } from '@boothline/domain';
import { useMemo } from 'react';

import { useSessionScope } from '../providers/SessionProvider';
import { type FleetEntry, sortFleet } from '../services/booths/fleetFilter';
import { useLiveQuery } from './useLiveQuery';
import { useStatusTime } from './useNow';

export interface Fleet {
  /** Undefined until the fleet has loaded. A routine heartbeat keeps its identity. */
  entries: FleetEntry[] | undefined;
  error: Error | null;
}

export function useFleet(): Fleet {
  const statusTime = useStatusTime();
  const { data, error } = useLiveQuery(useSessionScope().queries.booths, (booths) =>
    Object.values(booths).map((booth) => ({
      id: booth.id,
      name: booth.name,
      status: getBoothStatus(booth, statusTime),
    })),
  );
  const entries = useMemo(() => data && sortFleet(data), [data]);
  return { entries, error };
}

import {
  type BoothStatus,
  getBoothStatus,
  getPrinterIssue,
  hasLostConnection,
  isCrashUnresolved,
  isOnlineStatus,
  isRunOutNear,
  type PrinterIssue,
} from '@boothline/domain';
import { useMemo } from 'react';

import { useSessionScope } from '../providers/SessionProvider';
import { type FleetEntry, sortByName, sortByUrgency } from '../services/booths/fleetFilter';
import { useThresholdPct } from './useAlertPrefs';
import { useLiveQuery } from './useLiveQuery';
import { useStatusTime } from './useNow';

export interface Fleet {
  /**
   * Booths that need attention first, then by name. Undefined until the fleet has loaded. A
   * heartbeat that changes no status and no issue keeps its identity.
   */
  entries: FleetEntry[] | undefined;
  error: Error | null;
}

function selectIssue(
  status: BoothStatus,
  flags: { isLost: boolean; hasCrashed: boolean; isRunningOut: boolean },
  printerIssue: PrinterIssue | null,
): FleetEntry['issue'] {
  if (!isOnlineStatus(status)) return flags.isLost ? 'offline' : null;
  if (flags.hasCrashed) return 'softwareCrash';
  return flags.isRunningOut && printerIssue !== 'printerError' ? 'paperRunOut' : printerIssue;
}

export function useFleet(): Fleet {
  const { queries } = useSessionScope();
  const statusTime = useStatusTime();
  const thresholdPct = useThresholdPct();

  const { data: booths, error } = useLiveQuery(queries.booths, (fleet) =>
    Object.values(fleet).map((booth) => ({
      id: booth.id,
      name: booth.name,
      status: getBoothStatus(booth, statusTime),
      isLost: hasLostConnection(booth, statusTime),
      hasCrashed: isCrashUnresolved(booth, getBoothStatus(booth, statusTime)),
      isRunningOut: isRunOutNear(booth, statusTime),
    })),
  );
  const { data: printerIssues } = useLiveQuery(queries.printerStatuses, (printers) =>
    Object.fromEntries(
      Object.values(printers).map((printer) => [
        printer.id,
        getPrinterIssue(printer, thresholdPct),
      ]),
    ),
  );

  const entries = useMemo(() => {
    if (!booths) return undefined;
    const withIssues = sortByName(booths).map(({ id, name, status, ...flags }): FleetEntry => ({
      id,
      name,
      status,
      issue: selectIssue(status, flags, printerIssues?.[id] ?? null),
    }));
    return sortByUrgency(withIssues);
  }, [booths, printerIssues]);
  return { entries, error };
}

/** Returns every booth, sorted by name. */
export function useBoothNames(): { id: string; name: string }[] {
  const { data } = useLiveQuery(useSessionScope().queries.booths, (fleet) =>
    Object.values(fleet).map(({ id, name }) => ({ id, name })),
  );
  return useMemo(() => sortByName(data ?? []), [data]);
}

import {
  ASSUMED_PRINTS_PER_HOUR,
  type BoothReadiness,
  type Event,
  getBoothReadiness,
  getUsualPrintRate,
  HOUR_MS,
} from '@boothline/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import { type Action, useAction } from './useAction';
import { useIsLive } from './useConnection';
import { useLiveQuery } from './useLiveQuery';

export interface EventReadiness {
  /** In the order of the event's `boothIds`. */
  booths: (BoothReadiness & { boothId: string })[];
  /** Undefined if the company's history could not be loaded. */
  printsPerHour: number | undefined;
  /** The company has too little history for a rate of its own. */
  isRateAssumed: boolean;
}

/** The data is null if the company has too little history. */
function useUsualPrintRate(): UseQueryResult<number | null> {
  const { stats } = useServices();
  const { orgId } = useSessionScope().session;
  return useQuery({
    queryKey: [orgId, 'usualPrintRate'],
    queryFn: async () => getUsualPrintRate(await stats.getRecentBuckets(orgId)),
    enabled: useIsLive(),
    staleTime: HOUR_MS,
    gcTime: Infinity,
  });
}

/** Returns undefined until loaded. A heartbeat that changes no result does not render again. */
export function useEventReadiness(event: Event, now: number): EventReadiness | undefined {
  const { queries } = useSessionScope();
  const { data: usualRate, isLoading } = useUsualPrintRate();
  const { boothIds, templateId } = event;

  const { data: booths } = useLiveQuery(queries.booths, (fleet) =>
    boothIds.flatMap((boothId) => {
      const booth = fleet[boothId];
      if (!booth) return [];
      const { configReceivedAt, templates, freeDiskBytes, uploads } = booth;
      return { boothId, configReceivedAt, templates, freeDiskBytes, uploads };
    }),
  );
  const { data: printers } = useLiveQuery(queries.printerStatuses, (statuses) =>
    Object.fromEntries(boothIds.map((boothId) => [boothId, statuses[boothId]])),
  );
  const { data: template } = useLiveQuery(queries.templates, (templates) => {
    // Deleting a template also removes it from its events, so only a stale cache lacks it.
    const saved = templates[templateId ?? ''];
    return saved ? { templateId: saved.id, revision: saved.revision } : null;
  });
  if (!booths || isLoading) return undefined;

  const printsPerHour = usualRate === null ? ASSUMED_PRINTS_PER_HOUR : usualRate;
  return {
    printsPerHour,
    isRateAssumed: usualRate === null,
    booths: booths.map((booth) => ({
      boothId: booth.boothId,
      ...getBoothReadiness({
        event,
        booth,
        printer: printers?.[booth.boothId] ?? null,
        template: templateId === null ? null : (template ?? undefined),
        printsPerHour,
        now,
      }),
    })),
  };
}

/** Makes the booth fetch its schedule and templates, at once or when it is back online. */
export function useResendConfig(boothId: string): Action<void> {
  const { commands } = useServices();
  const { session } = useSessionScope();
  return useAction(() =>
    commands.sendCommand(session.orgId, {
      boothId,
      type: 'lockRefresh',
      payload: {},
      createdBy: session.userId,
      expiresAt: null,
    }),
  );
}

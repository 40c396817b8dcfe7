import type { Booth, Command, PinKind, PrinterStatus, UploadStatus } from '@boothline/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import type { BoothSettings } from '../services/booths/boothService';
import type { WithId } from '../services/subscription';
import { type Action, useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

/** `data` is null when the fleet has no such booth. */
export function useBooth(boothId: string): UseQueryResult<WithId<Booth> | null> {
  return useLiveQuery(useSessionScope().queries.booths, (booths) => booths[boothId] ?? null);
}

export function useBoothName(boothId: string): string | undefined {
  return useLiveQuery(useSessionScope().queries.booths, (booths) => booths[boothId]?.name).data;
}

/** Returns null when no setting has ever changed, and undefined until that is known. */
export function useLatestRefresh(boothId: string): Command | null | undefined {
  const { queries } = useSessionScope();
  const query = useMemo(() => queries.getLatestRefresh(boothId), [queries, boothId]);
  return useLiveQuery(query, (commands) => commands[0] ?? null).data;
}

export function useBoothPrinter(boothId: string): PrinterStatus | null {
  const { printerStatuses } = useSessionScope().queries;
  return useLiveQuery(printerStatuses, (statuses) => statuses[boothId] ?? null).data ?? null;
}

export function useSaveBooth(boothId: string): (settings: Partial<BoothSettings>) => Promise<void> {
  const { booths } = useServices();
  const { session } = useSessionScope();
  return (settings) => booths.updateBooth(session, boothId, settings);
}

export function useSavePin(boothId: string, kind: PinKind): (pin: string | null) => Promise<void> {
  const { booths } = useServices();
  return (pin) => booths.setPin(boothId, kind, pin);
}

export function useDeleteBooth(boothId: string): Action<void> {
  const { booths } = useServices();
  return useAction(() => booths.deleteBooth(boothId));
}

const NO_UPLOADS: UploadStatus = { waitingCount: 0, refusedCount: 0, refusedFiles: [] };

/** Returns the upload queues of `boothIds`, added together. */
export function useUploadStatus(boothIds: string[]): UploadStatus {
  const { data } = useLiveQuery(useSessionScope().queries.booths, (booths) =>
    boothIds
      .map((boothId) => booths[boothId]?.uploads ?? NO_UPLOADS)
      .reduce(
        (total, uploads) => ({
          waitingCount: total.waitingCount + uploads.waitingCount,
          refusedCount: total.refusedCount + uploads.refusedCount,
          refusedFiles: [...total.refusedFiles, ...uploads.refusedFiles],
        }),
        NO_UPLOADS,
      ),
  );
  return data ?? NO_UPLOADS;
}

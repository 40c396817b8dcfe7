import type { Booth, PrinterStatus } from '@boothline/domain';
import type { UseQueryResult } from '@tanstack/react-query';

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

export function usePrinterStatus(boothId: string): PrinterStatus | null {
  const { printerStatuses } = useSessionScope().queries;
  return useLiveQuery(printerStatuses, (statuses) => statuses[boothId] ?? null).data ?? null;
}

export function useSaveBooth(boothId: string): (settings: Partial<BoothSettings>) => Promise<void> {
  const { booths } = useServices();
  const { orgId } = useSessionScope().session;
  return (settings) => booths.updateBooth(orgId, boothId, settings);
}

export function useDeleteBooth(boothId: string): Action<void> {
  const { booths } = useServices();
  return useAction(() => booths.deleteBooth(boothId));
}

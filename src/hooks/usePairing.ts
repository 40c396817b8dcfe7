import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import type { PairingCode } from '../services/booths/boothService';
import { withTimeout } from '../services/withTimeout';
import { useIsAppOffline } from './useConnection';
import { useLiveQuery } from './useLiveQuery';

export interface Pairing {
  /** Undefined while a code is being requested, and after a failure. */
  pairingCode: PairingCode | undefined;
  error: Error | null;
  /** The booth that redeemed the code. */
  pairedBoothId: string | null;
  renewCode(): void;
}

/** Requests a pairing code, for a new booth or for `boothId`, and watches for its use. */
export function usePairing(boothId: string | undefined): Pairing {
  const { booths } = useServices();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['pairingCode', useId()],
    queryFn: () => withTimeout(booths.createPairingCode(boothId)),
    enabled: !useIsAppOffline(),
    gcTime: 0,
  });

  const pairedBooth = useLiveQuery(
    useSessionScope().queries.booths,
    (fleet) =>
      Object.values(fleet).find((booth) => booth.pairingId === data?.pairingId)?.id ?? null,
  );

  return {
    pairingCode: isFetching || error ? undefined : data,
    error: isFetching ? null : error,
    pairedBoothId: pairedBooth.data ?? null,
    renewCode: () => void refetch({ cancelRefetch: false }),
  };
}

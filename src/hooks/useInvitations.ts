import type { Booth, ReceivedInvitation } from '@boothline/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import type { DocumentMap } from '../services/subscription';
import { type Action, useAction } from './useAction';
import { useIsAppOffline } from './useConnection';
import { useFetchedQuery, useRefetchingAction } from './useFetchedQuery';
import { useLiveQuery } from './useLiveQuery';

const RECEIVED_INVITATIONS_KEY = ['receivedInvitations'];

export function useReceivedInvitations(
  userId: string,
  isEnabled = true,
): UseQueryResult<ReceivedInvitation[]> {
  const { team } = useServices();
  return useFetchedQuery(
    [...RECEIVED_INVITATIONS_KEY, userId],
    team.listReceivedInvitations,
    isEnabled,
  );
}

function isFleetEmpty(booths: DocumentMap<Booth>): boolean {
  return Object.keys(booths).length === 0;
}

/** Returns the invitations of an owner without booths, who may still join another team. */
export function useOwnerInvitations(): ReceivedInvitation[] {
  const { session, queries } = useSessionScope();
  const isOffline = useIsAppOffline();
  const hasNoBooths = useLiveQuery(queries.booths, isFleetEmpty).data ?? false;
  const canJoin = session.role === 'owner' && hasNoBooths && !isOffline;
  const { data = [] } = useReceivedInvitations(session.userId, canJoin);
  return canJoin ? data : [];
}

export function useAcceptInvitation(): Action<string> {
  return useAction(useServices().team.acceptInvitation);
}

export function useDeclineInvitation(): Action<string> {
  return useRefetchingAction(RECEIVED_INVITATIONS_KEY, useServices().team.declineInvitation);
}

import type { Member, SentInvitation } from '@boothline/domain';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useServices } from '../providers/ServicesProvider';
import { hasErrorCode } from '../services/serviceError';
import type { LiveQuery } from '../services/cache/liveQueries';
import { type Action, useAction } from './useAction';
import { useIsAppOffline } from './useConnection';
import { useFetchedQuery, useRefetchingAction } from './useFetchedQuery';
import { useLiveQuery } from './useLiveQuery';
import { useSession } from './useSession';

const SENT_INVITATIONS_KEY = ['sentInvitations'];

function sortMembers(members: Member[]): Member[] {
  return [...members].sort(
    (first, second) =>
      first.role.localeCompare(second.role) || first.email.localeCompare(second.email),
  );
}

/** Returns the owner first, then the staff by address. */
export function useMembers(): UseQueryResult<Member[]> {
  const { team } = useServices();
  const { orgId } = useSession();
  const query = useMemo<LiveQuery<Member[]>>(
    () => ({
      queryKey: [orgId, 'members'],
      subscribe: (observer) => team.subscribeToMembers(orgId, observer),
    }),
    [team, orgId],
  );
  return useLiveQuery(query, sortMembers);
}

/** Refetches when `members` changes, because an accepted invitation becomes a member. */
export function useSentInvitations(
  members: Member[] | undefined,
): UseQueryResult<SentInvitation[]> {
  const { team } = useServices();
  const queryClient = useQueryClient();
  const query = useFetchedQuery(SENT_INVITATIONS_KEY, team.listSentInvitations, !useIsAppOffline());
  useEffect(() => {
    void queryClient.invalidateQueries(
      { queryKey: SENT_INVITATIONS_KEY },
      { cancelRefetch: false },
    );
  }, [queryClient, members]);
  return query;
}

export function useInviteMember(): Action<string> {
  return useRefetchingAction(SENT_INVITATIONS_KEY, useServices().team.inviteMember);
}

export function useResendInvitation(): Action<string> {
  return useRefetchingAction(SENT_INVITATIONS_KEY, useServices().team.resendInvitation);
}

export function useCancelInvitation(): Action<string> {
  return useRefetchingAction(SENT_INVITATIONS_KEY, useServices().team.cancelInvitation);
}

/** Renews the links after the removal, so that the member cannot read the new ones. */
export function useRemoveMember(userId: string): Action<{ renewsLinks: boolean }> {
  const { team } = useServices();
  return useAction(async ({ renewsLinks }) => {
    await team.removeMember(userId).catch((error: unknown) => {
      if (!hasErrorCode(error, 'memberNotFound')) throw error;
    });
    if (renewsLinks) await team.renewAlbumLinks();
  });
}

import type { Organization } from '@boothline/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import { type Action, useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';
import { useSession } from './useSession';

export function useOrganizationQuery(): UseQueryResult<Organization | null> {
  return useLiveQuery(useSessionScope().queries.organization);
}

export function useOrganization(): Organization | null {
  return useOrganizationQuery().data ?? null;
}

export function useRenameOrganization(): (name: string) => Promise<void> {
  const { organization } = useServices();
  const { orgId } = useSession();
  return (name) => organization.renameOrganization(orgId, name);
}

export function useCreateOrganization(): Action<void> {
  return useAction(useServices().organization.createOrganization);
}

export function useRequestDeletion(): Action<void> {
  return useAction(useServices().organization.requestDeletion);
}

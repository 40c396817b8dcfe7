import type { Organization } from '@boothline/domain';

import { useSessionScope } from '../providers/SessionProvider';
import { useLiveQuery } from './useLiveQuery';

export function useOrganization(): Organization | null {
  return useLiveQuery(useSessionScope().queries.organization).data ?? null;
}

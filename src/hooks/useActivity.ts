import { useCallback } from 'react';

import { useSessionScope } from '../providers/SessionProvider';
import type { ActivityEntry } from '../services/activity/activityQuery';
import { type PagedList, usePagedQuery } from './usePagedQuery';

export function useActivity(boothId: string, firstCount: number): PagedList<ActivityEntry> {
  const { queries } = useSessionScope();
  const getQuery = useCallback(
    (count: number) => queries.getActivity({ boothId, count }),
    [queries, boothId],
  );
  return usePagedQuery(getQuery, firstCount);
}

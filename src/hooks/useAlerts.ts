import type { Alert } from '@boothline/domain';
import { useMemo, useState } from 'react';

import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import { ALERT_PAGE_SIZE } from '../services/session/sessionQueries';
import type { WithId } from '../services/subscription';
import { type Action, useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

export interface AlertList {
  /** Newest first. Undefined until the first page has loaded. */
  alerts: WithId<Alert>[] | undefined;
  error: Error | null;
  isLoadingMore: boolean;
  loadMore(): void;
}

export function useAlerts(): AlertList {
  const { queries } = useSessionScope();
  const [count, setCount] = useState(ALERT_PAGE_SIZE);
  const query = useMemo(() => queries.getAlerts(count), [queries, count]);
  const { data, error, isPlaceholderData } = useLiveQuery(query, undefined, {
    keepsPreviousData: true,
  });

  return {
    alerts: data,
    error,
    isLoadingMore: isPlaceholderData,
    loadMore() {
      if (data?.length === count) setCount(count + ALERT_PAGE_SIZE);
    },
  };
}

/** Counts up to `UNREAD_ALERT_LIMIT`. */
export function useUnreadAlertCount(): number {
  return useLiveQuery(useSessionScope().queries.unreadAlerts, (alerts) => alerts.length).data ?? 0;
}

export function useMarkAlertRead(): Action<string> {
  const { alerts } = useServices();
  const { session } = useSessionScope();
  return useAction((alertId: string) => alerts.markRead(session, [alertId]));
}

export function useMarkAllAlertsRead(): Action<void> {
  const { alerts } = useServices();
  const { session } = useSessionScope();
  return useAction(() => alerts.markAllRead(session));
}

import type { Alert } from '@boothline/domain';

import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import { ALERT_PAGE_SIZE } from '../services/session/sessionQueries';
import type { WithId } from '../services/subscription';
import { type Action, useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';
import { type PagedList, usePagedQuery } from './usePagedQuery';

/** Newest first. */
export function useAlerts(): PagedList<WithId<Alert>> {
  return usePagedQuery(useSessionScope().queries.getAlerts, ALERT_PAGE_SIZE);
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

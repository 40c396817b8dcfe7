import type { Alert, Command } from '@boothline/domain';

import type { Session } from '../auth/authService';
import type { LiveQuery } from '../cache/liveQueries';
import type { WithId } from '../subscription';
import type { ActivityPage, ActivityService } from './activityService';

export type ActivityEntry = WithId<Command> | WithId<Alert>;

/** Reports a booth's newest `count` commands and alerts as one list, newest first. */
export function createActivityQuery(
  activity: ActivityService,
  session: Session,
  page: ActivityPage,
): LiveQuery<ActivityEntry[]> {
  return {
    queryKey: [session.orgId, 'activity', page],
    subscribe({ onData, onError }) {
      const lists: { commands?: ActivityEntry[]; alerts?: ActivityEntry[] } = {};

      function updateList(
        name: keyof typeof lists,
        entries: ActivityEntry[],
        isLive: boolean,
      ): void {
        lists[name] = entries;
        if (!lists.commands || !lists.alerts) return;
        const merged = [...lists.commands, ...lists.alerts];
        merged.sort((first, second) => second.createdAt - first.createdAt);
        // Beyond `count`, one list could lack entries that belong between those of the other.
        onData(merged.slice(0, page.count), isLive);
      }

      const unsubscribeFunctions = [
        activity.subscribeToCommands(session, page, {
          onData: (commands, isLive) => updateList('commands', commands, isLive),
          onError,
        }),
        activity.subscribeToAlerts(session, page, {
          onData: (alerts, isLive) => updateList('alerts', alerts, isLive),
          onError,
        }),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

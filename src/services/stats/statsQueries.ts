import type { Event, FleetStatBucket } from '@boothline/domain';

import type { LiveQuery } from '../cache/liveQueries';
import type { Services } from '../createServices';
import type { WithId } from '../subscription';
import type { StatsFilter } from './statsService';

export interface StatsQueries {
  startedEvents: LiveQuery<WithId<Event>[]>;
  getStatBuckets(filter: StatsFilter): LiveQuery<FleetStatBucket[]>;
}

export function createStatsQueries({ stats, deviceClock }: Services, orgId: string): StatsQueries {
  return {
    startedEvents: {
      queryKey: [orgId, 'startedEvents'],
      subscribe: (observer) => stats.subscribeToStartedEvents(orgId, deviceClock.now(), observer),
    },
    getStatBuckets: (filter) => ({
      queryKey: [orgId, 'statBuckets', filter],
      subscribe: (observer) => stats.subscribeToBuckets(orgId, filter, observer),
    }),
  };
}

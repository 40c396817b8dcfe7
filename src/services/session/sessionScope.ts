import type { QueryClient } from '@tanstack/react-query';

import { type ConnectionStore, createConnectionStore } from '../../stores/connectionStore';
import type { Session } from '../auth/authService';
import { startCacheWriter } from '../cache/cacheWriter';
import {
  createLiveQueryRegistry,
  type LiveQuery,
  type LiveQueryRegistry,
} from '../cache/liveQueries';
import { createOfflineCache } from '../cache/offlineCache';
import { createConnectionMonitor } from '../connection/connectionMonitor';
import { createServerClock, type ServerClock } from '../connection/serverClock';
import type { Services } from '../createServices';
import type { Unsubscribe } from '../subscription';
import { createTemplateLibrary, type TemplateLibrary } from '../templates/templateLibrary';
import { ALERT_PAGE_SIZE, createSessionQueries, type SessionQueries } from './sessionQueries';

/** The state that lives exactly as long as one signed-in session. */
export interface SessionScope {
  session: Session;
  queries: SessionQueries;
  liveQueries: LiveQueryRegistry;
  connection: ConnectionStore;
  serverClock: ServerClock;
  templateLibrary: TemplateLibrary;
  /** Loads the offline cache. Call it before `start`, so that it never replaces newer data. */
  restore(): Promise<void>;
  start(): Unsubscribe;
  /** Reconnects and retries failed queries. */
  refresh(): Promise<void>;
}

export function createSessionScope(
  services: Services,
  queryClient: QueryClient,
  session: Session,
): SessionScope {
  const connection = createConnectionStore();
  const serverClock = createServerClock(services.deviceClock, services.connection.fetchServerTime);
  const connectionMonitor = createConnectionMonitor(services, serverClock, connection);
  const queries = createSessionQueries(services, session, connectionMonitor);
  const liveQueries = createLiveQueryRegistry(queryClient);
  const templateLibrary = createTemplateLibrary(services, {
    session,
    queryClient,
    liveQueries,
    connection,
  });

  /** These stay subscribed for the whole session, and are readable offline. */
  const cachedQueries: LiveQuery<unknown>[] = [
    queries.organization,
    queries.booths,
    queries.printerStatuses,
    queries.currentEvents,
    queries.alertPrefs,
    queries.unreadAlerts,
    queries.getAlerts(ALERT_PAGE_SIZE),
  ];
  const cachedKeys = cachedQueries.map((query) => query.queryKey);
  const cache = createOfflineCache(services, queryClient, session.userId, cachedKeys);
  for (const queryKey of cachedKeys) queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });

  return {
    session,
    queries,
    liveQueries,
    connection,
    serverClock,
    templateLibrary,

    async restore() {
      await templateLibrary.restore().catch(console.warn);
      connection.setState({ syncedAt: await cache.restore() });
    },

    start() {
      // The writer stops first, so that a sign-out does not write the cache again.
      const stopFunctions = [
        startCacheWriter(cache, connection),
        templateLibrary.start(),
        connectionMonitor.start(),
        ...cachedQueries.map((query) => liveQueries.retain(query)),
      ];
      return () => {
        for (const stop of stopFunctions) stop();
        queryClient.removeQueries();
      };
    },

    refresh() {
      liveQueries.retryFailed();
      return connectionMonitor.refresh();
    },
  };
}

import type {
  Alert,
  AlertPrefs,
  Booth,
  BoothMessage,
  Command,
  Organization,
  PrinterStatus,
} from '@boothline/domain';

import { type ActivityEntry, createActivityQuery } from '../activity/activityQuery';
import type { ActivityPage } from '../activity/activityService';
import { type AlbumQueries, createAlbumQueries } from '../albums/albumQueries';
import type { Session } from '../auth/authService';
import type { CommandBatchFilter } from '../bulk/bulkService';
import type { LiveQuery } from '../cache/liveQueries';
import type { ControlCommand } from '../commands/commandService';
import type { ConnectionMonitor } from '../connection/connectionMonitor';
import type { Services } from '../createServices';
import { createEventQueries, type EventQueries } from '../events/eventQueries';
import { createShopQueries, type ShopQueries } from '../shop/shopQueries';
import { createStatsQueries, type StatsQueries } from '../stats/statsQueries';
import type { DocumentMap, WithId } from '../subscription';
import { createTemplateQueries, type TemplateQueries } from '../templates/templateQueries';

export const ALERT_PAGE_SIZE = 50;

/** Every live query of a signed-in user. */
export interface SessionQueries
  extends AlbumQueries, EventQueries, ShopQueries, StatsQueries, TemplateQueries {
  organization: LiveQuery<Organization | null>;
  booths: LiveQuery<DocumentMap<Booth>>;
  printerStatuses: LiveQuery<DocumentMap<PrinterStatus>>;
  alertPrefs: LiveQuery<Partial<AlertPrefs> | null>;
  unreadAlerts: LiveQuery<WithId<Alert>[]>;
  getAlerts(count: number): LiveQuery<WithId<Alert>[]>;
  getLatestCommand(boothId: string): LiveQuery<WithId<ControlCommand>[]>;
  getLatestRefresh(boothId: string): LiveQuery<WithId<Command>[]>;
  getActivity(page: ActivityPage): LiveQuery<ActivityEntry[]>;
  getBulkCommands(filter: CommandBatchFilter): LiveQuery<DocumentMap<ControlCommand>>;
  getBulkMessages(expiresAt: number): LiveQuery<DocumentMap<BoothMessage>>;
  getMessages(boothId: string): LiveQuery<WithId<BoothMessage>[]>;
}

export function createSessionQueries(
  services: Services,
  session: Session,
  connectionMonitor: ConnectionMonitor,
): SessionQueries {
  const { orgId } = session;
  return {
    ...createAlbumQueries(services, orgId),
    ...createEventQueries(services, orgId),
    ...createShopQueries(services, orgId),
    ...createStatsQueries(services, orgId),
    ...createTemplateQueries(services, orgId),
    organization: {
      queryKey: [orgId, 'organization'],
      subscribe: (observer) => services.organization.subscribeToOrganization(orgId, observer),
    },
    booths: {
      queryKey: [orgId, 'booths'],
      subscribe: (observer) =>
        services.booths.subscribeToBooths(orgId, {
          onData(booths, isLive) {
            observer.onData(booths, isLive);
            const hasOnlineBooth = Object.values(booths).some((booth) => booth.online);
            connectionMonitor.reportSnapshot({ isLive, hasOnlineBooth });
          },
          onError: observer.onError,
        }),
    },
    printerStatuses: {
      queryKey: [orgId, 'printerStatuses'],
      subscribe: (observer) => services.booths.subscribeToPrinterStatuses(orgId, observer),
    },
    alertPrefs: {
      queryKey: [orgId, 'alertPrefs'],
      subscribe: (observer) => services.alerts.subscribeToPrefs(session, observer),
    },
    unreadAlerts: {
      queryKey: [orgId, 'unreadAlerts'],
      subscribe: (observer) => services.alerts.subscribeToUnreadAlerts(session, observer),
    },
    getAlerts: (count) => ({
      queryKey: [orgId, 'alerts', count],
      subscribe: (observer) => services.alerts.subscribeToAlerts(session, count, observer),
    }),
    getActivity: (page) => createActivityQuery(services.activity, session, page),
    getBulkCommands: (filter) => ({
      queryKey: [orgId, 'bulkCommands', filter],
      subscribe: (observer) => services.bulk.subscribeToCommands(session, filter, observer),
    }),
    getBulkMessages: (expiresAt) => ({
      queryKey: [orgId, 'bulkMessages', expiresAt],
      subscribe: (observer) => services.bulk.subscribeToMessages(session, expiresAt, observer),
    }),
    getMessages: (boothId) => ({
      queryKey: [orgId, 'messages', boothId],
      subscribe: (observer) => services.messages.subscribeToMessages(orgId, boothId, observer),
    }),
    getLatestRefresh: (boothId) => ({
      queryKey: [orgId, 'latestRefresh', boothId],
      subscribe: (observer) => services.commands.subscribeToLatestRefresh(orgId, boothId, observer),
    }),
    getLatestCommand: (boothId) => ({
      queryKey: [orgId, 'latestCommand', boothId],
      subscribe: (observer) => services.commands.subscribeToLatestCommand(orgId, boothId, observer),
    }),
  };
}

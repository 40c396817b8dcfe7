import {
  type Alert,
  type Command,
  CONTROL_COMMAND_TYPES,
  getCollectionPath,
} from '@boothline/domain';
import {
  collection,
  limit,
  orderBy,
  type Query,
  query,
  type QueryConstraint,
  where,
} from 'firebase/firestore';

import type { Session } from '../auth/authService';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { subscribeToList } from '../firebase/listeners';
import type { Observer, Unsubscribe, WithId } from '../subscription';

export interface ActivityPage {
  boothId: string;
  count: number;
}

/** Both report a booth's newest `count` documents, newest first. */
export interface ActivityService {
  /** Leaves out `lockRefresh`, which no one sends on purpose. */
  subscribeToCommands(
    session: Session,
    page: ActivityPage,
    observer: Observer<WithId<Command>[]>,
  ): Unsubscribe;
  subscribeToAlerts(
    session: Session,
    page: ActivityPage,
    observer: Observer<WithId<Alert>[]>,
  ): Unsubscribe;
}

export function createActivityService({ firestore }: FirebaseClient): ActivityService {
  function queryNewest(path: string, filter: QueryConstraint, page: ActivityPage): Query {
    return query(
      collection(firestore, path),
      where('boothId', '==', page.boothId),
      filter,
      orderBy('createdAt', 'desc'),
      limit(page.count),
    );
  }

  return {
    subscribeToCommands({ orgId }, page, observer) {
      const filter = where('type', 'in', [...CONTROL_COMMAND_TYPES, 'sendTemplate', 'pinShutdown']);
      const path = getCollectionPath(orgId, 'commands');
      return subscribeToList(queryNewest(path, filter, page), observer);
    },
    subscribeToAlerts({ orgId, userId }, page, observer) {
      const path = getCollectionPath(orgId, 'alerts');
      return subscribeToList(queryNewest(path, where('userId', '==', userId), page), observer);
    },
  };
}

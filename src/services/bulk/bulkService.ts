import { type BoothMessage, getCollectionPath } from '@boothline/domain';
import { collection, type Query, query, Timestamp, where } from 'firebase/firestore';

import type { Session } from '../auth/authService';
import type { ControlCommand } from '../commands/commandService';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { subscribeToMap } from '../firebase/listeners';
import type { DocumentMap, Observer, Unsubscribe } from '../subscription';

export interface CommandBatchFilter {
  expiresAt: number;
  /** Leaves out the two updates of each command that precede its result. */
  isFinishedOnly: boolean;
}

/** The documents of one bulk action share their author and `expiresAt`, so one listener serves. */
export interface BulkService {
  subscribeToCommands(
    session: Session,
    filter: CommandBatchFilter,
    observer: Observer<DocumentMap<ControlCommand>>,
  ): Unsubscribe;
  subscribeToMessages(
    session: Session,
    expiresAt: number,
    observer: Observer<DocumentMap<BoothMessage>>,
  ): Unsubscribe;
}

export function createBulkService({ firestore }: FirebaseClient): BulkService {
  function queryBatch(
    { orgId, userId }: Session,
    name: 'commands' | 'messages',
    expiresAt: number,
  ): Query {
    return query(
      collection(firestore, getCollectionPath(orgId, name)),
      where('createdBy', '==', userId),
      where('expiresAt', '==', Timestamp.fromMillis(expiresAt)),
    );
  }

  return {
    subscribeToCommands(session, { expiresAt, isFinishedOnly }, observer) {
      const statusFilter = isFinishedOnly ? [where('status', 'in', ['done', 'failed'])] : [];
      const commands = query(queryBatch(session, 'commands', expiresAt), ...statusFilter);
      return subscribeToMap(commands, observer);
    },
    subscribeToMessages: (session, expiresAt, observer) =>
      subscribeToMap(queryBatch(session, 'messages', expiresAt), observer),
  };
}

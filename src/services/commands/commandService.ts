import {
  type Command,
  type CommandType,
  CONTROL_COMMAND_TYPES,
  type ControlCommandType,
  getCollectionPath,
} from '@boothline/domain';
import {
  collection,
  doc,
  type DocumentData,
  limit,
  orderBy,
  query,
  type Query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
  writeBatch,
} from 'firebase/firestore';

import { createBatchingWriter } from '../firebase/createBatchingWriter';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { subscribeToList } from '../firebase/listeners';
import type { Observer, Unsubscribe, WithId } from '../subscription';

/** Start, Stop, Restart or Shutdown. */
export interface ControlCommand extends Command {
  type: ControlCommandType;
  expiresAt: number;
}

export type NewCommand = Pick<Command, 'boothId' | 'type' | 'payload' | 'createdBy' | 'expiresAt'>;

export interface CommandService {
  /** Reports the booth's latest command as a list of at most one, including an unsent one. */
  subscribeToLatestCommand(
    orgId: string,
    boothId: string,
    observer: Observer<WithId<ControlCommand>[]>,
  ): Unsubscribe;
  /** Reports the latest `lockRefresh`, whose status says whether the booth has its settings. */
  subscribeToLatestRefresh(
    orgId: string,
    boothId: string,
    observer: Observer<WithId<Command>[]>,
  ): Unsubscribe;
  /**
   * Resolves when the server has stored the command. A stalled connection delays that without
   * limit, and the rules then refuse the command because its `expiresAt` has passed.
   */
  sendCommand(orgId: string, command: NewCommand): Promise<void>;
}

/** Returns exactly the fields that the rules accept in a new command. */
export function toCommandDocument(command: NewCommand): DocumentData {
  return {
    ...command,
    status: 'pending',
    createdAt: serverTimestamp(),
    expiresAt: command.expiresAt === null ? null : Timestamp.fromMillis(command.expiresAt),
  };
}

export function createCommandService({
  firestore,
}: Pick<FirebaseClient, 'firestore'>): CommandService {
  const writeCommand = createBatchingWriter({
    commitOne: ({ reference, data }) => setDoc(reference, data),
    commitAll(writes) {
      const batch = writeBatch(firestore);
      for (const { reference, data } of writes) batch.set(reference, data);
      return batch.commit();
    },
  });

  function getLatestQuery(orgId: string, boothId: string, types: readonly CommandType[]): Query {
    return query(
      collection(firestore, getCollectionPath(orgId, 'commands')),
      where('boothId', '==', boothId),
      where('type', 'in', types),
      orderBy('createdAt', 'desc'),
      limit(1),
    );
  }

  return {
    subscribeToLatestCommand: (orgId, boothId, observer) =>
      subscribeToList(getLatestQuery(orgId, boothId, CONTROL_COMMAND_TYPES), observer),

    subscribeToLatestRefresh: (orgId, boothId, observer) =>
      subscribeToList(getLatestQuery(orgId, boothId, ['lockRefresh']), observer),

    sendCommand: (orgId, command) =>
      writeCommand({
        boothId: command.boothId,
        reference: doc(collection(firestore, getCollectionPath(orgId, 'commands'))),
        data: toCommandDocument(command),
      }),
  };
}

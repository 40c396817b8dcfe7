import { type Command, CONTROL_COMMAND_TYPES, getCollectionPath } from '@boothline/domain';
import {
  addDoc,
  collection,
  limit,
  orderBy,
  query,
  serverTimestamp,
  Timestamp,
  where,
} from 'firebase/firestore';

import type { FirebaseClient } from '../firebase/firebaseClient';
import { rethrowAsAppError } from '../firebase/firebaseErrors';
import { subscribeToList } from '../firebase/listeners';
import type { Observer, Unsubscribe, WithId } from '../subscription';

export type NewCommand = Pick<Command, 'boothId' | 'type' | 'createdBy' | 'expiresAt'>;

export interface CommandService {
  /** Reports the booth's latest command as a list of at most one, including an unsent one. */
  subscribeToLatestCommand(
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

export function createCommandService({ firestore }: FirebaseClient): CommandService {
  return {
    subscribeToLatestCommand: (orgId, boothId, observer) =>
      subscribeToList(
        query(
          collection(firestore, getCollectionPath(orgId, 'commands')),
          where('boothId', '==', boothId),
          where('type', 'in', CONTROL_COMMAND_TYPES),
          orderBy('createdAt', 'desc'),
          limit(1),
        ),
        observer,
      ),

    async sendCommand(orgId, command) {
      await addDoc(collection(firestore, getCollectionPath(orgId, 'commands')), {
        ...command,
        payload: {},
        status: 'pending',
        createdAt: serverTimestamp(),
        expiresAt: Timestamp.fromMillis(command.expiresAt),
      }).catch(rethrowAsAppError);
    },
  };
}

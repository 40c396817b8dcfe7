import { type BoothMessage, getCollectionPath } from '@boothline/domain';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  Timestamp,
  where,
} from 'firebase/firestore';

import { createBatchingWriter } from '../firebase/createBatchingWriter';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { subscribeToList } from '../firebase/listeners';
import type { Observer, Unsubscribe, WithId } from '../subscription';

const RECENT_MESSAGE_COUNT = 30;

export type MessageContent = Pick<BoothMessage, 'text' | 'bgColor' | 'imageKey'>;
export type NewMessage = MessageContent & Pick<BoothMessage, 'boothId' | 'createdBy' | 'expiresAt'>;

export interface MessageService {
  /** Reports the booth's most recent messages, newest first. */
  subscribeToMessages(
    orgId: string,
    boothId: string,
    observer: Observer<WithId<BoothMessage>[]>,
  ): Unsubscribe;
  /** Does nothing if `messageId` exists, so that a retry never shows a message twice. */
  sendMessage(orgId: string, messageId: string, message: NewMessage): Promise<void>;
}

export function createMessageService({
  firestore,
}: Pick<FirebaseClient, 'firestore'>): MessageService {
  // Unlike a plain write, a transaction fails without a connection instead of being queued.
  const writeMessage = createBatchingWriter({
    commitOne: ({ reference, data }) =>
      runTransaction(firestore, async (transaction) => {
        if (!(await transaction.get(reference)).exists()) transaction.set(reference, data);
      }),
    // The rules refuse to overwrite a message, which leaves the batch of a retry to `commitOne`.
    commitAll: (writes) =>
      runTransaction(firestore, async (transaction) => {
        for (const { reference, data } of writes) transaction.set(reference, data);
      }),
  });

  return {
    subscribeToMessages: (orgId, boothId, observer) =>
      subscribeToList(
        query(
          collection(firestore, getCollectionPath(orgId, 'messages')),
          where('boothId', '==', boothId),
          orderBy('sentAt', 'desc'),
          limit(RECENT_MESSAGE_COUNT),
        ),
        observer,
      ),

    sendMessage: (orgId, messageId, message) =>
      writeMessage({
        boothId: message.boothId,
        reference: doc(firestore, getCollectionPath(orgId, 'messages'), messageId),
        data: {
          ...message,
          status: 'sent',
          sentAt: serverTimestamp(),
          expiresAt: Timestamp.fromMillis(message.expiresAt),
        },
      }),
  };
}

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

import type { FirebaseClient } from '../firebase/firebaseClient';
import { rethrowAsServiceError } from '../firebase/firebaseErrors';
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

export function createMessageService({ firestore }: FirebaseClient): MessageService {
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

    // Unlike a plain write, a transaction fails without a connection instead of being queued.
    sendMessage: (orgId, messageId, message) =>
      runTransaction(firestore, async (transaction) => {
        const reference = doc(firestore, getCollectionPath(orgId, 'messages'), messageId);
        if ((await transaction.get(reference)).exists()) return;
        transaction.set(reference, {
          ...message,
          status: 'sent',
          sentAt: serverTimestamp(),
          expiresAt: Timestamp.fromMillis(message.expiresAt),
        });
      }).catch(rethrowAsServiceError),
  };
}

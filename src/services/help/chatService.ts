import {
  type Answer,
  type CallableInput,
  type ChatMessage,
  getChatMessagesPath,
} from '@boothline/domain';
import { collection, limitToLast, orderBy, query } from 'firebase/firestore';

import type { FirebaseClient } from '../firebase/firebaseClient';
import { subscribeToList } from '../firebase/listeners';
import type { Observer, Unsubscribe } from '../subscription';

const MAX_SHOWN_MESSAGE_COUNT = 50;

export interface ChatService {
  /** Reports the latest messages, oldest first. */
  subscribeToChat(userId: string, observer: Observer<ChatMessage[]>): Unsubscribe;
  askAssistant(request: CallableInput<'askAssistant'>): Promise<Answer>;
  clearChat(): Promise<void>;
}

export function createChatService({ firestore, callFunction }: FirebaseClient): ChatService {
  return {
    subscribeToChat: (userId, observer) =>
      subscribeToList<ChatMessage>(
        query(
          collection(firestore, getChatMessagesPath(userId)),
          orderBy('createdAt'),
          limitToLast(MAX_SHOWN_MESSAGE_COUNT),
        ),
        observer,
      ),
    askAssistant: (request) => callFunction('askAssistant', request),
    clearChat: async () => void (await callFunction('clearChat', {})),
  };
}

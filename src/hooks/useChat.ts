import { type ChatMessage, MODEL_TIMEOUT_MS } from '@boothline/domain';
import { useMemo, useState } from 'react';

import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import type { LiveQuery } from '../services/cache/liveQueries';
import { createRandomId } from '../services/createRandomId';
import { getDeviceTimeZone } from '../services/events/wallTime';
import { type Exchange, groupExchanges } from '../services/help/exchanges';
import { REQUEST_TIMEOUT_MS, withTimeout } from '../services/withTimeout';
import { type Action, useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

const ANSWER_TIMEOUT_MS = MODEL_TIMEOUT_MS + REQUEST_TIMEOUT_MS;

export interface Chat {
  /** The stored exchanges and those that only this phone has, oldest first. */
  exchanges: Exchange[];
  isLoaded: boolean;
  loadError: Error | null;
  isAnswering: boolean;
  /** Repeats a failed question under its own ID, so that the server stores it once. */
  askQuestion(text: string): void;
  clearChat: Action<void>;
}

export function useChat(): Chat {
  const { chat } = useServices();
  const { session, serverClock } = useSessionScope();
  const { userId } = session;
  const query = useMemo<LiveQuery<ChatMessage[]>>(
    () => ({
      queryKey: [userId, 'chat'],
      subscribe: (observer) => chat.subscribeToChat(userId, observer),
    }),
    [chat, userId],
  );
  const { data: storedExchanges, error: loadError } = useLiveQuery(query, groupExchanges);
  const [localExchanges, setLocalExchanges] = useState<Exchange[]>([]);

  const unstoredExchanges = localExchanges.filter(
    (local) => !storedExchanges?.some(({ questionId }) => questionId === local.questionId),
  );
  if (unstoredExchanges.length < localExchanges.length) setLocalExchanges(unstoredExchanges);

  const exchanges = [...(storedExchanges ?? []), ...unstoredExchanges].sort(
    (first, second) => first.createdAt - second.createdAt,
  );

  function updateExchange(update: Exchange): void {
    setLocalExchanges((previous) =>
      previous.map((exchange) => (exchange.questionId === update.questionId ? update : exchange)),
    );
  }

  async function requestAnswer(question: Exchange): Promise<void> {
    setLocalExchanges((previous) => [
      ...previous.filter(({ questionId }) => questionId !== question.questionId),
      question,
    ]);
    try {
      const request = chat.askAssistant({
        questionId: question.questionId,
        text: question.text,
        timeZone: getDeviceTimeZone(),
      });
      const answer = await withTimeout(request, ANSWER_TIMEOUT_MS);
      updateExchange({ ...question, answer: { ...answer, createdAt: serverClock.now() } });
    } catch (error) {
      updateExchange({ ...question, error: error as Error });
      throw error;
    }
  }

  // `requestAnswer` has its own timeout, which it records on the exchange.
  const ask = useAction(requestAnswer, Infinity);
  const clearChat = useAction(async () => {
    await chat.clearChat();
    setLocalExchanges([]);
  });

  return {
    exchanges,
    isLoaded: storedExchanges !== undefined,
    loadError,
    isAnswering: ask.isRunning,
    askQuestion(text) {
      const failed = unstoredExchanges.find((exchange) => exchange.error && exchange.text === text);
      const createdAt = Math.max(serverClock.now(), (exchanges.at(-1)?.createdAt ?? 0) + 1);
      ask.run({ questionId: failed?.questionId ?? createRandomId(), text, createdAt });
    },
    clearChat,
  };
}

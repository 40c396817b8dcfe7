import type { Answer, ChatMessage } from '@boothline/domain';

/** A question and its outcome. With neither `answer` nor `error`, the request is in progress. */
export interface Exchange {
  questionId: string;
  text: string;
  /** In server time. */
  createdAt: number;
  answer?: Answer & { createdAt: number };
  error?: Error;
}

/** Pairs each stored question with its answer. */
export function groupExchanges(messages: ChatMessage[]): Exchange[] {
  const answers = messages.filter((message) => message.role === 'assistant');
  return messages
    .filter(({ role }) => role === 'user')
    .map(({ questionId, text, createdAt }) => ({
      createdAt,
      questionId,
      text,
      answer: answers.find((answer) => answer.questionId === questionId),
    }));
}

import { z } from 'zod';

import { documentIdSchema } from './documentId';
import { isTimeZone } from './event';
import { getUserPath } from './paths';
import { SECOND_MS } from './time';

export const QUESTION_MAX_LENGTH = 500;
/** The server's deadline for a model's whole response. */
export const MODEL_TIMEOUT_MS = 20 * SECOND_MS;

export const questionSchema = z.string().trim().min(1).max(QUESTION_MAX_LENGTH);

export interface AnswerSource {
  title: string;
  /** A link that `parseHelpLink` resolves. */
  href: string;
}

export interface Answer {
  /** Markdown. It is untrusted if `origin` is `model`. */
  text: string;
  /** `none` is a refusal or the lack of an answer. */
  origin: 'guides' | 'fleet' | 'model' | 'none';
  sources: AnswerSource[];
}

interface ChatMessageFields<Time> {
  userId: string;
  /** Shared by a question and its answer. */
  questionId: string;
  text: string;
  createdAt: Time;
}

/** `users/{uid}/chatMessages/{questionId}-{role}` */
export type ChatMessage<Time = number> = ChatMessageFields<Time> &
  ({ role: 'user' } | ({ role: 'assistant' } & Answer));

export function getChatMessagesPath(userId: string): string {
  return `${getUserPath(userId)}/chatMessages`;
}

export const ASSISTANT_REQUEST_SCHEMAS = {
  askAssistant: z.object({
    /** A random value. Repeating a request with the same one returns the stored answer. */
    questionId: documentIdSchema,
    text: questionSchema,
    /** The phone's IANA zone, which defines "today". One that the server lacks counts as UTC. */
    timeZone: z.string().max(64).refine(isTimeZone).catch('UTC'),
  }),
  clearChat: z.object({}),
};

export interface AssistantResponses {
  askAssistant: Answer;
  clearChat: Record<string, never>;
}

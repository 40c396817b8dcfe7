import {
  type Answer,
  type CallableRequest,
  type CallableResponse,
  type ChatMessage,
  DAY_MS,
  getChatMessagesPath,
} from '@boothline/domain';
import { type CollectionReference, type Firestore, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { requireMember, requireUserId } from '../accounts/membership';
import { tryWrite } from '../database/conflicts';
import { deleteMatches } from '../deletion/deleteMatches';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { CallableError } from '../requests/errors';
import { getRateLimit } from '../security/rateLimits';
import { loadFleetSummary } from './fleetSummary';
import { findRuleAnswer } from './ruleAnswers';

const HISTORY_MESSAGE_COUNT = 6;
const CHAT_RETENTION_MS = 90 * DAY_MS;

/** A Firestore TTL policy removes it some time after `deleteAt`. */
type StoredChatMessage = ChatMessage<Timestamp> & { deleteAt: Timestamp };
type ChatCollection = CollectionReference<StoredChatMessage>;

function getChatMessages(firestore: Firestore, userId: string): ChatCollection {
  return firestore.collection(getChatMessagesPath(userId)) as ChatCollection;
}

async function findStoredAnswer(chat: ChatCollection, questionId: string): Promise<Answer | null> {
  const message = (await chat.doc(`${questionId}-assistant`).get()).data();
  if (message?.role !== 'assistant') return null;
  return { text: message.text, origin: message.origin, sources: message.sources };
}

function rethrowAsUnavailable(error: unknown): never {
  logger.error('AssistantService.answerQuestion failed', error);
  throw new CallableError('assistantUnavailable', 'AssistantService returned no answer');
}

/** Stores a question together with its answer, so a failure stores nothing. */
export async function askAssistant(
  dependencies: Dependencies,
  { questionId, text, timeZone }: CallableRequest<'askAssistant'>,
  caller: Caller,
): Promise<Answer> {
  const { assistant, clock, firestore } = dependencies;
  const member = await requireMember(firestore, caller);
  const { userId, orgId } = member;
  const chat = getChatMessages(firestore, userId);
  const storedAnswer = await findStoredAnswer(chat, questionId);
  if (storedAnswer) return storedAnswer;

  await getRateLimit(dependencies, 'questionsPerUser', userId).consume();
  await getRateLimit(dependencies, 'questionsPerOrganization', orgId).consume();
  const [fleet, latestMessages] = await Promise.all([
    loadFleetSummary(dependencies, member, timeZone),
    chat.orderBy('createdAt', 'desc').limit(HISTORY_MESSAGE_COUNT).get(),
  ]);
  const history = latestMessages.docs.map((snapshot) => snapshot.data()).reverse();
  const answer =
    findRuleAnswer(text, fleet) ??
    (await assistant
      .answerQuestion({ question: text, history, fleet })
      .catch(rethrowAsUnavailable));
  // A removal during a model's answer has deleted the chat, which this write would recreate.
  if (answer.origin === 'model') await requireMember(firestore, caller);

  // `createdAt` orders the chat, so it increases even if the clock does not.
  const time = Math.max(clock.now(), (history.at(-1)?.createdAt.toMillis() ?? 0) + 1);
  const fields = { userId, questionId, deleteAt: Timestamp.fromMillis(time + CHAT_RETENTION_MS) };
  const batch = firestore
    .batch()
    .create(chat.doc(`${questionId}-user`), {
      ...fields,
      role: 'user',
      text,
      createdAt: Timestamp.fromMillis(time),
    })
    .create(chat.doc(`${questionId}-assistant`), {
      ...fields,
      ...answer,
      role: 'assistant',
      createdAt: Timestamp.fromMillis(time + 1),
    });
  if (await tryWrite(batch.commit())) return answer;
  return (await findStoredAnswer(chat, questionId)) ?? answer;
}

export async function clearChat(
  { firestore }: Dependencies,
  _request: CallableRequest<'clearChat'>,
  caller: Caller,
): Promise<CallableResponse<'clearChat'>> {
  await deleteMatches(getChatMessages(firestore, requireUserId(caller)));
  return {};
}

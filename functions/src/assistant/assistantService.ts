import type { Answer, ChatMessage } from '@boothline/domain';

import type { FleetSummary } from './fleetSummary';

export interface AssistantRequest {
  question: string;
  /** The latest messages, oldest first. */
  history: Pick<ChatMessage, 'role' | 'text'>[];
  fleet: FleetSummary;
}

/** Receives only data and returns only text, so it cannot run a command. */
export interface AssistantService {
  answerQuestion(request: AssistantRequest): Promise<Answer>;
}

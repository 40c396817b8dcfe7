import type { Answer, ChatMessage } from '@boothline/domain';

import type { ChatService } from '../../../src/services/help/chatService';
import { FakeSource } from './fakeSource';

/** A chat in memory. Tests set `nextAnswer`, and drive `messages`. */
export class FakeChatService implements ChatService {
  readonly messages = new FakeSource<ChatMessage[]>([]);
  nextAnswer: Answer = { origin: 'none', text: 'No answer.', sources: [] };

  subscribeToChat: ChatService['subscribeToChat'] = (_userId, observer) =>
    this.messages.subscribe(observer);

  askAssistant: ChatService['askAssistant'] = jest.fn(async ({ questionId, text }) => {
    const fields = { userId: 'user1', questionId, createdAt: Date.now() };
    this.messages.emit([
      ...this.messages.data,
      { ...fields, role: 'user', text },
      { ...fields, role: 'assistant', ...this.nextAnswer },
    ]);
    return this.nextAnswer;
  });

  clearChat = jest.fn(async () => this.messages.emit([]));
}

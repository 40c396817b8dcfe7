import type { PushService } from '@boothline/functions';

export interface Push {
  userId: string;
  title: string;
  body: string;
}

/** Records registrations and pushes in memory. */
export class FakePush implements PushService {
  readonly userIdsByToken = new Map<string, string>();
  private readonly pushes: Push[] = [];

  async register(userId: string, token: string): Promise<void> {
    this.userIdsByToken.set(token, userId);
  }

  async send(userId: string, title: string, body: string): Promise<void> {
    this.pushes.push({ userId, title, body });
  }

  /** Returns the pushes sent to `userId`, or all pushes, oldest first. */
  getPushes(userId?: string): Push[] {
    return this.pushes.filter((push) => !userId || push.userId === userId);
  }
}

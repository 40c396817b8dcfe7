import type { AlertPushData } from '@boothline/domain';
import { type PushService, PushTokenStore } from '@boothline/functions';

export interface Push {
  userId: string;
  title: string;
  body: string;
  data: AlertPushData;
}

/** Stores tokens as in production, and records each push in memory, even for a user without one. */
export class FakePush extends PushTokenStore implements PushService {
  private readonly pushes: Push[] = [];

  async send(userId: string, title: string, body: string, data: AlertPushData): Promise<void> {
    this.pushes.push({ userId, title, body, data });
  }

  /** A recorded push has no receipt. */
  async checkReceipts(): Promise<void> {}

  /** Returns the pushes sent to `userId`, or all pushes, oldest first. */
  getPushes(userId?: string): Push[] {
    return this.pushes.filter((push) => !userId || push.userId === userId);
  }
}

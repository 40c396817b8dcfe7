import type { AlertPushData } from '@boothline/domain';

import type { PushToken } from '../database/documents';

export interface PushService {
  /** Takes `token` from any other user who has registered it. */
  register(userId: string, token: string, platform: PushToken['platform']): Promise<void>;
  unregister(userId: string, token: string): Promise<void>;
  /** Pushes to each phone of the user. Rejects if the service has not accepted the request. */
  send(userId: string, title: string, body: string, data: AlertPushData): Promise<void>;
  /** Drops the tokens that the receipts of earlier pushes report as dead. */
  checkReceipts(): Promise<void>;
}

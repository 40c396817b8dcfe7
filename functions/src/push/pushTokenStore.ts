import { Timestamp } from 'firebase-admin/firestore';

import { requireUnchanged, tryWrite } from '../database/conflicts';
import type { PushToken } from '../database/documents';
import { getPushTokens, type Reference } from '../database/references';
import type { Dependencies } from '../dependencies';
import { computeHash } from '../security/secrets';

export const MAX_PUSH_TOKENS_PER_USER = 10;

/** The documents under `users/{uid}/pushTokens`. */
export class PushTokenStore {
  constructor(private readonly dependencies: Pick<Dependencies, 'firestore' | 'clock'>) {}

  /**
   * Takes `token` from any other user, and evicts this user's oldest token above the limit. It is a
   * transaction because a precondition cannot guard the result of a query.
   */
  register(userId: string, token: string, platform: PushToken['platform']): Promise<void> {
    const { firestore, clock } = this.dependencies;
    const sameTokens = firestore.collectionGroup('pushTokens').where('token', '==', token);
    const userTokens = getPushTokens(firestore, userId).orderBy('registeredAt', 'desc');

    return firestore.runTransaction(async (transaction) => {
      const takenTokens = (await transaction.get(sameTokens)).docs.filter(
        (snapshot) => snapshot.get('userId') !== userId,
      );
      const evictedTokens = (await transaction.get(userTokens)).docs
        .filter((snapshot) => snapshot.get('token') !== token)
        .slice(MAX_PUSH_TOKENS_PER_USER - 1);
      for (const { ref } of [...takenTokens, ...evictedTokens]) transaction.delete(ref);

      const registeredAt = Timestamp.fromMillis(clock.now());
      transaction.set(this.getTokenRef(userId, token), { userId, token, platform, registeredAt });
    });
  }

  async unregister(userId: string, token: string): Promise<void> {
    await this.getTokenRef(userId, token).delete();
  }

  async listTokens(userId: string): Promise<string[]> {
    const { docs } = await getPushTokens(this.dependencies.firestore, userId).get();
    return docs.map((snapshot) => snapshot.data().token);
  }

  /** Keeps a token that was registered again after the failed push of `sentAt`. */
  async dropDeadToken(userId: string, token: string, sentAt: Timestamp): Promise<void> {
    const snapshot = await this.getTokenRef(userId, token).get();
    const registeredAt = snapshot.data()?.registeredAt;
    if (!registeredAt || registeredAt > sentAt) return;
    await tryWrite(snapshot.ref.delete(requireUnchanged(snapshot)));
  }

  private getTokenRef(userId: string, token: string): Reference<PushToken> {
    return getPushTokens(this.dependencies.firestore, userId).doc(computeHash(token));
  }
}

import type { StoreTransaction } from '@boothline/domain';

import type { StoreSettings } from './storeSettings';
import type { VerifiedTransaction } from './verifiedTransaction';
import { verifyAppStoreTransaction } from './verifyAppStoreTransaction';
import { verifyPlayPurchase } from './verifyPlayPurchase';

export interface PurchaseVerifier {
  /** Throws a `PurchaseError` unless the store signed `transaction` for this app. */
  verify(transaction: StoreTransaction, orgId: string): Promise<VerifiedTransaction>;
}

/** Checks signatures locally and contacts neither store. Calls `getSettings` on each request. */
export function createPurchaseVerifier(getSettings: () => StoreSettings): PurchaseVerifier {
  return {
    verify: async (transaction, orgId) =>
      transaction.platform === 'ios'
        ? verifyAppStoreTransaction(getSettings(), transaction.signedTransaction, orgId)
        : verifyPlayPurchase(getSettings(), transaction),
  };
}

import {
  type CallableResponse,
  getCollectionPath,
  type Purchase,
  SHOP_ITEMS_PATH,
  type ShopItem,
  type StoreTransaction,
} from '@boothline/domain';
import { collection, orderBy, query } from 'firebase/firestore';

import type { FirebaseClient } from '../firebase/firebaseClient';
import { subscribeToList } from '../firebase/listeners';
import type { Observer, Unsubscribe, WithId } from '../subscription';

export interface ShopService {
  /** In the shop's order, unlisted items included. */
  subscribeToItems(observer: Observer<WithId<ShopItem>[]>): Unsubscribe;
  subscribeToPurchases(orgId: string, observer: Observer<WithId<Purchase>[]>): Unsubscribe;
  verifyPurchase(shopItemId: string, transaction: StoreTransaction): Promise<unknown>;
  unlockItem(shopItemId: string): Promise<unknown>;
  restorePurchases(transactions: StoreTransaction[]): Promise<CallableResponse<'restorePurchases'>>;
}

export function createShopService({ firestore, callFunction }: FirebaseClient): ShopService {
  return {
    subscribeToItems: (observer) =>
      subscribeToList(
        query(collection(firestore, SHOP_ITEMS_PATH), orderBy('sortIndex')),
        observer,
      ),
    subscribeToPurchases: (orgId, observer) =>
      subscribeToList(collection(firestore, getCollectionPath(orgId, 'purchases')), observer),
    verifyPurchase: (shopItemId, transaction) =>
      callFunction('verifyPurchase', { shopItemId, transaction }),
    unlockItem: (shopItemId) => callFunction('unlockShopItem', { shopItemId }),
    restorePurchases: (transactions) => callFunction('restorePurchases', { transactions }),
  };
}

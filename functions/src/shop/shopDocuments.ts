import type { Layout, ShopItem } from '@boothline/domain';

/** `storeTransactions/{hash of platform and transaction ID}` */
export interface TransactionBinding {
  orgId: string;
  isRevoked: boolean;
  /** Of the transaction that last changed `isRevoked`. */
  signedAt: number;
}

export interface ShopDocuments {
  shopItems: ShopItem;
  /** Keyed by the ID of the ShopItem. */
  shopLayouts: { name: string; layout: Layout };
  /** Keyed by a hash of the layout. */
  shopPreviews: { jpeg: Buffer };
  storeTransactions: TransactionBinding;
}

import type { StoreTransaction } from '@boothline/domain';

import { ServiceError } from '../serviceError';

export interface Product {
  productId: string;
  /** Formatted by the store, in the buyer's currency. */
  price: string;
}

export type BuyResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  /** `pending` awaits an approval or a slow payment method. `restore` returns it afterwards. */
  | { status: 'cancelled' | 'pending' };

/** The phone's app store. docs/shop.md says what an adapter must do. */
export interface Billing {
  /** Omits the products that the store does not sell. */
  products(productIds: string[]): Promise<Product[]>;
  /** Shows the store's sheet, and resolves when it closes. */
  buy(productId: string): Promise<BuyResult>;
  /** Returns a transaction for each product that the store account has bought. */
  restore(): Promise<StoreTransaction[]>;
}

async function rejectAsUnavailable(): Promise<never> {
  throw new ServiceError('storeUnavailable', 'This build has no Billing adapter');
}

export const unavailableBilling: Billing = {
  products: rejectAsUnavailable,
  buy: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};

import type { StoreTransaction } from '@boothline/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createStore } from 'zustand';

import { createRandomId } from '../../src/services/createRandomId';
import { ServiceError } from '../../src/services/serviceError';
import type { Billing, BuyResult, Product } from '../../src/services/shop/billing';

declare global {
  /** Set by the browser tests to make the store's price list fail. */
  var storeErrorCode: 'storeUnavailable' | 'storeFailed' | undefined;
}

const RECEIPTS_KEY = 'dev/storeReceipts';
const PRICE = '$4.99';

/** The transaction ID of each product that this device's store account has bought. */
type Receipts = Record<string, string>;

export interface BuyRequest extends Product {
  answer(isConfirmed: boolean): void;
}

async function loadReceipts(): Promise<Receipts> {
  return JSON.parse((await AsyncStorage.getItem(RECEIPTS_KEY)) ?? '{}');
}

/** A store that charges nothing. `FakeBillingSheet` draws its sheet, and `FakeStore` signs for it. */
export class FakeBilling implements Billing {
  readonly openRequest = createStore<BuyRequest | null>(() => null);

  constructor(private readonly storeUrl: string) {}

  async products(productIds: string[]): Promise<Product[]> {
    if (globalThis.storeErrorCode)
      throw new ServiceError(globalThis.storeErrorCode, 'storeErrorCode is set');
    return productIds.map((productId) => ({ productId, price: PRICE }));
  }

  /** As in the App Store, buying a product again returns its first transaction. */
  async buy(productId: string): Promise<BuyResult> {
    const isConfirmed = await new Promise<boolean>((answer) =>
      this.openRequest.setState({ productId, price: PRICE, answer }, true),
    );
    this.openRequest.setState(null, true);
    if (!isConfirmed) return { status: 'cancelled' };

    const receipts = await loadReceipts();
    const transactionId = (receipts[productId] ??= createRandomId());
    await AsyncStorage.setItem(RECEIPTS_KEY, JSON.stringify(receipts));
    const [transaction] = await this.signReceipts({ [productId]: transactionId });
    if (!transaction) throw new Error(`${this.storeUrl} returned no transaction`);
    return { status: 'purchased', transaction };
  }

  async restore(): Promise<StoreTransaction[]> {
    return this.signReceipts(await loadReceipts());
  }

  private async signReceipts(receipts: Receipts): Promise<StoreTransaction[]> {
    const platform = Platform.OS === 'android' ? 'android' : 'ios';
    const response = await fetch(`${this.storeUrl}/transactions`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(
        Object.entries(receipts).map(([productId, transactionId]) => ({
          platform,
          productId,
          transactionId,
        })),
      ),
    });
    return response.json();
  }
}

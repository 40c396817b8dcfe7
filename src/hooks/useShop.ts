import {
  type CallableResponse,
  MINUTE_MS,
  type ShopItem,
  type StoreTransaction,
} from '@boothline/domain';
import { useMemo, useState } from 'react';

import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import { ServiceError, hasErrorCode } from '../services/serviceError';
import type { BuyResult } from '../services/shop/billing';
import type { WithId } from '../services/subscription';
import { withTimeout } from '../services/withTimeout';
import { type Action, useAction } from './useAction';
import { useFetchedQuery } from './useFetchedQuery';
import { useLiveQuery } from './useLiveQuery';

/** The server renders each template that it adds. */
const UNLOCK_TIMEOUT_MS = MINUTE_MS;
/** A store's sheet or sign-in stays open for as long as the user likes. */
const NO_TIMEOUT_MS = Infinity;

export interface ShopEntry extends WithId<ShopItem> {
  isOwned: boolean;
  /** Null while unknown, and if the store does not sell it. */
  price: string | null;
}

export interface Shop {
  /** Undefined until loaded. */
  entries: ShopEntry[] | undefined;
  error: Error | null;
  storeStatus: 'loading' | 'ready' | 'unavailable' | 'failed';
  refetchPrices(): void;
}

export function useShop(): Shop {
  const { billing } = useServices();
  const { queries } = useSessionScope();
  const items = useLiveQuery(queries.shopItems);
  const purchases = useLiveQuery(queries.purchases);
  const productIds = items.data?.map(({ productId }) => productId) ?? [];
  const products = useFetchedQuery(
    ['products', productIds],
    () => billing.products(productIds),
    productIds.length > 0,
  );

  const entries = useMemo(() => {
    if (!items.data || !purchases.data) return undefined;
    const ownedItemIds = new Set(purchases.data.map(({ shopItemId }) => shopItemId));
    const prices = new Map(products.data?.map(({ productId, price }) => [productId, price]));
    return items.data
      .map((item) => ({
        ...item,
        isOwned: ownedItemIds.has(item.id),
        price: prices.get(item.productId) ?? null,
      }))
      .filter(({ isListed, isOwned }) => isListed || isOwned);
  }, [items.data, purchases.data, products.data]);

  function getStoreStatus(): Shop['storeStatus'] {
    if (products.data) return 'ready';
    if (!products.error) return 'loading';
    return hasErrorCode(products.error, 'storeUnavailable') ? 'unavailable' : 'failed';
  }

  return {
    entries,
    error: items.error ?? purchases.error,
    storeStatus: getStoreStatus(),
    refetchPrices: () => void products.refetch(),
  };
}

/** Words a failure of the store as such, whatever the adapter has thrown. */
function rethrowStoreError(error: unknown): never {
  throw error instanceof ServiceError ? error : new ServiceError('storeFailed', String(error));
}

export interface Checkout extends Action<void> {
  /** How the store's sheet last closed. */
  status: BuyResult['status'] | null;
  /** True from the payment until the server's verdict. `run` then repeats only the verification. */
  isUnverified: boolean;
}

export function useCheckout({ id, productId }: WithId<ShopItem>): Checkout {
  const { billing, shop } = useServices();
  const [status, setStatus] = useState<Checkout['status']>(null);
  const [unverified, setUnverified] = useState<StoreTransaction | null>(null);

  async function buyProduct(): Promise<StoreTransaction | null> {
    setStatus(null);
    const result = await billing.buy(productId).catch(rethrowStoreError);
    setStatus(result.status);
    return result.status === 'purchased' ? result.transaction : null;
  }

  const action = useAction(async () => {
    const transaction = unverified ?? (await buyProduct());
    if (!transaction) return;
    setUnverified(transaction);
    try {
      await withTimeout(shop.verifyPurchase(id, transaction), UNLOCK_TIMEOUT_MS);
      setUnverified(null);
    } catch (error) {
      const isRefused = hasErrorCode(
        error,
        'purchaseInvalid',
        'purchasePending',
        'purchaseRevoked',
        'purchaseAlreadyClaimed',
      );
      if (isRefused) setUnverified(null);
      throw error;
    }
  }, NO_TIMEOUT_MS);
  return { ...action, status, isUnverified: unverified !== null };
}

export function useUnlockItem(): Action<string> {
  const { shop } = useServices();
  return useAction((shopItemId: string) => shop.unlockItem(shopItemId), UNLOCK_TIMEOUT_MS);
}

export interface RestoreResult extends CallableResponse<'restorePurchases'> {
  /** True if only the purchases that the server already knew were restored. */
  hasStoreFailed: boolean;
}

export function useRestorePurchases(): Action<void, RestoreResult> {
  const { billing, shop } = useServices();
  return useAction(async () => {
    let hasStoreFailed = false;
    const transactions = await billing.restore().catch((error: unknown) => {
      hasStoreFailed = !hasErrorCode(error, 'storeUnavailable');
      return [];
    });
    const response = await withTimeout(shop.restorePurchases(transactions), UNLOCK_TIMEOUT_MS);
    return { ...response, hasStoreFailed };
  }, NO_TIMEOUT_MS);
}

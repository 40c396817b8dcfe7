import type { ShopResponses } from '@boothline/domain';
import type { HttpsFunction } from 'firebase-functions/https';

import type { Dependencies } from '../dependencies';
import { defineCallable } from '../requests/defineCallable';
import { RENDER_OPTIONS } from '../templates/createTemplateFunctions';
import { restorePurchases, unlockShopItem, verifyPurchase } from './shopCallables';

/** Returns the Cloud Functions of the shop, keyed by their deployed names. */
export function createShopFunctions(
  dependencies: Dependencies,
): Record<keyof ShopResponses, HttpsFunction> {
  const options = RENDER_OPTIONS;
  return {
    verifyPurchase: defineCallable(dependencies, 'verifyPurchase', verifyPurchase, options),
    unlockShopItem: defineCallable(dependencies, 'unlockShopItem', unlockShopItem, options),
    restorePurchases: defineCallable(dependencies, 'restorePurchases', restorePurchases, options),
  };
}

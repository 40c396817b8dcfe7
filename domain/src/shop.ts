import { z } from 'zod';

import { documentIdSchema } from './documentId';
import type { TemplateSize } from './templates/layout';
import type { StandardSlotLayoutId } from './templates/slots';

export const SHOP_ITEMS_PATH = 'shopItems';
export const RESTORE_MAX_TRANSACTION_COUNT = 100;
/** An App Store transaction with its three certificates has about 6,000 characters. */
const TRANSACTION_MAX_LENGTH = 20_000;

export const SHOP_CATEGORIES = ['wedding', 'birthday', 'corporate', 'holiday'] as const;
export type ShopCategory = (typeof SHOP_CATEGORIES)[number];

/** `shopItems/{id}`. Every signed-in user reads it, so it holds no layout. */
export interface ShopItem {
  /** The same in the App Store and on Google Play. */
  productId: string;
  name: string;
  description: string;
  category: ShopCategory;
  size: TemplateSize;
  slotLayoutId: StandardSlotLayoutId;
  /** A reduced JPEG with sample photos. */
  previewUrl: string;
  /** Tints the area behind the preview. */
  accentColor: string;
  sortIndex: number;
  /** False once it has left the catalog. Its buyers can still restore it. */
  isListed: boolean;
}

const signedTextSchema = z.string().min(1).max(TRANSACTION_MAX_LENGTH);

/** A store's proof of purchase, exactly as the store issued it. */
export const storeTransactionSchema = z.discriminatedUnion('platform', [
  /** StoreKit 2's `jwsRepresentation`. */
  z.object({ platform: z.literal('ios'), signedTransaction: signedTextSchema }),
  /** Play Billing's `getOriginalJson()` and `getSignature()`. */
  z.object({
    platform: z.literal('android'),
    purchaseData: signedTextSchema,
    signature: signedTextSchema,
  }),
]);
export type StoreTransaction = z.infer<typeof storeTransactionSchema>;

/** `organizations/{orgId}/purchases/{id}` */
export interface Purchase<Time = number> {
  orgId: string;
  shopItemId: string;
  storeTransactionId: string;
  platform: StoreTransaction['platform'];
  verifiedAt: Time;
}

/** A bought item always has this ID in Mine, so that no unlock adds it twice. */
export function getShopTemplateId(shopItemId: string): string {
  return `shop-${shopItemId}`;
}

export const SHOP_REQUEST_SCHEMAS = {
  verifyPurchase: z.object({ shopItemId: documentIdSchema, transaction: storeTransactionSchema }),
  unlockShopItem: z.object({ shopItemId: documentIdSchema }),
  restorePurchases: z.object({
    transactions: z.array(storeTransactionSchema).max(RESTORE_MAX_TRANSACTION_COUNT),
  }),
};

export const SHOP_ERROR_CODES = [
  /** The server has no settings for the transaction's store. */
  'purchasesUnavailable',
  /** Forged, malformed, from the sandbox, or for another app or product. */
  'purchaseInvalid',
  'purchasePending',
  'purchaseRevoked',
  /** Bound to another organization. */
  'purchaseAlreadyClaimed',
  'purchaseNotFound',
] as const;
export type ShopErrorCode = (typeof SHOP_ERROR_CODES)[number];

export interface ShopResponses {
  verifyPurchase: { templateId: string };
  unlockShopItem: { templateId: string };
  /** `refusals` has one code for each refused transaction. */
  restorePurchases: { addedCount: number; ownedCount: number; refusals: ShopErrorCode[] };
}

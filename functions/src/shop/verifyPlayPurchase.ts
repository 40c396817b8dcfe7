import { verify } from 'node:crypto';

import type { StoreTransaction } from '@boothline/domain';
import { z } from 'zod';

import { PurchaseError } from './purchaseError';
import type { StoreSettings } from './storeSettings';
import { parsePayload, type VerifiedTransaction } from './verifiedTransaction';

/** The values in the signed JSON, which differ from those of `Purchase.getPurchaseState()`. */
const STATUSES: Record<number, VerifiedTransaction['status']> = {
  0: 'purchased',
  1: 'revoked',
  2: 'revoked',
  4: 'pending',
};

/** Verifies Google Play's SHA1withRSA signature of a purchase. */
export function verifyPlayPurchase(
  { PLAY_PACKAGE_NAME: packageName, PLAY_PUBLIC_KEY: publicKey }: StoreSettings,
  { purchaseData, signature }: Extract<StoreTransaction, { platform: 'android' }>,
): VerifiedTransaction {
  if (!packageName || !publicKey) {
    const message = 'PLAY_PACKAGE_NAME and PLAY_PUBLIC_KEY must be set';
    throw new PurchaseError('purchasesUnavailable', message);
  }
  if (!verify('sha1', Buffer.from(purchaseData), publicKey, Buffer.from(signature, 'base64'))) {
    throw new PurchaseError('purchaseInvalid', 'signature does not match purchaseData');
  }
  const payloadSchema = z.object({
    packageName: z.literal(packageName),
    productId: z.string().min(1),
    // Identifies the purchase, because one with a promo code has no `orderId`.
    purchaseToken: z.string().min(1),
    purchaseState: z.int(),
  });
  const { purchaseToken, productId, purchaseState } = parsePayload(payloadSchema, purchaseData);
  return {
    transactionId: purchaseToken,
    productId,
    status: STATUSES[purchaseState] ?? 'pending',
    signedAt: 0,
  };
}

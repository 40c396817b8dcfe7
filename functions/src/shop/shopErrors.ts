import type { ShopErrorCode } from '@boothline/domain';
import type { FunctionsErrorCode } from 'firebase-functions/https';

export const SHOP_ERROR_STATUSES: Record<ShopErrorCode, FunctionsErrorCode> = {
  purchasesUnavailable: 'failed-precondition',
  purchaseInvalid: 'invalid-argument',
  purchasePending: 'failed-precondition',
  purchaseRevoked: 'failed-precondition',
  purchaseAlreadyClaimed: 'already-exists',
  purchaseNotFound: 'not-found',
};

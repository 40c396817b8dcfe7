import type { ShopErrorCode } from '@boothline/domain';

import { CallableError } from '../requests/errors';

/** Refuses one transaction or unlock. `restorePurchases` collects these and continues. */
export class PurchaseError extends CallableError {
  constructor(
    readonly refusal: ShopErrorCode,
    message: string,
  ) {
    super(refusal, message);
  }
}

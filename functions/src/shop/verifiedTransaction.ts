import { z } from 'zod';

import { PurchaseError } from './purchaseError';

export interface VerifiedTransaction {
  /** Stays the same when the store restores the purchase. */
  transactionId: string;
  productId: string;
  status: 'purchased' | 'pending' | 'revoked';
  /** Orders the copies of one transaction. 0 on Google Play, where a refund is final. */
  signedAt: number;
}

/** Parses the JSON that a store has signed. */
export function parsePayload<Payload>(schema: z.ZodType<Payload>, json: string): Payload {
  const result = schema.safeParse(JSON.parse(json));
  if (result.success) return result.data;
  throw new PurchaseError('purchaseInvalid', z.prettifyError(result.error));
}

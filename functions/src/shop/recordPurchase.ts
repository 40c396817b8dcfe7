import type { StoreTransaction } from '@boothline/domain';
import { type Firestore, Timestamp } from 'firebase-admin/firestore';

import { requireUnchanged, retryOnConflict } from '../database/conflicts';
import { getCollection, getServerCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import { computeHash } from '../security/secrets';
import { PurchaseError } from './purchaseError';
import type { TransactionBinding } from './shopDocuments';

/** The later signature decides, because Apple can reverse a refund. A refund wins a tie. */
function isStatusChange(existing: TransactionBinding, next: TransactionBinding): boolean {
  if (existing.isRevoked === next.isRevoked) return false;
  return next.isRevoked ? next.signedAt >= existing.signedAt : next.signedAt > existing.signedAt;
}

async function findShopItemId(firestore: Firestore, productId: string): Promise<string> {
  const items = getServerCollection(firestore, 'shopItems');
  const [item] = (await items.where('productId', '==', productId).select().limit(1).get()).docs;
  if (item) return item.id;
  throw new PurchaseError('purchaseInvalid', `No ShopItem has the productId ${productId}`);
}

/**
 * Verifies `transaction` and writes its Purchase, in one batch with the document that binds it to
 * `orgId`. A repeat changes nothing. With `expectedItemId`, any other item is refused.
 */
export async function recordPurchase(
  { firestore, clock, purchaseVerifier }: Dependencies,
  orgId: string,
  transaction: StoreTransaction,
  expectedItemId?: string,
): Promise<void> {
  const { platform } = transaction;
  const { transactionId, productId, status, signedAt } = await purchaseVerifier.verify(
    transaction,
    orgId,
  );
  const shopItemId = await findShopItemId(firestore, productId);
  if (expectedItemId !== undefined && shopItemId !== expectedItemId) {
    const message = `The transaction must be for ${expectedItemId}, received ${shopItemId}`;
    throw new PurchaseError('purchaseInvalid', message);
  }
  if (status === 'pending') throw new PurchaseError('purchasePending', 'The payment is pending');

  const purchaseId = computeHash(`${platform}:${transactionId}`);
  const bindingRef = getServerCollection(firestore, 'storeTransactions').doc(purchaseId);
  const binding = await retryOnConflict(async () => {
    const snapshot = await bindingRef.get();
    const existing = snapshot.data();
    const next = { orgId: existing?.orgId ?? orgId, isRevoked: status === 'revoked', signedAt };
    if (existing && !isStatusChange(existing, next)) return existing;

    const batch = firestore.batch();
    const purchaseRef = getCollection(firestore, next.orgId, 'purchases').doc(purchaseId);
    if (existing) batch.update(bindingRef, next, requireUnchanged(snapshot));
    else batch.create(bindingRef, next);
    if (next.isRevoked) {
      batch.delete(purchaseRef);
    } else {
      const verifiedAt = Timestamp.fromMillis(clock.now());
      const purchase = {
        orgId: next.orgId,
        shopItemId,
        storeTransactionId: transactionId,
        platform,
      };
      batch.create(purchaseRef, { ...purchase, verifiedAt });
    }
    await batch.commit();
    return next;
  });

  if (binding.isRevoked) throw new PurchaseError('purchaseRevoked', 'The transaction is revoked');
  if (binding.orgId !== orgId) {
    const message = 'The transaction is bound to another organization';
    throw new PurchaseError('purchaseAlreadyClaimed', message);
  }
}

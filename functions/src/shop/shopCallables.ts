import {
  type CallableRequest,
  type CallableResponse,
  getShopTemplateId,
  type ShopErrorCode,
} from '@boothline/domain';

import { requireOwner } from '../accounts/membership';
import { getCollection, getServerCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../requests/defineCallable';
import { getRateLimit } from '../security/rateLimits';
import { createShopTemplate } from '../templates/createTemplate';
import { PurchaseError } from './purchaseError';
import { recordPurchase } from './recordPurchase';

/** Returns the caller's `orgId`. */
async function authorizeBuyer(dependencies: Dependencies, caller: Caller): Promise<string> {
  const { orgId, userId } = await requireOwner(dependencies.firestore, caller);
  await getRateLimit(dependencies, 'shopRequestsPerUser', userId).consume();
  return orgId;
}

/** The only reader of a paid layout. Returns whether the template was absent from Mine. */
async function addPurchasedTemplate(
  dependencies: Dependencies,
  orgId: string,
  shopItemId: string,
): Promise<boolean> {
  const { firestore } = dependencies;
  const purchases = getCollection(firestore, orgId, 'purchases');
  if ((await purchases.where('shopItemId', '==', shopItemId).limit(1).get()).empty) {
    throw new PurchaseError('purchaseNotFound', `No Purchase has the shopItemId ${shopItemId}`);
  }
  const design = (await getServerCollection(firestore, 'shopLayouts').doc(shopItemId).get()).data();
  if (!design) throw new Error(`shopLayouts/${shopItemId} does not exist`);
  const templateId = getShopTemplateId(shopItemId);
  return createShopTemplate(dependencies, { orgId, templateId, shopItemId, ...design });
}

export async function verifyPurchase(
  dependencies: Dependencies,
  { shopItemId, transaction }: CallableRequest<'verifyPurchase'>,
  caller: Caller,
): Promise<CallableResponse<'verifyPurchase'>> {
  const orgId = await authorizeBuyer(dependencies, caller);
  await recordPurchase(dependencies, orgId, transaction, shopItemId);
  await addPurchasedTemplate(dependencies, orgId, shopItemId);
  return { templateId: getShopTemplateId(shopItemId) };
}

/** Adds one item that the organization owns to Mine again. */
export async function unlockShopItem(
  dependencies: Dependencies,
  { shopItemId }: CallableRequest<'unlockShopItem'>,
  caller: Caller,
): Promise<CallableResponse<'unlockShopItem'>> {
  await addPurchasedTemplate(dependencies, await authorizeBuyer(dependencies, caller), shopItemId);
  return { templateId: getShopTemplateId(shopItemId) };
}

/** Records each valid transaction, then adds every owned item that is absent from Mine. */
export async function restorePurchases(
  dependencies: Dependencies,
  { transactions }: CallableRequest<'restorePurchases'>,
  caller: Caller,
): Promise<CallableResponse<'restorePurchases'>> {
  const orgId = await authorizeBuyer(dependencies, caller);
  const refusals: ShopErrorCode[] = [];
  for (const transaction of transactions) {
    await recordPurchase(dependencies, orgId, transaction).catch((error: unknown) => {
      if (!(error instanceof PurchaseError)) throw error;
      refusals.push(error.refusal);
    });
  }

  const { docs } = await getCollection(dependencies.firestore, orgId, 'purchases').get();
  const ownedItemIds = new Set(docs.map((purchase) => purchase.data().shopItemId));
  let addedCount = 0;
  // Sequential, because each render takes a core and much memory.
  for (const shopItemId of ownedItemIds) {
    if (await addPurchasedTemplate(dependencies, orgId, shopItemId)) addedCount += 1;
  }
  return { addedCount, ownedCount: ownedItemIds.size, refusals };
}

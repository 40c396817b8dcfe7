import { getShopTemplateId, type Purchase, type ShopItem, type Template } from '@boothline/domain';

import type { Services } from '../../../src/services/createServices';
import type { DocumentMap, WithId } from '../../../src/services/subscription';
import { FakeSource } from './fakeSource';
import { createTemplate } from './fakeTemplateServices';

export const TRANSACTION = { platform: 'ios', signedTransaction: 'a.b.c' } as const;

export function createShopItem(fields: Partial<WithId<ShopItem>> = {}): WithId<ShopItem> {
  return {
    id: 'eucalyptus',
    productId: `template.${fields.id ?? 'eucalyptus'}`,
    name: 'Eucalyptus',
    description: 'Leaves around a gold frame.',
    category: 'wedding',
    size: '2x6',
    slotLayoutId: 'strip3',
    previewUrl: 'https://albums.example/shop/preview.jpg',
    accentColor: '#4d8a6a',
    sortIndex: 0,
    isListed: true,
    ...fields,
  };
}

export function createPurchase(shopItemId = 'eucalyptus'): WithId<Purchase> {
  return {
    id: shopItemId,
    orgId: 'org1',
    shopItemId,
    storeTransactionId: '1',
    platform: 'ios',
    verifiedAt: 0,
  };
}

/** A shop with a wedding and a birthday design, and a store that sells everything. */
export function createFakeShopServices(templates: FakeSource<DocumentMap<Template>>) {
  const sources = {
    items: new FakeSource([
      createShopItem(),
      createShopItem({ id: 'disco', name: 'Disco Fever', category: 'birthday' }),
    ]),
    purchases: new FakeSource<WithId<Purchase>[]>([]),
  };

  async function addTemplate(shopItemId: string) {
    const id = getShopTemplateId(shopItemId);
    const template = createTemplate({ id, name: 'Bought design', source: 'shop', shopItemId });
    templates.emit({ ...templates.data, [id]: template });
  }

  const services: Pick<Services, 'shop' | 'billing'> = {
    shop: {
      subscribeToItems: (observer) => sources.items.subscribe(observer),
      subscribeToPurchases: (_orgId, observer) => sources.purchases.subscribe(observer),
      verifyPurchase: jest.fn((shopItemId) => {
        sources.purchases.emit([...sources.purchases.data, createPurchase(shopItemId)]);
        return addTemplate(shopItemId);
      }),
      unlockItem: jest.fn(addTemplate),
      restorePurchases: jest.fn(async () => ({ addedCount: 0, ownedCount: 0, refusals: [] })),
    },
    billing: {
      products: jest.fn(async (productIds: string[]) =>
        productIds.map((productId) => ({ productId, price: '€3,49' })),
      ),
      buy: jest.fn(async () => ({ status: 'purchased' as const, transaction: TRANSACTION })),
      restore: jest.fn(async () => [TRANSACTION]),
    },
  };
  return { services, sources };
}

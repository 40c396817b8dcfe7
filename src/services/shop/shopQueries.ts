import type { Purchase, ShopItem } from '@boothline/domain';

import type { LiveQuery } from '../cache/liveQueries';
import type { Services } from '../createServices';
import type { WithId } from '../subscription';

export interface ShopQueries {
  shopItems: LiveQuery<WithId<ShopItem>[]>;
  purchases: LiveQuery<WithId<Purchase>[]>;
}

export function createShopQueries({ shop }: Services, orgId: string): ShopQueries {
  return {
    shopItems: {
      queryKey: ['shopItems'],
      subscribe: (observer) => shop.subscribeToItems(observer),
    },
    purchases: {
      queryKey: [orgId, 'purchases'],
      subscribe: (observer) => shop.subscribeToPurchases(orgId, observer),
    },
  };
}

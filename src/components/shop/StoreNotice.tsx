import type { ReactElement } from 'react';

import type { Shop } from '../../hooks/useShop';
import { strings } from '../../locales/en';
import { Notice } from '../ui/Notice';

/** Says why there are no prices, and shows nothing if there are. */
export function StoreNotice({ shop }: { shop: Shop }): ReactElement | null {
  const text = strings.shop;
  if (shop.storeStatus === 'unavailable') {
    return (
      <Notice
        tone="neutral"
        icon="storefront"
        title={text.unavailableTitle}
        message={text.unavailableMessage}
      />
    );
  }
  if (shop.storeStatus !== 'failed') return null;
  return (
    <Notice
      tone="warning"
      icon="alert-circle"
      title={text.pricesFailed}
      action={{ label: strings.common.retry, onPress: shop.refetchPrices }}
    />
  );
}

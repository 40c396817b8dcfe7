import { getStandardSlotLayout } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ShopEntry } from '../../hooks/useShop';
import { strings } from '../../locales/en';
import { PrintCard } from '../templates/TemplateCard';
import { Badge } from '../ui/Badge';
import { ShopPreview } from './ShopPreview';

export function PriceBadge({
  entry: { isOwned, price },
}: {
  entry: ShopEntry;
}): ReactElement | null {
  if (isOwned) return <Badge label={strings.shop.owned} tone="success" />;
  return price === null ? null : <Badge label={price} tone="primary" />;
}

export function ShopCard({ entry }: { entry: ShopEntry }): ReactElement {
  const navigation = useNavigation();
  return (
    <PrintCard
      name={entry.name}
      caption={strings.generator.formats[getStandardSlotLayout(entry.slotLayoutId).format]}
      renderPreview={(size) => <ShopPreview item={entry} {...size} />}
      accessory={<PriceBadge entry={entry} />}
      onPress={() => navigation.navigate('ShopItem', { shopItemId: entry.id })}
    />
  );
}

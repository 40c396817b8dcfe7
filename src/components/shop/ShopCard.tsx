import { getStandardSlotLayout } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useColumnWidth } from '../../hooks/useColumnWidth';
import type { ShopEntry } from '../../hooks/useShop';
import { strings } from '../../locales/en';
import { Badge } from '../ui/Badge';
import { CARD_CLASS_NAME } from '../ui/Card';
import { Text } from '../ui/Text';
import { ShopPreview } from './ShopPreview';

const PREVIEW_HEIGHT_RATIO = 1.28;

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
  const width = useColumnWidth(2);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('ShopItem', { shopItemId: entry.id })}
      className={`${CARD_CLASS_NAME} grow overflow-hidden active:opacity-70`}
      style={{ width }}
    >
      <ShopPreview
        item={entry}
        width={width - 2}
        height={width * PREVIEW_HEIGHT_RATIO}
        padding={12}
      />
      <View className="px-3 pb-2 pt-2.5">
        <Text variant="bodyStrong" numberOfLines={1}>
          {entry.name}
        </Text>
        <View className="min-h-[26px] flex-row flex-wrap items-center justify-between gap-x-1">
          <Text variant="caption" color="secondary">
            {strings.generator.formats[getStandardSlotLayout(entry.slotLayoutId).format]}
          </Text>
          <PriceBadge entry={entry} />
        </View>
      </View>
    </Pressable>
  );
}

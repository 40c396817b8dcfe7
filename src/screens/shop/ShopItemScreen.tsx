import { getStandardSlotLayout } from '@boothline/domain';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { PurchasePanel } from '../../components/shop/PurchasePanel';
import { PriceBadge } from '../../components/shop/ShopCard';
import { ShopPreview } from '../../components/shop/ShopPreview';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListGroup, ListRow } from '../../components/ui/List';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { type ShopEntry, useShop } from '../../hooks/useShop';
import { strings } from '../../locales/en';
import type { RootScreenProps } from '../../navigation/routes';

const PREVIEW_SCREEN_SHARE = 0.54;

function ItemDetails({ entry }: { entry: ShopEntry }): ReactElement {
  const { format, slots } = getStandardSlotLayout(entry.slotLayoutId);
  const width = useColumnWidth(1);
  const maxHeight = useWindowDimensions().height * PREVIEW_SCREEN_SHARE;
  const height = format === '4x6Landscape' ? Math.min(maxHeight, width * 0.72) : maxHeight;
  const { formats, photoCount, preview } = strings.templates;
  const text = strings.shop;
  return (
    <View className="gap-3 px-5 pb-5 pt-3">
      <View
        accessible
        role="img"
        aria-label={preview(entry.name)}
        className="overflow-hidden rounded-2xl bg-surface"
      >
        <ShopPreview item={entry} width={width} height={height} padding={16} />
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" variant="figure">
            {entry.name}
          </Text>
          <Text color="secondary">{`${formats[format]} · ${photoCount(slots.length)}`}</Text>
        </View>
        <PriceBadge entry={entry} />
      </View>
      <Text>{entry.description}</Text>
      <ListGroup title={text.included}>
        <ListRow
          icon="brush"
          tone="primary"
          title={text.editableTitle}
          detail={text.editableDetail}
        />
        <ListRow icon="print" tone="primary" title={text.printTitle} detail={text.printDetail} />
        <ListRow
          icon="infinite"
          tone="primary"
          title={text.licenceTitle}
          detail={text.licenceDetail}
        />
      </ListGroup>
    </View>
  );
}

function ItemSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3 px-5 pt-3">
        <SkeletonBlock className="h-80" />
        <SkeletonBlock className="h-6 w-3/5" />
        <SkeletonBlock className="h-4 w-2/5" />
      </View>
    </Skeleton>
  );
}

export function ShopItemScreen({ route }: RootScreenProps<'ShopItem'>): ReactElement {
  const shop = useShop();
  const insets = useSafeAreaInsets();
  const entry = shop.entries?.find(({ id }) => id === route.params.shopItemId);
  return (
    <Screen>
      {!shop.entries && <QueryFallback error={shop.error} skeleton={<ItemSkeleton />} />}
      {shop.entries && !entry && (
        <EmptyState
          icon="storefront"
          tone="neutral"
          title={strings.shop.goneTitle}
          message={strings.shop.goneMessage}
        />
      )}
      {entry && (
        <>
          <ScrollView tabIndex={0}>
            <ItemDetails entry={entry} />
          </ScrollView>
          <View
            className="gap-2 border-t border-border bg-surface px-5 pt-3"
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            <PurchasePanel entry={entry} shop={shop} />
          </View>
        </>
      )}
    </Screen>
  );
}

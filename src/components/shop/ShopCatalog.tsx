import { SHOP_CATEGORIES, type ShopCategory } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useIsOwner } from '../../hooks/useSession';
import { useShop } from '../../hooks/useShop';
import { strings } from '../../locales/en';
import { QueryFallback } from '../layout/QueryFallback';
import { TemplateGrid, TemplateGridSkeleton } from '../templates/TemplateCard';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/List';
import { ErrorNotice } from '../ui/Notice';
import { RestorePurchases } from './RestorePurchases';
import { ShopCard } from './ShopCard';
import { StoreNotice } from './StoreNotice';

export function ShopCatalog(): ReactElement {
  const navigation = useNavigation();
  const shop = useShop();
  const isOwner = useIsOwner();
  const refreshControl = useRefreshControl(shop.refetchPrices);
  const [selectedCategory, setSelectedCategory] = useState<ShopCategory | 'all'>('all');
  const { entries, error } = shop;
  const text = strings.shop;

  if (!entries) return <QueryFallback error={error} skeleton={<TemplateGridSkeleton />} />;
  if (entries.length === 0) {
    return (
      <EmptyState icon="storefront" title={text.emptyTitle} message={text.emptyMessage}>
        {isOwner && (
          <Button
            icon="sparkles"
            label={strings.templates.create}
            onPress={() => navigation.navigate('TemplateGenerator')}
          />
        )}
      </EmptyState>
    );
  }

  const categories = SHOP_CATEGORIES.filter((value) =>
    entries.some(({ category }) => category === value),
  );
  return (
    <>
      <View>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View role="radiogroup" className="flex-row gap-2 px-5">
            {(['all', ...categories] as const).map((category) => (
              <Chip
                key={category}
                label={text.categories[category]}
                isSelected={category === selectedCategory}
                onPress={() => setSelectedCategory(category)}
              />
            ))}
          </View>
        </ScrollView>
      </View>
      {/* The key returns the list to its top when the category changes. */}
      <TemplateGrid
        key={selectedCategory}
        items={entries.filter(({ category }) => ['all', category].includes(selectedCategory))}
        renderCard={(entry) => <ShopCard entry={entry} />}
        ListHeaderComponent={
          <View className="gap-2 px-1.5 pb-2">
            <ErrorNotice error={error} />
            <StoreNotice shop={shop} />
          </View>
        }
        ListFooterComponent={
          isOwner ? (
            <View className="px-1.5">
              <ListGroup>
                <RestorePurchases />
              </ListGroup>
            </View>
          ) : null
        }
        refreshControl={refreshControl}
      />
    </>
  );
}

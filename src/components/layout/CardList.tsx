import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../ui/Text';

interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'onEndReached'
  | 'refreshControl'
> {
  items: Item[];
  renderRow(item: Item): ReactElement;
  /** Consecutive items with the same title share a card under it. */
  getSectionTitle?(item: Item): string;
}

/** A `ListGroup` for any number of rows: it renders only those on screen. */
export function CardList<Item extends { id: string }>({
  items,
  renderRow,
  getSectionTitle = () => '',
  ...listProps
}: CardListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const title = getSectionTitle(item);
    const isInOtherSection = (other: Item | undefined): boolean =>
      !other || getSectionTitle(other) !== title;
    const isFirst = isInOtherSection(items[index - 1]);
    const isLast = isInOtherSection(items[index + 1]);
    const topClassName = isFirst ? 'rounded-t-2xl border-t' : '';
    const bottomClassName = isLast ? 'mb-3 rounded-b-2xl border-b' : '';

    return (
      <View>
        {isFirst && title !== '' && (
          <Text role="heading" variant="label" color="secondary" className="py-2">
            {title}
          </Text>
        )}
        <View
          className={`overflow-hidden border-x border-border bg-surface ${topClassName} ${bottomClassName}`}
        >
          {!isFirst && <View className="mx-4 h-px bg-border" />}
          {renderRow(item)}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      contentContainerStyle={{
        paddingHorizontal: 20,
        paddingTop: 8,
        paddingBottom: insets.bottom + 12,
      }}
      // Anchoring would hide a row that is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

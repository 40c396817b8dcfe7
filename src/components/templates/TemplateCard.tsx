import type { Dimensions, Layout } from '@boothline/domain';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useColumnWidth } from '../../hooks/useColumnWidth';
import { strings } from '../../locales/en';
import { CARD_CLASS_NAME } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { PrintPreview } from './PrintPreview';

const PREVIEW_HEIGHT_RATIO = 1.28;
const SKELETON_CARD_COUNT = 4;

interface PrintCardProps {
  name: string;
  caption: string;
  renderPreview(size: Dimensions): ReactElement;
  /** Drawn beside the size, such as a price. */
  accessory?: ReactNode;
  /** Drawn over the preview's corner. */
  badge?: ReactNode;
  onPress(): void;
}

/** One cell of a `TemplateGrid`. */
export function PrintCard({
  name,
  caption,
  renderPreview,
  accessory,
  badge,
  onPress,
}: PrintCardProps): ReactElement {
  const width = useColumnWidth(2);
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${CARD_CLASS_NAME} grow overflow-hidden active:opacity-70`}
      style={{ width }}
    >
      {renderPreview({ width: width - 2, height: width * PREVIEW_HEIGHT_RATIO })}
      <View className="px-3 pb-2 pt-2.5">
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        <View className="min-h-[26px] flex-row flex-wrap items-center justify-between gap-x-1">
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
          {accessory}
        </View>
      </View>
      <View className="absolute left-2 top-2">{badge}</View>
    </Pressable>
  );
}

interface TemplateCardProps extends Omit<PrintCardProps, 'caption' | 'renderPreview'> {
  layout: Layout;
}

export function TemplateCard({ layout, ...props }: TemplateCardProps): ReactElement {
  return (
    <PrintCard
      {...props}
      caption={strings.templates.formats[layout.format]}
      renderPreview={(size) => <PrintPreview layout={layout} {...size} />}
    />
  );
}

interface TemplateGridProps<Item> extends Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'refreshControl'
> {
  items: Item[];
  renderCard(item: Item): ReactElement;
}

/** Two columns of `TemplateCard`s, of which only those on screen are drawn. */
export function TemplateGrid<Item extends { id: string }>({
  items,
  renderCard,
  ...listProps
}: TemplateGridProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      numColumns={2}
      renderItem={({ item }) => <View className="grow px-1.5 pb-3">{renderCard(item)}</View>}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingHorizontal: 14, paddingTop: 4, paddingBottom: 12 }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

export function TemplateGridSkeleton(): ReactElement {
  const width = useColumnWidth(2);
  return (
    <Skeleton>
      <View className="flex-row flex-wrap gap-3 px-5 pt-1">
        {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <View key={index} className={`${CARD_CLASS_NAME} gap-2 p-3`} style={{ width }}>
            <SkeletonBlock className="h-44" />
            <SkeletonBlock className="h-4 w-4/5" />
            <SkeletonBlock className="h-3 w-2/5" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

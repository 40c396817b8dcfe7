import type { Event } from '@boothline/domain';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeleteMedia, usePhotos } from '../../hooks/useAlbum';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSelection } from '../../hooks/useSelection';
import { strings } from '../../locales/en';
import type { WithId } from '../../services/subscription';
import { QueryFallback } from '../layout/QueryFallback';
import { SELECTION_BAR_SPACE } from '../layout/SelectionBar';
import { Button } from '../ui/Button';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { AlbumPlaceholder } from './AlbumPlaceholder';
import { PhotoSelectionBar } from './PhotoSelectionBar';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

const COLUMN_COUNT = 3;
/** The screen's margin, less a tile's own. */
const GRID_MARGIN = 18;

function GridSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="flex-row flex-wrap pt-3">
        {Array.from({ length: 3 * COLUMN_COUNT }, (_, index) => (
          <View key={index} className="aspect-square w-1/3 p-0.5">
            <SkeletonBlock className="flex-1" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

interface PhotoGridProps {
  event: WithId<Event>;
  /** Scrolls with the grid. */
  header: ReactElement;
}

/** An event's photos, newest first, with their viewer and selection mode. */
export function PhotoGrid({ event, header }: PhotoGridProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { items, error, isLoadingMore, loadMore } = usePhotos(event.id);
  const photos = (!error && items) || [];
  const selection = useSelection();
  const deletePhotos = useDeleteMedia('photos');
  const [openedId, setOpenedId] = useState<string | null>(null);

  const listHeader = (
    <View className="px-0.5">
      {header}
      {photos.length > 0 && (
        <View className="flex-row items-center justify-between">
          <Text variant="label" color="secondary">
            {strings.gallery.order}
          </Text>
          <Button
            variant="link"
            label={selection.isActive ? strings.common.cancel : strings.selection.start}
            onPress={() => (selection.isActive ? selection.end() : selection.selectItems([]))}
          />
        </View>
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={photos}
        numColumns={COLUMN_COUNT}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PhotoTile
            photo={item}
            timeZone={event.timeZone}
            isSelected={selection.isActive ? selection.selectedIds.has(item.id) : undefined}
            onOpen={setOpenedId}
            onToggle={selection.toggleItem}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          error || !items ? (
            <QueryFallback error={error} skeleton={<GridSkeleton />} />
          ) : (
            <AlbumPlaceholder
              event={event}
              helpTopic="missingPhotos"
              icon="images"
              {...strings.gallery.empty}
            />
          )
        }
        ListFooterComponent={<View className="py-3">{isLoadingMore && <Spinner />}</View>}
        onEndReached={loadMore}
        refreshControl={useRefreshControl()}
        // Anchoring would hide a photo that is added at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: GRID_MARGIN,
          paddingTop: 12,
          paddingBottom: insets.bottom + SELECTION_BAR_SPACE,
        }}
      />
      {selection.isActive && (
        <PhotoSelectionBar photos={photos} selection={selection} deletePhotos={deletePhotos} />
      )}
      {openedId !== null && (
        <PhotoViewer
          event={event}
          photos={photos}
          initialPhotoId={openedId}
          deletePhotos={deletePhotos}
          onEndReached={loadMore}
          onClose={() => setOpenedId(null)}
        />
      )}
    </>
  );
}

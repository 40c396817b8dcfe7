import type { Photo } from '@boothline/domain';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { strings } from '../../locales/en';
import { formatVenueTime } from '../../locales/formatEvent';
import type { WithId } from '../../services/subscription';
import { Icon } from '../ui/Icon';
import { MediaImage } from './MediaImage';
import { TileFailure } from './MediaImageFailure';

interface PhotoTileProps {
  photo: WithId<Photo>;
  timeZone: string;
  /** Undefined outside the selection mode. */
  isSelected: boolean | undefined;
  onOpen(photoId: string): void;
  onToggle(photoId: string): void;
}

export const PhotoTile = memo(function PhotoTile({
  photo,
  timeZone,
  isSelected,
  onOpen,
  onToggle,
}: PhotoTileProps): ReactElement {
  const isSelecting = isSelected !== undefined;
  return (
    <View>
      <Pressable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={strings.gallery.photoLabel(
          formatVenueTime(photo.takenAt, timeZone),
          photo.printed,
        )}
        onPress={() => (isSelecting ? onToggle : onOpen)(photo.id)}
        onLongPress={() => onToggle(photo.id)}
        className={`aspect-square active:opacity-70 ${isSelected ? 'p-2' : 'p-0.5'}`}
      >
        <View className="flex-1 overflow-hidden rounded-lg bg-muted">
          <MediaImage mediaKey={photo.thumbnailKey} />
          {photo.printed && (
            <View className="absolute bottom-1.5 left-1.5 rounded-full bg-scrim p-1">
              <Icon name="print" color="onAction" size={12} />
            </View>
          )}
        </View>
        {isSelecting && (
          <View
            className={`absolute right-2 top-2 h-6 w-6 items-center justify-center rounded-full border-2 border-onAction ${isSelected ? 'bg-action' : 'bg-scrim'}`}
          >
            {isSelected && <Icon name="checkmark" color="onAction" size={15} />}
          </View>
        )}
      </Pressable>
      <TileFailure mediaKey={photo.thumbnailKey} isSelecting={isSelecting} />
    </View>
  );
});

import type { Event, Photo } from '@boothline/domain';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import type { Action } from '../../hooks/useAction';
import { useBoothName } from '../../hooks/useBooth';
import { strings } from '../../locales/en';
import { formatVenueTime } from '../../locales/formatEvent';
import type { WithId } from '../../services/subscription';
import { MediaImage } from './MediaImage';
import { ViewerFailure } from './MediaImageFailure';
import { MediaViewer } from './MediaViewer';

const PAGE_GAP = 16;
/** The next page of photos loads when this many are left. */
const LOAD_AHEAD_COUNT = 8;

interface Position {
  /** Null after a swipe, until the next render looks it up by `index`. */
  photoId: string | null;
  index: number;
}

interface PhotoViewerProps {
  event: Event;
  /** Newest first. */
  photos: WithId<Photo>[];
  initialPhotoId: string;
  deletePhotos: Action<string[]>;
  onEndReached(): void;
  onClose(): void;
}

/** The thumbnail is already on the phone, and shows until the preview covers it. */
function renderPhoto(photo: Photo, frame: LayoutRectangle): ReactElement {
  return (
    <View style={fitContainer(photo.width / photo.height, frame)}>
      <MediaImage mediaKey={photo.thumbnailKey} />
      <MediaImage mediaKey={photo.previewKey} />
    </View>
  );
}

/** One photo at a time, with swipe and zoom. It is open while mounted. */
export function PhotoViewer(props: PhotoViewerProps): ReactElement | null {
  const { event, initialPhotoId, deletePhotos, onEndReached, onClose } = props;
  const galleryRef = useRef<GalleryRefType>(null);
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);

  // A photo that arrives meanwhile would shift every index, and so end a zoom.
  const [newestTime] = useState(props.photos[0]?.takenAt ?? Infinity);
  const photos = useMemo(
    () => props.photos.filter(({ takenAt }) => takenAt <= newestTime),
    [props.photos, newestTime],
  );

  // The viewer follows its photo through the list. Once that is deleted, the next takes its index.
  const [position, setPosition] = useState<Position>({ photoId: initialPhotoId, index: 0 });
  const foundIndex = photos.findIndex(({ id }) => id === position.photoId);
  const index = foundIndex >= 0 ? foundIndex : Math.min(position.index, photos.length - 1);
  const photo = photos[index];
  if (photo && (photo.id !== position.photoId || index !== position.index)) {
    setPosition({ photoId: photo.id, index });
  }
  const galleryIndex = useRef(index);
  const boothName = useBoothName(photo?.boothId ?? '');

  useEffect(() => {
    if (index < 0) return onClose();
    if (index !== galleryIndex.current) galleryRef.current?.setIndex(index);
    if (index >= photos.length - LOAD_AHEAD_COUNT) onEndReached();
  }, [index, photos.length, onClose, onEndReached]);
  if (!photo) return null;

  /** Reads no props or state, because `Gallery` calls the `onIndexChange` of its first render. */
  function showPhoto(nextIndex: number): void {
    setPosition({ photoId: null, index: Math.max(nextIndex, 0) });
  }

  const time = formatVenueTime(photo.takenAt, event.timeZone);
  return (
    <MediaViewer
      item={photo}
      title={time}
      subtitle={[boothName, photo.printed && strings.gallery.printed].filter(Boolean).join(' · ')}
      deleteMedia={deletePhotos}
      onClose={onClose}
    >
      <View
        accessible
        role="img"
        aria-label={strings.gallery.photoLabel(time, photo.printed)}
        accessibilityActions={[
          { name: 'next', label: strings.gallery.next },
          { name: 'previous', label: strings.gallery.previous },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          showPhoto(index + (nativeEvent.actionName === 'next' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        className="flex-1"
      >
        {frame && (
          <Gallery
            ref={galleryRef}
            data={photos}
            initialIndex={index}
            gap={PAGE_GAP}
            // A page captures its index on mount, and ignores the zoom once that has changed.
            keyExtractor={({ id }, pageIndex) => `${pageIndex}/${id}`}
            renderItem={(item) => renderPhoto(item, frame)}
            onIndexChange={(nextIndex) => {
              galleryIndex.current = nextIndex;
              showPhoto(nextIndex);
            }}
          />
        )}
      </View>
      <ViewerFailure mediaKey={photo.previewKey} />
    </MediaViewer>
  );
}

import { type Event, type GuestbookClip, SECOND_MS } from '@boothline/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useClips, useDeleteMedia } from '../../hooks/useAlbum';
import { useBoothName } from '../../hooks/useBooth';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { strings } from '../../locales/en';
import { formatCountdown } from '../../locales/format';
import { formatVenueTime } from '../../locales/formatEvent';
import type { WithId } from '../../services/subscription';
import { CardList } from '../layout/CardList';
import { ListSkeleton } from '../layout/ListSkeleton';
import { QueryFallback } from '../layout/QueryFallback';
import { ListRow } from '../ui/List';
import { AlbumPlaceholder } from './AlbumPlaceholder';
import { ClipViewer } from './ClipViewer';

interface ClipRowProps {
  clip: GuestbookClip;
  timeZone: string;
  onPress(): void;
}

function ClipRow({ clip, timeZone, onPress }: ClipRowProps): ReactElement {
  const boothName = useBoothName(clip.boothId);
  const isVideo = clip.kind === 'video';
  return (
    <ListRow
      icon={isVideo ? 'videocam' : 'mic'}
      tone={isVideo ? 'primary' : 'locked'}
      title={strings.guestbook.kinds[clip.kind]}
      detail={[formatVenueTime(clip.recordedAt, timeZone), boothName].filter(Boolean).join(' · ')}
      value={formatCountdown(clip.durationSec * SECOND_MS)}
      onPress={onPress}
    />
  );
}

interface ClipListProps {
  event: WithId<Event>;
  /** Scrolls with the list. */
  header: ReactElement;
}

/** An event's guestbook, newest first, with its player. */
export function ClipList({ event, header }: ClipListProps): ReactElement {
  const { items, error, loadMore } = useClips(event.id);
  const deleteClips = useDeleteMedia('guestbookClips');
  const [openedId, setOpenedId] = useState<string | null>(null);
  const openedClip = items?.find(({ id }) => id === openedId);

  return (
    <>
      <CardList
        items={(!error && items) || []}
        renderRow={(clip) => (
          <ClipRow clip={clip} timeZone={event.timeZone} onPress={() => setOpenedId(clip.id)} />
        )}
        ListHeaderComponent={<View className="pb-3 pt-1">{header}</View>}
        ListEmptyComponent={
          error || !items ? (
            <QueryFallback error={error} skeleton={<ListSkeleton />} />
          ) : (
            <AlbumPlaceholder
              event={event}
              helpTopic="guestbook"
              icon="mic"
              {...strings.guestbook.empty}
            />
          )
        }
        onEndReached={loadMore}
        refreshControl={useRefreshControl()}
      />
      {openedClip && (
        <ClipViewer
          clip={openedClip}
          timeZone={event.timeZone}
          deleteClips={deleteClips}
          onClose={() => setOpenedId(null)}
        />
      )}
    </>
  );
}

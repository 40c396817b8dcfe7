import { type Album, DAY_MS, type Event, type StatCounts } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOwner } from '../../hooks/useSession';
import { strings } from '../../locales/en';
import { formatConversion, formatCount } from '../../locales/format';
import { formatDuration, formatEventDays, formatEventHours } from '../../locales/formatEvent';
import type { WithId } from '../../services/subscription';
import { ShareAlbumButtons } from '../albums/ShareAlbumButtons';
import { RefusedUploads, WaitingUploads } from '../albums/UploadNotices';
import { CARD_CLASS_NAME } from '../ui/Card';
import { Text } from '../ui/Text';
import { EventBadge } from './EventBadge';
import { canAddOvertime, OvertimeButtons } from './OvertimeButtons';

interface EventHeaderProps {
  event: WithId<Event>;
  /** Undefined until loaded, like `total`. */
  album: Album | null | undefined;
  total: StatCounts | undefined;
  now: number;
}

function EventFigures({ album, total }: Pick<EventHeaderProps, 'album' | 'total'>): ReactElement {
  const counts = album === null ? { photoCount: 0, clipCount: 0 } : album;
  const { metrics } = strings.stats;
  const figures = [
    [strings.gallery.photos, formatCount(counts?.photoCount ?? null)],
    [metrics.prints, formatCount(total?.prints ?? null)],
    [strings.guestbook.clips, formatCount(counts?.clipCount ?? null)],
    [metrics.conversion, total ? formatConversion(total) : strings.common.unknownValue],
  ];
  return (
    <View className={`${CARD_CLASS_NAME} flex-row flex-wrap justify-around gap-x-3 p-3`}>
      {figures.map(([label, value]) => (
        <View key={label} accessible className="items-center">
          <Text variant="heading" isTabular>
            {value}
          </Text>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** What Event Detail shows above every section. */
export function EventHeader({ event, album, total, now }: EventHeaderProps): ReactElement {
  const isOwner = useIsOwner();
  const hasStarted = event.startsAt <= now;
  // A booth reports its latest refusals without their event.
  const isRecent = hasStarted && now < event.endsAt + DAY_MS;
  return (
    <>
      <View className="gap-1">
        <View className="flex-row items-center gap-3">
          <Text role="heading" variant="title" className="flex-1">
            {event.name}
          </Text>
          <EventBadge event={event} now={now} />
        </View>
        <Text color="secondary">{`${formatEventDays(event)}, ${formatEventHours(event)} · ${formatDuration(event)}`}</Text>
      </View>
      {isOwner && canAddOvertime(event, now) && <OvertimeButtons event={event} now={now} />}
      {hasStarted && <EventFigures album={album} total={total} />}
      <ShareAlbumButtons event={event} album={album} now={now} />
      {hasStarted && event.albumEnabled && <WaitingUploads boothIds={event.boothIds} />}
      {isRecent && event.albumEnabled && <RefusedUploads boothIds={event.boothIds} />}
    </>
  );
}

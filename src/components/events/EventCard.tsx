import type { Event } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { useBoothName } from '../../hooks/useBooth';
import { strings } from '../../locales/en';
import { formatEventDays, formatZoneNote } from '../../locales/formatEvent';
import { getEventDays } from '../../services/events/eventDays';
import { toWallTime } from '../../services/events/wallTime';
import type { WithId } from '../../services/subscription';
import { CARD_CLASS_NAME } from '../ui/Card';
import { Text } from '../ui/Text';
import { EventBadge } from './EventBadge';

/** Above this text size, a badge beside the name would break its words. */
const INLINE_BADGE_MAX_FONT_SCALE = 1.3;

export function EventCard({ event, now }: { event: WithId<Event>; now: number }): ReactElement {
  const navigation = useNavigation();
  const isBadgeInline = useWindowDimensions().fontScale <= INLINE_BADGE_MAX_FONT_SCALE;
  const badge = <EventBadge event={event} now={now} />;
  const { boothIds, timeZone } = event;
  const firstBoothName = useBoothName(boothIds[0] ?? '');
  const { firstDay, lastDay } = getEventDays(event);
  const booths =
    boothIds.length > 1
      ? strings.events.boothCount(boothIds.length)
      : (firstBoothName ?? strings.events.noBooth);
  const note = [firstDay !== lastDay && formatEventDays(event), formatZoneNote(event)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      className={`${CARD_CLASS_NAME} mb-3 flex-row items-center gap-3 px-4 py-3 active:opacity-70`}
    >
      <View>
        <Text variant="bodyStrong" isTabular>
          {toWallTime(event.startsAt, timeZone).time}
        </Text>
        <Text color="secondary" isTabular>
          {toWallTime(event.endsAt, timeZone).time}
        </Text>
      </View>
      <View className="w-[3px] self-stretch rounded-full bg-primary" />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {event.name}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {event.address ? `${booths} · ${event.address}` : booths}
        </Text>
        {note !== '' && (
          <Text variant="caption" color="secondary">
            {note}
          </Text>
        )}
        {!isBadgeInline && <View className="items-start pt-1">{badge}</View>}
      </View>
      {isBadgeInline && badge}
    </Pressable>
  );
}

import { containsTime, type Event } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useUpcomingEvents } from '../../hooks/useEvents';
import { strings } from '../../locales/en';
import { formatDuration, formatEventDays, formatEventHours } from '../../locales/formatEvent';
import type { WithId } from '../../services/subscription';
import { CARD_CLASS_NAME } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function EventSummary({ event, now }: { event: WithId<Event>; now: number }): ReactElement {
  const navigation = useNavigation();
  const isLive = containsTime(event, now);
  const remainingTime = formatDuration({ startsAt: now, endsAt: event.endsAt });

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      className={`${CARD_CLASS_NAME} gap-2 p-4 active:opacity-70`}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label" color="secondary">
            {isLive ? strings.events.current : strings.events.next}
          </Text>
          <Text variant="heading">{event.name}</Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </View>
      {isLive && (
        <View className="h-1.5 overflow-hidden rounded-full bg-muted">
          <View
            className="h-full rounded-full bg-primary"
            style={{
              width: `${(100 * (now - event.startsAt)) / (event.endsAt - event.startsAt)}%`,
            }}
          />
        </View>
      )}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="secondary">
          {formatEventHours(event)}
        </Text>
        <Text variant="caption" color="secondary">
          {isLive
            ? remainingTime && strings.events.remaining(remainingTime)
            : formatEventDays(event)}
        </Text>
      </View>
    </Pressable>
  );
}

/** The booth's event in progress, if it has one, and its next event. */
export function BoothEventCards({ boothId, now }: { boothId: string; now: number }): ReactElement {
  const events = useUpcomingEvents(now, boothId).events ?? [];
  const shownCount = events[0] && containsTime(events[0], now) ? 2 : 1;
  return (
    <>
      {events.slice(0, shownCount).map((event) => (
        <EventSummary key={event.id} event={event} now={now} />
      ))}
    </>
  );
}

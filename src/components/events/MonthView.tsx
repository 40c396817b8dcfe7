import { FlashList } from '@shopify/flash-list';
import { eachDayOfInterval } from 'date-fns';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useEventsInRange } from '../../hooks/useEvents';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { strings } from '../../locales/en';
import { formatWallDate } from '../../locales/formatEvent';
import { getMonthRange, groupEventsByDay, toDay } from '../../services/events/eventDays';
import { QueryFallback } from '../layout/QueryFallback';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { AddEventButton } from './AddEventButton';
import { EventCard } from './EventCard';
import { MonthGrid } from './MonthGrid';

const CONTENT_STYLE = { paddingHorizontal: 20 };

interface MonthViewProps {
  now: number;
  selectedDay: string;
  onSelectDay(day: string): void;
}

/** The month's grid above the selected day's events. It reads only that month. */
export function MonthView({ now, selectedDay, onSelectDay }: MonthViewProps): ReactElement {
  const refreshControl = useRefreshControl();
  const { startsAt, endsAt } = getMonthRange(selectedDay);
  const { events, error } = useEventsInRange({ startsAt, endsAt });
  const eventsByDay = useMemo(
    () =>
      groupEventsByDay(
        events ?? [],
        eachDayOfInterval({ start: startsAt, end: endsAt }).map(toDay),
      ),
    [events, startsAt, endsAt],
  );

  const header = (
    <View className="gap-4 pb-2">
      <MonthGrid
        selectedDay={selectedDay}
        today={toDay(now)}
        getEventCount={(day) => eventsByDay.get(day)?.length ?? 0}
        onSelectDay={onSelectDay}
      />
      <Text role="heading" variant="label" color="secondary">
        {formatWallDate(selectedDay, 'EEEE d MMMM')}
      </Text>
    </View>
  );
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-16" />
    </Skeleton>
  );
  const emptyDay = (
    <View className="items-center gap-3 py-4">
      <Text color="secondary">{strings.calendar.emptyDay}</Text>
      <AddEventButton day={selectedDay} />
    </View>
  );

  return (
    <FlashList
      data={error ? [] : eventsByDay.get(selectedDay)}
      keyExtractor={(event) => event.id}
      renderItem={({ item }) => <EventCard event={item} now={now} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        events && !error ? emptyDay : <QueryFallback error={error} skeleton={skeleton} />
      }
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
    />
  );
}

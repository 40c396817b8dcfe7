import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUpcomingEvents } from '../../hooks/useEvents';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { strings } from '../../locales/en';
import { formatWallDate } from '../../locales/formatEvent';
import { getEventDays, toDay } from '../../services/events/eventDays';
import { ListSkeleton } from '../layout/ListSkeleton';
import { QueryFallback } from '../layout/QueryFallback';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { AddEventButton } from './AddEventButton';
import { EventCard } from './EventCard';

const CONTENT_STYLE = { paddingHorizontal: 20 };

/** Every event that has not ended, under the day on which it starts. */
export function UpcomingList({ now }: { now: number }): ReactElement {
  const refreshControl = useRefreshControl();
  const { events, error, loadMore } = useUpcomingEvents(now);
  const today = toDay(now);

  if (error || !events) return <QueryFallback error={error} skeleton={<ListSkeleton />} />;
  if (events.length === 0) {
    return (
      <EmptyState
        icon="calendar"
        title={strings.calendar.emptyTitle}
        message={strings.calendar.emptyMessage}
      >
        <AddEventButton day={today} />
      </EmptyState>
    );
  }

  return (
    <FlashList
      data={events}
      keyExtractor={(event) => event.id}
      renderItem={({ item, index }) => {
        const { firstDay } = getEventDays(item);
        const previous = events[index - 1];
        const isThisYear = firstDay.slice(0, 4) === today.slice(0, 4);
        return (
          <View>
            {(!previous || getEventDays(previous).firstDay !== firstDay) && (
              <Text role="heading" variant="label" color="secondary" className="pb-2 pt-1">
                {formatWallDate(firstDay, isThisYear ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy')}
              </Text>
            )}
            <EventCard event={item} now={now} />
          </View>
        );
      }}
      onEndReached={loadMore}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
    />
  );
}

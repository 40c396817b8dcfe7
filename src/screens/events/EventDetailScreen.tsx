import { type Event, MINUTE_MS } from '@boothline/domain';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

import { ClipList } from '../../components/albums/ClipList';
import { PhotoGrid } from '../../components/albums/PhotoGrid';
import { EventActions } from '../../components/events/EventActions';
import { EventDetails } from '../../components/events/EventDetails';
import { EventHeader } from '../../components/events/EventHeader';
import { EventLoader } from '../../components/events/EventLoader';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { StatsPanel } from '../../components/stats/StatsPanel';
import { EventTemplate } from '../../components/templates/EventTemplate';
import { Button } from '../../components/ui/Button';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import type { Action } from '../../hooks/useAction';
import { useAlbum } from '../../hooks/useAlbum';
import { useDeleteEvent, useEvent } from '../../hooks/useEvents';
import { useServerNow } from '../../hooks/useNow';
import { useIsOwner } from '../../hooks/useSession';
import { useEventStats } from '../../hooks/useStats';
import { strings } from '../../locales/en';
import type { RootScreenProps } from '../../navigation/routes';
import type { WithId } from '../../services/subscription';

const SECTIONS = ['gallery', 'guestbook', 'stats', 'details'] as const;

interface EventSectionsProps {
  event: WithId<Event>;
  deleteEvent: Action<void>;
}

/** Opens on the gallery once the event has started, and on its details before. */
function EventSections({ event, deleteEvent }: EventSectionsProps): ReactElement {
  const now = useServerNow(MINUTE_MS);
  const isOwner = useIsOwner();
  const stats = useEventStats(event.id);
  const { data: album } = useAlbum(event.id);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>(
    event.albumEnabled && event.startsAt <= now ? 'gallery' : 'details',
  );

  const header = (
    <View className="gap-3">
      <EventHeader event={event} album={album} total={stats.activity?.total} now={now} />
      <SegmentedControl
        options={SECTIONS.map((value) => ({ value, label: strings.events.sections[value] }))}
        value={section}
        onChange={setSection}
      />
    </View>
  );

  if (section === 'gallery') return <PhotoGrid event={event} header={header} />;
  if (section === 'guestbook') return <ClipList event={event} header={header} />;
  return (
    <ScreenContent>
      {header}
      {section === 'stats' ? (
        <StatsPanel {...stats} />
      ) : (
        <>
          <EventDetails event={event} now={now} />
          <EventTemplate event={event} now={now} />
          {isOwner && <EventActions event={event} now={now} deleteEvent={deleteEvent} />}
        </>
      )}
    </ScreenContent>
  );
}

export function EventDetailScreen({
  navigation,
  route,
}: RootScreenProps<'EventDetail'>): ReactElement {
  const { eventId } = route.params;
  const deleteEvent = useDeleteEvent(eventId);
  const isOwner = useIsOwner();
  const canEdit = Boolean(useEvent(eventId).event) && isOwner;

  useLayoutEffect(() => {
    const renderEditButton = (): ReactElement => (
      <Button
        variant="link"
        label={strings.booth.edit}
        onPress={() => navigation.navigate('EditEvent', { eventId })}
      />
    );
    navigation.setOptions({ headerRight: canEdit ? renderEditButton : undefined });
  }, [navigation, eventId, canEdit]);

  return (
    <Screen>
      <EventLoader eventId={eventId}>
        {(event) => <EventSections key={event.id} event={event} deleteEvent={deleteEvent} />}
      </EventLoader>
    </Screen>
  );
}

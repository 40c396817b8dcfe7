import { type Event, getBoothStatus, MINUTE_MS } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import { type ReactElement, useLayoutEffect } from 'react';
import { Platform, View } from 'react-native';

import { STATUS_TONES, StatusBadge } from '../../components/booths/BoothStatus';
import { EventActions } from '../../components/events/EventActions';
import { EventBadge } from '../../components/events/EventBadge';
import { EventLoader } from '../../components/events/EventLoader';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { ListGroup, ListRow } from '../../components/ui/List';
import { Text } from '../../components/ui/Text';
import { useBooth, useLatestRefresh } from '../../hooks/useBooth';
import { useDeleteEvent, useEvent } from '../../hooks/useEvents';
import { useServerNow, useStatusTime } from '../../hooks/useNow';
import { useIsOwner } from '../../hooks/useSession';
import { strings } from '../../locales/en';
import { formatDuration, formatEventDays, formatEventHours } from '../../locales/formatEvent';
import type { RootScreenProps } from '../../navigation/routes';

const MAPS_URL_PREFIX = Platform.OS === 'ios' ? 'maps:?q=' : 'geo:0,0?q=';

function openLink(url: string): void {
  openURL(url).catch(console.warn);
}

function BoothRow({ boothId }: { boothId: string }): ReactElement | null {
  const navigation = useNavigation();
  const statusTime = useStatusTime();
  const { data: booth } = useBooth(boothId);
  const refresh = useLatestRefresh(boothId);
  if (!booth) return null;

  const status = getBoothStatus(booth, statusTime);
  return (
    <ListRow
      icon="camera"
      tone={STATUS_TONES[status]}
      title={booth.name}
      detail={refresh && refresh.status !== 'done' ? strings.events.scheduleQueued : undefined}
      accessory={<StatusBadge status={status} />}
      onPress={() => navigation.navigate('BoothDetail', { boothId })}
    />
  );
}

function EventSummary({ event, now }: { event: Event; now: number }): ReactElement {
  const { boothIds, customerPhone, address, notes } = event;
  const text = strings.events;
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
      <ListGroup title={text.booths}>
        {boothIds.length === 0 && (
          <ListRow icon="warning" tone="warning" title={text.noBooth} detail={text.noBoothDetail} />
        )}
        {boothIds.map((boothId) => (
          <BoothRow key={boothId} boothId={boothId} />
        ))}
      </ListGroup>
      <ListGroup title={text.details}>
        <ListRow icon="person" title={event.customerName} detail={text.customer} />
        {customerPhone !== null && (
          <ListRow
            icon="call"
            tone="success"
            title={customerPhone}
            detail={text.call}
            onPress={() => openLink(`tel:${customerPhone.replace(/[^+\d]/g, '')}`)}
          />
        )}
        {address !== null && (
          <ListRow
            icon="location"
            tone="primary"
            title={address}
            detail={text.openMaps}
            onPress={() => openLink(MAPS_URL_PREFIX + encodeURIComponent(address))}
          />
        )}
        <ListRow
          icon="images"
          title={strings.eventForm.album}
          value={event.albumEnabled ? strings.common.on : strings.common.off}
        />
      </ListGroup>
      {notes !== null && (
        <ListGroup title={text.notes}>
          <Text selectable className="p-4">
            {notes}
          </Text>
        </ListGroup>
      )}
    </>
  );
}

export function EventDetailScreen({
  navigation,
  route,
}: RootScreenProps<'EventDetail'>): ReactElement {
  const { eventId } = route.params;
  const now = useServerNow(MINUTE_MS);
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
        {(event) => (
          <ScreenContent>
            <EventSummary event={event} now={now} />
            {isOwner && <EventActions event={event} now={now} deleteEvent={deleteEvent} />}
          </ScreenContent>
        )}
      </EventLoader>
    </Screen>
  );
}

import { type Event, getBoothStatus } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useBooth } from '../../hooks/useBooth';
import { useStatusTime } from '../../hooks/useNow';
import { strings } from '../../locales/en';
import { STATUS_TONES, StatusBadge } from '../booths/BoothStatus';
import { BulkLinks } from '../bulk/BulkActions';
import { ReadinessSection } from '../readiness/ReadinessSection';
import { ListGroup, ListRow } from '../ui/List';
import { Text } from '../ui/Text';

const MAPS_URL_PREFIX = Platform.OS === 'ios' ? 'maps:?q=' : 'geo:0,0?q=';

function openLink(url: string): void {
  openURL(url).catch(console.warn);
}

function BoothRow({ boothId }: { boothId: string }): ReactElement | null {
  const navigation = useNavigation();
  const statusTime = useStatusTime();
  const { data: booth } = useBooth(boothId);
  if (!booth) return null;

  const status = getBoothStatus(booth, statusTime);
  return (
    <ListRow
      icon="camera"
      tone={STATUS_TONES[status]}
      title={booth.name}
      accessory={<StatusBadge status={status} />}
      onPress={() => navigation.navigate('BoothDetail', { boothId })}
    />
  );
}

/** An event's booths, customer and notes. */
export function EventDetails({ event, now }: { event: Event; now: number }): ReactElement {
  const { boothIds, customerPhone, address, notes } = event;
  const text = strings.events;
  const hasEnded = now >= event.endsAt;
  return (
    <>
      {boothIds.length > 0 && !hasEnded ? (
        <ReadinessSection event={event} now={now} />
      ) : (
        <ListGroup title={text.booths}>
          {boothIds.length === 0 && (
            <ListRow
              icon="warning"
              tone="warning"
              title={text.noBooth}
              detail={text.noBoothDetail}
            />
          )}
          {boothIds.map((boothId) => (
            <BoothRow key={boothId} boothId={boothId} />
          ))}
        </ListGroup>
      )}
      {boothIds.length > 1 && <BulkLinks boothIds={boothIds} />}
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

import type { ReactElement } from 'react';

import { useBoothNames } from '../../hooks/useFleet';
import { useStartedEvents } from '../../hooks/useStats';
import { strings } from '../../locales/en';
import { formatEventDays } from '../../locales/formatEvent';
import { ListSkeleton } from '../layout/ListSkeleton';
import { PickerModal } from '../layout/PickerModal';
import { QueryFallback } from '../layout/QueryFallback';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/List';

/** No document has an empty ID. */
const ALL_BOOTHS_ID = '';
const CHECKMARK = <Icon name="checkmark" color="primary" />;

interface PickerProps<Choice> {
  selectedId: string | null;
  onChoose(id: Choice): void;
  onClose(): void;
}

/** Chooses one booth, or null for all. */
export function StatsBoothPicker({
  selectedId,
  onChoose,
  onClose,
}: PickerProps<string | null>): ReactElement {
  return (
    <PickerModal
      title={strings.events.booths}
      items={[{ id: ALL_BOOTHS_ID, name: strings.stats.allBooths }, ...useBoothNames()]}
      renderRow={({ id, name }) => (
        <ListRow
          title={name}
          accessory={id === (selectedId ?? ALL_BOOTHS_ID) && CHECKMARK}
          onPress={() => onChoose(id === ALL_BOOTHS_ID ? null : id)}
        />
      )}
      onClose={onClose}
    />
  );
}

export function StatsEventPicker({
  selectedId,
  onChoose,
  onClose,
}: PickerProps<string>): ReactElement {
  const { data: events, error } = useStartedEvents();
  return (
    <PickerModal
      title={strings.stats.chooseEvent}
      items={events ?? []}
      emptyState={
        events ? (
          <EmptyState icon="calendar" {...strings.stats.noEvents} />
        ) : (
          <QueryFallback error={error} skeleton={<ListSkeleton />} />
        )
      }
      renderRow={(event) => (
        <ListRow
          title={event.name}
          detail={formatEventDays(event)}
          accessory={event.id === selectedId && CHECKMARK}
          onPress={() => onChoose(event.id)}
        />
      )}
      onClose={onClose}
    />
  );
}

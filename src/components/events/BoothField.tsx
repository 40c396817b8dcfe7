import { EVENT_MAX_BOOTH_COUNT, type Interval } from '@boothline/domain';
import { type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';

import { useEventsInRange } from '../../hooks/useEvents';
import { useBoothNames } from '../../hooks/useFleet';
import { strings } from '../../locales/en';
import { PickerModal } from '../layout/PickerModal';
import { Badge } from '../ui/Badge';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListGroup, ListRow } from '../ui/List';
import { FieldError } from '../ui/TextField';

/** A range that no event overlaps, for times that are not valid yet. */
const EMPTY_RANGE: Interval = { startsAt: 0, endsAt: 0 };

interface BoothFieldProps {
  boothIds: string[];
  /** Null while the form's times are invalid. */
  interval: Interval | null;
  /** The event being edited, which does not make its own booths busy. */
  eventId: string | undefined;
  hasError: boolean;
  onChange(boothIds: string[]): void;
}

function BoothPicker({
  boothIds,
  interval,
  eventId,
  onChange,
  onClose,
}: BoothFieldProps & { onClose(): void }): ReactElement {
  const booths = useBoothNames();
  const { events } = useEventsInRange(interval ?? EMPTY_RANGE);
  const otherEvents = interval && events?.filter(({ id }) => id !== eventId);
  const text = strings.eventForm;

  function renderRow({ id, name }: { id: string; name: string }): ReactElement {
    const isSelected = boothIds.includes(id);
    const conflict = otherEvents?.find((event) => event.boothIds.includes(id));
    return (
      <Pressable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() =>
          onChange(isSelected ? boothIds.filter((boothId) => boothId !== id) : [...boothIds, id])
        }
        className="active:bg-muted"
      >
        <ListRow
          title={name}
          detail={conflict?.name}
          accessory={
            <>
              {otherEvents && (
                <Badge
                  label={conflict ? text.booked : text.free}
                  tone={conflict ? 'warning' : 'success'}
                />
              )}
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'primary' : 'secondary'}
                size={24}
              />
            </>
          }
        />
      </Pressable>
    );
  }

  return (
    <PickerModal
      title={strings.events.booths}
      items={booths}
      emptyState={
        <EmptyState icon="camera" title={strings.fleet.emptyTitle} message={text.noBooths} />
      }
      renderRow={renderRow}
      onClose={onClose}
    />
  );
}

/** Shows the chosen booths, and opens a list that says which booths are free. */
export function BoothField(props: BoothFieldProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const names = useBoothNames()
    .filter(({ id }) => props.boothIds.includes(id))
    .map(({ name }) => name);
  const text = strings.eventForm;

  return (
    <>
      <ListGroup title={strings.events.booths}>
        <ListRow
          icon="camera"
          tone="primary"
          title={names.length > 0 ? names.join(', ') : text.chooseBooths}
          onPress={() => setIsPicking(true)}
        />
      </ListGroup>
      <FieldError text={props.hasError ? text.boothsInvalid(EVENT_MAX_BOOTH_COUNT) : undefined} />
      {isPicking && <BoothPicker {...props} onClose={() => setIsPicking(false)} />}
    </>
  );
}

import { TEMPLATE_NAME_MAX_LENGTH } from '@boothline/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useUpcomingEvents } from '../../../hooks/useEvents';
import { strings } from '../../../locales/en';
import { formatEventDays } from '../../../locales/formatEvent';
import { useServices } from '../../../providers/ServicesProvider';
import { toKnownZone, toWallTime } from '../../../services/events/wallTime';
import { ListSkeleton } from '../../layout/ListSkeleton';
import { PickerModal } from '../../layout/PickerModal';
import { QueryFallback } from '../../layout/QueryFallback';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup, ListRow } from '../../ui/List';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

const text = strings.generator;

export interface Caption {
  title: string;
  /** `yyyy-MM-dd`. */
  date: string;
  hasDate: boolean;
}

interface EventPickerProps {
  onSelect(caption: Caption): void;
  onClose(): void;
}

function EventPicker({ onSelect, onClose }: EventPickerProps): ReactElement {
  const { events, error } = useUpcomingEvents(useServices().deviceClock.now());
  return (
    <PickerModal
      title={text.events}
      items={events ?? []}
      emptyState={
        events ? (
          <EmptyState icon="calendar" title={text.noEventsTitle} message={text.noEventsMessage} />
        ) : (
          <QueryFallback error={error} skeleton={<ListSkeleton />} />
        )
      }
      renderRow={(event) => (
        <ListRow
          title={event.name}
          detail={formatEventDays(event)}
          onPress={() => {
            const { date } = toWallTime(event.startsAt, toKnownZone(event.timeZone));
            onSelect({ title: event.name, date, hasDate: true });
            onClose();
          }}
        />
      )}
      onClose={onClose}
    />
  );
}

interface CaptionStepProps {
  caption: Caption;
  errorText: string | undefined;
  onChange(caption: Caption): void;
}

export function CaptionStep({ caption, errorText, onChange }: CaptionStepProps): ReactElement {
  const { DateTimeInput } = useServices();
  const [isPickingEvent, setIsPickingEvent] = useState(false);
  return (
    <>
      <TextField
        label={text.titleLabel}
        placeholder={text.sampleTitle}
        value={caption.title}
        onChangeText={(title) => onChange({ ...caption, title })}
        errorText={errorText}
        maxLength={TEMPLATE_NAME_MAX_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <ListGroup>
        <ListRow
          icon="calendar"
          tone="primary"
          title={text.useEvent}
          onPress={() => setIsPickingEvent(true)}
        />
        <SwitchRow
          title={text.showDate}
          isOn={caption.hasDate}
          onChange={(hasDate) => onChange({ ...caption, hasDate })}
        />
        {caption.hasDate && (
          <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-2">
            <Text>{text.date}</Text>
            <DateTimeInput
              mode="date"
              label={text.date}
              value={{ date: caption.date, time: '12:00' }}
              onChange={({ date }) => onChange({ ...caption, date })}
            />
          </View>
        )}
      </ListGroup>
      {isPickingEvent && (
        <EventPicker onSelect={onChange} onClose={() => setIsPickingEvent(false)} />
      )}
    </>
  );
}

import { type Interval, isTimeZone } from '@boothline/domain';
import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { strings } from '../../locales/en';
import { formatDuration, formatZoneName } from '../../locales/formatEvent';
import { useServices } from '../../providers/ServicesProvider';
import {
  type EventDraft,
  type EventFormValues,
  resolveInterval,
} from '../../services/events/eventForm';
import { shiftWallTime, toUtcTime, type WallTime } from '../../services/events/wallTime';
import { PickerModal } from '../layout/PickerModal';
import { Icon } from '../ui/Icon';
import { ListGroup, ListRow } from '../ui/List';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';

const TIME_ZONES = timeZoneNames.map((id) => ({ id, name: id.replace(/_/g, ' ') }));

interface TimeRowProps {
  labels: { title: string; date: string; time: string };
  value: WallTime;
  errorText: string | undefined;
  onChange(value: WallTime): void;
}

function TimeRow({ labels, value, errorText, onChange }: TimeRowProps): ReactElement {
  const { DateTimeInput } = useServices();
  return (
    <View className="gap-1 px-4 py-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text>{labels.title}</Text>
        <View className="shrink flex-row flex-wrap items-center gap-2">
          <DateTimeInput mode="date" label={labels.date} value={value} onChange={onChange} />
          <DateTimeInput mode="time" label={labels.time} value={value} onChange={onChange} />
        </View>
      </View>
      <FieldError text={errorText} />
    </View>
  );
}

interface ScheduleFieldsProps {
  control: Control<EventFormValues, unknown, EventDraft>;
  /** The times of the event being edited. */
  stored?: Interval;
}

/** Start, end and time zone. A problem shows as soon as it is entered. */
export function ScheduleFields({ control, stored }: ScheduleFieldsProps): ReactElement {
  const start = useController({ control, name: 'start' }).field;
  const end = useController({ control, name: 'end' }).field;
  const timeZone = useController({ control, name: 'timeZone' }).field;
  const [isPickingZone, setIsPickingZone] = useState(false);
  const [isZoneUnknown, setIsZoneUnknown] = useState(false);
  const text = strings.eventForm;

  const result = resolveInterval(
    { start: start.value, end: end.value, timeZone: timeZone.value },
    stored,
  );
  const getErrorText = (field: 'start' | 'end'): string | undefined =>
    'problem' in result && result.field === field ? text.timeProblems[result.problem] : undefined;

  /** A new date moves the end with it. A new time does so only if it would pass the end. */
  function changeStart(value: WallTime): void {
    if (value.date !== start.value.date || toUtcTime(value) >= toUtcTime(end.value)) {
      end.onChange(shiftWallTime(end.value, toUtcTime(value) - toUtcTime(start.value)));
    }
    start.onChange(value);
  }

  function chooseZone(zoneId: string): void {
    const isKnown = isTimeZone(zoneId);
    if (isKnown) timeZone.onChange(zoneId);
    setIsZoneUnknown(!isKnown);
    setIsPickingZone(false);
  }

  return (
    <>
      <ListGroup
        title={'problem' in result ? text.when : `${text.when} · ${formatDuration(result)}`}
      >
        <TimeRow
          labels={text.start}
          value={start.value}
          errorText={getErrorText('start')}
          onChange={changeStart}
        />
        <TimeRow
          labels={text.end}
          value={end.value}
          errorText={getErrorText('end')}
          onChange={end.onChange}
        />
        <ListRow
          title={text.timeZone}
          value={formatZoneName(timeZone.value)}
          onPress={() => setIsPickingZone(true)}
        />
      </ListGroup>
      <FieldError text={isZoneUnknown ? text.unknownZone : undefined} />
      {isPickingZone && (
        <PickerModal
          title={text.timeZone}
          items={TIME_ZONES}
          renderRow={({ id, name }) => (
            <ListRow
              title={name}
              accessory={id === timeZone.value && <Icon name="checkmark" color="primary" />}
              onPress={() => chooseZone(id)}
            />
          )}
          onClose={() => setIsPickingZone(false)}
        />
      )}
    </>
  );
}

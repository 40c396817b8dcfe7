import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable } from 'react-native';

import { formatWallDate } from '../../locales/formatEvent';
import type { DateTimeInputProps } from '../../services/events/dateTimeInput';
import { toUtcTime, toWallTime } from '../../services/events/wallTime';
import { Text } from '../ui/Text';

/** The system's picker. It works in UTC, so that the phone's zone cannot shift the value. */
export function NativeDateTimeInput({
  mode,
  label,
  value,
  onChange,
}: DateTimeInputProps): ReactElement {
  const pickerProps = {
    mode,
    value: new Date(toUtcTime(value)),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) =>
      onChange({ ...value, [mode]: toWallTime(date.getTime(), 'UTC')[mode] }),
  };

  if (Platform.OS === 'ios') {
    // This locale gives a 24-hour clock.
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        locale="en-GB"
        accessibilityLabel={label}
      />
    );
  }

  const text = mode === 'date' ? formatWallDate(value.date) : value.time;
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      className="min-h-11 justify-center rounded-xl bg-muted px-3 active:opacity-70"
    >
      <Text isTabular>{text}</Text>
    </Pressable>
  );
}

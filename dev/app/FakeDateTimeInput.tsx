import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../src/components/ui/Text';
import { formatWallDate } from '../../src/locales/formatEvent';
import type { DateTimeInputProps } from '../../src/services/events/dateTimeInput';

/** Looks like the phone's control, and opens the browser's own picker. */
export function FakeDateTimeInput({
  mode,
  label,
  value,
  onChange,
}: DateTimeInputProps): ReactElement {
  return (
    <View className="min-h-11 justify-center rounded-xl bg-muted px-3">
      <Text isTabular aria-hidden>
        {mode === 'date' ? formatWallDate(value.date) : value.time}
      </Text>
      <input
        type={mode}
        aria-label={label}
        value={value[mode]}
        min={mode === 'date' ? '2000-01-01' : undefined}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) =>
          target.value && target.validity.valid && onChange({ ...value, [mode]: target.value })
        }
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0 }}
      />
    </View>
  );
}

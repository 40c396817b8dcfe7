import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../providers/ServicesProvider';
import { Text } from '../ui/Text';

interface DayRowProps {
  label: string;
  /** `yyyy-MM-dd` */
  day: string;
  onChange(day: string): void;
}

/** A row of a `ListGroup` with a date picker. */
export function DayRow({ label, day, onChange }: DayRowProps): ReactElement {
  const { DateTimeInput } = useServices();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-4 py-2">
      <Text>{label}</Text>
      <DateTimeInput
        mode="date"
        label={label}
        value={{ date: day, time: '12:00' }}
        onChange={({ date }) => onChange(date)}
      />
    </View>
  );
}

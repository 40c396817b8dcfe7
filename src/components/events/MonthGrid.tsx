import {
  addDays,
  addMonths,
  eachWeekOfInterval,
  endOfMonth,
  format,
  isSameMonth,
  parseISO,
  startOfMonth,
} from 'date-fns';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { strings } from '../../locales/en';
import { toDay } from '../../services/events/eventDays';
import { Button } from '../ui/Button';
import { CARD_CLASS_NAME } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const MONDAY = 1;

interface DayCellProps {
  date: Date;
  eventCount: number;
  isSelected: boolean;
  isToday: boolean;
  onPress(): void;
}

function DayCell({ date, eventCount, isSelected, isToday, onPress }: DayCellProps): ReactElement {
  const idleColor = isToday ? 'primary' : 'content';
  const idleClassName = isToday ? 'bg-primaryTint' : 'bg-transparent';
  const dotClassName = isSelected ? 'bg-onAction' : 'bg-primary';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={strings.calendar.dayLabel(format(date, 'EEEE d MMMM'), eventCount)}
      onPress={() => onPress()}
      className={`h-11 flex-1 items-center justify-center rounded-xl active:opacity-70 ${isSelected ? 'bg-action' : idleClassName}`}
    >
      <Text
        variant={isSelected || isToday ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onAction' : idleColor}
        maxFontSizeMultiplier={1.4}
      >
        {date.getDate()}
      </Text>
      <View
        className={`h-1 w-1 rounded-full ${eventCount > 0 ? dotClassName : 'bg-transparent'}`}
      />
    </Pressable>
  );
}

interface MonthGridProps {
  /** Its month is the one on display. */
  selectedDay: string;
  today: string;
  getEventCount(day: string): number;
  onSelectDay(day: string): void;
}

export function MonthGrid({
  selectedDay,
  today,
  getEventCount,
  onSelectDay,
}: MonthGridProps): ReactElement {
  const month = startOfMonth(parseISO(selectedDay));
  const weeks = eachWeekOfInterval(
    { start: month, end: endOfMonth(month) },
    { weekStartsOn: MONDAY },
  ).map((monday) => Array.from({ length: 7 }, (_, index) => addDays(monday, index)));

  function showMonth(offset: number): void {
    const target = addMonths(month, offset);
    onSelectDay(isSameMonth(target, parseISO(today)) ? today : toDay(target));
  }

  return (
    <View className={`${CARD_CLASS_NAME} px-1 py-2`}>
      <View className="flex-row items-center pl-3">
        <Text role="heading" variant="heading" className="flex-1">
          {format(month, 'MMMM yyyy')}
        </Text>
        {selectedDay !== today && (
          <Button variant="link" label={strings.time.today} onPress={() => onSelectDay(today)} />
        )}
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={strings.calendar.previousMonth}
          onPress={() => showMonth(-1)}
        />
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={strings.calendar.nextMonth}
          onPress={() => showMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {weeks[0]?.map((date) => (
          <Text
            key={date.getDay()}
            variant="label"
            color="secondary"
            className="flex-1 text-center"
          >
            {format(date, 'EEEEE')}
          </Text>
        ))}
      </View>
      <View role="radiogroup">
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {week.map((date) => {
              const day = toDay(date);
              if (!isSameMonth(date, month)) return <View key={day} className="flex-1" />;
              return (
                <DayCell
                  key={day}
                  date={date}
                  eventCount={getEventCount(day)}
                  isSelected={day === selectedDay}
                  isToday={day === today}
                  onPress={() => onSelectDay(day)}
                />
              );
            })}
          </View>
        ))}
      </View>
    </View>
  );
}

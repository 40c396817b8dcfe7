import { MINUTE_MS } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { MonthView } from '../../components/events/MonthView';
import { UpcomingList } from '../../components/events/UpcomingList';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { IconButton } from '../../components/ui/IconButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useServerNow } from '../../hooks/useNow';
import { useIsOwner } from '../../hooks/useSession';
import { strings } from '../../locales/en';
import { formatWallDate } from '../../locales/formatEvent';
import { toDay } from '../../services/events/eventDays';

const VIEWS = (['month', 'list'] as const).map((value) => ({
  value,
  label: strings.calendar.views[value],
}));

export function CalendarScreen(): ReactElement {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const isOffline = useIsAppOffline();
  const now = useServerNow(MINUTE_MS);
  const [view, setView] = useState<'month' | 'list'>('month');
  const [chosenDay, setChosenDay] = useState<string | null>(null);
  const selectedDay = chosenDay ?? toDay(now);

  return (
    <Screen hasNativeHeader={false}>
      <TabHeader
        title={strings.calendar.title}
        overline={formatWallDate(toDay(now), 'EEEE d MMMM')}
      >
        {isOwner && !isOffline && (
          <IconButton
            variant="tinted"
            icon="add"
            label={strings.eventForm.addTitle}
            onPress={() => navigation.navigate('AddEvent', { day: selectedDay })}
          />
        )}
      </TabHeader>
      <View className="px-5 pb-3">
        <SegmentedControl options={VIEWS} value={view} onChange={(value) => setView(value)} />
      </View>
      {view === 'month' ? (
        <MonthView now={now} selectedDay={selectedDay} onSelectDay={setChosenDay} />
      ) : (
        <UpcomingList now={now} />
      )}
    </Screen>
  );
}

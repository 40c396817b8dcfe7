import { MINUTE_MS } from '@boothline/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { DayRow } from '../../components/layout/DayRow';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { StatsPanel } from '../../components/stats/StatsPanel';
import { StatsBoothPicker, StatsEventPicker } from '../../components/stats/StatsPickers';
import { Chip } from '../../components/ui/Chip';
import { ListGroup, ListRow } from '../../components/ui/List';
import { Notice } from '../../components/ui/Notice';
import { useBoothName } from '../../hooks/useBooth';
import { useEvent } from '../../hooks/useEvents';
import { useServerNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useStats } from '../../hooks/useStats';
import { strings } from '../../locales/en';
import type { RootScreenProps } from '../../navigation/routes';
import { toDay } from '../../services/events/eventDays';
import {
  getDayRangeProblem,
  getRecentDays,
  PRESET_DAY_COUNTS,
  type StatsPeriod,
  toInterval,
} from '../../services/stats/statsPeriod';
import type { StatsFilter } from '../../services/stats/statsService';

const PERIOD_KINDS: StatsPeriod['kind'][] = ['today', 'week', 'month', 'event', 'custom'];
const text = strings.stats;

function toFilter(period: StatsPeriod, boothId: string | null, today: string): StatsFilter {
  if (period.kind === 'event') return { boothId, eventId: period.eventId };
  const days =
    period.kind === 'custom' ? period : getRecentDays(today, PRESET_DAY_COUNTS[period.kind]);
  return { boothId, range: toInterval(days) };
}

function FilteredStats({ filter }: { filter: StatsFilter }): ReactElement {
  return <StatsPanel {...useStats(filter)} />;
}

function EventRow({ eventId, onPress }: { eventId: string; onPress(): void }): ReactElement {
  return <ListRow title={useEvent(eventId).event?.name ?? text.chooseEvent} onPress={onPress} />;
}

export function StatsScreen({ route }: RootScreenProps<'Stats'>): ReactElement {
  const today = toDay(useServerNow(MINUTE_MS));
  const [boothId, setBoothId] = useState(route.params.boothId ?? null);
  const [period, setPeriod] = useState<StatsPeriod>({ kind: 'today' });
  const [openPicker, setOpenPicker] = useState<'booth' | 'event' | null>(null);
  const boothName = useBoothName(boothId ?? '');
  const filter = useMemo(() => toFilter(period, boothId, today), [period, boothId, today]);
  const problem = period.kind === 'custom' ? getDayRangeProblem(period) : null;
  const closePicker = (): void => setOpenPicker(null);

  function choosePeriodKind(kind: StatsPeriod['kind']): void {
    if (kind === 'event') setOpenPicker('event');
    else if (kind !== 'custom') setPeriod({ kind });
    else if (period.kind !== 'custom') {
      setPeriod({ kind, ...getRecentDays(today, PRESET_DAY_COUNTS.week) });
    }
  }

  return (
    <Screen>
      <View>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View role="radiogroup" aria-label={text.period} className="flex-row gap-2 px-5">
            {PERIOD_KINDS.map((kind) => (
              <Chip
                key={kind}
                label={text.periods[kind]}
                isSelected={kind === period.kind}
                onPress={() => choosePeriodKind(kind)}
              />
            ))}
          </View>
        </ScrollView>
      </View>
      <ScreenContent refreshControl={useRefreshControl()}>
        <ListGroup>
          {period.kind === 'event' && (
            <EventRow eventId={period.eventId} onPress={() => setOpenPicker('event')} />
          )}
          {period.kind === 'custom' &&
            (['firstDay', 'lastDay'] as const).map((field) => (
              <DayRow
                key={field}
                label={text[field]}
                day={period[field]}
                onChange={(day) => setPeriod({ ...period, [field]: day })}
              />
            ))}
          <ListRow
            title={boothId === null ? text.allBooths : (boothName ?? text.deletedBooth)}
            onPress={() => setOpenPicker('booth')}
          />
        </ListGroup>
        {problem ? (
          <Notice tone="warning" icon="calendar" title={text.rangeProblems[problem]} />
        ) : (
          <FilteredStats filter={filter} />
        )}
      </ScreenContent>
      {openPicker === 'booth' && (
        <StatsBoothPicker
          selectedId={boothId}
          onChoose={(id) => {
            setBoothId(id);
            closePicker();
          }}
          onClose={closePicker}
        />
      )}
      {openPicker === 'event' && (
        <StatsEventPicker
          selectedId={period.kind === 'event' ? period.eventId : null}
          onChoose={(eventId) => {
            setPeriod({ kind: 'event', eventId });
            closePicker();
          }}
          onClose={closePicker}
        />
      )}
    </Screen>
  );
}

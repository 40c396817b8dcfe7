import { type Event, hasReceivedSchedule, MINUTE_MS, OVERTIME_GRACE_MS } from '@boothline/domain';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { useIsLive } from '../../hooks/useConnection';
import { useSaveEvent } from '../../hooks/useEvents';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { strings } from '../../locales/en';
import { formatEventTime } from '../../locales/formatEvent';
import { useSessionScope } from '../../providers/SessionProvider';
import { playSuccessHaptic } from '../../services/haptics';
import type { WithId } from '../../services/subscription';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { StatusLine } from '../ui/StatusLine';
import { Text } from '../ui/Text';

const OVERTIME_MINUTES = [30, 60];
/** A second tap this soon is a slip, however quickly the first was saved. */
const DOUBLE_TAP_MS = 1000;

/** `boothIds` is empty once the event's booths are deleted, and the server then refuses a save. */
export function canAddOvertime({ startsAt, endsAt, boothIds }: Event, now: number): boolean {
  return boothIds.length > 0 && startsAt <= now && now < endsAt + OVERTIME_GRACE_MS;
}

interface OvertimeProps {
  event: WithId<Event>;
  now: number;
}

/** Says whether the booths have the new end, since one that is offline still locks at the old. */
function OvertimeOutcome({ event, now }: OvertimeProps): ReactElement {
  const { data: names = [] } = useLiveQuery(useSessionScope().queries.booths, (booths) =>
    event.boothIds.flatMap((boothId) => {
      const booth = booths[boothId];
      return booth && !hasReceivedSchedule(event, booth) ? booth.name : [];
    }),
  );
  const endTime = formatEventTime(event, event.endsAt, now);
  const text = strings.overtime;
  return (
    <StatusLine
      text={names.length === 0 ? text.done(endTime) : text.waiting(endTime, names.join(', '))}
      isDone={names.length === 0}
    />
  );
}

/** The owner's one-tap extension of a live event. */
export function OvertimeButtons({ event, now }: OvertimeProps): ReactElement {
  const { serverClock } = useSessionScope();
  // A tap saves every field, so a cached `event` would undo the edits made since.
  const isLive = useIsLive();
  const saveEvent = useSaveEvent(event);
  const [request, setRequest] = useState<{ minutes: number; endsAt: number } | null>(null);
  const lastTapRef = useRef(-Infinity);

  function extendEvent(minutes: number): void {
    if (serverClock.now() - lastTapRef.current < DOUBLE_TAP_MS) return;
    lastTapRef.current = serverClock.now();
    const endsAt = event.endsAt + minutes * MINUTE_MS;
    setRequest({ minutes, endsAt });
    saveEvent.run({ ...event, endsAt }, playSuccessHaptic);
  }

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="bodyStrong" className="grow">
          {strings.overtime.title}
        </Text>
        <View className="max-w-full flex-row flex-wrap gap-2">
          {OVERTIME_MINUTES.map((minutes) => (
            <Button
              key={minutes}
              variant="tinted"
              label={strings.overtime.add(minutes)}
              isLoading={saveEvent.isRunning && request?.minutes === minutes}
              isDisabled={!isLive || saveEvent.isRunning}
              onPress={() => extendEvent(minutes)}
            />
          ))}
        </View>
      </View>
      {request?.endsAt === event.endsAt ? (
        <OvertimeOutcome event={event} now={now} />
      ) : (
        <ErrorNotice error={saveEvent.error} />
      )}
    </View>
  );
}

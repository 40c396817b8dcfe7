import { type Booth, containsTime, MINUTE_MS } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BoothLoader } from '../../components/booths/BoothLoader';
import { DisplayDownNotice } from '../../components/booths/DisplayDownNotice';
import { SettingsDelivery } from '../../components/booths/SettingsDelivery';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { SettingSwitch } from '../../components/layout/SettingSwitch';
import { LockImage } from '../../components/lock/LockImage';
import { TimedUnlock } from '../../components/lock/TimedUnlock';
import { ListGroup, ListRow } from '../../components/ui/List';
import { OwnerOnlyNotice } from '../../components/ui/Notice';
import { useSaveBooth } from '../../hooks/useBooth';
import { useUpcomingEvents } from '../../hooks/useEvents';
import { useServerNow } from '../../hooks/useNow';
import { useIsOwner } from '../../hooks/useSession';
import { strings } from '../../locales/en';
import { formatEventDays, formatEventHours } from '../../locales/formatEvent';
import type { RootScreenProps } from '../../navigation/routes';
import type { WithId } from '../../services/subscription';

const LISTED_EVENT_COUNT = 5;

function LockSettings({ booth }: { booth: WithId<Booth> }): ReactElement {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const saveBooth = useSaveBooth(booth.id);
  const now = useServerNow(MINUTE_MS);
  const { events } = useUpcomingEvents(now, booth.id);
  const wouldLockAtOnce =
    !booth.lockEnforced && events?.every((event) => !containsTime(event, now));

  return (
    <ScreenContent>
      <SettingsDelivery booth={booth} />
      <DisplayDownNotice booth={booth} />
      <ListGroup>
        <SettingSwitch
          icon="lock-closed"
          tone="locked"
          title={strings.lock.enforce}
          detail={wouldLockAtOnce ? strings.lock.enforceWarning : strings.lock.enforceDetail}
          isOn={booth.lockEnforced}
          isReadOnly={!isOwner}
          onSave={(lockEnforced) => saveBooth({ lockEnforced })}
        />
        {booth.lockEnforced && !booth.staffPinEnabled && (
          <ListRow
            icon="warning"
            tone="warning"
            {...strings.lock.noStaffPin}
            onPress={() => navigation.navigate('Pin', { boothId: booth.id })}
          />
        )}
      </ListGroup>
      {!isOwner && <OwnerOnlyNotice />}
      <TimedUnlock booth={booth} />
      <LockImage booth={booth} />
      {events && (
        <ListGroup title={strings.lock.schedule}>
          {events.length === 0 && <ListRow icon="calendar" {...strings.lock.noEvents} />}
          {events.slice(0, LISTED_EVENT_COUNT).map((event) => (
            <ListRow
              key={event.id}
              icon="calendar"
              tone={containsTime(event, now) ? 'success' : 'primary'}
              title={event.name}
              detail={`${formatEventDays(event)}, ${formatEventHours(event)}`}
              onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
            />
          ))}
        </ListGroup>
      )}
    </ScreenContent>
  );
}

export function LockScreen({ route }: RootScreenProps<'Lock'>): ReactElement {
  return (
    <Screen>
      <BoothLoader boothId={route.params.boothId}>
        {(booth) => <LockSettings booth={booth} />}
      </BoothLoader>
    </Screen>
  );
}

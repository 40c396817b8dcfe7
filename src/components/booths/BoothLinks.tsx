import type { Booth } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useBoothPrinter } from '../../hooks/useBooth';
import { useMessages } from '../../hooks/useMessages';
import { strings } from '../../locales/en';
import { formatCounter, formatMessageStatus } from '../../locales/format';
import type { WithId } from '../../services/subscription';
import { MuteBoothSwitch } from '../alerts/MuteBoothSwitch';
import { ListGroup, ListRow } from '../ui/List';

/** The rows of Booth Detail that lead to the booth's messages and settings. */
export function BoothLinks({ booth, now }: { booth: WithId<Booth>; now: number }): ReactElement {
  const navigation = useNavigation();
  const totalPrints = useBoothPrinter(booth.id)?.totalPrints ?? null;
  const latestMessage = useMessages(booth.id).data?.[0];
  const params = { boothId: booth.id };
  const { on, off } = strings.common;

  return (
    <ListGroup>
      <ListRow
        icon="chatbubble-ellipses"
        tone="primary"
        title={strings.messages.title}
        value={latestMessage && formatMessageStatus(latestMessage, now)}
        onPress={() => navigation.navigate('Messages', params)}
      />
      <ListRow
        icon="color-palette"
        tone="primary"
        title={strings.templateDelivery.sentTitle}
        detail={booth.templates?.current?.name}
        onPress={() => navigation.navigate('TemplatesSent', params)}
      />
      <ListRow
        icon="lock-closed"
        tone="locked"
        title={strings.lock.link}
        value={booth.lockEnforced ? on : off}
        onPress={() => navigation.navigate('Lock', params)}
      />
      <ListRow
        icon="keypad"
        tone="warning"
        title={strings.pin.title}
        value={booth.pinEnabled || booth.staffPinEnabled ? on : off}
        onPress={() => navigation.navigate('Pin', params)}
      />
      <ListRow
        icon="speedometer"
        tone="success"
        title={strings.counter.title}
        value={booth.counterVisible ? formatCounter(booth, totalPrints) : strings.counter.hidden}
        onPress={() => navigation.navigate('Counter', params)}
      />
      <ListRow
        icon="stats-chart"
        tone="primary"
        title={strings.stats.title}
        onPress={() => navigation.navigate('Stats', params)}
      />
      <MuteBoothSwitch boothId={booth.id} icon="notifications-off" {...strings.booth.mute} />
    </ListGroup>
  );
}

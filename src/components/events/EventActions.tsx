import { containsTime, type Event } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Action } from '../../hooks/useAction';
import { useIsAppOffline } from '../../hooks/useConnection';
import { strings } from '../../locales/en';
import type { WithId } from '../../services/subscription';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListGroup, ListRow } from '../ui/List';

interface EventActionsProps {
  event: WithId<Event>;
  now: number;
  /** Belongs to the screen, which outlives the event and leaves once it is deleted. */
  deleteEvent: Action<void>;
}

/** The owner's Duplicate and Delete. */
export function EventActions({ event, now, deleteEvent }: EventActionsProps): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsAppOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeConfirmation(): void {
    setIsConfirming(false);
    deleteEvent.reset();
  }

  return (
    <>
      <ListGroup title={strings.editBooth.manage}>
        <ListRow
          icon="copy"
          tone="primary"
          title={strings.events.duplicate}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('DuplicateEvent', { eventId: event.id })}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title={strings.events.delete}
          isDisabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        icon="trash"
        title={strings.events.deleteTitle(event.name)}
        message={
          containsTime(event, now) ? strings.events.deleteLiveMessage : strings.events.deleteMessage
        }
        confirmLabel={strings.events.delete}
        isDestructive
        isLoading={deleteEvent.isRunning}
        error={deleteEvent.error}
        onConfirm={() => deleteEvent.run(undefined, navigation.goBack)}
        onClose={closeConfirmation}
      />
    </>
  );
}

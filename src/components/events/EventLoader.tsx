import type { Event } from '@boothline/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useEvent } from '../../hooks/useEvents';
import { strings } from '../../locales/en';
import type { WithId } from '../../services/subscription';
import { ListSkeleton } from '../layout/ListSkeleton';
import { QueryFallback } from '../layout/QueryFallback';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface EventLoaderProps {
  eventId: string;
  children(event: WithId<Event>): ReactElement;
}

/** Renders `children` with the event, or the reason why there is none. */
export function EventLoader({ eventId, children }: EventLoaderProps): ReactElement {
  const navigation = useNavigation();
  const { event, error } = useEvent(eventId);
  if (error || event === undefined)
    return <QueryFallback error={error} skeleton={<ListSkeleton />} />;
  if (event) return children(event);

  return (
    <EmptyState
      icon="trash"
      tone="neutral"
      title={strings.events.deletedTitle}
      message={strings.events.deletedMessage}
    >
      <Button
        label={strings.common.close}
        onPress={() => navigation.dispatch(StackActions.popToTop())}
      />
    </EmptyState>
  );
}

import type { ReactElement } from 'react';

import { EventForm } from '../../components/events/EventForm';
import { EventLoader } from '../../components/events/EventLoader';
import { Screen } from '../../components/layout/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import {
  createEmptyValues,
  toDuplicateValues,
  toFormValues,
} from '../../services/events/eventForm';

export function AddEventScreen({ route }: RootScreenProps<'AddEvent'>): ReactElement {
  return (
    <Screen>
      <EventForm initialValues={createEmptyValues(route.params.day)} />
    </Screen>
  );
}

export function EditEventScreen({ route }: RootScreenProps<'EditEvent'>): ReactElement {
  return (
    <Screen>
      <EventLoader eventId={route.params.eventId}>
        {(event) => <EventForm initialValues={toFormValues(event)} event={event} />}
      </EventLoader>
    </Screen>
  );
}

export function DuplicateEventScreen({ route }: RootScreenProps<'DuplicateEvent'>): ReactElement {
  return (
    <Screen>
      <EventLoader eventId={route.params.eventId}>
        {(event) => <EventForm initialValues={toDuplicateValues(event)} />}
      </EventLoader>
    </Screen>
  );
}

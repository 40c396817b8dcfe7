import {
  type Event,
  EVENT_ADDRESS_MAX_LENGTH,
  EVENT_NAME_MAX_LENGTH,
  EVENT_NOTES_MAX_LENGTH,
} from '@boothline/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { type Control, useController, useForm, useWatch } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { useIsAppOffline } from '../../hooks/useConnection';
import { useSaveEvent } from '../../hooks/useEvents';
import { strings } from '../../locales/en';
import type { RootScreenProps } from '../../navigation/routes';
import {
  createEventFormSchema,
  type EventDraft,
  type EventFormValues,
  resolveInterval,
} from '../../services/events/eventForm';
import type { WithId } from '../../services/subscription';
import { DiscardGuard } from '../layout/DiscardGuard';
import { ScreenContent } from '../layout/Screen';
import { TemplateField } from '../templates/TemplateField';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/List';
import { ErrorNotice, Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';
import { BoothField } from './BoothField';
import { ScheduleFields } from './ScheduleFields';

const text = strings.eventForm;

const TEXT_FIELDS = {
  name: {
    label: text.name,
    invalid: text.required(EVENT_NAME_MAX_LENGTH),
    autoCapitalize: 'words',
  },
  customerName: {
    label: text.customerName,
    invalid: text.required(EVENT_NAME_MAX_LENGTH),
    autoCapitalize: 'words',
  },
  customerPhone: { label: text.customerPhone, invalid: text.phoneInvalid, inputMode: 'tel' },
  address: {
    label: text.address,
    invalid: text.tooLong(EVENT_ADDRESS_MAX_LENGTH),
    autoCapitalize: 'words',
  },
  notes: { label: text.notes, invalid: text.tooLong(EVENT_NOTES_MAX_LENGTH), multiline: true },
} satisfies Record<string, TextInputProps & { label: string; invalid: string }>;

interface EventTextFieldProps {
  control: Control<EventFormValues, unknown, EventDraft>;
  name: keyof typeof TEXT_FIELDS;
}

function EventTextField({ control, name }: EventTextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { invalid, ...fieldProps } = TEXT_FIELDS[name];
  return (
    <TextField
      {...fieldProps}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      errorText={fieldState.error && invalid}
    />
  );
}

interface EventFormProps {
  initialValues: EventFormValues;
  /** The event to change. Without it, the form adds one. */
  event?: WithId<Event>;
}

export function EventForm({ initialValues, event }: EventFormProps): ReactElement {
  const navigation = useNavigation<RootScreenProps<'EditEvent'>['navigation']>();
  const isOffline = useIsAppOffline();
  const save = useSaveEvent(event);
  const [savedId, setSavedId] = useState<string | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createEventFormSchema(event)),
    defaultValues: initialValues,
  });
  const booths = useController({ control, name: 'boothIds' });
  const album = useController({ control, name: 'albumEnabled' }).field;
  const template = useController({ control, name: 'templateId' }).field;
  const [start, end, timeZone] = useWatch({ control, name: ['start', 'end', 'timeZone'] });
  const interval = resolveInterval({ start, end, timeZone }, event);
  const hasErrors = formState.submitCount > 0 && !formState.isValid;

  // Waits for the render that lifts the DiscardGuard.
  useEffect(() => {
    if (savedId !== null) navigation.popTo('EventDetail', { eventId: savedId });
  }, [navigation, savedId]);

  return (
    <ScreenContent>
      <EventTextField control={control} name="name" />
      <EventTextField control={control} name="customerName" />
      <ScheduleFields control={control} stored={event} />
      <BoothField
        boothIds={booths.field.value}
        interval={'problem' in interval ? null : interval}
        eventId={event?.id}
        hasError={booths.fieldState.invalid}
        onChange={booths.field.onChange}
      />
      <TemplateField
        templateId={template.value}
        boothIds={booths.field.value}
        onChange={template.onChange}
      />
      <EventTextField control={control} name="address" />
      <EventTextField control={control} name="customerPhone" />
      <EventTextField control={control} name="notes" />
      <ListGroup>
        <SwitchRow
          icon="images"
          tone="primary"
          title={text.album}
          isOn={album.value}
          onChange={album.onChange}
        />
      </ListGroup>
      {hasErrors ? (
        <Notice tone="danger" icon="alert-circle" title={text.hasErrors} />
      ) : (
        <ErrorNotice error={save.error} />
      )}
      <Button
        label={strings.common.save}
        isDisabled={isOffline}
        isLoading={save.isRunning}
        onPress={handleSubmit((draft) => save.run(draft, setSavedId))}
      />
      <DiscardGuard hasChanges={formState.isDirty && savedId === null} />
    </ScreenContent>
  );
}

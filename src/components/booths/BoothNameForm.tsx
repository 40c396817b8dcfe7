import { type Booth, BOOTH_NAME_MAX_LENGTH, boothNameSchema } from '@boothline/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useUpdateBooth } from '../../hooks/useBooth';
import { useIsOffline } from '../../hooks/useConnection';
import { strings } from '../../locales/en';
import type { WithId } from '../../services/subscription';
import { DiscardGuard } from '../layout/DiscardGuard';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { TextField } from '../ui/TextField';

const resolver = zodResolver(z.object({ name: boothNameSchema }));

interface BoothNameFormProps {
  booth: WithId<Booth>;
  /** Must keep its identity between renders. */
  onSaved(): void;
}

export function BoothNameForm({ booth, onSaved }: BoothNameFormProps): ReactElement {
  const isOffline = useIsOffline();
  const updateBooth = useUpdateBooth(booth.id);
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name: booth.name } });
  const { field, fieldState } = useController({ control, name: 'name' });
  const submitForm = handleSubmit((settings) => updateBooth.run(settings, () => setIsSaved(true)));
  const canSave = fieldState.isDirty && !isOffline;

  // `onSaved` leaves the screen, so it waits for the render that lifts the DiscardGuard.
  useEffect(() => {
    if (isSaved) onSaved();
  }, [isSaved, onSaved]);

  return (
    <>
      <TextField
        label={strings.editBooth.nameLabel}
        value={field.value}
        onChangeText={field.onChange}
        errorText={fieldState.error && strings.editBooth.nameInvalid(BOOTH_NAME_MAX_LENGTH)}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => canSave && submitForm()}
      />
      <ErrorNotice error={updateBooth.error} />
      <Button
        label={strings.common.save}
        isDisabled={!canSave}
        isLoading={updateBooth.isRunning}
        onPress={submitForm}
      />
      <DiscardGuard hasChanges={fieldState.isDirty && !isSaved} />
    </>
  );
}

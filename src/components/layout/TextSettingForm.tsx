import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';

import { useAction } from '../../hooks/useAction';
import { useIsAppOffline } from '../../hooks/useConnection';
import { strings } from '../../locales/en';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { DiscardGuard } from './DiscardGuard';

interface TextSettingFormProps {
  label: string;
  initialText: string;
  /** The keyboard's type and the like. */
  inputProps?: TextInputProps;
  schema: z.ZodType<string, string>;
  /** Shown at the field when `schema` refuses the input. */
  invalidMessage: string;
  onSave(text: string): Promise<void>;
  /** May leave the screen. Must keep its identity between renders. */
  onSaved?(): void;
  onDirtyChange?(isDirty: boolean): void;
}

/** One text field with its Save button. It asks before unsaved input is left behind. */
export function TextSettingForm({
  label,
  initialText,
  inputProps,
  schema,
  invalidMessage,
  onSave,
  onSaved,
  onDirtyChange,
}: TextSettingFormProps): ReactElement {
  const isOffline = useIsAppOffline();
  const save = useAction(onSave);
  const [hasSaved, setHasSaved] = useState(false);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const canSave = fieldState.isDirty && !isOffline;
  const isSaved = hasSaved && !fieldState.isDirty;

  const submitForm = handleSubmit(({ text }) =>
    save.run(text, () => {
      reset({ text });
      setHasSaved(true);
    }),
  );

  useEffect(() => {
    onDirtyChange?.(fieldState.isDirty);
  }, [fieldState.isDirty, onDirtyChange]);

  // Waits for the render that lifts the DiscardGuard.
  useEffect(() => {
    if (isSaved) onSaved?.();
  }, [isSaved, onSaved]);

  return (
    <>
      <TextField
        label={label}
        value={field.value}
        onChangeText={field.onChange}
        errorText={fieldState.error && invalidMessage}
        readOnly={save.isRunning}
        autoCapitalize="words"
        enterKeyHint="done"
        {...inputProps}
        onSubmitEditing={() => canSave && submitForm()}
      />
      <ErrorNotice error={save.error} />
      <Button
        label={isSaved ? strings.common.saved : strings.common.save}
        icon={isSaved ? 'checkmark' : undefined}
        isDisabled={!canSave}
        isLoading={save.isRunning}
        onPress={submitForm}
      />
      <DiscardGuard hasChanges={fieldState.isDirty} />
    </>
  );
}

import { emailSchema } from '@boothline/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useRequestSignInCode } from '../../hooks/useAuthActions';
import { strings } from '../../locales/en';
import { hasErrorCode } from '../../services/serviceError';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { SignInHeading } from './SignInLayout';

const resolver = zodResolver(z.object({ email: emailSchema }));

interface EmailFormProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
  const requestCode = useRequestSignInCode();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: initialEmail } });
  const { field, fieldState } = useController({ control, name: 'email' });
  const submitForm = handleSubmit(({ email }) => requestCode.run(email, () => onCodeSent(email)));
  const canRetry = hasErrorCode(requestCode.error, 'timeout', 'unreachable', 'mailUnavailable');

  return (
    <>
      <SignInHeading title={strings.signIn.title} subtitle={strings.signIn.subtitle} />
      <TextField
        variant="pill"
        icon="mail-outline"
        label={strings.signIn.emailLabel}
        placeholder={strings.signIn.emailPlaceholder}
        value={field.value}
        onChangeText={field.onChange}
        errorText={fieldState.error && strings.signIn.emailInvalid}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={requestCode.error} />
      <Button
        variant="pill"
        label={canRetry ? strings.common.tryAgain : strings.signIn.requestCode}
        isLoading={requestCode.isRunning}
        onPress={submitForm}
      />
    </>
  );
}

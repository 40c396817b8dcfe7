import { emailSchema } from '@boothline/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';

import { useIsAppOffline } from '../../hooks/useConnection';
import { useInviteMember } from '../../hooks/useTeam';
import { strings } from '../../locales/en';
import { formatError } from '../../locales/format';
import { DiscardGuard } from '../layout/DiscardGuard';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const resolver = zodResolver(z.object({ email: emailSchema }));

interface InviteFormProps {
  onSubmit(): void;
  onInvited(email: string): void;
}

export function InviteForm({ onSubmit, onInvited }: InviteFormProps): ReactElement {
  const isOffline = useIsAppOffline();
  const invite = useInviteMember();
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { email: '' } });
  const { field, fieldState } = useController({ control, name: 'email' });
  const serverErrorText = invite.error ? formatError(invite.error) : undefined;

  const submitForm = handleSubmit(({ email }) => {
    onSubmit();
    invite.run(email, () => {
      reset();
      Keyboard.dismiss();
      onInvited(email);
    });
  });

  function changeEmail(text: string): void {
    field.onChange(text);
    if (invite.error) invite.reset();
  }

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {strings.team.inviteTitle}
        </Text>
        <Text variant="caption" color="secondary">
          {strings.team.inviteHint}
        </Text>
      </View>
      <TextField
        label={strings.team.emailLabel}
        placeholder={strings.team.emailPlaceholder}
        value={field.value}
        onChangeText={changeEmail}
        errorText={fieldState.error ? strings.team.emailInvalid : serverErrorText}
        readOnly={invite.isRunning}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => !isOffline && submitForm()}
      />
      <Button
        icon="paper-plane"
        label={strings.team.invite}
        isDisabled={isOffline}
        isLoading={invite.isRunning}
        onPress={submitForm}
      />
      <DiscardGuard hasChanges={fieldState.isDirty} />
    </Card>
  );
}

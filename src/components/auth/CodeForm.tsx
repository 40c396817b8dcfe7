import { SECOND_MS, SIGN_IN_CODE_LENGTH } from '@boothline/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useRequestSignInCode, useSignInWithCode } from '../../hooks/useAuthActions';
import { useBackButton } from '../../hooks/useBackButton';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../locales/en';
import { formatCountdown, formatError } from '../../locales/format';
import { useServices } from '../../providers/ServicesProvider';
import { hasErrorCode } from '../../services/serviceError';
import { Button } from '../ui/Button';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';
import { CodeInput } from './CodeInput';
import { SignInHeading } from './SignInLayout';

const RESEND_DELAY_MS = 30 * SECOND_MS;

interface CodeFormProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactElement {
  const { deviceClock } = useServices();
  const signIn = useSignInWithCode(email);
  const resendCode = useRequestSignInCode();
  const [code, setCode] = useState('');
  const [hint, setHint] = useState<'incomplete' | 'resent' | null>(null);
  const [sentAt, setSentAt] = useState(() => deviceClock.now());
  const resendDelayMs = sentAt + RESEND_DELAY_MS - useNow(deviceClock, SECOND_MS);

  useBackButton(onChangeEmail);

  function changeCode(nextCode: string): void {
    if (nextCode === code || signIn.isRunning) return;
    setCode(nextCode);
    setHint(null);
    signIn.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) signIn.run(nextCode);
  }

  function submitCode(): void {
    if (code.length === SIGN_IN_CODE_LENGTH) signIn.run(code);
    else setHint('incomplete');
  }

  function handleCodeResent(): void {
    setSentAt(deviceClock.now());
    setCode('');
    setHint('resent');
    signIn.reset();
  }

  const isCodeRefused = hasErrorCode(signIn.error, 'signInCodeInvalid');
  const canRetry = hasErrorCode(signIn.error, 'timeout', 'unreachable');
  const signInErrorText = signIn.error ? formatError(signIn.error) : undefined;

  return (
    <>
      <SignInHeading
        title={strings.signIn.codeTitle}
        subtitle={strings.signIn.codeSubtitle(email)}
      />
      <CodeInput code={code} hasError={isCodeRefused} onChange={changeCode} onSubmit={submitCode} />
      <FieldError text={hint === 'incomplete' ? strings.signIn.codeIncomplete : signInErrorText} />
      {hint === 'resent' && <Notice tone="success" icon="mail" title={strings.signIn.resent} />}
      <ErrorNotice error={resendCode.error} />
      <Button
        variant="pill"
        label={canRetry ? strings.common.tryAgain : strings.signIn.submitCode}
        isLoading={signIn.isRunning}
        onPress={submitCode}
      />
      <View className="flex-row flex-wrap items-center justify-between">
        <Button variant="link" label={strings.signIn.changeEmail} onPress={onChangeEmail} />
        {resendDelayMs > 0 ? (
          <Text color="secondary" isTabular className="px-2">
            {strings.signIn.resendIn(formatCountdown(resendDelayMs))}
          </Text>
        ) : (
          <Button
            variant="link"
            label={strings.signIn.resend}
            isLoading={resendCode.isRunning}
            onPress={() => resendCode.run(email, handleCodeResent)}
          />
        )}
      </View>
    </>
  );
}

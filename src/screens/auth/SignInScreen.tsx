import { type ReactElement, useCallback, useState } from 'react';

import { CodeForm } from '../../components/auth/CodeForm';
import { DepartureNotice } from '../../components/auth/DepartureNotice';
import { EmailForm } from '../../components/auth/EmailForm';
import { PasskeySignIn } from '../../components/auth/PasskeySignIn';
import { SignInLayout } from '../../components/auth/SignInLayout';
import type { SignOutCause } from '../../stores/sessionStore';

export function SignInScreen({ signOutCause }: { signOutCause?: SignOutCause }): ReactElement {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const showEmailForm = useCallback(() => setIsCodeSent(false), []);

  function showCodeForm(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <SignInLayout>
      {isCodeSent ? (
        <CodeForm email={email} onChangeEmail={showEmailForm} />
      ) : (
        <>
          {signOutCause && <DepartureNotice cause={signOutCause} />}
          <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
          <PasskeySignIn />
        </>
      )}
    </SignInLayout>
  );
}

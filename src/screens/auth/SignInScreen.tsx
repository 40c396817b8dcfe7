import { type ReactElement, useCallback, useState } from 'react';

import { CodeForm } from '../../components/auth/CodeForm';
import { EmailForm } from '../../components/auth/EmailForm';
import { SignInLayout } from '../../components/auth/SignInLayout';

export function SignInScreen(): ReactElement {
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
        <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
      )}
    </SignInLayout>
  );
}

import type { ReactElement } from 'react';

import { useCanUsePasskeys, useSignInWithPasskey } from '../../hooks/usePasskeys';
import { strings } from '../../locales/en';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** Renders nothing unless both the phone and the deployment have passkeys. */
export function PasskeySignIn(): ReactElement | null {
  const canUsePasskeys = useCanUsePasskeys();
  const signIn = useSignInWithPasskey();
  if (!canUsePasskeys) return null;

  return (
    <>
      <Text variant="caption" color="secondary" className="text-center">
        {strings.passkeys.or}
      </Text>
      <ErrorNotice error={signIn.error} />
      <Button
        variant="outlinePill"
        icon="finger-print"
        label={strings.passkeys.signIn}
        isLoading={signIn.isRunning}
        onPress={signIn.run}
      />
    </>
  );
}

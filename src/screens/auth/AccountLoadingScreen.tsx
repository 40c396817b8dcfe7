import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Spinner } from '../../components/ui/Spinner';
import { Text } from '../../components/ui/Text';
import { useSignOut } from '../../hooks/useAuthActions';
import { useReconnect } from '../../hooks/useConnection';
import { strings } from '../../locales/en';
import { REQUEST_TIMEOUT_MS } from '../../services/withTimeout';

/** Shown between an accepted code and the arrival of the user's membership. */
export function AccountLoadingScreen(): ReactElement {
  const reconnect = useReconnect();
  const signOut = useSignOut();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (hasTimedOut) return;
    const timer = setTimeout(() => setHasTimedOut(true), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasTimedOut]);

  if (!hasTimedOut) {
    return (
      <View className="flex-1 items-center justify-center gap-3">
        <Spinner />
        <Text color="secondary">{strings.signIn.loadingAccount}</Text>
      </View>
    );
  }
  return (
    <EmptyState
      icon="cloud-offline"
      tone="warning"
      title={strings.signIn.accountSlowTitle}
      message={strings.errors.byCode.unreachable}
    >
      <Button
        label={strings.common.tryAgain}
        onPress={() => reconnect.run(undefined, () => setHasTimedOut(false))}
      />
      <Button variant="link" label={strings.account.signOut} onPress={signOut.run} />
    </EmptyState>
  );
}

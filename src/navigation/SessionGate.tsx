import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { InvitationPrompt } from '../components/account/InvitationPrompt';
import { useSessionState } from '../hooks/useSession';
import { SessionProvider } from '../providers/SessionProvider';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { JoinScreen } from '../screens/auth/JoinScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { FONT_SOURCES } from '../theme/fonts';
import { RootNavigator } from './RootNavigator';

/** Keeps the splash screen up until the app can draw, then shows sign-in or the fleet. */
export function SessionGate(): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONT_SOURCES);
  const state = useSessionState();
  const isReady = (hasFonts || fontError !== null) && state.status !== 'restoring';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (state.status === 'signedOut') return <SignInScreen signOutCause={state.cause} />;
  if (state.status === 'unaffiliated') return <JoinScreen user={state.user} />;
  if (state.status === 'loadingAccount') return <AccountLoadingScreen />;
  return (
    <SessionProvider session={state.session}>
      <RootNavigator />
      <InvitationPrompt />
    </SessionProvider>
  );
}

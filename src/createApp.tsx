import './theme/global.css';

import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashFallback } from './components/layout/CrashFallback';
import { SessionGate } from './navigation/SessionGate';
import { ServicesProvider } from './providers/ServicesProvider';
import type { Services } from './services/createServices';

/** Returns the app's root component, which reaches the backend and the phone through `services`. */
export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  return function App(): ReactElement {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <View className="flex-1 bg-background">
              <StatusBar style="auto" />
              <ErrorBoundary FallbackComponent={CrashFallback} onError={() => SplashScreen.hide()}>
                <ServicesProvider services={services}>
                  <SessionGate />
                </ServicesProvider>
              </ErrorBoundary>
            </View>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

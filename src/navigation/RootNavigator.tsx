import {
  type LinkingOptions,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { type ReactElement, useState } from 'react';

import { usePushHandling } from '../hooks/usePush';
import { useIsOwner } from '../hooks/useSession';
import { strings } from '../locales/en';
import { FONT_FAMILIES } from '../theme/fonts';
import { renderMemberScreens } from './memberScreens';
import { renderOwnerScreens } from './ownerScreens';
import { type RootStackParamList, Stack } from './routes';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

function createLinking(): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [createURL('/')],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: { Fleet: '' } },
        // Encoded again, because Firestore throws for a document ID with a slash.
        BoothDetail: { path: 'booths/:boothId', parse: { boothId: encodeURIComponent } },
        EventDetail: { path: 'events/:eventId', parse: { eventId: encodeURIComponent } },
      },
    },
  };
}

/** The screens of a signed-in user. */
export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const [linking] = useState(createLinking);
  const isOwner = useIsOwner();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  usePushHandling(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerBackButtonDisplayMode: 'minimal',
          headerShadowVisible: false,
          headerStyle: { backgroundColor: theme.colors.background },
          headerTintColor: theme.colors.text,
          headerTitleAlign: 'center',
          headerTitleStyle: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, fontWeight: 'normal' },
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false, title: strings.fleet.title }}
        />
        {renderMemberScreens()}
        {isOwner && renderOwnerScreens()}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

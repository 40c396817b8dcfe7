import { type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { type ReactElement, useState } from 'react';

import { useIsOwner } from '../hooks/useSession';
import { strings } from '../locales/en';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AddBoothScreen } from '../screens/booths/AddBoothScreen';
import { BoothDetailScreen } from '../screens/booths/BoothDetailScreen';
import { EditBoothScreen } from '../screens/booths/EditBoothScreen';
import { FONT_FAMILIES } from '../theme/fonts';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createLinking(): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [createURL('/')],
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: { Fleet: '' } }, BoothDetail: 'booths/:boothId' },
    },
  };
}

/** The screens of a signed-in user. */
export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const [linking] = useState(createLinking);
  const isOwner = useIsOwner();

  return (
    <NavigationContainer theme={theme} linking={linking}>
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
        <Stack.Screen name="BoothDetail" component={BoothDetailScreen} />
        <Stack.Screen
          name="Account"
          component={AccountScreen}
          options={{ title: strings.account.title }}
        />
        {isOwner && (
          <Stack.Group>
            <Stack.Screen
              name="AddBooth"
              component={AddBoothScreen}
              initialParams={{}}
              options={({ route }) => ({
                title: route.params.boothId
                  ? strings.addBooth.pairAgainTitle
                  : strings.addBooth.title,
              })}
            />
            <Stack.Screen
              name="EditBooth"
              component={EditBoothScreen}
              options={{ title: strings.editBooth.title }}
            />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

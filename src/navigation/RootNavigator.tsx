import {
  type LinkingOptions,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { type ReactElement, useState } from 'react';

import { usePushHandling } from '../hooks/usePush';
import { useIsOwner } from '../hooks/useSession';
import { strings } from '../locales/en';
import { AccountScreen } from '../screens/account/AccountScreen';
import { CompanyNameScreen } from '../screens/account/CompanyNameScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { PasskeysScreen } from '../screens/account/PasskeysScreen';
import { TeamScreen } from '../screens/account/TeamScreen';
import { AlbumLinkScreen } from '../screens/albums/AlbumLinkScreen';
import { AlertSettingsScreen } from '../screens/alerts/AlertSettingsScreen';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { MutedBoothsScreen } from '../screens/alerts/MutedBoothsScreen';
import { ActivityScreen } from '../screens/booths/ActivityScreen';
import { AddBoothScreen } from '../screens/booths/AddBoothScreen';
import { BoothDetailScreen } from '../screens/booths/BoothDetailScreen';
import { CounterScreen } from '../screens/booths/CounterScreen';
import { EditBoothScreen } from '../screens/booths/EditBoothScreen';
import { LockScreen } from '../screens/booths/LockScreen';
import { MessagesScreen } from '../screens/booths/MessagesScreen';
import { PinScreen } from '../screens/booths/PinScreen';
import { BulkCommandScreen } from '../screens/bulk/BulkCommandScreen';
import { BulkMessageScreen } from '../screens/bulk/BulkMessageScreen';
import { EventDetailScreen } from '../screens/events/EventDetailScreen';
import {
  AddEventScreen,
  DuplicateEventScreen,
  EditEventScreen,
} from '../screens/events/EventFormScreens';
import { GuideScreen } from '../screens/help/GuideScreen';
import { BoothGroupScreen } from '../screens/map/BoothGroupScreen';
import { ShopItemScreen } from '../screens/shop/ShopItemScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { RenameTemplateScreen } from '../screens/templates/RenameTemplateScreen';
import { SendTemplateScreen } from '../screens/templates/SendTemplateScreen';
import { TemplateDetailScreen } from '../screens/templates/TemplateDetailScreen';
import { TemplateEditorScreen } from '../screens/templates/TemplateEditorScreen';
import { TemplateGeneratorScreen } from '../screens/templates/TemplateGeneratorScreen';
import { TemplatesSentScreen } from '../screens/templates/TemplatesSentScreen';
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
        <Stack.Screen name="BoothDetail" component={BoothDetailScreen} />
        <Stack.Screen
          name="Activity"
          component={ActivityScreen}
          options={{ title: strings.activity.title }}
        />
        <Stack.Screen
          name="BulkCommand"
          component={BulkCommandScreen}
          options={({ route }) => ({
            title: strings.bulk.commandTitle(route.params.boothIds.length),
          })}
        />
        <Stack.Screen
          name="BulkMessage"
          component={BulkMessageScreen}
          options={({ route }) => ({
            title: strings.bulk.messageTitle(route.params.boothIds.length),
          })}
        />
        <Stack.Screen
          name="Account"
          component={AccountScreen}
          options={{ title: strings.account.title }}
        />
        <Stack.Screen
          name="Passkeys"
          component={PasskeysScreen}
          options={{ title: strings.passkeys.title }}
        />
        <Stack.Screen
          name="DeleteAccount"
          component={DeleteAccountScreen}
          options={{ title: strings.deletion.title }}
        />
        <Stack.Screen
          name="Counter"
          component={CounterScreen}
          options={{ title: strings.counter.title }}
        />
        <Stack.Screen
          name="BoothGroup"
          component={BoothGroupScreen}
          options={{ title: strings.map.groupTitle }}
        />
        <Stack.Screen
          name="Alerts"
          component={AlertsScreen}
          options={{ title: strings.alerts.title }}
        />
        <Stack.Screen
          name="AlertSettings"
          component={AlertSettingsScreen}
          options={{ title: strings.alertSettings.title }}
        />
        <Stack.Screen
          name="MutedBooths"
          component={MutedBoothsScreen}
          options={{ title: strings.alertSettings.mutedTitle }}
        />
        <Stack.Screen
          name="Guide"
          component={GuideScreen}
          options={{ title: strings.help.title }}
        />
        <Stack.Screen name="Lock" component={LockScreen} options={{ title: strings.lock.title }} />
        <Stack.Screen name="Pin" component={PinScreen} options={{ title: strings.pin.title }} />
        <Stack.Screen
          name="Messages"
          component={MessagesScreen}
          options={{ title: strings.messages.title }}
        />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} options={{ title: '' }} />
        <Stack.Screen
          name="AlbumLink"
          component={AlbumLinkScreen}
          options={{ title: strings.albumLink.title }}
        />
        <Stack.Screen
          name="Stats"
          component={StatsScreen}
          options={{ title: strings.stats.title }}
        />
        <Stack.Screen
          name="TemplateDetail"
          component={TemplateDetailScreen}
          options={{ title: strings.templates.detailTitle }}
        />
        <Stack.Screen
          name="ShopItem"
          component={ShopItemScreen}
          options={{ title: strings.shop.title }}
        />
        <Stack.Screen
          name="SendTemplate"
          component={SendTemplateScreen}
          options={{ title: strings.templateDelivery.sendTitle }}
        />
        <Stack.Screen
          name="TemplatesSent"
          component={TemplatesSentScreen}
          options={{ title: strings.templateDelivery.sentTitle }}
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
            <Stack.Screen
              name="CompanyName"
              component={CompanyNameScreen}
              options={{ title: strings.account.companyName }}
            />
            <Stack.Screen
              name="Team"
              component={TeamScreen}
              options={{ title: strings.team.title }}
            />
            <Stack.Screen
              name="AddEvent"
              component={AddEventScreen}
              options={{ title: strings.eventForm.addTitle }}
            />
            <Stack.Screen
              name="EditEvent"
              component={EditEventScreen}
              options={{ title: strings.eventForm.editTitle }}
            />
            <Stack.Screen
              name="DuplicateEvent"
              component={DuplicateEventScreen}
              options={{ title: strings.eventForm.duplicateTitle }}
            />
            <Stack.Screen
              name="TemplateGenerator"
              component={TemplateGeneratorScreen}
              options={{ title: strings.generator.title }}
            />
            <Stack.Screen
              name="RenameTemplate"
              component={RenameTemplateScreen}
              options={{ title: strings.templates.rename }}
            />
            {/* A drag on the canvas must not start iOS's back swipe. */}
            <Stack.Screen
              name="TemplateEditor"
              component={TemplateEditorScreen}
              options={{ title: '', gestureEnabled: false }}
            />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import type { ReactElement } from 'react';

import { strings } from '../locales/en';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { PasskeysScreen } from '../screens/account/PasskeysScreen';
import { AlbumLinkScreen } from '../screens/albums/AlbumLinkScreen';
import { AlertSettingsScreen } from '../screens/alerts/AlertSettingsScreen';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { MutedBoothsScreen } from '../screens/alerts/MutedBoothsScreen';
import { ActivityScreen } from '../screens/booths/ActivityScreen';
import { BoothDetailScreen } from '../screens/booths/BoothDetailScreen';
import { CounterScreen } from '../screens/booths/CounterScreen';
import { LockScreen } from '../screens/booths/LockScreen';
import { MessagesScreen } from '../screens/booths/MessagesScreen';
import { PinScreen } from '../screens/booths/PinScreen';
import { BulkCommandScreen } from '../screens/bulk/BulkCommandScreen';
import { BulkMessageScreen } from '../screens/bulk/BulkMessageScreen';
import { EventDetailScreen } from '../screens/events/EventDetailScreen';
import { GuideScreen } from '../screens/help/GuideScreen';
import { BoothGroupScreen } from '../screens/map/BoothGroupScreen';
import { ShopItemScreen } from '../screens/shop/ShopItemScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { SendTemplateScreen } from '../screens/templates/SendTemplateScreen';
import { TemplateDetailScreen } from '../screens/templates/TemplateDetailScreen';
import { TemplatesSentScreen } from '../screens/templates/TemplatesSentScreen';
import { Stack } from './routes';

/** The stack screens that every member can open. */
export function renderMemberScreens(): ReactElement {
  return (
    <Stack.Group>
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
      <Stack.Screen name="Guide" component={GuideScreen} options={{ title: strings.help.title }} />
      <Stack.Screen name="Lock" component={LockScreen} options={{ title: strings.lock.title }} />
      <Stack.Screen name="Pin" component={PinScreen} options={{ title: strings.pin.title }} />
      <Stack.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ title: strings.messages.title }}
      />
      <Stack.Screen
        name="EventDetail"
        component={EventDetailScreen}
        options={{ title: strings.events.title, headerTitle: '' }}
      />
      <Stack.Screen
        name="AlbumLink"
        component={AlbumLinkScreen}
        options={{ title: strings.albumLink.title }}
      />
      <Stack.Screen name="Stats" component={StatsScreen} options={{ title: strings.stats.title }} />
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
    </Stack.Group>
  );
}

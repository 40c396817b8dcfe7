import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/ui/Icon';
import { strings } from '../locales/en';
import { CalendarScreen } from '../screens/events/CalendarScreen';
import { FleetScreen } from '../screens/fleet/FleetScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { TemplatesScreen } from '../screens/templates/TemplatesScreen';
import { FONT_FAMILIES } from '../theme/fonts';
import { usePalette } from '../theme/usePalette';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 60;

function getTabOptions(
  title: string,
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : inactiveIcon}
        color={focused ? 'primary' : 'secondary'}
        size={24}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        // Five labels cannot grow within the bar's height and width.
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: palette.primary,
        tabBarInactiveTintColor: palette.secondary,
        tabBarLabelStyle: { fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 14 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 4, borderTopWidth: 0 },
      }}
    >
      <Tab.Screen
        name="Fleet"
        component={FleetScreen}
        options={getTabOptions(strings.fleet.title, 'camera', 'camera-outline')}
      />
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={getTabOptions(strings.calendar.title, 'calendar', 'calendar-outline')}
      />
      <Tab.Screen
        name="Templates"
        component={TemplatesScreen}
        options={getTabOptions(strings.templates.title, 'color-palette', 'color-palette-outline')}
      />
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={getTabOptions(strings.map.title, 'map', 'map-outline')}
      />
      <Tab.Screen
        name="Help"
        component={HelpScreen}
        options={getTabOptions(strings.help.title, 'help-circle', 'help-circle-outline')}
      />
    </Tab.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DiscoverScreen } from '../screens/signedIn/DiscoverScreen';
import { MyRunsScreen } from '../screens/signedIn/MyRunsScreen';
import { SettingsScreen } from '../screens/signedIn/SettingsScreen';
import { ScreenFocus } from './ScreenFocus';
import type { TabParams } from './screenParams';
import { TabBar } from './TabBar';
import { tabBarPlace } from './tabBarPlace';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: tabBarPlace.position }}
      screenLayout={({ children }) => <ScreenFocus>{children}</ScreenFocus>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="MyRuns" component={MyRunsScreen} />
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

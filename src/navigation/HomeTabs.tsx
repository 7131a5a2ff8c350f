import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useReminderNotifications } from '../hooks/useReminderNotifications';
import { AnalyticsScreen } from '../screens/analytics/AnalyticsScreen';
import { GarageScreen } from '../screens/garage/GarageScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TimelineScreen } from '../screens/timeline/TimelineScreen';
import { HomeTabBar } from './HomeTabBar';
import { renderDeferredScreen } from './renderDeferredScreen';
import type { HomeTabParams } from './routes';
import { useTabScreenOptions } from './useTabScreenOptions';

const Tabs = createBottomTabNavigator<HomeTabParams>();

export function HomeTabs() {
  useReminderNotifications();
  return (
    <Tabs.Navigator
      screenOptions={useTabScreenOptions()}
      tabBar={(props) => <HomeTabBar {...props} />}
    >
      <Tabs.Screen name="Garage" component={GarageScreen} />
      <Tabs.Group screenLayout={renderDeferredScreen}>
        <Tabs.Screen name="Timeline" component={TimelineScreen} />
        <Tabs.Screen name="Analytics" component={AnalyticsScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Group>
    </Tabs.Navigator>
  );
}

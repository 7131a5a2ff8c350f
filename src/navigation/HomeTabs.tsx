import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '../components/AddButton';
import { AppLogo } from '../components/AppLogo';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useReminderNotifications } from '../hooks/useReminderNotifications';
import { AnalyticsScreen } from '../screens/analytics/AnalyticsScreen';
import { GarageScreen } from '../screens/garage/GarageScreen';
import { useQuickAdd } from '../screens/quickAdd/useQuickAdd';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TimelineScreen } from '../screens/timeline/TimelineScreen';
import { spacing, useLayout } from '../theme';
import { BottomTabBar } from './BottomTabBar';
import { renderDeferredScreen } from './renderDeferredScreen';
import type { HomeTabParams } from './routes';
import { SideRail } from './SideRail';
import { useTabItems } from './tabItems';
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

function HomeTabBar(props: BottomTabBarProps) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const items = useTabItems(props);
  const { openQuickAdd, quickAddSheet } = useQuickAdd();
  const addAction = { label: t('navigation.quickAdd.title'), onPress: openQuickAdd };
  return (
    <>
      {isTablet ? (
        <SideRail items={items} header={<Brand />} footer={<Button icon="plus" {...addAction} />} />
      ) : (
        <BottomTabBar items={items} centerButton={<AddButton {...addAction} />} />
      )}
      {quickAddSheet}
    </>
  );
}

function Brand() {
  const { t } = useTranslation();
  return (
    <View style={styles.brand}>
      <AppLogo size={32} />
      <Text variant="heading">{t('navigation.appName')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingStart: spacing.sm },
});

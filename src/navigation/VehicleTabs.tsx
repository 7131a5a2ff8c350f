import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../components/Icon';
import { useToast } from '../components/overlay/useToast';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { Vehicle } from '../domain/records';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useRecords } from '../hooks/useRecords';
import { ExpenseListScreen } from '../screens/entries/ExpenseListScreen';
import { FuelListScreen } from '../screens/entries/FuelListScreen';
import { ModificationListScreen } from '../screens/entries/ModificationListScreen';
import { ServiceListScreen } from '../screens/entries/ServiceListScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { spacing, useLayout } from '../theme';
import { BottomTabBar } from './BottomTabBar';
import { renderDeferredScreen } from './renderDeferredScreen';
import type { RootScreenProps, VehicleTabParams } from './routes';
import { SideRail } from './SideRail';
import { useTabItems } from './tabItems';
import { useTabScreenOptions } from './useTabScreenOptions';
import { VehicleHeader } from './VehicleHeader';

const Tabs = createBottomTabNavigator<VehicleTabParams>();

const TAB_SCREENS = [
  ['Overview', OverviewScreen],
  ['Service', ServiceListScreen],
  ['Fuel', FuelListScreen],
  ['Expenses', ExpenseListScreen],
  ['Mods', ModificationListScreen],
  ['Reminders', RemindersScreen],
] as const;

export function VehicleTabs({ route, navigation }: RootScreenProps<'Vehicle'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { vehicleId } = route.params;
  const vehicle = useRecords((state) => state.histories.get(vehicleId)?.vehicle);
  const screenOptions = useTabScreenOptions();

  // Another device can delete the vehicle while it is open.
  const isDeleted = vehicle === undefined;
  useEffect(() => {
    if (!isDeleted || navigation.getState().index === 0) return;
    navigation.dispatch(StackActions.popToTop());
    showToast({ message: t('vehicles.delete.done') });
  }, [isDeleted, navigation, showToast, t]);

  if (isDeleted) return null;
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenLayout={renderDeferredScreen}
      screenOptions={({ route: tab }) => ({
        ...screenOptions,
        headerShown: true,
        header: () => <VehicleHeader vehicle={vehicle} isWide={tab.name === 'Overview'} />,
      })}
      tabBar={(props) => <VehicleTabBar {...props} vehicle={vehicle} />}
    >
      {TAB_SCREENS.map(([name, TabScreen]) => (
        <Tabs.Screen key={name} name={name}>
          {() => <TabScreen vehicleId={vehicleId} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

function VehicleTabBar({ vehicle, ...props }: BottomTabBarProps & { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const chargeTab = { label: t('navigation.tabs.Charge'), icon: 'charging-station' } as const;
  const items = useTabItems(props, vehicle.fuelType === 'electric' ? { Fuel: chargeTab } : {});
  return isTablet ? (
    <SideRail items={items} header={<BackLink />} />
  ) : (
    <BottomTabBar items={items} />
  );
}

function BackLink() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.popTo('Home', { screen: 'Garage' })} style={styles.link}>
      <Icon name="arrow-left" />
      <Text variant="bodyStrong">{t('navigation.tabs.Garage')}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingStart: spacing.md },
});

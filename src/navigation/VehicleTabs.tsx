import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StackActions, useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/overlay/useToast';
import { useRecords } from '../hooks/useRecords';
import { ExpenseListScreen } from '../screens/entries/ExpenseListScreen';
import { FuelListScreen } from '../screens/entries/FuelListScreen';
import { ModificationListScreen } from '../screens/entries/ModificationListScreen';
import { ServiceListScreen } from '../screens/entries/ServiceListScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { renderDeferredScreen } from './renderDeferredScreen';
import type { RootScreenProps, VehicleTabParams } from './routes';
import { useTabScreenOptions } from './useTabScreenOptions';
import { VehicleHeader } from './VehicleHeader';
import { VehicleTabBar } from './VehicleTabBar';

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

  // Another device can delete the vehicle while it is open. A form above it closes first.
  const isDeleted = vehicle === undefined;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isDeleted || !isFocused) return;
    navigation.dispatch(StackActions.popToTop());
    showToast({ message: t('vehicles.delete.done') });
  }, [isDeleted, isFocused, navigation, showToast, t]);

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

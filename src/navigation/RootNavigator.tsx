import { createStackNavigator } from '@react-navigation/stack';

import { ExpenseFormScreen } from '../screens/entries/ExpenseFormScreen';
import { FuelFormScreen } from '../screens/entries/FuelFormScreen';
import { ModificationFormScreen } from '../screens/entries/ModificationFormScreen';
import { ServiceFormScreen } from '../screens/entries/ServiceFormScreen';
import { ExportScreen } from '../screens/exporting/ExportScreen';
import { ImportScreen } from '../screens/importing/ImportScreen';
import { OdometerFormScreen } from '../screens/odometer/OdometerFormScreen';
import { OdometerHistoryScreen } from '../screens/odometer/OdometerHistoryScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { RecordsCheckScreen } from '../screens/recordsCheck/RecordsCheckScreen';
import { CompleteReminderScreen } from '../screens/reminders/CompleteReminderScreen';
import { ReminderFormScreen } from '../screens/reminders/ReminderFormScreen';
import { ServiceHistoryScreen } from '../screens/serviceHistory/ServiceHistoryScreen';
import { CurrencyScreen } from '../screens/settings/CurrencyScreen';
import { UnsyncedChangesScreen } from '../screens/sync/UnsyncedChangesScreen';
import { VehicleFormScreen } from '../screens/vehicles/VehicleFormScreen';
import { HomeTabs } from './HomeTabs';
import { renderDeferredScreen } from './renderDeferredScreen';
import type { RootStackParams } from './routes';
import { useStackScreenOptions } from './useStackScreenOptions';
import { VehicleTabs } from './VehicleTabs';

const Stack = createStackNavigator<RootStackParams>();

export function RootNavigator() {
  const options = useStackScreenOptions();
  return (
    <Stack.Navigator screenOptions={options.card}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen
        name="Vehicle"
        component={VehicleTabs}
        getId={({ params }) => params.vehicleId}
      />
      <Stack.Group screenLayout={renderDeferredScreen}>
        <Stack.Screen name="OdometerHistory" component={OdometerHistoryScreen} />
        <Stack.Screen name="RecordsCheck" component={RecordsCheckScreen} />
        <Stack.Screen name="UnsyncedChanges" component={UnsyncedChangesScreen} />
        <Stack.Screen name="Currency" component={CurrencyScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={options.modal} screenLayout={renderDeferredScreen}>
        <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
        <Stack.Screen name="FuelForm" component={FuelFormScreen} />
        <Stack.Screen name="ServiceForm" component={ServiceFormScreen} />
        <Stack.Screen name="ExpenseForm" component={ExpenseFormScreen} />
        <Stack.Screen name="ModificationForm" component={ModificationFormScreen} />
        <Stack.Screen name="OdometerForm" component={OdometerFormScreen} />
        <Stack.Screen name="ReminderForm" component={ReminderFormScreen} />
        <Stack.Screen name="CompleteReminder" component={CompleteReminderScreen} />
        <Stack.Screen name="ServiceHistory" component={ServiceHistoryScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

import type { VehicleTabProps } from '../../navigation/routes';
import { EntryTab } from './list/EntryTab';

export function ExpenseListScreen({ vehicleId }: VehicleTabProps) {
  return <EntryTab vehicleId={vehicleId} table="expenseEntries" />;
}

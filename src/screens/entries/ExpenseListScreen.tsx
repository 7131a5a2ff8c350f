import { EntryTab } from './list/EntryTab';
import type { VehicleTabProps } from '../../navigation/routes';

export function ExpenseListScreen({ vehicleId }: VehicleTabProps) {
  return <EntryTab vehicleId={vehicleId} table="expenseEntries" />;
}

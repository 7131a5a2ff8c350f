import type { VehicleTabProps } from '../../navigation/routes';
import { EntryTab } from './list/EntryTab';

export function FuelListScreen({ vehicleId }: VehicleTabProps) {
  return <EntryTab vehicleId={vehicleId} table="fuelEntries" />;
}

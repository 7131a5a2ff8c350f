import { EntryTab } from './list/EntryTab';
import type { VehicleTabProps } from '../../navigation/routes';

export function FuelListScreen({ vehicleId }: VehicleTabProps) {
  return <EntryTab vehicleId={vehicleId} table="fuelEntries" />;
}

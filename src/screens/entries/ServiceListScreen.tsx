import type { VehicleTabProps } from '../../navigation/routes';
import { EntryTab } from './list/EntryTab';

export function ServiceListScreen({ vehicleId }: VehicleTabProps) {
  return <EntryTab vehicleId={vehicleId} table="serviceEntries" />;
}

import { EntryTab } from './list/EntryTab';
import type { VehicleTabProps } from '../../navigation/routes';

export function ServiceListScreen({ vehicleId }: VehicleTabProps) {
  return <EntryTab vehicleId={vehicleId} table="serviceEntries" />;
}

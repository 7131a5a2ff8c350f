import { EntryTab } from './list/EntryTab';
import type { VehicleTabProps } from '../../navigation/routes';

export function ModificationListScreen({ vehicleId }: VehicleTabProps) {
  return <EntryTab vehicleId={vehicleId} table="modifications" />;
}

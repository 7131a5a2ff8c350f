import type { VehicleTabProps } from '../../navigation/routes';
import { EntryTab } from './list/EntryTab';

export function ModificationListScreen({ vehicleId }: VehicleTabProps) {
  return <EntryTab vehicleId={vehicleId} table="modifications" />;
}

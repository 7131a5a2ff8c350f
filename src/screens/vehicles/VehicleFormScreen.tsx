import type { RootScreenProps } from '../../navigation/routes';
import { useFormHistory } from '../entries/form/formVehicle';
import { MissingRecord } from '../entries/form/MissingRecord';
import { AddVehicleForm } from './AddVehicleForm';
import { EditVehicleForm } from './EditVehicleForm';

export function VehicleFormScreen({ route }: RootScreenProps<'VehicleForm'>) {
  const vehicleId = route.params?.vehicleId;
  if (vehicleId === undefined) return <AddVehicleForm />;
  return <VehicleLoader key={vehicleId} vehicleId={vehicleId} />;
}

function VehicleLoader({ vehicleId }: { vehicleId: string }) {
  const history = useFormHistory(vehicleId);
  return history ? <EditVehicleForm history={history} /> : <MissingRecord />;
}

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { PhotoField } from '../../components/photos/PhotoField';
import { toTimestamp } from '../../domain/timestamps';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCanAddVehicle, useRequirePro } from '../../hooks/useEntitlement';
import { usePhotoDraft } from '../../hooks/usePhotoDraft';
import { useSaveChanges } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { VehicleFields } from './VehicleFields';
import {
  createBlankInput,
  createVehicleFormSchema,
  type VehicleFormValues,
} from './vehicleFormSchema';

export function AddVehicleForm() {
  const { t } = useTranslation();
  const { clock, createId, deviceLocale } = useServices();
  const navigation = useAppNavigation();
  const today = useToday();
  const { defaultUnit } = useSettings();
  const canAddVehicle = useCanAddVehicle();
  const requirePro = useRequirePro();
  const saveChanges = useSaveChanges();

  const [vehicleId] = useState(createId);
  const schema = useMemo(() => createVehicleFormSchema(t, today), [t, today]);
  const form = useZodForm(schema, createBlankInput(defaultUnit, deviceLocale.region));
  const photoDraft = usePhotoDraft({ ownerTable: 'vehicles', ownerId: vehicleId, vehicleId });

  function saveVehicle(values: VehicleFormValues): boolean {
    // Another device can reach the limit, or Pro can lapse, while the form is open.
    if (!canAddVehicle) {
      requirePro('vehicleLimit');
      return false;
    }
    const record = { ...values, id: vehicleId, createdAt: toTimestamp(clock.now()) };
    saveChanges([{ table: 'vehicles', record }, ...photoDraft.toChanges()]);
    return true;
  }

  return (
    <FormScreen
      form={form}
      title={t('vehicles.add')}
      hasOtherChanges={photoDraft.isDirty}
      onSave={saveVehicle}
      onSaved={() => navigation.replace('Vehicle', { vehicleId })}
    >
      <VehicleFields form={form} startOdometerHint={t('vehicles.fields.startOdometerHint')} />
      <PhotoField draft={photoDraft} />
    </FormScreen>
  );
}

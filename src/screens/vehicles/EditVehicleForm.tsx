import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, type FormDeletion } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { useConfirm } from '../../components/overlay/useConfirm';
import { PhotoField } from '../../components/photos/PhotoField';
import { pickChangedFields } from '../../domain/changedFields';
import { getStartPoint } from '../../domain/odometer';
import type { VehicleHistory } from '../../domain/records';
import { listReinterpretations } from '../../domain/vehicle';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { usePhotoDraft } from '../../hooks/usePhotoDraft';
import { useSaveChanges } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { FormNotices } from '../entries/form/FormNotices';
import { useIsFormReadOnly, useIsVehicleDeleted } from '../entries/form/formVehicle';
import { useOdometerGuard } from '../odometer/useOdometerGuard';
import { ArchiveRow } from './ArchiveRow';
import { VehicleFields } from './VehicleFields';
import {
  createVehicleFormSchema,
  toFormInput,
  toFormValues,
  type VehicleFormValues,
} from './vehicleFormSchema';

export function EditVehicleForm({ history }: { history: VehicleHistory }) {
  const { vehicle } = history;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const today = useToday();
  const confirm = useConfirm();
  const saveChanges = useSaveChanges();
  const { confirmOdometer } = useOdometerGuard(history);
  const isReadOnly = useIsFormReadOnly(vehicle.id);
  const isDeleted = useIsVehicleDeleted(vehicle.id);

  const [initialValues] = useState(() => toFormValues(vehicle));
  const schema = useMemo(() => createVehicleFormSchema(t, today), [t, today]);
  const form = useZodForm(schema, toFormInput(initialValues));
  const photoDraft = usePhotoDraft({
    ownerTable: 'vehicles',
    ownerId: vehicle.id,
    vehicleId: vehicle.id,
  });

  async function saveVehicle(values: VehicleFormValues): Promise<boolean> {
    const record = { ...vehicle, ...pickChangedFields(initialValues, values) };
    if (!(await confirmOdometer(getStartPoint(record)))) return false;
    for (const reinterpretation of listReinterpretations(history, record)) {
      const isConfirmed = await confirm({
        title: t(`vehicles.reinterpret.${reinterpretation}.title`),
        message: t(`vehicles.reinterpret.${reinterpretation}.message`, {
          from: t(`units.distance.${vehicle.unit}`),
          to: t(`units.distance.${record.unit}`),
        }),
        confirmLabel: t('vehicles.reinterpret.confirm'),
      });
      if (!isConfirmed) return false;
    }
    saveChanges([{ table: 'vehicles', record }, ...photoDraft.toChanges()]);
    return true;
  }

  const deletion: FormDeletion = {
    label: t('vehicles.delete.action'),
    confirmation: {
      title: t('vehicles.delete.title', { nickname: format.isolateUserText(vehicle.nickname) }),
      message: t('vehicles.delete.message'),
    },
    onDelete: () => saveChanges([{ table: 'vehicles', deletedId: vehicle.id }]),
    onDeleted: () => navigation.popTo('Home', { screen: 'Garage' }),
  };

  return (
    <FormScreen
      form={form}
      title={t(isReadOnly ? 'vehicles.view' : 'vehicles.edit')}
      subtitle={vehicle.nickname}
      isReadOnly={isReadOnly}
      hasOtherChanges={photoDraft.isDirty}
      onSave={saveVehicle}
      deletion={isDeleted ? undefined : deletion}
    >
      <FormNotices vehicleId={vehicle.id} recordId={vehicle.id} />
      <VehicleFields
        form={form}
        startOdometerHint={t('vehicles.fields.startOdometerEditHint', {
          date: format.formatDate(getStartPoint(vehicle).date),
        })}
      />
      <PhotoField draft={photoDraft} />
      {!isDeleted && <ArchiveRow vehicle={vehicle} />}
    </FormScreen>
  );
}

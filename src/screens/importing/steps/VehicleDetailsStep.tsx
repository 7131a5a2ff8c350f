import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FieldRow } from '../../../components/form/FieldRow';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { useZodForm } from '../../../components/form/useZodForm';
import { normalizeDigits } from '../../../domain/numberInput';
import { useToday } from '../../../hooks/useToday';
import { FuelTypeField } from '../../vehicles/FuelTypeField';
import { createVehicleFormSchema } from '../../vehicles/vehicleFormSchema';
import { StepScreen } from '../StepScreen';
import type { StepProps } from '../useImportFlow';

const EDITED_FIELDS = {
  nickname: true,
  make: true,
  model: true,
  year: true,
  fuelType: true,
} as const;

/** The details that files leave out. Units and the starting odometer follow from the file. */
export function VehicleDetailsStep({ step: { assignment }, flow }: StepProps<'vehicleDetails'>) {
  const { t } = useTranslation();
  const { nickname, make, model, year, fuelType } = assignment.vehicle;
  const schema = createVehicleFormSchema(t, useToday()).pick(EDITED_FIELDS);
  const form = useZodForm(schema, { nickname, make, model, year: String(year), fuelType });

  const submit = form.handleSubmit((details) =>
    flow.updateAssignment({
      ...assignment,
      vehicle: { ...assignment.vehicle, ...details },
      isYearAssumed: false,
    }),
  );
  return (
    <StepScreen
      hasInputs
      flow={flow}
      title={t('importing.vehicles.detailsTitle')}
      footer={<Button label={t('common.done')} onPress={() => void submit()} />}
    >
      <TextField
        form={form}
        name="nickname"
        label={t('vehicles.fields.nickname')}
        nextField="make"
      />
      <FieldRow>
        <TextField
          form={form}
          name="make"
          label={t('vehicles.fields.make')}
          isOptional
          nextField="model"
        />
        <TextField
          form={form}
          name="model"
          label={t('vehicles.fields.model')}
          isOptional
          nextField="year"
        />
      </FieldRow>
      <NumberField
        form={form}
        name="year"
        kind="integer"
        label={t('vehicles.fields.year')}
        formatValue={normalizeDigits}
      />
      <FuelTypeField form={form} name="fuelType" />
    </StepScreen>
  );
}

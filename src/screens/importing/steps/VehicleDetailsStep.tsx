import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FieldRow } from '../../../components/form/FieldRow';
import { TextField } from '../../../components/form/TextField';
import { useZodForm } from '../../../components/form/useZodForm';
import { useToday } from '../../../hooks/useToday';
import { FuelTypeField } from '../../vehicles/FuelTypeField';
import { createVehicleFormSchema } from '../../vehicles/vehicleFormSchema';
import { YearField } from '../../vehicles/YearField';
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

  const submitForm = form.handleSubmit((details) =>
    flow.updateAssignment({
      ...assignment,
      vehicle: { ...assignment.vehicle, ...details },
      isYearAssumed: false,
    }),
  );
  const nameProps = { form, autoCapitalize: 'words', autoCorrect: false } as const;
  return (
    <StepScreen
      hasInputs
      flow={flow}
      title={t('importing.vehicles.detailsTitle')}
      footer={<Button label={t('common.done')} onPress={() => void submitForm()} />}
    >
      <TextField
        {...nameProps}
        name="nickname"
        label={t('vehicles.fields.nickname')}
        nextField="make"
      />
      <FieldRow>
        <TextField
          {...nameProps}
          name="make"
          label={t('vehicles.fields.make')}
          isOptional
          nextField="model"
        />
        <TextField
          {...nameProps}
          name="model"
          label={t('vehicles.fields.model')}
          isOptional
          nextField="year"
        />
      </FieldRow>
      <YearField form={form} name="year" />
      <FuelTypeField form={form} name="fuelType" />
    </StepScreen>
  );
}

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/form/ChoiceField';
import { FieldRow } from '../../components/form/FieldRow';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { FIELD_LIMITS } from '../../domain/fieldLimits.gen';
import type { DistanceUnit } from '../../domain/records';
import { getDefaultUnits } from '../../domain/units';
import { useServices } from '../../hooks/useServices';
import { FuelTypeField } from './FuelTypeField';
import { VehicleExtraFields } from './VehicleExtraFields';
import type { VehicleForm } from './vehicleFormSchema';
import { YearField } from './YearField';

interface VehicleFieldsProps {
  form: VehicleForm;
  startOdometerHint: string;
}

export function VehicleFields({ form, startOdometerHint }: VehicleFieldsProps) {
  const { t } = useTranslation();
  const { region } = useServices().deviceLocale;
  const unit = useWatch({ control: form.control, name: 'unit' });

  function applyDefaultUnits(nextUnit: DistanceUnit) {
    const { volumeUnit, consumptionUnit } = getDefaultUnits(nextUnit, region);
    form.setValue('volumeUnit', volumeUnit, { shouldDirty: true });
    form.setValue('consumptionUnit', consumptionUnit, { shouldDirty: true });
  }

  const nameProps = { form, autoCapitalize: 'words', autoCorrect: false } as const;
  return (
    <>
      <TextField
        {...nameProps}
        name="nickname"
        label={t('vehicles.fields.nickname')}
        placeholder={t('vehicles.fields.nicknamePlaceholder')}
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
      <FieldRow>
        <YearField form={form} name="year" nextField="plate" />
        <TextField
          form={form}
          name="plate"
          label={t('vehicles.fields.plate')}
          isOptional
          isLeftToRight
          autoCapitalize="characters"
          autoCorrect={false}
          nextField="startOdometer"
        />
      </FieldRow>
      <NumberField
        form={form}
        name="startOdometer"
        kind="integer"
        label={t('vehicles.fields.startOdometer')}
        hint={startOdometerHint}
        suffix={t(`units.distance.${unit}`)}
      />
      <ChoiceField
        form={form}
        isSegmented
        name="unit"
        label={t('vehicles.fields.unit')}
        options={FIELD_LIMITS.DistanceUnit.enum.map((value) => ({
          value,
          label: t(`units.distanceName.${value}`),
        }))}
        onChange={applyDefaultUnits}
      />
      <FuelTypeField form={form} name="fuelType" />
      <VehicleExtraFields form={form} />
    </>
  );
}

import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/form/ChoiceField';
import type { FieldProps } from '../../components/form/useField';
import type { IconName } from '../../components/Icon';
import { FIELD_LIMITS } from '../../domain/fieldLimits.gen';
import type { FuelType } from '../../domain/records';

const FUEL_TYPE_ICONS: Record<FuelType, IconName> = {
  petrol: 'gas-pump',
  diesel: 'droplet',
  hybrid: 'leaf',
  electric: 'bolt',
  lpg: 'fire-flame-simple',
};

export function FuelTypeField<Input extends FieldValues, Output>(
  props: Omit<FieldProps<Input, Output>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <ChoiceField
      {...props}
      isSegmented
      label={t('vehicles.fields.fuelType')}
      options={FIELD_LIMITS.FuelType.enum.map((value) => ({
        value,
        label: t(`vehicles.fuelTypes.${value}`),
        icon: FUEL_TYPE_ICONS[value],
      }))}
    />
  );
}

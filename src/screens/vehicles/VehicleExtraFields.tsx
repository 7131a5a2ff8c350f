import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { FIELD_LIMITS } from '../../domain/fieldLimits.gen';
import { CONSUMPTION_UNITS } from '../../domain/units';
import { normalizeVin } from '../../domain/vehicle';
import type { VehicleForm } from './vehicleFormSchema';

/** The fuel units, which an electric vehicle does not choose, and the VIN. */
export function VehicleExtraFields({ form }: { form: VehicleForm }) {
  const { t } = useTranslation();
  const [unit, fuelType] = useWatch({ control: form.control, name: ['unit', 'fuelType'] });
  return (
    <>
      {fuelType !== 'electric' && (
        <>
          <ChoiceField
            form={form}
            isSegmented
            name="volumeUnit"
            label={t('vehicles.fields.volumeUnit')}
            options={FIELD_LIMITS.VolumeUnit.enum.map((value) => ({
              value,
              label: t(`units.volumeName.${value}`),
            }))}
          />
          <ChoiceField
            form={form}
            isSegmented
            name="consumptionUnit"
            label={t('vehicles.fields.consumptionUnit')}
            options={CONSUMPTION_UNITS[unit].map((value) => ({
              value,
              label: t(`units.consumption.${value}`),
            }))}
          />
        </>
      )}
      <TextField
        form={form}
        name="vin"
        label={t('vehicles.fields.vin')}
        hint={t('vehicles.fields.vinHint')}
        isOptional
        isLeftToRight
        autoCapitalize="characters"
        autoCorrect={false}
        formatValue={normalizeVin}
      />
    </>
  );
}

import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SwitchField } from '../../../components/form/SwitchField';
import { previewConsumption, type FuelInput } from '../../../domain/fuelForm';
import { resolveVehicleUnits } from '../../../domain/units';
import { useFormat } from '../../../hooks/useFormat';
import type { FormTarget } from '../form/RecordLoader';
import { getFuelKind } from '../recordKinds';

/** The switch, described by the consumption that the typed fill gives. */
export function FullTankField({ target }: { target: FormTarget<'fuelEntries'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useFormContext<FuelInput>();
  const [volume, odometer, date, fullTank, hasMissedFill] = useWatch({
    control: form.control,
    name: ['volume', 'odometer', 'date', 'fullTank', 'hasMissedFill'],
  });
  const { history, recordId, inputContext } = target;
  const { name } = getFuelKind(history.vehicle);

  function describeFill(): string {
    if (!fullTank) return t(`entries.${name}.partialHint`);
    const input = { volume, odometer, date, fullTank, hasMissedFill };
    const value = previewConsumption(history, input, recordId, inputContext.decimalSeparator);
    if (value === undefined) return t(`entries.${name}.fullHint`);
    const unit = resolveVehicleUnits(history.vehicle).consumption;
    return t(`entries.${name}.consumptionHint`, {
      consumption: format.formatConsumption(value, unit),
    });
  }

  return (
    <SwitchField
      form={form}
      name="fullTank"
      label={t(`entries.${name}.full`)}
      description={describeFill()}
    />
  );
}

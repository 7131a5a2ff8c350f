import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '../../../components/form/FieldRow';
import { NumberField } from '../../../components/form/NumberField';
import type { FuelInput } from '../../../domain/fuelForm';
import { resolveVehicleUnits } from '../../../domain/units';
import { useFormat } from '../../../hooks/useFormat';
import { AmountCard } from '../form/AmountCard';
import type { FormTarget } from '../form/RecordLoader';
import { useFuelAmounts } from './useFuelAmounts';

export function FuelAmountFields({ target }: { target: FormTarget<'fuelEntries'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useFormContext<FuelInput>();
  const { deriveAfterTyping, deriveIfEmpty } = useFuelAmounts(target);
  const unit = resolveVehicleUnits(target.history.vehicle).volume;
  const isStored = target.stored !== undefined;
  const isPricePrefilled = !isStored && target.history.fuelEntries.length > 0;

  return (
    <>
      <AmountCard
        form={form}
        name="total"
        label={t('entries.fields.total')}
        tone="fuel"
        nextField={isPricePrefilled ? 'odometer' : 'volume'}
        onChangeText={() => deriveAfterTyping('total')}
        onBlur={() => deriveIfEmpty('total')}
      />
      <FieldRow>
        <NumberField
          form={form}
          name="volume"
          kind="decimal"
          label={t(`units.volumeName.${unit}`)}
          // The label names the other units, whose symbols would crowd out the number.
          suffix={unit === 'litre' ? t('units.volume.litre') : undefined}
          autoFocus={!isStored}
          selectTextOnFocus={isStored}
          nextField={isPricePrefilled ? 'odometer' : 'unitPrice'}
          onChangeText={() => deriveAfterTyping('volume')}
          onEndEditing={() => deriveIfEmpty('volume')}
        />
        <NumberField
          form={form}
          name="unitPrice"
          kind="decimal"
          label={t(`entries.fields.unitPrice.${unit}`)}
          suffix={format.currencyLabel}
          selectTextOnFocus={isStored || isPricePrefilled}
          nextField="odometer"
          onChangeText={() => deriveAfterTyping('unitPrice')}
          onEndEditing={() => deriveIfEmpty('unitPrice')}
        />
      </FieldRow>
    </>
  );
}

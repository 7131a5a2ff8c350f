import { useTranslation } from 'react-i18next';

import { Disclosure } from '../../components/form/Disclosure';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { PhotoField } from '../../components/photos/PhotoField';
import { createFuelSchema, toFuelInput } from '../../domain/fuelForm';
import { resolveVehicleUnits } from '../../domain/units';
import type { RootScreenProps } from '../../navigation/routes';
import { OdometerFields } from '../odometer/OdometerFields';
import { RecordForm } from './form/RecordForm';
import { RecordLoader, type FormTarget } from './form/RecordLoader';
import { useEntryEditor } from './form/useEntryEditor';
import { FuelAmountFields } from './fuel/FuelAmountFields';
import { FullTankField } from './fuel/FullTankField';
import { StationField } from './fuel/StationField';
import { getFuelKind } from './recordKinds';

export function FuelFormScreen({ route }: RootScreenProps<'FuelForm'>) {
  return (
    <RecordLoader table="fuelEntries" params={route.params}>
      {(target) => <FuelForm target={target} />}
    </RecordLoader>
  );
}

function FuelForm({ target }: { target: FormTarget<'fuelEntries'> }) {
  const { t } = useTranslation();
  const { history, stored, recordId, inputContext } = target;
  const unit = resolveVehicleUnits(history.vehicle).volume;
  const prefill = { pricePerLitre: history.fuelEntries.at(-1)?.pricePerLitre };
  const editor = useEntryEditor({
    target,
    schema: createFuelSchema({ decimalSeparator: inputContext.decimalSeparator, unit, stored }),
    initialInput: toFuelInput(stored ?? prefill, unit, inputContext),
    toWrite: (record) => ({ table: 'fuelEntries', record }),
  });
  const { form } = editor;
  const { name } = getFuelKind(history.vehicle);
  const hasDetails =
    stored !== undefined &&
    (stored.hasMissedFill === true ||
      stored.notes !== undefined ||
      history.attachments.some(({ ownerId }) => ownerId === recordId));

  return (
    <RecordForm editor={editor}>
      <FuelAmountFields target={target} />
      <OdometerFields guard={editor.guard} showsLastReading={!stored} />
      <FullTankField target={target} />
      <StationField history={history} />
      <Disclosure
        label={t(`entries.${name}.more`)}
        isInitiallyOpen={hasDetails}
        hasError={form.formState.errors.notes !== undefined}
      >
        <SwitchField
          form={form}
          name="hasMissedFill"
          label={t(`entries.${name}.missed`)}
          description={t(`entries.${name}.missedHint`)}
        />
        <TextField
          form={form}
          name="notes"
          label={t('entries.fields.notes')}
          isOptional
          multiline
        />
        <PhotoField draft={editor.photos} />
      </Disclosure>
    </RecordForm>
  );
}

import { readingSchema, toReadingInput } from '../../domain/entryForms';
import type { RootScreenProps } from '../../navigation/routes';
import { RecordForm } from '../entries/form/RecordForm';
import { RecordLoader, type FormTarget } from '../entries/form/RecordLoader';
import { useRecordEditor } from '../entries/form/useRecordEditor';
import { CurrentOdometerCard } from './CurrentOdometerCard';
import { OdometerFields } from './OdometerFields';

export function OdometerFormScreen({ route }: RootScreenProps<'OdometerForm'>) {
  return (
    <RecordLoader table="odometerReadings" params={route.params}>
      {(target) => <OdometerForm target={target} />}
    </RecordLoader>
  );
}

function OdometerForm({ target }: { target: FormTarget<'odometerReadings'> }) {
  const { history, stored, inputContext } = target;
  const editor = useRecordEditor({
    target,
    schema: readingSchema,
    initialInput: toReadingInput(stored ?? {}, inputContext),
    toWrite: (record) => ({ table: 'odometerReadings', record }),
  });

  return (
    <RecordForm editor={editor}>
      {!stored && <CurrentOdometerCard history={history} />}
      <OdometerFields guard={editor.guard} autoFocus={!stored} showsLastReading={!stored} />
    </RecordForm>
  );
}

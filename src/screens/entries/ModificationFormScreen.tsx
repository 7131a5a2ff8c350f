import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/form/TextField';
import { PhotoField } from '../../components/photos/PhotoField';
import { createModificationSchema, toModificationInput } from '../../domain/entryForms';
import type { RootScreenProps } from '../../navigation/routes';
import { OdometerFields } from '../odometer/OdometerFields';
import { AmountCard } from './form/AmountCard';
import { RecordForm } from './form/RecordForm';
import { RecordLoader, type FormTarget } from './form/RecordLoader';
import { useEntryEditor } from './form/useEntryEditor';

export function ModificationFormScreen({ route }: RootScreenProps<'ModificationForm'>) {
  return (
    <RecordLoader table="modifications" params={route.params}>
      {(target) => <ModificationForm target={target} />}
    </RecordLoader>
  );
}

function ModificationForm({ target }: { target: FormTarget<'modifications'> }) {
  const { t } = useTranslation();
  const { stored, inputContext } = target;
  const editor = useEntryEditor({
    target,
    schema: createModificationSchema(inputContext.decimalSeparator),
    initialInput: toModificationInput(stored ?? {}, inputContext),
    toWrite: (record) => ({ table: 'modifications', record }),
  });
  const { form } = editor;

  return (
    <RecordForm editor={editor}>
      <AmountCard
        form={form}
        name="cost"
        label={t('entries.fields.cost')}
        tone="modification"
        autoFocus={!stored}
        nextField="part"
      />
      <TextField form={form} name="part" label={t('entries.fields.part')} nextField="odometer" />
      <OdometerFields
        guard={editor.guard}
        dateLabel={t('entries.fields.installedDate')}
        showsLastReading={!stored}
        isOptional
      />
      <TextField
        form={form}
        name="description"
        label={t('entries.fields.description')}
        isOptional
        multiline
      />
      <PhotoField draft={editor.photos} />
    </RecordForm>
  );
}

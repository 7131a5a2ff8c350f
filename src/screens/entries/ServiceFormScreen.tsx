import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { PhotoField } from '../../components/photos/PhotoField';
import { createServiceSchema, prefillService, toServiceInput } from '../../domain/entryForms';
import { FIELD_LIMITS } from '../../domain/fieldLimits.gen';
import type { RootScreenProps } from '../../navigation/routes';
import { OdometerFields } from '../odometer/OdometerFields';
import { AmountCard } from './form/AmountCard';
import { RecordForm } from './form/RecordForm';
import { RecordLoader, type FormTarget } from './form/RecordLoader';
import { useEntryEditor } from './form/useEntryEditor';
import { SERVICE_TYPE_ICONS } from './recordKinds';
import { ProviderField } from './service/ProviderField';
import { ReminderLinkField } from './service/ReminderLinkField';

export function ServiceFormScreen({ route }: RootScreenProps<'ServiceForm'>) {
  return (
    <RecordLoader table="serviceEntries" params={route.params}>
      {(target) => <ServiceForm target={target} reminderId={route.params.reminderId} />}
    </RecordLoader>
  );
}

interface ServiceFormProps {
  target: FormTarget<'serviceEntries'>;
  reminderId: string | undefined;
}

function ServiceForm({ target, reminderId }: ServiceFormProps) {
  const { t } = useTranslation();
  const { history, stored, inputContext } = target;
  const editor = useEntryEditor({
    target,
    schema: createServiceSchema(inputContext.decimalSeparator),
    initialInput: toServiceInput(stored ?? prefillService(history, reminderId), inputContext),
    toWrite: (record) => ({ table: 'serviceEntries', record }),
  });
  const { form } = editor;
  const serviceTypes = FIELD_LIMITS.ServiceType.enum.map((value) => ({
    value,
    label: t(`entries.serviceTypes.${value}`),
    icon: SERVICE_TYPE_ICONS[value],
  }));

  return (
    <RecordForm editor={editor}>
      <AmountCard
        form={form}
        name="cost"
        label={t('entries.fields.cost')}
        tone="service"
        autoFocus={!stored}
        nextField="odometer"
      />
      <ChoiceField
        form={form}
        name="type"
        label={t('entries.fields.serviceType')}
        options={serviceTypes}
      />
      <OdometerFields guard={editor.guard} showsLastReading={!stored} />
      <ProviderField services={history.serviceEntries} />
      <ReminderLinkField target={target} />
      <TextField form={form} name="notes" label={t('entries.fields.notes')} isOptional multiline />
      <PhotoField draft={editor.photos} />
    </RecordForm>
  );
}

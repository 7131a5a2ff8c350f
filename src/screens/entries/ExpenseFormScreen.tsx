import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { PhotoField } from '../../components/photos/PhotoField';
import { createExpenseSchema, toExpenseInput } from '../../domain/entryForms';
import { FIELD_LIMITS } from '../../domain/fieldLimits.gen';
import type { RootScreenProps } from '../../navigation/routes';
import { OdometerFields } from '../odometer/OdometerFields';
import { AmountCard } from './form/AmountCard';
import { RecordForm } from './form/RecordForm';
import { RecordLoader, type FormTarget } from './form/RecordLoader';
import { useEntryEditor } from './form/useEntryEditor';
import { EXPENSE_CATEGORY_ICONS } from './recordKinds';

export function ExpenseFormScreen({ route }: RootScreenProps<'ExpenseForm'>) {
  return (
    <RecordLoader table="expenseEntries" params={route.params}>
      {(target) => <ExpenseForm target={target} />}
    </RecordLoader>
  );
}

function ExpenseForm({ target }: { target: FormTarget<'expenseEntries'> }) {
  const { t } = useTranslation();
  const { stored, inputContext } = target;
  const editor = useEntryEditor({
    target,
    schema: createExpenseSchema(inputContext.decimalSeparator),
    initialInput: toExpenseInput(stored ?? {}, inputContext),
    toWrite: (record) => ({ table: 'expenseEntries', record }),
  });
  const { form } = editor;
  const categories = FIELD_LIMITS.ExpenseCategory.enum.map((value) => ({
    value,
    label: t(`entries.expenseCategories.${value}`),
    icon: EXPENSE_CATEGORY_ICONS[value],
  }));

  return (
    <RecordForm editor={editor}>
      <AmountCard
        form={form}
        name="amount"
        label={t('entries.fields.amount')}
        tone="expense"
        autoFocus={!stored}
      />
      <ChoiceField
        form={form}
        name="category"
        label={t('entries.fields.category')}
        options={categories}
      />
      <OdometerFields guard={editor.guard} showsLastReading={!stored} isOptional />
      <TextField form={form} name="notes" label={t('entries.fields.notes')} isOptional multiline />
      <PhotoField draft={editor.photos} />
    </RecordForm>
  );
}

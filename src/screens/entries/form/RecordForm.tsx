import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, type FormDeletion } from '../../../components/form/FormScreen';
import { listDeletionChanges } from '../../../domain/deletion';
import type { DatedInput } from '../../../domain/entryForms';
import { useCloseSavedForm } from '../../../hooks/useCloseSavedForm';
import { useSaveChanges } from '../../../hooks/useRecords';
import { getRecordKind } from '../recordKinds';
import { FormNotices } from './FormNotices';
import { useIsFormReadOnly } from './formVehicle';
import type { RecordEditor } from './useRecordEditor';

interface RecordFormProps<Input extends DatedInput, Fields> {
  editor: RecordEditor<Input, Fields>;
  children: ReactNode;
}

/** The title, notices, Save and Delete that the forms of all kinds share. */
export function RecordForm<Input extends DatedInput, Fields>({
  editor,
  children,
}: RecordFormProps<Input, Fields>) {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const { table, history, recordId, stored } = editor.target;
  const { vehicle } = history;
  const isReadOnly = useIsFormReadOnly(vehicle.id);

  const { name, tab } = getRecordKind(table, vehicle);
  const closeForm = useCloseSavedForm({ vehicleId: vehicle.id, tab, isNew: !stored });
  const storedMode = isReadOnly ? 'view' : 'edit';
  const deletion: FormDeletion = {
    label: t(`entries.kinds.${name}.delete`),
    confirmation: {
      title: t(`entries.kinds.${name}.deleteQuestion`),
      message: t('entries.deleteWarning'),
    },
    onDelete: () => saveChanges(listDeletionChanges(history, table, recordId)),
  };

  return (
    <FormProvider {...editor.form}>
      <FormScreen
        form={editor.form}
        title={t(`entries.kinds.${name}.${stored ? storedMode : 'add'}`)}
        subtitle={vehicle.nickname}
        isReadOnly={isReadOnly}
        hasOtherChanges={editor.hasPhotoChanges}
        onSave={editor.saveRecord}
        onSaved={closeForm}
        deletion={stored && !isReadOnly ? deletion : undefined}
      >
        <FormNotices vehicleId={vehicle.id} recordId={stored?.id} records={history[table]} />
        {children}
      </FormScreen>
    </FormProvider>
  );
}

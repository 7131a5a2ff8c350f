import type { DatedInput } from '../../../domain/entryForms';
import type { EntryTable } from '../../../domain/records';
import { usePhotoDraft } from '../../../hooks/usePhotoDraft';
import { useRecordEditor, type EditorOptions } from './useRecordEditor';

/** `useRecordEditor` for the kinds that can have photos. */
export function useEntryEditor<Input extends DatedInput, Fields extends object>(
  options: EditorOptions<Input, Fields> & { target: { table: EntryTable } },
) {
  const { table, recordId, history } = options.target;
  const photos = usePhotoDraft({
    ownerTable: table,
    ownerId: recordId,
    vehicleId: history.vehicle.id,
  });
  return { ...useRecordEditor<Input, Fields>({ ...options, photos }), photos };
}

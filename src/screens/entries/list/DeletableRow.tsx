import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwipeableRow } from '../../../components/SwipeableRow';
import { useIsVehicleReadOnly } from '../../../hooks/useEntitlement';
import { useUndoableDelete } from '../../../hooks/usePendingDeletions';
import { useRecords } from '../../../hooks/useRecords';
import { getRecordKind, type DatedTable } from '../recordKinds';

interface DeletableRowProps {
  table: DatedTable;
  vehicleId: string;
  recordId: string;
  children: ReactNode;
}

/** Deletes the record on a swipe, with Undo, unless its vehicle is read-only. */
export function DeletableRow({ table, vehicleId, recordId, children }: DeletableRowProps) {
  const { t } = useTranslation();
  const vehicle = useRecords((state) => state.histories.get(vehicleId)?.vehicle);
  const isReadOnly = useIsVehicleReadOnly(vehicleId);
  const deleteWithUndo = useUndoableDelete();

  function deleteRecord() {
    const message = t(`entries.kinds.${getRecordKind(table, vehicle).name}.deleted`);
    deleteWithUndo({ table, vehicleId, recordId, message });
  }

  return <SwipeableRow onDelete={isReadOnly ? undefined : deleteRecord}>{children}</SwipeableRow>;
}

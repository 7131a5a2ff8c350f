import { useMemo, useState, type ReactElement } from 'react';

import type { InputContext } from '../../../domain/entryForms';
import type { RecordByTable, VehicleHistory, VehicleRecords } from '../../../domain/records';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import type { RecordFormParams } from '../../../navigation/routes';
import type { DatedTable } from '../recordKinds';
import { useFormHistory } from './formVehicle';
import { MissingRecord } from './MissingRecord';

/** What a form adds or edits. */
export interface FormTarget<Table extends DatedTable = DatedTable> {
  table: Table;
  history: VehicleHistory;
  /** A new record has its id before it is saved, so that photos can refer to it. */
  recordId: string;
  stored: RecordByTable[Table] | undefined;
  inputContext: InputContext;
}

interface RecordLoaderProps<Table extends DatedTable> {
  table: Table;
  params: RecordFormParams;
  children: (target: FormTarget<Table>) => ReactElement;
}

/** Finds the record that a form's route names, or says that it no longer exists. */
export function RecordLoader<Table extends DatedTable>(props: RecordLoaderProps<Table>) {
  // Navigating to an open form replaces its parameters, which must reset it.
  return <KeyedRecordLoader key={JSON.stringify(props.params)} {...props} />;
}

function KeyedRecordLoader<Table extends DatedTable>({
  table,
  params,
  children,
}: RecordLoaderProps<Table>) {
  const { createId, deviceLocale } = useServices();
  const today = useToday();
  const history = useFormHistory(params.vehicleId);
  const [recordId] = useState(() => params.recordId ?? createId());
  const current = useMemo(
    () => history && findRecord(history, table, params.recordId),
    [history, table, params.recordId],
  );
  // A deletion on another device must not take away what the user is typing.
  const [initial] = useState(current);
  const stored = current ?? initial;

  if (!history || (params.recordId !== undefined && !stored)) return <MissingRecord />;
  const inputContext = { today, decimalSeparator: deviceLocale.decimalSeparator };
  return children({ table, history, recordId, stored, inputContext });
}

function findRecord<Table extends DatedTable>(
  records: VehicleRecords,
  table: Table,
  recordId: string | undefined,
): RecordByTable[Table] | undefined {
  return recordId === undefined ? undefined : records[table].find(({ id }) => id === recordId);
}

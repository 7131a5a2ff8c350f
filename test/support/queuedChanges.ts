import type { Operation } from '../../src/domain/operations';
import type { RecordByTable, TableName } from '../../src/domain/records';
import { openUserStorage, type StorageServices } from '../../src/services/storage/userStorage';
import type { RecordsByTable, TestAccount } from './testAccount';

/** Leaves `records` in the device's queue, as if they were saved offline before the launch. */
export function queueRecords(
  device: StorageServices,
  { user }: TestAccount,
  records: RecordsByTable,
): void {
  const entries = Object.entries(records) as [TableName, RecordByTable[TableName][]][];
  const operations = entries
    .flatMap(([table, tableRecords]) => tableRecords.map((record) => ({ table, record })))
    .map((change, index): Operation => ({ ...change, id: String(index + 1) }));
  openUserStorage(device, user.id).queue.append(operations);
}

import { waitFor } from '@testing-library/react-native';

import type { RecordByTable, TableName } from '../../src/domain/records';
import { pullRecords, type TestAccount } from './testAccount';

/** Waits until the server's records of `table` have the fields of `expected`, in write order. */
export async function expectServerRecords<Table extends TableName>(
  account: TestAccount,
  table: Table,
  expected: Partial<RecordByTable[Table]>[],
): Promise<RecordByTable[Table][]> {
  return waitFor(async () => {
    const records = await pullRecords(account, table);
    expect(records).toMatchObject(expected);
    return records;
  });
}

import fc from 'fast-check';

import { buildFuelEntry, buildModification, VEHICLE_ID } from '../../../test/builders';
import {
  applyRecords,
  EMPTY_TABLE,
  listTableRecords,
  type RecordTable,
  type SyncRecord,
} from '../recordTable';

const TIMESTAMP = '2026-09-08T10:00:00.000Z';
const buildTombstone = (id: string) => ({ id, updatedAt: TIMESTAMP, deletedAt: TIMESTAMP });
const listIds = (table: RecordTable) => table.groups[VEHICLE_ID]?.map(({ id }) => id);

test('orders entries by date, then odometer, then id', () => {
  const table = applyRecords(EMPTY_TABLE, [
    buildFuelEntry({ id: 'a', date: '2026-09-09', odometer: 100 }),
    buildFuelEntry({ id: 'b', date: '2026-09-08', odometer: 300 }),
    buildFuelEntry({ id: 'd', date: '2026-09-08', odometer: 200 }),
    buildFuelEntry({ id: 'c', date: '2026-09-08', odometer: 200 }),
  ]);

  expect(listIds(table)).toEqual(['c', 'd', 'b', 'a']);
});

test('moves an edited record to its new date', () => {
  const table = applyRecords(EMPTY_TABLE, [
    buildModification({ id: 'a', installedDate: '2026-01-01' }),
    buildModification({ id: 'b', installedDate: '2026-02-01' }),
  ]);

  const edited = applyRecords(table, [buildModification({ id: 'a', installedDate: '2026-03-01' })]);

  expect(listIds(edited)).toEqual(['b', 'a']);
});

test('replaces a record with its tombstone', () => {
  const table = applyRecords(EMPTY_TABLE, [buildFuelEntry({ id: 'a' })]);

  expect(listTableRecords(applyRecords(table, [buildTombstone('a')]))).toEqual([
    buildTombstone('a'),
  ]);
});

test("keeps the identity of another vehicle's records", () => {
  const table = applyRecords(EMPTY_TABLE, [
    buildFuelEntry({ id: 'a' }),
    buildFuelEntry({ id: 'b', vehicleId: 'other' }),
  ]);

  expect(applyRecords(table, [buildTombstone('a')]).groups.other).toBe(table.groups.other);
});

test('gives the same groups for any split of the records into batches', () => {
  const recordArbitrary = fc
    .tuple(fc.integer({ min: 0, max: 9 }), fc.integer({ min: 1, max: 4 }), fc.nat(3), fc.boolean())
    .map(([index, day, odometer, isDeleted]): SyncRecord => {
      const keys = { id: `record${index}`, vehicleId: `vehicle${index % 2}` };
      if (isDeleted) return buildTombstone(keys.id);
      return buildFuelEntry({ ...keys, date: `2026-01-0${day}`, odometer });
    });

  fc.assert(
    fc.property(fc.array(fc.array(recordArbitrary)), (batches) => {
      const incremental = batches.reduce(applyRecords, EMPTY_TABLE);
      expect(incremental.groups).toEqual(applyRecords(EMPTY_TABLE, batches.flat()).groups);
    }),
    { seed: 1 },
  );
});

import { buildFuelEntry } from '../../../test/builders';
import { applyOperations, type Operation } from '../operations';
import { EMPTY_TABLE, mapTables } from '../recordTable';
import { correctClockSkew, orderAfterPreviousVersions } from '../timestamps';

const EMPTY_TABLES = mapTables(() => EMPTY_TABLE);
const SERVER_TIME_MS = Date.parse('2026-09-08T10:00:00.000Z');

function buildWrite(recordId: string, time: string): Operation {
  const record = buildFuelEntry({ id: recordId, updatedAt: `2026-09-08T${time}Z` });
  return { id: `${recordId} ${time}`, table: 'fuelEntries', record };
}

const listTimes = (operations: Operation[]) =>
  operations.map(({ record }) => record.updatedAt.slice(11, -1));

test('dates an edit after the stored version when the clock is behind it', () => {
  const tables = applyOperations(EMPTY_TABLES, [buildWrite('a', '12:00:00.000')]);

  const ordered = orderAfterPreviousVersions([buildWrite('a', '09:00:00.000')], tables);

  expect(listTimes(ordered)).toEqual(['12:00:00.001']);
});

test('orders two writes of one record in the same millisecond', () => {
  const writes = [buildWrite('a', '09:00:00.000'), buildWrite('a', '09:00:00.000')];

  expect(listTimes(orderAfterPreviousVersions(writes, EMPTY_TABLES))).toEqual([
    '09:00:00.000',
    '09:00:00.001',
  ]);
});

test('corrects only the operations that are over 5 minutes ahead', () => {
  const queue = [
    buildWrite('a', '08:00:00.000'),
    buildWrite('b', '10:05:00.000'),
    buildWrite('c', '10:05:00.001'),
  ];

  expect(listTimes(correctClockSkew(queue, EMPTY_TABLES, SERVER_TIME_MS))).toEqual([
    '08:00:00.000',
    '10:05:00.000',
    '10:00:00.000',
  ]);
});

test('keeps a corrected operation after the earlier operations of its record', () => {
  const queue = [
    buildWrite('a', '10:04:00.000'),
    buildWrite('a', '20:00:00.000'),
    buildWrite('a', '21:00:00.000'),
  ];

  expect(listTimes(correctClockSkew(queue, EMPTY_TABLES, SERVER_TIME_MS))).toEqual([
    '10:04:00.000',
    '10:04:00.001',
    '10:04:00.002',
  ]);
});

test('leaves an operation that is not ahead behind a newer server version', () => {
  const tables = applyOperations(EMPTY_TABLES, [buildWrite('a', '09:30:00.000')]);

  const corrected = correctClockSkew([buildWrite('a', '09:00:00.000')], tables, SERVER_TIME_MS);

  expect(listTimes(corrected)).toEqual(['09:00:00.000']);
});

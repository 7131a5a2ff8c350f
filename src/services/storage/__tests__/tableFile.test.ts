import { createFakeFileStorage } from '../../../../dev/fakes/fakeFileStorage';
import { buildFuelEntry } from '../../../../test/builders';
import { applyRecords, EMPTY_TABLE } from '../../../domain/recordTable';
import { stringifyVersioned } from '../storedJson';
import { createTableFiles, type TableSnapshot } from '../tableFile';

const DELETED_AT = '2026-01-01T00:00:00.000Z';
const LARGE_GROUP_SIZE = 5000;

function buildSnapshot(groupSizes: number[]): TableSnapshot {
  const entries = groupSizes.flatMap((length, index) =>
    Array.from({ length }, () => buildFuelEntry({ vehicleId: `vehicle-${index}` })),
  );
  const tombstone = { id: 'deleted', updatedAt: DELETED_AT, deletedAt: DELETED_AT };
  return { cursor: 'cursor', content: applyRecords(EMPTY_TABLE, [...entries, tombstone]) };
}

function startWrite(snapshot: TableSnapshot) {
  const files = createFakeFileStorage();
  const controller = new AbortController();
  const write = createTableFiles(files, 'user').write('fuelEntries', snapshot, controller.signal);
  return { files, controller, write };
}

test.each([[[]], [[1]], [[500, 501]], [[LARGE_GROUP_SIZE, 3]]])(
  'a table with groups of %j records is written as one versioned document',
  async (groupSizes) => {
    const snapshot = buildSnapshot(groupSizes);
    const { files, write } = startWrite(snapshot);

    await write;

    expect(files.contents.get('user/fuelEntries.json')).toBe(stringifyVersioned(snapshot));
  },
);

test('another task runs while a large table is serialized', async () => {
  const snapshot = buildSnapshot([LARGE_GROUP_SIZE]);
  const otherTask = jest.fn();
  setTimeout(otherTask, 0);

  await startWrite(snapshot).write;

  expect(otherTask).toHaveBeenCalled();
});

test('an abort while a large table is serialized writes nothing', async () => {
  const { files, controller, write } = startWrite(buildSnapshot([LARGE_GROUP_SIZE]));

  controller.abort();

  await expect(write).rejects.toThrow('aborted');
  expect(files.contents.size).toBe(0);
});

import { readdirSync, readFileSync } from 'node:fs';

import { createFakeFileStorage } from '../../../dev/fakes/fakeFileStorage';
import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { createFakeAppLifecycle, createFakeNetwork } from '../../../dev/fakes/fakePlatform';
import { buildFuelEntry, buildVehicle, VEHICLE_ID } from '../../../test/builders';
import type { RecordChange } from '../../domain/records';
import { openUserRecords } from '../userRecords';

const VEHICLE_WRITE: RecordChange = { table: 'vehicles', record: buildVehicle() };
const FUEL_WRITE: RecordChange = { table: 'fuelEntries', record: buildFuelEntry({ id: 'fuel' }) };

function createOfflineDevice() {
  const network = createFakeNetwork();
  network.setOnline(false);
  const services = {
    files: createFakeFileStorage(),
    keyValueStorage: createFakeKeyValueStorage(),
    clock: { now: () => Date.parse('2026-09-08T10:00:00.000Z') },
    config: { apiUrl: '' },
    network,
    appLifecycle: createFakeAppLifecycle(),
    openWebSocket: jest.fn(),
  };
  const api = { request: jest.fn(), getToken: jest.fn() };
  return { ...services, open: (userId = 'user') => openUserRecords({ userId, services, api }) };
}

test('shows a saved entry at once, marked pending', async () => {
  const { records, sync } = await createOfflineDevice().open();

  records.getState().saveChanges([VEHICLE_WRITE, FUEL_WRITE]);

  expect(records.getState().histories.get(VEHICLE_ID)?.fuelEntries).toMatchObject([
    { id: 'fuel', updatedAt: '2026-09-08T10:00:00.000Z' },
  ]);
  expect(records.getState().syncMarks.get('fuel')).toEqual({ status: 'pending' });
  expect(sync.getState().pendingCount).toBe(2);
});

test('shows the same records after a relaunch', async () => {
  const device = createOfflineDevice();
  const first = await device.open();
  first.records.getState().saveChanges([VEHICLE_WRITE, FUEL_WRITE]);

  const second = await device.open();

  expect(second.records.getState().histories).toEqual(first.records.getState().histories);
});

test('counts several edits of one record as one change', async () => {
  const { records, sync } = await createOfflineDevice().open();

  records.getState().saveChanges([VEHICLE_WRITE]);
  records.getState().saveChanges([VEHICLE_WRITE]);

  expect(sync.getState().pendingCount).toBe(1);
});

test("hides a deleted vehicle's entries at once", async () => {
  const { records } = await createOfflineDevice().open();
  records.getState().saveChanges([VEHICLE_WRITE, FUEL_WRITE]);

  records.getState().saveChanges([{ table: 'vehicles', deletedId: VEHICLE_ID }]);

  expect(records.getState().histories.size).toBe(0);
  expect([...records.getState().syncMarks.keys()]).toEqual([VEHICLE_ID]);
});

test('keeps the identity of everything that a save does not change', async () => {
  const { records } = await createOfflineDevice().open();
  const otherVehicle = buildVehicle({ id: 'other' });
  records.getState().saveChanges([VEHICLE_WRITE, { table: 'vehicles', record: otherVehicle }]);
  const before = records.getState();

  before.saveChanges([FUEL_WRITE]);

  expect(records.getState().vehicles).toBe(before.vehicles);
  expect(records.getState().histories.get('other')).toBe(before.histories.get('other'));
});

test('throws and changes nothing when the disk is full', async () => {
  const device = createOfflineDevice();
  const { records } = await device.open();
  device.files.isDiskFull = true;

  expect(() => records.getState().saveChanges([VEHICLE_WRITE, FUEL_WRITE])).toThrow('no space');

  expect(records.getState().vehicles).toEqual([]);
  expect((await device.open()).records.getState().vehicles).toEqual([]);
});

test('refuses to open when the queue is unreadable', async () => {
  const device = createOfflineDevice();
  (await device.open()).records.getState().saveChanges([VEHICLE_WRITE]);
  device.files.unreadablePaths.add('users/user/queue.jsonl');

  await expect(device.open()).rejects.toThrow('unreadable');
});

test('shows a second user nothing of the first', async () => {
  const device = createOfflineDevice();
  (await device.open('first')).records.getState().saveChanges([VEHICLE_WRITE]);

  expect((await device.open('second')).records.getState().vehicles).toEqual([]);
});

describe('files of format version 1', () => {
  const FIXTURE_DIRECTORY = 'test/fixtures/formatVersion1';

  async function openFixture() {
    const device = createOfflineDevice();
    const readFixture = (path: string) => readFileSync(`${FIXTURE_DIRECTORY}/${path}`, 'utf8');
    for (const fileName of readdirSync(`${FIXTURE_DIRECTORY}/files`)) {
      device.files.contents.set(`users/user/${fileName}`, readFixture(`files/${fileName}`));
    }
    device.keyValueStorage.items.set('sync.user', readFixture('metadata.json'));
    return { device, ...(await device.open()) };
  }

  test('open with the records of every table', async () => {
    const { records } = await openFixture();

    expect(records.getState().settings).toMatchObject({ currency: 'SAR' });
    expect(records.getState().histories.get(VEHICLE_ID)).toMatchObject({
      vehicle: { nickname: 'Daily Corolla' },
      odometerReadings: [{ value: 10_000 }],
      serviceEntries: [{ cost: '180.00' }],
      fuelEntries: [{ odometer: 10_000 }, { odometer: 10_600, station: 'محطة المطار' }],
      expenseEntries: [{ amount: '40.00' }],
      modifications: [],
      reminders: [{ dueOdometer: 20_000 }],
      attachments: [{ ownerTable: 'vehicles' }],
    });
  });

  test('open with their pending and rejected changes', async () => {
    const { sync } = await openFixture();

    expect(sync.getState()).toMatchObject({
      pendingCount: 2,
      rejectedCount: 1,
      hasCompletedFirstSync: true,
    });
  });

  test('are all removed on sign-out', async () => {
    const { device, removeData } = await openFixture();

    await removeData();

    expect(device.files.contents.size).toBe(0);
    expect(device.keyValueStorage.items.size).toBe(0);
  });
});

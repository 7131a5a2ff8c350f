import { randomUUID } from 'node:crypto';

import type { RecordChange } from '../../src/domain/records';
import { getUserDirectory } from '../../src/services/storage/userStorage';
import { buildFuelEntry, buildVehicle, VEHICLE_ID } from '../builders';
import { startTestServer, type TestServer } from '../support/testServer';
import { registerAccount } from './account';
import { createNetworkError, type Device } from './device';
import { createDeviceLauncher, listOdometers, writeFuel } from './scenarioHelpers';

const DAY_MS = 24 * 60 * 60_000;

let server: TestServer;
const launchDevice = createDeviceLauncher();

beforeAll(async () => {
  server = await startTestServer();
}, 600_000);

afterAll(() => server.stop());

/** Two synced devices of one account, which has one vehicle. */
async function launchTwoDevices() {
  const account = await registerAccount(server);
  const phone = await launchDevice(account);
  phone.saveChanges({ table: 'vehicles', record: buildVehicle() });
  await phone.runSync();
  return { account, phone, tablet: await launchDevice(account) };
}

function recordRequestUrls(device: Device) {
  const urls: (string | undefined)[] = [];
  device.interceptRequest = (config, send) => {
    urls.push(config.url);
    return send();
  };
  return urls;
}

const writeNewVehicle = (id: string = randomUUID()): RecordChange => ({
  table: 'vehicles',
  record: buildVehicle({ id }),
});

test('a round with nothing new is one request', async () => {
  const { phone } = await launchTwoDevices();
  const urls = recordRequestUrls(phone);

  await phone.runSync();

  expect(urls).toEqual(['/sync/status']);
});

test('a queue of 12,000 changes reaches a second device', async () => {
  const { phone, tablet } = await launchTwoDevices();
  phone.records.saveChanges(Array.from({ length: 12_000 }, (_, index) => writeFuel(index)));

  await phone.runSync();
  await tablet.runSync();

  expect(listOdometers(tablet)).toHaveLength(12_000);
});

test('a lost push response leads to no duplicate', async () => {
  const { phone } = await launchTwoDevices();
  phone.interceptRequest = (_config, send) =>
    send().then(() => Promise.reject(createNetworkError()));
  phone.saveChanges(writeFuel(100));
  await phone.runSync();
  expect(phone.syncState).toMatchObject({ failureSource: 'server', pendingCount: 1 });

  phone.interceptRequest = (_config, send) => send();
  await phone.runSync();

  expect(listOdometers(phone)).toEqual([100]);
  expect(phone.syncState).toMatchObject({ failureSource: undefined, pendingCount: 0 });
});

test("a proxy's page with status 200 counts as a failed request", async () => {
  const { phone } = await launchTwoDevices();
  phone.interceptRequest = <Body>() => Promise.resolve('<html>Sign in to Wi-Fi</html>' as Body);
  await phone.runSync();

  phone.saveChanges(writeFuel(100));
  await phone.runSync();

  expect(phone.syncState).toMatchObject({ failureSource: 'server', pendingCount: 1 });
});

test.each([
  ['a null character', 'a\u0000b'],
  ['an unpaired surrogate', 'a\ud83d'],
])('text with %s does not block the changes behind it', async (_description, notes) => {
  const { phone, tablet } = await launchTwoDevices();
  const record = buildFuelEntry({ odometer: 100, notes });

  phone.saveChanges({ table: 'fuelEntries', record }, writeFuel(200));
  await phone.runSync();
  await tablet.runSync();

  expect(listOdometers(tablet)).toContain(200);
});

test('a save during a round stays queued', async () => {
  const { phone } = await launchTwoDevices();
  phone.interceptRequest = (config, send) => {
    if (config.url === '/sync') {
      phone.saveChanges(writeFuel(200));
      phone.network.setOnline(false);
    }
    return send();
  };

  phone.saveChanges(writeFuel(100));
  await phone.runSync();
  await phone.launch();

  expect(listOdometers(phone)).toEqual([100, 200]);
  expect(phone.syncState.pendingCount).toBe(1);
});

test('the later of two offline edits wins, whichever is pushed last', async () => {
  const { phone, tablet } = await launchTwoDevices();
  const editNickname = (device: Device, nickname: string) =>
    device.saveChanges({ table: 'vehicles', record: buildVehicle({ nickname }) });
  phone.network.setOnline(false);
  editNickname(phone, 'Earlier');
  tablet.clock.advance(60_000);
  editNickname(tablet, 'Later');
  await tablet.runSync();

  phone.network.setOnline(true);
  await phone.runSync();

  expect(phone.records.vehicles).toMatchObject([{ nickname: 'Later' }]);
});

test('a change saved with the clock days ahead syncs', async () => {
  const { phone, tablet } = await launchTwoDevices();
  phone.clock.offsetMs = 3 * DAY_MS;

  phone.saveChanges(writeFuel(100));
  await phone.runSync();
  await tablet.runSync();

  expect(listOdometers(tablet)).toEqual([100]);
});

test('a vehicle over the limit stays visible, and syncs with its entries on retry', async () => {
  const { account, phone, tablet } = await launchTwoDevices();
  const vehicleId = randomUUID();
  const fuel: RecordChange = { table: 'fuelEntries', record: buildFuelEntry({ vehicleId }) };
  phone.saveChanges(writeNewVehicle(), writeNewVehicle(vehicleId), fuel);
  await phone.runSync();
  expect(phone.records.syncMarks.get(vehicleId)).toEqual({
    status: 'rejected',
    code: 'LIMIT_REACHED',
  });

  await account.setTier('pro');
  phone.records.retryChanges(phone.records.unsyncedChanges.slice(0, 1).map(({ id }) => id));
  await phone.runSync();
  await tablet.runSync();

  expect(tablet.records.histories.get(vehicleId)?.fuelEntries).toHaveLength(1);
});

test('an edit of a vehicle that was deleted elsewhere is listed, and the vehicle stays gone', async () => {
  const { phone, tablet } = await launchTwoDevices();
  tablet.saveChanges({ table: 'vehicles', deletedId: VEHICLE_ID });
  await tablet.runSync();

  phone.clock.advance(60_000);
  phone.saveChanges({ table: 'vehicles', record: buildVehicle({ nickname: 'Edited' }) });
  await phone.runSync();

  expect(phone.records.vehicles).toEqual([]);
  expect(phone.records.unsyncedChanges).toMatchObject([{ rejectionCode: 'VEHICLE_DELETED' }]);
});

test('a 401 keeps the queue for the next sign-in', async () => {
  const { account, phone } = await launchTwoDevices();
  await account.expireToken();
  phone.saveChanges(writeFuel(100));
  await phone.runSync();
  expect(phone.isUnauthorized).toBe(true);

  await phone.launch();
  await phone.runSync();

  expect(listOdometers(await launchDevice(account))).toEqual([100]);
});

test('a response that arrives after sign-out writes nothing', async () => {
  const { phone } = await launchTwoDevices();
  phone.interceptRequest = async (config, send) => {
    const body = await send();
    if (config.url === '/sync') await phone.signOut();
    return body;
  };

  phone.saveChanges(writeFuel(100));
  await phone.runSync();

  expect(phone.files.contents.size + phone.keyValueStorage.items.size).toBe(0);
});

test('a round on a full disk loses nothing, and completes once there is space', async () => {
  const { phone } = await launchTwoDevices();
  phone.saveChanges(writeFuel(100));
  phone.files.isDiskFull = true;
  await phone.runSync();
  expect(phone.syncState).toMatchObject({ failureSource: 'device', pendingCount: 1 });

  phone.files.isDiskFull = false;
  await phone.runSync();

  expect(listOdometers(phone)).toEqual([100]);
  expect(phone.syncState.pendingCount).toBe(0);
});

// The round writes a table file (3 writes), the cursors (1) and the queue (3).
test.each([0, 1, 2, 3, 4, 5, 6])(
  'a crash in write %i of a round loses nothing',
  async (afterWrites) => {
    const { phone } = await launchTwoDevices();
    phone.saveChanges(writeFuel(100));
    phone.files.nextFault = { kind: 'crash', afterWrites };
    await phone.runSync();
    expect(phone.files.hasCrashed).toBe(true);

    phone.network.setOnline(false);
    await phone.launch();

    expect(listOdometers(phone)).toEqual([100]);
  },
);

describe('a table file', () => {
  async function launchWithFuelFile() {
    const { account, phone } = await launchTwoDevices();
    phone.saveChanges(writeFuel(100));
    await phone.runSync();
    const path = `${getUserDirectory(account.userId)}/fuelEntries.json`;
    return { phone, path, text: phone.files.contents.get(path) ?? '' };
  }

  test.each([
    ['truncated', (text: string) => text.slice(0, -10)],
    ['empty', () => ''],
    ['of another shape', () => '{"formatVersion":1}'],
  ])('that is %s is pulled again', async (_description, damage) => {
    const { phone, path, text } = await launchWithFuelFile();
    phone.files.contents.set(path, damage(text));

    await phone.launch();
    await phone.runSync();

    expect(listOdometers(phone)).toEqual([100]);
  });

  test('that is missing is pulled again', async () => {
    const { phone, path } = await launchWithFuelFile();
    phone.files.contents.delete(path);

    await phone.launch();
    await phone.runSync();

    expect(listOdometers(phone)).toEqual([100]);
  });

  test('that a power loss left older than its saved cursor catches up', async () => {
    const { phone, path, text } = await launchWithFuelFile();
    phone.saveChanges(writeFuel(200));
    await phone.runSync();
    phone.files.contents.set(path, text);

    await phone.launch();
    await phone.runSync();

    expect(listOdometers(phone)).toEqual([100, 200]);
  });
});

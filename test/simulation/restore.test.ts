import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { buildServerBinary } from '../../dev/serverProcess';
import { buildVehicle, VEHICLE_ID } from '../builders';
import { createTemporaryDatabase, type TemporaryDatabase } from '../support/temporaryDatabase';
import { startServerOnDatabase, type TestServer } from '../support/testServer';
import { registerAccount } from './account';
import { createDeviceLauncher, listOdometers, writeFuel } from './scenarioHelpers';

const launchDevice = createDeviceLauncher();
const databases: TemporaryDatabase[] = [];
const location = { apiUrl: '' };
let server: TestServer;
let productionBinaryPath: string;

async function createDatabase(templateUrl?: string) {
  const database = await createTemporaryDatabase(templateUrl);
  databases.push(database);
  return database.url;
}

async function startServer(databaseUrl: string) {
  server = await startServerOnDatabase(databaseUrl);
  location.apiUrl = server.apiUrl;
}

/** Returns the URL of a copy of the server's database. */
async function backUpDatabase() {
  await server.stop();
  const backupUrl = await createDatabase(server.databaseUrl);
  await startServer(server.databaseUrl);
  return backupUrl;
}

async function restoreDatabase(backupUrl: string) {
  await server.stop();
  execFileSync(productionBinaryPath, ['rotate-epoch'], {
    env: { ...process.env, DATABASE_URL: backupUrl },
    stdio: 'pipe',
  });
  await startServer(backupUrl);
}

/** The backup holds one vehicle with one fill at 100. */
async function prepareBackup() {
  const account = await registerAccount(location);
  const phone = await launchDevice(account);
  const firstFill = writeFuel(100);
  phone.saveChanges({ table: 'vehicles', record: buildVehicle() }, firstFill);
  await phone.runSync();
  return { account, phone, firstFill, backupUrl: await backUpDatabase() };
}

beforeAll(() => {
  productionBinaryPath = buildServerBinary('./cmd/sijil-server', 'sijil-server');
}, 600_000);

beforeEach(async () => startServer(await createDatabase()));

afterEach(async () => {
  await server.stop();
  for (const database of databases.splice(0)) await database.drop();
});

test('the server regains the writes and deletions that the backup lacks', async () => {
  const { account, phone, firstFill, backupUrl } = await prepareBackup();
  phone.saveChanges(writeFuel(200), { table: 'fuelEntries', deletedId: firstFill.record.id });
  await phone.runSync();

  await restoreDatabase(backupUrl);
  await phone.runSync();

  expect(listOdometers(await launchDevice(account))).toEqual([200]);
});

test('a queued entry syncs although the backup lacks its vehicle', async () => {
  const { account, phone, backupUrl } = await prepareBackup();
  const vehicleId = randomUUID();
  phone.saveChanges({ table: 'vehicles', record: buildVehicle({ id: vehicleId }) });
  await phone.runSync();

  await restoreDatabase(backupUrl);
  phone.saveChanges(writeFuel(300, vehicleId));
  await phone.runSync();

  expect(listOdometers(await launchDevice(account), vehicleId)).toEqual([300]);
});

test('a device with an older copy does not undo what a newer one returned', async () => {
  const { account, phone, backupUrl } = await prepareBackup();
  const tablet = await launchDevice(account);
  phone.saveChanges({ table: 'vehicles', deletedId: VEHICLE_ID });
  await phone.runSync();

  await restoreDatabase(backupUrl);
  await phone.runSync();
  await tablet.runSync();

  expect(tablet.records.vehicles).toEqual([]);
  expect(tablet.records.unsyncedChanges).toEqual([]);
});

test('a crash in each write of the recovery in turn loses nothing', async () => {
  const { account, phone, backupUrl } = await prepareBackup();
  phone.saveChanges(writeFuel(200));
  await phone.runSync();
  await restoreDatabase(backupUrl);

  let afterWrites = 0;
  do {
    await phone.launch();
    phone.files.nextFault = { kind: 'crash', afterWrites: afterWrites++ };
    await phone.runSync();
  } while (phone.files.hasCrashed);

  expect(afterWrites).toBeGreaterThan(5);
  expect(listOdometers(await launchDevice(account))).toEqual([100, 200]);
});

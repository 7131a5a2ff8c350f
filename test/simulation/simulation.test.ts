import { isTombstone, type SyncRecord } from '../../src/domain/recordTable';
import { openUserStorage } from '../../src/services/storage/userStorage';
import { startTestServer, type TestServer } from '../support/testServer';
import type { Account } from './account';
import type { Device } from './device';
import { Simulation } from './simulation';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 10);
const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
}, 600_000);

afterAll(() => server.stop());

const indexById = (records: SyncRecord[]) =>
  Object.fromEntries(records.map((record) => [record.id, record]));

/** Discards the rejected changes, then relaunches offline, so that only the files are compared. */
async function expectFilesToEqual(device: Device, expected: SyncRecord[]) {
  expect(device.syncState).toMatchObject({ phase: 'idle', pendingCount: 0 });
  device.records.discardChanges(device.records.unsyncedChanges.map(({ id }) => id));
  device.network.setOnline(false);
  await device.launch();

  expect(await openUserStorage(device, device.account.userId).queue.read()).toEqual([]);
  expect(Object.fromEntries(device.indexVisibleRecords())).toEqual(indexById(expected));
}

async function expectConvergence(simulation: Simulation, account: Account) {
  await simulation.converge(account);
  const serverRecords = await account.fetchRecords();
  expect(simulation.getLog(account).findViolations(serverRecords)).toEqual([]);

  const liveRecords = [...serverRecords.values()]
    .map(({ record }) => record)
    .filter((record) => !isTombstone(record));
  for (const device of simulation.devices) await expectFilesToEqual(device, liveRecords);
}

test.each(seeds)('three devices converge without a lost write, seed %i', async (seed) => {
  const simulation = await Simulation.create(server, seed);
  try {
    await simulation.runSteps();
    for (const account of simulation.accounts) await expectConvergence(simulation, account);
    expect(simulation.serverErrors).toEqual([]);
  } finally {
    simulation.stop();
  }
});

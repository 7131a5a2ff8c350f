import { buildVehicle } from '../../../test/builders';
import { createSignedInDevice } from '../../../test/renderApp';
import { createStoresOpener, getUserStores, syncUserStores } from '../../../test/support/appStores';
import { createTestAccount } from '../../../test/support/testAccount';
import { createTestDevice } from '../../../test/support/testDevice';

const openStores = createStoresOpener();

async function createSyncedDevice() {
  const account = await createTestAccount({ records: { vehicles: [buildVehicle()] } });
  const device = await createSignedInDevice(account);
  const stores = await openStores(device);
  await syncUserStores(stores);
  stores.close();
  return device;
}

it('opens the records while the disk is full', async () => {
  const device = await createSyncedDevice();
  device.files.isDiskFull = true;
  device.keyValueStorage.setItem = () => Promise.reject(new Error('database or disk is full'));

  const stores = await openStores(device);

  expect(getUserStores(stores).records.getState().vehicles).toEqual([buildVehicle()]);
});

it('sends no request after a failed launch', async () => {
  const device = await createSyncedDevice();
  device.network.setOnline(false);
  device.photoFiles.listFileNames = () => {
    throw new Error('injected failure in listFileNames');
  };
  const httpAdapter = jest.spyOn(device, 'httpAdapter');
  await expect(openStores(device)).rejects.toThrow('listFileNames');

  device.network.setOnline(true);
  device.appLifecycle.setState('active');
  await new Promise((resolve) => setTimeout(resolve));

  expect(httpAdapter).not.toHaveBeenCalled();
});

it('keeps the first session when two sign-ins overlap', async () => {
  const [first, second] = await Promise.all([createTestAccount(), createTestAccount()]);
  const device = createTestDevice();
  const stores = await openStores(device);
  const { startSession } = stores.session.getState();

  await Promise.all([startSession(first), startSession(second)]);

  expect(getUserStores(stores).user.id).toBe(first.user.id);
  expect([...device.secureStorage.items.values()]).toEqual([first.token]);
});

it('keeps the open session when the response of another sign-in arrives late', async () => {
  const [first, second] = await Promise.all([createTestAccount(), createTestAccount()]);
  const stores = await openStores(createTestDevice());
  await stores.session.getState().startSession(first);

  await stores.session.getState().startSession(second);

  expect(getUserStores(stores).user.id).toBe(first.user.id);
});

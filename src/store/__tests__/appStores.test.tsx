import { buildVehicle } from '../../../test/builders';
import { createSignedInDevice } from '../../../test/renderApp';
import { createStoresOpener, getUserStores, syncUserStores } from '../../../test/support/appStores';
import { createTestAccount } from '../../../test/support/testAccount';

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

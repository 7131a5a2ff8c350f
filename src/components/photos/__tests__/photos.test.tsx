import { screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_PHOTO_URI } from '../../../../dev/fakes/samplePhoto';
import { buildVehicle } from '../../../../test/builders';
import {
  createSignedInDevice,
  launchApp,
  launchSignedInApp,
  openVehicle,
  pressButton,
  relaunchApp,
} from '../../../../test/renderApp';
import { pullRecords } from '../../../../test/support/testAccount';
import type { TestDevice } from '../../../../test/support/testDevice';

const records = { vehicles: [buildVehicle()] };

async function openVehicleForm() {
  await openVehicle('Daily Corolla');
  await pressButton('Edit vehicle');
}

async function saveVehiclePhoto() {
  await openVehicleForm();
  await pressButton('Add photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'View photo 1' });
  await pressButton('Save');
}

function listPhotos({ files }: TestDevice, location: 'pending' | 'synced'): string[] {
  return [...files.contents]
    .filter(([path]) => path.includes(`/photos/${location}/`))
    .map(([, content]) => content);
}

async function waitUntilSynced(device: TestDevice) {
  await waitFor(() => expect(listPhotos(device, 'synced')).toEqual([SAMPLE_PHOTO_URI]));
}

it('downloads a photo that another device added', async () => {
  const { account, device } = await launchSignedInApp({ tier: 'pro', records });
  await saveVehiclePhoto();
  await waitUntilSynced(device);
  await screen.unmountAsync();

  const secondDevice = launchApp(await createSignedInDevice(account));

  await waitUntilSynced(secondDevice);
});

it('uploads a photo that was saved offline before a relaunch', async () => {
  const { device } = await launchSignedInApp({ tier: 'pro', records });
  device.network.setOnline(false);
  await saveVehiclePhoto();
  await waitFor(() => expect(listPhotos(device, 'pending')).toHaveLength(1));
  await relaunchApp(device);

  device.network.setOnline(true);

  await waitUntilSynced(device);
});

it('retries an upload that failed', async () => {
  let uploadCount = 0;
  const { device } = await launchSignedInApp({
    tier: 'pro',
    records,
    configureDevice(device) {
      const { httpAdapter } = device;
      device.httpAdapter = (config) =>
        config.method === 'put' && ++uploadCount === 1
          ? Promise.reject(new Error('injected upload failure'))
          : httpAdapter(config);
    },
  });

  await saveVehiclePhoto();

  await waitUntilSynced(device);
  expect(uploadCount).toBe(2);
});

it('deletes the record and the file of a removed photo', async () => {
  const { account, device } = await launchSignedInApp({ tier: 'pro', records });
  await saveVehiclePhoto();
  await waitUntilSynced(device);

  await pressButton('Edit vehicle');
  await pressButton('Remove photo 1');
  await pressButton('Save');

  await waitFor(() => expect(listPhotos(device, 'synced')).toEqual([]));
  expect(await pullRecords(account, 'attachments')).toEqual([]);
});

it('opens the Paywall when a free user adds a photo', async () => {
  await launchSignedInApp({ records });
  await openVehicleForm();

  await pressButton('Add photo');

  expect(await screen.findByText('Sijil Pro')).toBeOnTheScreen();
});

it('explains a denied camera permission', async () => {
  const { device } = await launchSignedInApp({ tier: 'pro', records });
  device.photoPicker.result = { status: 'permissionDenied' };
  await openVehicleForm();

  await pressButton('Add photo');
  await pressButton('Take a photo');

  expect(await screen.findByText('Sijil has no access to the camera.')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';

import { buildFuelEntry, buildVehicle } from '../../../../test/builders';
import { launchSignedInApp, pressButton, pressControl } from '../../../../test/renderApp';
import type { TestAccountOptions } from '../../../../test/support/testAccount';
import type { TestDevice } from '../../../../test/support/testDevice';

const RECORDS = {
  vehicles: [
    buildVehicle(),
    buildVehicle({ id: '22222222-2222-4222-8222-222222222222', nickname: 'Ioniq' }),
  ],
  fuelEntries: [buildFuelEntry({ station: 'محطة الشمال' })],
};

async function launchAndOpenExport(tier: TestAccountOptions['tier']) {
  const app = await launchSignedInApp({ tier, records: RECORDS });
  await pressControl('tab', 'Settings');
  await pressButton(/^Export CSV/);
  return app;
}

async function shareFile({ sharing }: TestDevice) {
  await pressButton('Share file');
  await waitFor(() => expect(sharing.sharedTextFiles).toHaveLength(1));
  return sharing.sharedTextFiles[0];
}

it('shares every vehicle as one CSV file', async () => {
  const { device } = await launchAndOpenExport('pro');

  const file = await shareFile(device);

  expect(file?.fileName).toMatch(/^Sijil \d{4}-\d\d-\d\d\.csv$/);
  expect(file?.mimeType).toBe('text/csv');
  expect(file?.text).toContain(
    'fuel,Daily Corolla,2026-09-08,10000,km,,,94.00,SAR,40,litre,2.35,yes',
  );
  expect(file?.text).toContain('vehicle,Ioniq');
});

it('shares only the chosen vehicle', async () => {
  const { device } = await launchAndOpenExport('pro');
  await pressControl('radio', 'Ioniq');

  const file = await shareFile(device);

  expect(file?.text).toContain('vehicle,Ioniq');
  expect(file?.text).not.toContain('Daily Corolla');
});

it('says so when the file cannot be shared', async () => {
  const { device } = await launchAndOpenExport('pro');
  device.sharing.shouldFail = true;

  await pressButton('Share file');

  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});

it('opens the Paywall for a free user', async () => {
  await launchAndOpenExport('free');

  expect(await screen.findByRole('heading', { name: 'Sijil Pro' })).toBeOnTheScreen();
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { buildExpenseEntry } from '../../../../test/builders';
import { buildGarage } from '../../../../test/proBuilders';
import {
  createSignedInDevice,
  launchApp,
  launchSignedInApp,
  openVehicle,
  pressButton,
  relaunchApp,
} from '../../../../test/renderApp';
import { queueRecords } from '../../../../test/support/queuedChanges';
import { expectServerRecords } from '../../../../test/support/serverRecords';
import { createTestAccount, setSubscription } from '../../../../test/support/testAccount';

const DAY_MS = 24 * 60 * 60 * 1000;
const vehicles = buildGarage('Corolla', 'Ioniq', 'Land Cruiser');

test('a lapse makes the third vehicle read-only while it is on screen', async () => {
  const { account } = await launchSignedInApp({ tier: 'pro', records: { vehicles } });
  await openVehicle('Land Cruiser');
  await screen.findByRole('button', { name: 'Update odometer' });

  await setSubscription(account, 'expired');

  expect(await screen.findByText(/^The free plan lets you edit 2 vehicles/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Update odometer' })).toBeNull();
});

test('an upgrade from the read-only notice makes the vehicle editable', async () => {
  await launchSignedInApp({ tier: 'lapsed', records: { vehicles } });
  await openVehicle('Land Cruiser');

  await pressButton('Upgrade to Pro');
  await pressButton('Buy yearly');
  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Update odometer' })).toBeOnTheScreen();
});

test('after 8 days offline the third vehicle is read-only until the device reconnects', async () => {
  const { device } = await launchSignedInApp({ tier: 'pro', records: { vehicles } });
  await screen.findByRole('button', { name: /Land Cruiser/ });
  act(() => device.network.setOnline(false));
  device.clock.advance(8 * DAY_MS);

  await relaunchApp(device);
  await openVehicle('Land Cruiser');
  expect(await screen.findByText(/^Connect to the internet to confirm/)).toBeOnTheScreen();

  act(() => device.network.setOnline(true));
  await waitFor(() => expect(screen.queryByText(/^Connect to the internet/)).toBeNull());
});

test('a purchase sends again the vehicle and its entry that the free limit rejected', async () => {
  const account = await createTestAccount({ records: { vehicles: vehicles.slice(0, 2) } });
  const device = await createSignedInDevice(account);
  queueRecords(device, account, {
    vehicles: vehicles.slice(2),
    expenseEntries: [buildExpenseEntry({ vehicleId: vehicles[2]?.id })],
  });
  launchApp(device);
  await screen.findByText(/^2 changes/);

  await pressButton('Add vehicle');
  await pressButton('Buy yearly');

  await expectServerRecords(account, 'vehicles', vehicles);
  await expectServerRecords(account, 'expenseEntries', [{ vehicleId: vehicles[2]?.id }]);
});

import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { buildFuelEntry, buildVehicle } from '../../../../test/builders';
import {
  createSignedInDevice,
  launchApp,
  launchSignedInApp,
  openVehicle,
  pressButton,
} from '../../../../test/renderApp';
import { queueRecords } from '../../../../test/support/queuedChanges';
import {
  createTestAccount,
  pullRecords,
  pushDeletion,
  pushRecords,
  setSubscription,
} from '../../../../test/support/testAccount';

/** A free account whose third vehicle, added offline with one fill, is rejected. */
async function launchWithRejectedVehicle() {
  const first = buildVehicle({ id: randomUUID(), nickname: 'First' });
  const second = buildVehicle({ id: randomUUID(), nickname: 'Second' });
  const account = await createTestAccount({ records: { vehicles: [first, second] } });
  const device = await createSignedInDevice(account);
  queueRecords(device, account, {
    vehicles: [buildVehicle({ nickname: 'Pickup', createdAt: '2026-02-01T08:00:00.000Z' })],
    fuelEntries: [buildFuelEntry()],
  });
  launchApp(device);
  await screen.findByText(/^2 changes couldn’t be synced/);
  return { account, device, first };
}

const openUnsyncedChanges = () => pressButton(/couldn’t be synced/);

test('lists each rejected change with its reason', async () => {
  await launchWithRejectedVehicle();

  await openUnsyncedChanges();

  expect(await screen.findByText(/^The free plan holds 2 vehicles/)).toBeOnTheScreen();
  expect(screen.getByText(/^Its vehicle isn’t in your account yet/)).toBeOnTheScreen();
});

test('shows the reason on the rejected vehicle itself', async () => {
  await launchWithRejectedVehicle();

  await openVehicle('Pickup');

  expect(await screen.findByText(/^The free plan holds 2 vehicles/)).toBeOnTheScreen();
});

test('Retry syncs a vehicle and its entries once there is room', async () => {
  const { account, first } = await launchWithRejectedVehicle();
  await openUnsyncedChanges();
  await pushDeletion(account, 'vehicles', first);

  await pressButton('Retry: Pickup');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(await pullRecords(account, 'fuelEntries')).toHaveLength(1);
});

test('an upgrade syncs the rejected vehicle and its entries', async () => {
  const { account } = await launchWithRejectedVehicle();
  await openUnsyncedChanges();
  await screen.findByRole('button', { name: 'Upgrade' });

  await setSubscription(account, 'active');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(await pullRecords(account, 'vehicles')).toHaveLength(3);
});

test('Discard removes a vehicle and its entries after a confirmation', async () => {
  await launchWithRejectedVehicle();
  await openUnsyncedChanges();

  await pressButton('Discard: Pickup');
  await pressButton('Discard');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('a discard that cannot be written says so and keeps the change', async () => {
  const { device } = await launchWithRejectedVehicle();
  await openUnsyncedChanges();
  device.files.isDiskFull = true;

  await pressButton('Discard: Pickup');
  await pressButton('Discard');

  expect(await screen.findByText(/^Could not save on this device/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry: Pickup' })).toBeOnTheScreen();
});

test('the offline banner counts the pending changes', async () => {
  const { device } = await launchWithRejectedVehicle();
  await openUnsyncedChanges();
  act(() => device.network.setOnline(false));

  await pressButton('Retry all');
  await pressButton('Back');

  expect(
    await screen.findByText('Offline · 2 changes will sync when you reconnect'),
  ).toBeOnTheScreen();
});

test("another device's change appears without any action", async () => {
  const { account } = await launchSignedInApp();

  await pushRecords(account, { vehicles: [buildVehicle({ nickname: 'From the tablet' })] });

  expect(await screen.findByText('From the tablet')).toBeOnTheScreen();
});

test('does not call everything synced while offline', async () => {
  const { device } = await launchSignedInApp();
  act(() => device.network.setOnline(false));

  await pressButton(/^Offline/);

  expect(await screen.findByRole('heading', { name: 'No changes are waiting' })).toBeOnTheScreen();
});

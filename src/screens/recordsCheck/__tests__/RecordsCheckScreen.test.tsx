import { act, screen, waitFor } from '@testing-library/react-native';

import { buildFuelEntry, buildVehicle } from '../../../../test/builders';
import {
  launchSignedInApp,
  openVehicle,
  pressButton,
  relaunchApp,
} from '../../../../test/renderApp';
import { pullRecords } from '../../../../test/support/testAccount';
import { addDays } from '../../../domain/dates';

async function openRecordsCheck() {
  await openVehicle('Daily Corolla');
  await pressButton('Check records');
}

async function checkFills(...odometers: number[]) {
  const fuelEntries = odometers.map((odometer, index) =>
    buildFuelEntry({ date: addDays('2026-02-01', index * 10), odometer }),
  );
  const app = await launchSignedInApp({ records: { vehicles: [buildVehicle()], fuelEntries } });
  await openRecordsCheck();
  return app;
}

it('corrects an extra digit on the server', async () => {
  const { account } = await checkFills(48_000, 485_200, 49_000);

  await pressButton('Change to 48,520 km');

  expect(await screen.findByText('No problems found')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await pullRecords(account, 'fuelEntries')).toContainEqual(
      expect.objectContaining({ odometer: 48_520 }),
    ),
  );
});

it('shows a missed fill again after its fix is undone', async () => {
  await checkFills(1000, 1500, 2000, 3000, 3500);
  await pressButton('Mark as missed');
  await screen.findByText('No problems found');

  await pressButton('Undo');

  expect(await screen.findByText(/4.0 L\/100 km, against a usual 8.0/)).toBeOnTheScreen();
});

it('deletes one copy of a duplicate', async () => {
  const { account, device } = await checkFills(1000, 1000);

  await pressButton('Delete duplicate');
  act(() => device.appLifecycle.setState('background'));
  act(() => device.appLifecycle.setState('active'));

  await waitFor(async () => expect(await pullRecords(account, 'fuelEntries')).toHaveLength(1));
});

it('opens the record whose odometer is out of order', async () => {
  await checkFills(48_000, 48_500, 4900, 49_500);

  await pressButton('Edit record');

  expect(await screen.findByLabelText('Odometer')).toHaveDisplayValue('4,900');
});

it('remembers a dismissal after a relaunch', async () => {
  const { device } = await checkFills(1000, 1000);
  await pressButton('Dismiss');

  await relaunchApp(device);
  await openRecordsCheck();

  expect(await screen.findByText('Nothing left to review')).toBeOnTheScreen();
});

it('shows dismissed findings again on request', async () => {
  await checkFills(1000, 1000);
  await pressButton('Dismiss');

  await pressButton('Show 1 dismissed finding');

  expect(await screen.findByText('Likely duplicate')).toBeOnTheScreen();
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { buildExpenseEntry, buildFuelEntry, buildVehicle } from '../builders';
import {
  fillField,
  launchSignedInApp,
  openVehicle,
  pressButton,
  pressControl,
  relaunchApp,
} from '../renderApp';
import { pullRecords } from '../support/testAccount';

test('check 9: offline, records stay readable, and a new expense is pending until it syncs', async () => {
  const { account, device } = await launchSignedInApp({
    records: {
      vehicles: [buildVehicle()],
      fuelEntries: [buildFuelEntry({ total: '94.00' })],
      expenseEntries: [buildExpenseEntry({ amount: '40.00' })],
    },
  });
  act(() => device.network.setOnline(false));

  await relaunchApp(device);
  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  await openVehicle('Daily Corolla', 'Fuel');
  expect(await screen.findByRole('button', { name: /94\.00/ })).toBeOnTheScreen();
  await pressControl('tab', 'Expenses');
  expect(await screen.findByRole('button', { name: /40\.00/ })).toBeOnTheScreen();

  await pressButton('Add expense');
  await fillField('Amount', '25.50');
  await pressButton('Save');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await pullRecords(account, 'expenseEntries')).toHaveLength(1);

  act(() => device.network.setOnline(true));
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  expect(screen.getByRole('button', { name: /25\.50/ })).toBeOnTheScreen();
  expect(await pullRecords(account, 'expenseEntries')).toMatchObject([
    { amount: '40.00' },
    { amount: '25.50' },
  ]);
});

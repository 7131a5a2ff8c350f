import { screen } from '@testing-library/react-native';

import {
  buildExpenseEntry,
  buildFuelEntry,
  buildReminder,
  buildVehicle,
} from '../../../../test/builders';
import { launchSignedInApp, openVehicle, pressButton } from '../../../../test/renderApp';
import type { RecordsByTable } from '../../../../test/support/testAccount';
import { toCalendarDate } from '../../../domain/dates';

async function openOverview(records: RecordsByTable) {
  await launchSignedInApp({
    records: { vehicles: [buildVehicle({ startOdometer: 10_000 })], ...records },
  });
  await openVehicle('Daily Corolla');
  await screen.findByText('Maintenance health');
}

it('shows "Not enough data" for one full fill', async () => {
  await openOverview({ fuelEntries: [buildFuelEntry()] });

  expect(screen.getByText('Not enough data')).toBeOnTheScreen();
});

it('sums only the costs of the current month', async () => {
  const date = toCalendarDate(Date.now());

  await openOverview({
    expenseEntries: [
      buildExpenseEntry({ date: '2020-01-15', amount: '500.00' }),
      buildExpenseEntry({ date, amount: '40.10' }),
      buildExpenseEntry({ date, amount: '20.20' }),
    ],
  });

  expect(screen.getByText('60.30')).toBeOnTheScreen();
});

it('removes an alert once its action is completed', async () => {
  await openOverview({ reminders: [buildReminder({ title: 'Permit', dueDate: '2020-01-01' })] });

  await pressButton('Mark done: Permit');
  await pressButton('Save');

  expect(await screen.findByText('Nothing is due')).toBeOnTheScreen();
  expect(screen.queryByText('Permit')).not.toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';

import { addDays, toCalendarDate } from '../../src/domain/dates';
import {
  buildExpenseEntry,
  buildFuelEntry,
  buildModification,
  buildOdometerReading,
  buildReminder,
  buildServiceEntry,
  buildVehicle,
} from '../builders';
import { launchSignedInApp, openVehicle, pressButton } from '../renderApp';
import { pullRecords } from '../support/testAccount';

test('check 12: deleting a vehicle removes its entries and cancels its notifications', async () => {
  const records = {
    vehicles: [buildVehicle()],
    odometerReadings: [buildOdometerReading()],
    fuelEntries: [buildFuelEntry()],
    serviceEntries: [buildServiceEntry()],
    expenseEntries: [buildExpenseEntry()],
    modifications: [buildModification()],
    reminders: [buildReminder({ dueDate: addDays(toCalendarDate(Date.now()), 30) })],
  };
  const { account, device } = await launchSignedInApp({
    records,
    configureDevice: ({ notifications }) => {
      notifications.permission = 'granted';
    },
  });
  await waitFor(() => expect(device.notifications.scheduled).toHaveLength(2));

  await openVehicle('Daily Corolla');
  await pressButton('Edit vehicle');
  await pressButton('Delete vehicle');
  await pressButton('Delete');

  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
  await waitFor(() => expect(device.notifications.scheduled).toEqual([]));
  for (const table of Object.keys(records) as (keyof typeof records)[]) {
    await waitFor(async () => expect(await pullRecords(account, table)).toEqual([]));
  }
});

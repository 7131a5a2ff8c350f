import { screen } from '@testing-library/react-native';

import { addDays, toCalendarDate } from '../../src/domain/dates';
import { buildReminder, buildVehicle } from '../builders';
import { launchSignedInApp, openVehicle } from '../renderApp';

test('check 8: one overdue and one due-soon reminder score 65, Due soon', async () => {
  await launchSignedInApp({
    records: {
      vehicles: [buildVehicle({ startOdometer: 48_250 })],
      reminders: [
        buildReminder({ dueOdometer: 48_000 }),
        buildReminder({ title: 'Insurance', dueDate: addDays(toCalendarDate(Date.now()), 12) }),
      ],
    },
  });

  await openVehicle('Daily Corolla');

  expect(await screen.findByRole('img', { name: 'Score 65 of 100' })).toBeOnTheScreen();
  expect(screen.getByText('Due soon')).toBeOnTheScreen();
});

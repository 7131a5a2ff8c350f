import { screen, waitFor } from '@testing-library/react-native';

import { buildReminder, buildVehicle } from '../builders';
import { fillField, launchSignedInApp, openVehicle, pressButton } from '../renderApp';
import { pullRecords } from '../support/testAccount';

test('check 7: a linked service at 30,100 rolls the reminder forward to 40,100', async () => {
  const { account } = await launchSignedInApp({
    records: {
      vehicles: [buildVehicle({ startOdometer: 29_900 })],
      reminders: [buildReminder({ category: 'oil', dueOdometer: 30_000, repeatDistance: 10_000 })],
    },
  });
  await openVehicle('Daily Corolla', 'Reminders');

  await pressButton('Log service: Oil change');
  await fillField('Odometer', '30100');
  await fillField('Cost', '180');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Upcoming/ })).toHaveTextContent(/Oil change/);
  await waitFor(async () =>
    expect(await pullRecords(account, 'reminders')).toMatchObject([
      { dueOdometer: 40_100, status: 'upcoming' },
    ]),
  );
});

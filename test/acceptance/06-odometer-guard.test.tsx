import { screen } from '@testing-library/react-native';

import { buildOdometerReading, buildVehicle } from '../builders';
import { fillField, launchSignedInApp, openVehicle, pressButton } from '../renderApp';
import { pullRecords } from '../support/testAccount';

test('check 6: 19,500 after a reading of 20,000 shows an error and saves nothing', async () => {
  const reading = buildOdometerReading({ value: 20_000 });
  const { account } = await launchSignedInApp({
    records: { vehicles: [buildVehicle()], odometerReadings: [reading] },
  });
  await openVehicle('Daily Corolla');
  await pressButton('Update odometer');

  await fillField('Odometer', '19500');
  await pressButton('Save');

  expect(await screen.findByText('Reading lower than earlier record')).toBeOnTheScreen();
  await pressButton('Close');
  await pressButton('Discard');
  await pressButton('Odometer history');
  expect(await screen.findAllByRole('button', { name: /Manual reading/ })).toHaveLength(1);
  expect(await pullRecords(account, 'odometerReadings')).toEqual([reading]);
});

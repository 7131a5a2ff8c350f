import { screen } from '@testing-library/react-native';

import { buildFuelEntry, buildVehicle } from '../builders';
import { fillField, launchSignedInApp, openVehicle, pressButton } from '../renderApp';

test('check 5: a full fill of 42 L at 10,600 km after one at 10,000 km gives 7.0 L/100 km', async () => {
  await launchSignedInApp({
    records: { vehicles: [buildVehicle()], fuelEntries: [buildFuelEntry({ odometer: 10_000 })] },
  });
  await openVehicle('Daily Corolla', 'Fuel');
  await pressButton('Add fill-up');

  await fillField('Litres', '42');
  await fillField('Odometer', '10600');
  await pressButton('Save');

  const row = await screen.findByRole('button', { name: /10,600 km/ });
  expect(row).toHaveTextContent(/7\.0 L\/100 km/);
});

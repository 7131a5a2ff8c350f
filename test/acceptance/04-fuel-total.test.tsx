import { screen } from '@testing-library/react-native';

import { buildVehicle } from '../builders';
import { fillField, launchSignedInApp, openVehicle, pressButton } from '../renderApp';

test('check 4: 40.5 L at 2.35 shows a total of 95.18', async () => {
  await launchSignedInApp({ records: { vehicles: [buildVehicle()] } });
  await openVehicle('Daily Corolla', 'Fuel');
  await pressButton('Add fill-up');

  await fillField('Litres', '40.5');
  await fillField('Price per litre', '2.35');

  expect(screen.getByLabelText('Total')).toHaveDisplayValue('95.18');
});

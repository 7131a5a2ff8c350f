import { screen } from '@testing-library/react-native';

import { buildFuelEntry, buildVehicle } from '../../../../test/builders';
import {
  fillField,
  launchSignedInApp,
  pressButton,
  pressControl,
} from '../../../../test/renderApp';

const SECOND_VEHICLE_ID = '22222222-2222-4222-8222-222222222222';
const vehicles = [
  buildVehicle(),
  buildVehicle({ id: SECOND_VEHICLE_ID, nickname: 'Ioniq', fuelType: 'electric' }),
];

it('selects the vehicle that had an entry saved last', async () => {
  const fuelEntries = [
    buildFuelEntry({ updatedAt: '2026-02-01T08:00:00.000Z' }),
    buildFuelEntry({ updatedAt: '2026-03-01T08:00:00.000Z', vehicleId: SECOND_VEHICLE_ID }),
  ];
  await launchSignedInApp({ records: { vehicles, fuelEntries } });

  await pressButton('Quick add');

  expect(await screen.findByRole('radio', { name: 'Ioniq' })).toBeChecked();
});

it('offers a charge for an electric vehicle', async () => {
  await launchSignedInApp({ records: { vehicles } });
  await pressButton('Quick add');

  await pressControl('radio', 'Ioniq');

  expect(screen.getByRole('button', { name: 'Charge' })).toBeOnTheScreen();
});

it('opens the vehicle form when there is no vehicle', async () => {
  await launchSignedInApp();

  await pressButton('Quick add');

  expect(await screen.findByLabelText('Nickname')).toBeOnTheScreen();
});

it('shows a saved entry in its list', async () => {
  await launchSignedInApp({ records: { vehicles: [buildVehicle()] } });

  await pressButton('Quick add');
  await pressButton('Expense');
  await fillField('Amount', '15');
  await pressButton('Save');

  expect(await screen.findByRole('tab', { name: 'Expenses' })).toBeSelected();
  expect(await screen.findByRole('button', { name: /15\.00/ })).toBeOnTheScreen();
});

it('shows a saved reminder in its list', async () => {
  await launchSignedInApp({ records: { vehicles: [buildVehicle()] } });

  await pressButton('Quick add');
  await pressButton('Reminder');
  await pressControl('radio', 'Oil change');
  await pressButton('Save');

  expect(await screen.findByRole('tab', { name: 'Reminders' })).toBeSelected();
});

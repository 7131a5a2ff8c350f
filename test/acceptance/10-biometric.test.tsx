import { screen } from '@testing-library/react-native';

import { launchWithLockEnabled, returnFromBackground, unlockApp } from '../accountFlows';
import { buildVehicle } from '../builders';

test('check 10: after 90 s in the background, records stay hidden until unlocked', async () => {
  const { device } = await launchWithLockEnabled({ records: { vehicles: [buildVehicle()] } });
  expect(screen.getByText('Daily Corolla')).toBeVisible();

  await returnFromBackground(device, 90_000);

  expect(screen.getByRole('heading', { name: 'Sijil is locked' })).toBeVisible();
  expect(screen.queryByText('Daily Corolla')).toBeNull();

  await unlockApp(device);

  expect(await screen.findByText('Daily Corolla')).toBeVisible();
  expect(screen.queryByText('Sijil is locked')).toBeNull();
});

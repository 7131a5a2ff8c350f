import { screen } from '@testing-library/react-native';

import { buildGarage } from '../proBuilders';
import { launchSignedInApp, pressButton } from '../renderApp';
import { pullRecords } from '../support/testAccount';

test('check 2: at the free limit, Add vehicle opens the Paywall and creates no vehicle', async () => {
  const { account } = await launchSignedInApp({
    records: { vehicles: buildGarage('Corolla', 'Ioniq') },
  });
  await screen.findByRole('button', { name: /Ioniq/ });

  await pressButton('Add vehicle');

  expect(await screen.findByRole('heading', { name: 'Sijil Pro' })).toBeOnTheScreen();
  expect(screen.getByText('The free plan holds 2 vehicles')).toBeOnTheScreen();
  await pressButton('Close');
  expect(await screen.findByRole('button', { name: /Ioniq/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Nickname')).toBeNull();
  expect(await pullRecords(account, 'vehicles')).toHaveLength(2);
});

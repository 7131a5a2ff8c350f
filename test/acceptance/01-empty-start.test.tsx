import { screen } from '@testing-library/react-native';

import { launchSignedInApp } from '../renderApp';
import { pullRecords } from '../support/testAccount';

test('check 1: a new account has an empty Garage and no sample data', async () => {
  const { account } = await launchSignedInApp();

  expect(screen.getByRole('heading', { name: 'Add your first vehicle' })).toBeOnTheScreen();
  expect(await pullRecords(account, 'vehicles')).toEqual([]);
});

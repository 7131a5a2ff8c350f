import { screen } from '@testing-library/react-native';

import { buildGarage } from '../proBuilders';
import { fillField, launchSignedInApp, pressButton } from '../renderApp';
import { blockVerification } from '../support/blockVerification';
import { expectServerRecords } from '../support/serverRecords';

test('check 3: a purchase shows "Verifying…" until the server returns Pro, then allows a third vehicle', async () => {
  let unblockVerification = () => {};
  const { account } = await launchSignedInApp({
    records: { vehicles: buildGarage('Corolla', 'Ioniq') },
    configureDevice: (device) => (unblockVerification = blockVerification(device)),
  });
  await screen.findByRole('button', { name: /Ioniq/ });
  await pressButton('Add vehicle');

  await pressButton('Buy yearly');
  expect(await screen.findByRole('heading', { name: 'Verifying…' })).toBeOnTheScreen();
  unblockVerification();
  expect(await screen.findByRole('heading', { name: 'You’re on Pro' })).toBeOnTheScreen();

  await pressButton('Continue');
  await fillField('Nickname', 'Land Cruiser');
  await fillField('Year', '2022');
  await fillField('Starting odometer', '61000');
  await pressButton('Save');
  await expectServerRecords(account, 'vehicles', [
    { nickname: 'Corolla' },
    { nickname: 'Ioniq' },
    { nickname: 'Land Cruiser' },
  ]);
});

import { screen } from '@testing-library/react-native';

import { buildVehicle } from '../../../../test/builders';
import { launchSignedInApp, pressButton, pressControl } from '../../../../test/renderApp';

afterEach(() => jest.restoreAllMocks());

it('offers a way back to the records after a screen fails to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { device } = await launchSignedInApp({ records: { vehicles: [buildVehicle()] } });
  Object.defineProperty(device.config, 'version', {
    get() {
      throw new Error('injected render failure');
    },
  });

  await pressControl('tab', 'Settings');
  expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await pressButton('Back to the start');

  expect(await screen.findByText('Daily Corolla')).toBeVisible();
});

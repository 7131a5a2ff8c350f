import { act, screen, userEvent } from '@testing-library/react-native';

import { createFakeReceipt } from '../../../../dev/fakes/fakeBilling';
import {
  launchSignedInApp,
  pressButton,
  pressControl,
  relaunchApp,
} from '../../../../test/renderApp';
import { blockVerification } from '../../../../test/support/blockVerification';
import type { TestDevice } from '../../../../test/support/testDevice';

async function openPaywall(configureDevice?: (device: TestDevice) => void) {
  const app = await launchSignedInApp({ configureDevice });
  await pressControl('tab', 'Settings');
  await pressButton('Free plan, Upgrade');
  await screen.findByRole('heading', { name: 'Sijil Pro' });
  return app;
}

const findSuccessHeading = () => screen.findByRole('heading', { name: 'You’re on Pro' });

test('selects the yearly product, with the store price and its savings', async () => {
  await openPaywall();

  const yearly = await screen.findByRole('radio', { name: /Yearly/, checked: true });

  expect(yearly).toHaveTextContent(/Save 33%.*SAR 79\.99/);
  expect(screen.getByText(/^Renews each year at SAR 79\.99/)).toBeOnTheScreen();
});

test('buys the selected product for the signed-in user', async () => {
  const { account, device } = await openPaywall();

  await pressControl('radio', /Monthly/);
  await pressButton('Buy monthly');

  await findSuccessHeading();
  expect(device.billing.purchaseRequests).toEqual([
    { productId: 'sijil_pro_monthly', userId: account.user.id },
  ]);
});

test('loads the products on Retry after the store was unavailable', async () => {
  const { device } = await openPaywall(({ billing }) => (billing.availability = 'unavailable'));
  await screen.findByText('The store isn’t available');
  device.billing.availability = 'available';

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Buy yearly' })).toBeEnabled();
});

test('offers no purchase while offline', async () => {
  const { device } = await openPaywall();

  act(() => device.network.setOnline(false));

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upgrade to Pro' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

test('turns Pro on when a pending purchase is approved', async () => {
  const { device } = await openPaywall(({ billing }) => (billing.nextPurchaseStatus = 'pending'));
  await pressButton('Buy yearly');
  await screen.findByText('Waiting for approval');

  act(() => device.billing.deliverPurchase(createFakeReceipt()));

  expect(await findSuccessHeading()).toBeOnTheScreen();
});

test('restores a subscription of the store account', async () => {
  await openPaywall(({ billing }) => (billing.ownedReceipts = [createFakeReceipt()]));

  await pressButton('Restore');

  expect(await findSuccessHeading()).toBeOnTheScreen();
});

test('forgets the last outcome when it closes', async () => {
  await openPaywall();
  await pressButton('Restore');
  await screen.findByText('Nothing to restore');

  await pressButton('Close');
  await pressButton('Free plan, Upgrade');

  await screen.findByRole('button', { name: 'Buy yearly' });
  expect(screen.queryByText('Nothing to restore')).toBeNull();
});

test('shows "Verifying…" again after a relaunch, until the server answers', async () => {
  let unblockVerification = () => {};
  const { device } = await openPaywall((each) => (unblockVerification = blockVerification(each)));
  await pressButton('Buy yearly');
  await screen.findByText(/^This is taking longer/);

  await relaunchApp(device);
  await pressControl('tab', 'Settings');
  await pressButton('Free plan, Upgrade');
  expect(await screen.findByRole('heading', { name: 'Verifying…' })).toBeOnTheScreen();

  unblockVerification();
  act(() => device.appLifecycle.setState('active'));
  expect(await findSuccessHeading()).toBeOnTheScreen();
});

test('links to the terms and the privacy policy', async () => {
  const { device } = await openPaywall();

  await userEvent.press(screen.getByRole('link', { name: 'Terms' }));
  await userEvent.press(screen.getByRole('link', { name: 'Privacy' }));

  expect(device.links.openedUrls).toEqual([
    'https://example.com/terms',
    'https://example.com/privacy',
  ]);
});

test('Settings links a Pro user to the subscription in the store', async () => {
  const { device } = await launchSignedInApp({ tier: 'pro' });
  await pressControl('tab', 'Settings');

  await userEvent.press(await screen.findByRole('link', { name: 'Sijil Pro, Manage' }));

  expect(device.links.openedUrls).toEqual(['https://apps.apple.com/account/subscriptions']);
});

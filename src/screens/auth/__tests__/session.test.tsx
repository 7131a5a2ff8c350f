import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { signIn } from '../../../../test/accountFlows';
import { buildVehicle } from '../../../../test/builders';
import {
  createSignedInDevice,
  launchApp,
  launchSignedInApp,
  pressButton,
  relaunchApp,
  waitUntilHomeIsShown,
} from '../../../../test/renderApp';
import { revokeToken } from '../../../../test/support/accountActions';
import { queueRecords } from '../../../../test/support/queuedChanges';
import { createTestAccount, pullRecords } from '../../../../test/support/testAccount';
import { readStoredSession } from '../../../services/session/storedSession';

const DAY_MS = 86_400_000;
const records = { vehicles: [buildVehicle()] };

/** Launches with one unsynced vehicle and a revoked token, and waits for Sign-in. */
async function launchWithRevokedToken() {
  const account = await createTestAccount();
  const device = await createSignedInDevice(account);
  queueRecords(device, account, records);
  await revokeToken(account);
  launchApp(device);
  await screen.findByText(/^You’ve been signed out/);
  return { account, device };
}

describe('after a 401', () => {
  it('offers the email of the signed-out user', async () => {
    const { account } = await launchWithRevokedToken();

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(account.email);
  });

  it('sends the kept queue when the same user signs in again', async () => {
    const { account, device } = await launchWithRevokedToken();

    await signIn(account.email);

    expect(await screen.findByText('Daily Corolla')).toBeVisible();
    const session = await readStoredSession(device);
    expect(await pullRecords({ ...account, ...session }, 'vehicles')).toHaveLength(1);
  });

  it('neither shows nor sends the queue when another user signs in', async () => {
    await launchWithRevokedToken();
    const secondAccount = await createTestAccount();

    await signIn(secondAccount.email);

    await waitUntilHomeIsShown();
    expect(screen.queryByText('Daily Corolla', { includeHiddenElements: true })).toBeNull();
    expect(await pullRecords(secondAccount, 'vehicles')).toEqual([]);
  });
});

it('renews the token when the app is launched after a month', async () => {
  const { device } = await launchSignedInApp();
  device.clock.advance(31 * DAY_MS);
  const launchTime = device.clock.now();

  await relaunchApp(device);

  await waitUntilHomeIsShown();
  await waitFor(async () =>
    expect((await readStoredSession(device))?.tokenReceivedAt).toBeGreaterThanOrEqual(launchTime),
  );
});

describe('first sync', () => {
  async function launchBeforeFirstSync(failure: 'offline' | 'diskFull') {
    const device = await createSignedInDevice(await createTestAccount({ records }));
    device.network.setOnline(failure !== 'offline');
    device.files.isDiskFull = failure === 'diskFull';
    launchApp(device);
    await screen.findByRole('heading', { name: 'Your records haven’t loaded yet' });
    return device;
  }

  it('shows no Garage offline, and loads it on reconnect', async () => {
    const device = await launchBeforeFirstSync('offline');
    expect(screen.queryByRole('tab', { name: 'Garage' })).toBeNull();

    act(() => device.network.setOnline(true));

    expect(await screen.findByText('Daily Corolla')).toBeVisible();
  });

  it('loads the Garage on Retry once the cause is gone', async () => {
    const device = await launchBeforeFirstSync('diskFull');
    const retryButton = screen.getByRole('button', { name: 'Retry' });
    expect(screen.getByText(/out of storage/)).toBeVisible();

    device.files.isDiskFull = false;
    fireEvent.press(retryButton);

    expect(await screen.findByText('Daily Corolla')).toBeVisible();
  });

  it('lets the user sign out', async () => {
    await launchBeforeFirstSync('offline');

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});

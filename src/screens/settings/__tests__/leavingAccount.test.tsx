import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchSettings, signIn } from '../../../../test/accountFlows';
import { buildExpenseEntry, buildVehicle } from '../../../../test/builders';
import {
  launchSignedInApp,
  openVehicle,
  pressButton,
  pressControl,
  relaunchApp,
} from '../../../../test/renderApp';
import { deleteAccountElsewhere, getTokenStatus } from '../../../../test/support/accountActions';
import type { TestDevice } from '../../../../test/support/testDevice';

const records = { vehicles: [buildVehicle()] };

const findSignInButton = () => screen.findByRole('button', { name: 'Sign in' });

async function waitUntilUserDataIsRemoved({ files, secureStorage }: TestDevice) {
  await waitFor(() =>
    expect([...files.contents.keys(), ...secureStorage.items.keys()]).toEqual([]),
  );
}

function blockPhotoUploads(device: TestDevice) {
  const sendRequest = device.httpAdapter;
  device.httpAdapter = (config) =>
    config.method === 'put' ? new Promise(() => undefined) : sendRequest(config);
}

async function launchWithUnsyncedChange() {
  const { device } = await launchSettings();
  act(() => device.network.setOnline(false));
  await pressButton('Theme, System');
  await pressControl('radio', 'Dark');
  return device;
}

describe('sign out', () => {
  it('removes the files and the token from the device', async () => {
    const { device } = await launchSettings({ records });

    await pressButton('Sign out');

    await findSignInButton();
    await waitUntilUserDataIsRemoved(device);
  });

  it('removes the last export', async () => {
    const { device } = await launchSettings({ tier: 'pro', records });
    await pressButton('Export CSV');
    await pressButton('Share file');
    await waitFor(() => expect(device.sharing.sharedTextFiles).toHaveLength(1));
    await pressButton('Close');

    await pressButton('Sign out');

    await waitFor(() => expect(device.sharing.sharedTextFiles).toEqual([]));
  });

  it('revokes the token on the server', async () => {
    const { account } = await launchSettings();

    await pressButton('Sign out');

    await waitFor(async () => expect(await getTokenStatus(account)).toBe(401));
  });

  it('keeps an unsynced change when the user declines', async () => {
    await launchWithUnsyncedChange();

    await pressButton('Sign out');
    await pressButton('Stay signed in');

    expect(screen.getByText('1 change waiting to sync')).toBeVisible();
  });

  it('asks first when only a photo upload is outstanding', async () => {
    await launchSignedInApp({ tier: 'pro', records, configureDevice: blockPhotoUploads });
    await openVehicle('Daily Corolla');
    await pressButton('Edit vehicle');
    await pressButton('Add photo');
    await pressButton('Choose from library');
    await screen.findByRole('button', { name: 'View photo 1' });
    await pressButton('Save');
    await pressButton('Back');
    await pressControl('tab', 'Settings');
    await screen.findByText('All changes synced · just now');

    await pressButton('Sign out');

    expect(screen.getByText('Sign out and lose unsynced changes?')).toBeOnTheScreen();
  });

  it('asks first while a deletion can still be undone', async () => {
    const { device } = await launchSignedInApp({
      records: { ...records, expenseEntries: [buildExpenseEntry()] },
    });
    act(() => device.network.setOnline(false));
    await openVehicle('Daily Corolla', 'Expenses');
    const row = await screen.findByRole('button', { name: /Wash/ });
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await pressButton('Back');
    await pressControl('tab', 'Settings');

    await pressButton('Sign out');

    expect(screen.getByText('Sign out and lose unsynced changes?')).toBeOnTheScreen();
  });

  it('works offline once the user accepts losing an unsynced change', async () => {
    const device = await launchWithUnsyncedChange();

    await pressButton('Sign out');
    await pressButton('Sign out anyway');

    await waitUntilUserDataIsRemoved(device);
    await relaunchApp(device);
    expect(await findSignInButton()).toBeVisible();
  });
});

describe('delete account', () => {
  async function deleteAccount() {
    await pressButton('Delete account');
    await pressButton('Delete permanently');
  }

  it('removes the account from the server and the device', async () => {
    const { account, device } = await launchSettings({ records });

    await deleteAccount();

    await screen.findByText('Your account and all its records have been deleted.');
    await waitUntilUserDataIsRemoved(device);
    await signIn(account.email);
    expect(await screen.findByText('Wrong password')).toBeVisible();
  });

  it('removes the files from a device on which it was not deleted', async () => {
    const { account, device } = await launchSignedInApp({ records });

    await deleteAccountElsewhere(account);
    await relaunchApp(device);

    await screen.findByText('Your account and all its records have been deleted.');
    await waitUntilUserDataIsRemoved(device);
  });

  it('warns a subscriber that billing continues, and links to the store', async () => {
    const { device } = await launchSettings({ tier: 'pro' });

    await pressButton('Delete account');
    expect(screen.getByText(/keeps billing you/)).toBeOnTheScreen();
    await pressButton('Manage subscription');

    expect(device.links.openedUrls).toEqual(['https://apps.apple.com/account/subscriptions']);
  });

  it('keeps the account and shows the error offline', async () => {
    const { account, device } = await launchSettings();
    act(() => device.network.setOnline(false));

    await deleteAccount();

    expect(await screen.findByText('No connection – try again')).toBeOnTheScreen();
    expect(await getTokenStatus(account)).toBe(200);
  });
});

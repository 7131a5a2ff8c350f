import { act, screen, waitFor } from '@testing-library/react-native';

import {
  launchSettings,
  pressLockSwitch,
  returnFromBackground,
} from '../../../../test/accountFlows';
import { buildExpenseEntry, buildVehicle } from '../../../../test/builders';
import { fillField, pressButton, pressControl } from '../../../../test/renderApp';
import { confirmEmail } from '../../../../test/support/accountActions';
import { pullRecords } from '../../../../test/support/testAccount';

async function chooseDarkTheme() {
  await pressButton('Theme, System');
  await pressControl('radio', 'Dark');
}

async function chooseEuro() {
  await pressButton('Currency, SAR');
  await fillField('Search by name or code', 'euro');
  await pressControl('radio', 'Euro, EUR');
}

describe('display settings', () => {
  it('applies a change offline and sends it to the account on reconnect', async () => {
    const { account, device } = await launchSettings();
    act(() => device.network.setOnline(false));

    await chooseDarkTheme();
    expect(screen.getByRole('button', { name: 'Theme, Dark' })).toBeVisible();
    expect(screen.getByText('1 change waiting to sync')).toBeVisible();
    act(() => device.network.setOnline(true));

    await screen.findByText('All changes synced · just now');
    expect(await pullRecords(account, 'settings')).toMatchObject([{ theme: 'dark' }]);
  });

  it('keeps the previous value and says so when the device is full', async () => {
    const { device } = await launchSettings();
    device.files.isDiskFull = true;

    await chooseDarkTheme();

    expect(screen.getByText(/^Could not save on this device/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Theme, System' })).toBeVisible();
  });

  it('changes the currency at once when no amount is recorded', async () => {
    await launchSettings();

    await chooseEuro();

    expect(await screen.findByRole('button', { name: 'Currency, EUR' })).toBeVisible();
  });

  it('says that amounts are not converted before it changes the currency', async () => {
    await launchSettings({
      records: { vehicles: [buildVehicle()], expenseEntries: [buildExpenseEntry()] },
    });

    await chooseEuro();
    expect(screen.getByText(/Nothing is converted/)).toBeOnTheScreen();
    await pressButton('Change currency');

    expect(await screen.findByRole('button', { name: 'Currency, EUR' })).toBeVisible();
  });
});

describe('biometric lock', () => {
  it('stays off and explains why when no biometrics are enrolled', async () => {
    const { device } = await launchSettings();
    device.biometrics.enrollment = 'passcode';

    await pressLockSwitch();

    expect(await screen.findByText(/first set up face or fingerprint/)).toBeVisible();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('stays off when authentication fails', async () => {
    const { device } = await launchSettings();
    device.biometrics.outcome = 'failed';

    await pressLockSwitch();

    expect(device.biometrics.prompts).toMatchObject([{ message: 'Turn on the lock' }]);
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('stays on when authentication fails', async () => {
    const { device } = await launchSettings();
    await pressLockSwitch();
    device.biometrics.outcome = 'failed';

    await pressLockSwitch();

    expect(device.biometrics.prompts.at(-1)).toMatchObject({ message: 'Turn off the lock' });
    expect(screen.getByRole('switch')).toBeChecked();
  });
});

it('opens the system settings from "Enable notifications" after a refusal', async () => {
  const { device } = await launchSettings({
    configureDevice: ({ notifications }) => (notifications.permission = 'denied'),
  });

  await pressButton(/^Enable notifications/);

  expect(device.links.appSettingsOpenCount).toBe(1);
});

it('updates the time of the last sync on return from the background', async () => {
  const { device } = await launchSettings();
  act(() => device.network.setOnline(false));

  await returnFromBackground(device, 3 * 60 * 60 * 1000);

  expect(screen.getByText('Offline · last synced 3 hours ago')).toBeVisible();
});

describe('email confirmation', () => {
  it('sends the link again', async () => {
    await launchSettings();

    await pressButton('Send the link again');

    expect(await screen.findByText('We’ve sent you a new link')).toBeOnTheScreen();
  });

  it('removes the notice on return from the confirmation page', async () => {
    const { account, device } = await launchSettings();
    expect(screen.getByText('Confirm your email')).toBeVisible();

    await confirmEmail(account);
    await returnFromBackground(device, 5000);

    await waitFor(() => expect(screen.queryByText('Confirm your email')).toBeNull());
  });
});

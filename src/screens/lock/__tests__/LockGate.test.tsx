import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  launchWithLockEnabled,
  returnFromBackground,
  signIn,
  unlockApp,
} from '../../../../test/accountFlows';
import { buildReminder, buildVehicle, VEHICLE_ID } from '../../../../test/builders';
import {
  fillField,
  launchApp,
  openVehicle,
  pressButton,
  relaunchApp,
  waitUntilHomeIsShown,
} from '../../../../test/renderApp';
import { createTestAccount, pushRecords } from '../../../../test/support/testAccount';

const reminder = buildReminder({ dueOdometer: 90_000 });
const records = { vehicles: [buildVehicle()], reminders: [reminder] };

it('mounts no record on a cold start until it is unlocked', async () => {
  const { device } = await launchWithLockEnabled({ records });

  await relaunchApp(device);

  expect(await screen.findByText('That didn’t work. Try again.')).toBeVisible();
  expect(screen.queryByText('Daily Corolla', { includeHiddenElements: true })).toBeNull();
  await unlockApp(device);
  expect(await screen.findByText('Daily Corolla')).toBeVisible();
});

it('does not lock right after a sign-in with a password', async () => {
  const account = await createTestAccount();
  const { id, locale, theme, currency } = account.user;
  const updatedAt = new Date(Date.now() + 1000).toISOString();
  await pushRecords(account, {
    settings: [{ id, updatedAt, locale, theme, currency, biometricLock: true }],
  });
  const device = launchApp();

  await signIn(account.email);

  await waitUntilHomeIsShown();
  expect(device.biometrics).toMatchObject({ prompts: [], isAppSwitcherProtected: true });
});

it('hides the records while the app switcher is open', async () => {
  const { device } = await launchWithLockEnabled({ records });

  act(() => device.appLifecycle.setState('inactive'));
  expect(screen.queryByText('Daily Corolla')).toBeNull();

  await act(() => Promise.resolve(device.appLifecycle.setState('active')));
  expect(screen.getByText('Daily Corolla')).toBeVisible();
});

it('keeps a half-filled form through the lock', async () => {
  const { device } = await launchWithLockEnabled({ records });
  await openVehicle('Daily Corolla', 'Expenses');
  await pressButton('Add expense');
  await fillField('Amount', '25.50');

  await returnFromBackground(device, 90_000);
  expect(screen.queryByDisplayValue('25.50')).toBeNull();
  await unlockApp(device);

  expect(await screen.findByDisplayValue('25.50')).toBeOnTheScreen();
});

it('shows the target of a notification only after the unlock', async () => {
  const { device } = await launchWithLockEnabled({ records });
  await returnFromBackground(device, 90_000);

  act(() => device.notifications.emitTap({ vehicleId: VEHICLE_ID, reminderId: reminder.id }));

  await screen.findByDisplayValue(reminder.title, { includeHiddenElements: true });
  expect(screen.queryByDisplayValue(reminder.title)).toBeNull();
  await unlockApp(device);
  expect(await screen.findByDisplayValue(reminder.title)).toBeOnTheScreen();
});

it('leaves the app on the back button, so that no hidden screen closes', async () => {
  const { device } = await launchWithLockEnabled({ records });
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await returnFromBackground(device, 90_000);

  const isHandled = addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(isHandled).toBe(true);
  expect(exitApp).toHaveBeenCalledTimes(1);
});

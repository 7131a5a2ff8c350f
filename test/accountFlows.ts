import { act, screen, userEvent } from '@testing-library/react-native';

import { fillField, launchSignedInApp, pressButton, pressControl } from './renderApp';
import { TEST_PASSWORD } from './support/testAccount';
import type { TestDevice } from './support/testDevice';

export async function signIn(email: string, password = TEST_PASSWORD): Promise<void> {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function launchSettings(options?: Parameters<typeof launchSignedInApp>[0]) {
  const app = await launchSignedInApp(options);
  await pressControl('tab', 'Settings');
  return app;
}

export async function pressLockSwitch(): Promise<void> {
  await userEvent.press(await screen.findByRole('switch', { name: 'Biometric lock' }));
}

/** Turns the lock on, returns to the Garage, and makes every following prompt fail. */
export async function launchWithLockEnabled(options?: Parameters<typeof launchSignedInApp>[0]) {
  const app = await launchSettings(options);
  await pressLockSwitch();
  await screen.findByRole('switch', { checked: true });
  await pressControl('tab', 'Garage');
  app.device.biometrics.outcome = 'failed';
  return app;
}

export async function returnFromBackground(device: TestDevice, durationMs: number): Promise<void> {
  act(() => device.appLifecycle.setState('background'));
  device.clock.advance(durationMs);
  await act(() => Promise.resolve(device.appLifecycle.setState('active')));
}

export async function unlockApp(device: TestDevice): Promise<void> {
  device.biometrics.outcome = 'succeeded';
  await pressButton('Unlock');
}

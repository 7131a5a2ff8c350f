import { render, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { App } from '../src/App';
import { writeStoredSession } from '../src/services/session/storedSession';
import {
  createTestAccount,
  type TestAccount,
  type TestAccountOptions,
} from './support/testAccount';
import { createTestDevice, type TestDevice } from './support/testDevice';

/** Launches the app on `device`. A reload for a new layout direction restarts it, as on a phone. */
export function launchApp(device: TestDevice = createTestDevice()): TestDevice {
  // A store triggers the reload. `screen.rerender` would end the `act` scope of the press that
  // caused it, and React would report the updates that follow.
  const launchCountStore = createStore(() => 0);
  device.layoutDirection.reloadWithDirection = async (isRightToLeft) => {
    device.layoutDirection = { ...device.layoutDirection, isRightToLeft };
    launchCountStore.setState((launchCount) => launchCount + 1);
  };
  function ReloadableApp() {
    return <App key={useStore(launchCountStore)} services={{ ...device }} />;
  }

  // The outer view outlives a reload, so that a query in progress keeps its root.
  render(
    <View>
      <ReloadableApp />
    </View>,
  );
  return device;
}

/** Ends the app's process and launches it again on the same files. */
export async function relaunchApp(device: TestDevice): Promise<void> {
  await screen.unmountAsync();
  launchApp(device);
}

export async function waitUntilHomeIsShown(): Promise<void> {
  await screen.findByRole('tab', { name: /^(Garage|المرآب)$/ });
}

/** A device that holds the session of `account` and none of its records yet. */
export async function createSignedInDevice({ token, user }: TestAccount): Promise<TestDevice> {
  const device = createTestDevice();
  await writeStoredSession(device, { token, user, tokenReceivedAt: Date.now() });
  return device;
}

interface SignedInAppOptions extends TestAccountOptions {
  /** Sets up the fakes before the launch. */
  configureDevice?: (device: TestDevice) => void;
}

/** Registers an account with `records`, launches the app as that user and waits for the Garage. */
export async function launchSignedInApp({ configureDevice, ...options }: SignedInAppOptions = {}) {
  const account = await createTestAccount(options);
  const device = await createSignedInDevice(account);
  configureDevice?.(device);
  launchApp(device);
  await waitUntilHomeIsShown();
  return { account, device };
}

type Name = string | RegExp;

export async function pressButton(name: Name): Promise<void> {
  await pressControl('button', name);
}

export async function pressControl(role: 'button' | 'tab' | 'radio', name: Name): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label: Name, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Opens a vehicle from the Garage, and then one of its tabs. */
export async function openVehicle(nickname: string, tabName?: string): Promise<void> {
  await pressButton(new RegExp(nickname));
  if (tabName) await pressControl('tab', tabName);
}

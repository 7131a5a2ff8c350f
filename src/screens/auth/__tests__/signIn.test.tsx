import { act, screen, waitFor } from '@testing-library/react-native';

import { buildFakeGoogleIdToken } from '../../../../dev/fakes/fakeGoogleSignIn';
import { signIn } from '../../../../test/accountFlows';
import { buildVehicle } from '../../../../test/builders';
import {
  fillField,
  launchApp,
  pressButton,
  pressControl,
  waitUntilHomeIsShown,
} from '../../../../test/renderApp';
import { waitForMailLink } from '../../../../test/support/accountActions';
import {
  createTestAccount,
  createTestEmail,
  TEST_PASSWORD,
} from '../../../../test/support/testAccount';
import { createTestDevice } from '../../../../test/support/testDevice';

const records = { vehicles: [buildVehicle()] };

async function createAccount(email: string, password = TEST_PASSWORD) {
  await pressButton('Create account');
  await screen.findByRole('heading', { name: 'Create your account' });
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Create account');
}

function launchWithGoogleAccount(email: string) {
  const device = launchApp();
  device.googleSignIn.result = { status: 'succeeded', idToken: buildFakeGoogleIdToken(email) };
  return device;
}

async function expectAlert(message: string | RegExp) {
  expect(await screen.findByText(message)).toHaveProp('role', 'alert');
}

describe('Sign-in', () => {
  it('opens the Garage with the records of the account', async () => {
    const { email } = await createTestAccount({ records });
    launchApp();

    await signIn(` ${email.toUpperCase()} `);

    expect(await screen.findByText('Daily Corolla')).toBeVisible();
  });

  it('shows an error under each empty field', async () => {
    launchApp();

    await pressButton('Sign in');

    await expectAlert('Enter your email');
    await expectAlert('Enter your password');
  });

  it('shows "Wrong password" when the server refuses', async () => {
    const { email } = await createTestAccount();
    launchApp();

    await signIn(email, 'another password');

    await expectAlert('Wrong password');
  });

  it('shows "No connection – try again" offline', async () => {
    launchApp().network.setOnline(false);

    await signIn(createTestEmail());

    await expectAlert('No connection – try again');
  });

  it('switches to Arabic before anyone signs in', async () => {
    const device = launchApp();

    await pressButton('العربية');

    expect(await screen.findByRole('button', { name: 'تسجيل الدخول' })).toBeVisible();
    expect(device.layoutDirection.isRightToLeft).toBe(true);
  });
});

describe('Create account', () => {
  it('starts with the currency and distance unit of the device', async () => {
    const device = createTestDevice();
    Object.assign(device.deviceLocale, { currency: 'GBP', distanceUnit: 'mi' });
    launchApp(device);

    await createAccount(createTestEmail());

    await pressControl('tab', 'Settings');
    expect(screen.getByRole('button', { name: 'Currency, GBP' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Default unit, Miles' })).toBeVisible();
  });

  it('refuses a password of 7 characters', async () => {
    launchApp();

    await createAccount(createTestEmail(), '1234567');

    await expectAlert('Use at least 8 characters');
  });

  it('says that the email is taken', async () => {
    const { email } = await createTestAccount();
    launchApp();

    await createAccount(email);

    await expectAlert('This email already has an account');
  });
});

describe('Reset password', () => {
  async function requestLink(email: string) {
    launchApp();
    await fillField('Email', email);
    await pressButton('Reset password');
    await pressButton('Send reset link');
    await screen.findByRole('heading', { name: 'Check your email' });
  }

  it('mails a link to the address that was typed on Sign-in', async () => {
    const { email } = await createTestAccount();

    await requestLink(email);

    expect(await waitForMailLink(email, 'reset')).toContain('token=');
  });

  it('says how long to wait after too many requests', async () => {
    await requestLink(createTestEmail());

    for (let index = 0; index < 3; index++) {
      await pressButton('I didn’t get the email');
      await pressButton('Send reset link');
    }

    await expectAlert('Too many attempts. Try again in 10 minutes.');
  });
});

describe('Continue with Google', () => {
  it('creates an account for a new identity', async () => {
    const email = createTestEmail();
    launchWithGoogleAccount(email);

    await pressButton('Continue with Google');

    await waitUntilHomeIsShown();
    await pressControl('tab', 'Settings');
    expect(screen.getByText(email)).toBeVisible();
  });

  it('asks for the password of an existing account until it is right', async () => {
    launchWithGoogleAccount((await createTestAccount({ records })).email);
    await pressButton('Continue with Google');

    await fillField('Sijil password', 'another password');
    await pressButton('Link and sign in');
    await expectAlert('Wrong password');
    await fillField('Sijil password', TEST_PASSWORD);
    await pressButton('Link and sign in');

    expect(await screen.findByText('Daily Corolla')).toBeVisible();
  });

  it.each([
    [{ status: 'succeeded', idToken: 'invalid' }, /^Google sign-in didn’t work/],
    [{ status: 'failed' }, /^Google sign-in didn’t work/],
    [{ status: 'playServicesUnavailable' }, /needs Google Play services/],
  ] as const)('shows an error for the result %j', async (result, expected) => {
    launchApp().googleSignIn.result = result;

    await pressButton('Continue with Google');

    await expectAlert(expected);
  });

  it('clears its error when the user tries a password', async () => {
    const { email } = await createTestAccount();
    launchApp().googleSignIn.result = { status: 'failed' };
    await pressButton('Continue with Google');
    await expectAlert(/^Google sign-in didn’t work/);

    await signIn(email, 'another password');

    await expectAlert('Wrong password');
    await waitFor(() => expect(screen.queryByText(/^Google sign-in didn’t work/)).toBeNull());
  });

  it('clears the error of an earlier attempt with a password', async () => {
    const { email } = await createTestAccount();
    launchApp().googleSignIn.result = { status: 'cancelled' };
    await signIn(email, 'another password');
    await expectAlert('Wrong password');

    await pressButton('Continue with Google');

    await waitFor(() => expect(screen.queryByText('Wrong password')).toBeNull());
  });

  it('shows no error when the user closes the chooser', async () => {
    launchApp().googleSignIn.result = { status: 'cancelled' };

    await pressButton('Continue with Google');

    await act(() => Promise.resolve());
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('is absent from a build without a client id', async () => {
    launchApp().googleSignIn.isConfigured = false;

    await screen.findByRole('button', { name: 'Sign in' });

    expect(screen.queryByRole('button', { name: 'Continue with Google' })).toBeNull();
  });
});

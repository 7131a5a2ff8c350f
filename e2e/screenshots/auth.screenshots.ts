import { buildFakeGoogleIdToken } from '../../dev/fakes/fakeGoogleSignIn';
import { revokeToken } from '../../test/support/accountActions';
import { createTestAccount, TEST_PASSWORD } from '../../test/support/testAccount';
import { buildSampleRecords } from '../support/sampleRecords';
import { defineScenario } from '../support/scenario';

defineScenario('sign-in', async (app, capture) => {
  const { email } = await createTestAccount();
  await app.launch();
  await app.waitForText(app.t('auth.tagline'));
  await capture('sign-in');

  await app.pressButton(app.t('auth.signIn'));
  await capture('sign-in-empty-fields');

  await app.fillField(app.t('auth.email'), email);
  await app.fillField(app.t('auth.password'), 'another password');
  await app.pressButton(app.t('auth.signIn'));
  await app.waitForText(app.t('auth.errors.wrongPassword'));
  await capture('sign-in-wrong-password');

  await app.page.evaluate((idToken) => {
    sijilFakes.googleSignIn.result = { status: 'succeeded', idToken };
  }, buildFakeGoogleIdToken(email));
  await app.pressButton(app.t('auth.continueWithGoogle'));
  await app.waitForText(app.t('auth.link.title'));
  await capture('sign-in-link-google');
  await app.pressButton(app.t('common.close'));

  await app.page.evaluate(() => (sijilFakes.googleSignIn.result = { status: 'failed' }));
  await app.pressButton(app.t('auth.continueWithGoogle'));
  await app.page.getByText(app.t('auth.errors.google.failed')).scrollIntoViewIfNeeded();
  await capture('sign-in-google-failed');

  await app.setOffline(true);
  await app.pressButton(app.t('auth.signIn'));
  await app.waitForText(app.t('auth.errors.noConnection'));
  await capture('sign-in-offline');
});

defineScenario('expired session', async (app, capture) => {
  const account = await createTestAccount({ locale: app.locale });
  await revokeToken(account);
  await app.launch(account);
  await app.waitForText(app.t('auth.sessionExpired'));
  await capture('sign-in-session-expired');
});

defineScenario('create account and reset password', async (app, capture) => {
  const { email } = await createTestAccount();
  await app.launch();
  await app.pressButton(app.t('auth.createAccount'));
  await app.waitForText(app.t('auth.create.title'));
  await capture('create-account');

  await app.fillField(app.t('auth.email'), 'name@');
  await app.fillField(app.t('auth.password'), 'short');
  await app.pressButton(app.t('auth.createAccount'));
  await app.waitForText(app.t('auth.errors.invalidEmail'));
  await capture('create-account-invalid');

  await app.fillField(app.t('auth.email'), email);
  await app.fillField(app.t('auth.password'), TEST_PASSWORD);
  await app.pressButton(app.t('auth.createAccount'));
  await app.waitForText(app.t('auth.errors.emailTaken'));
  await capture('create-account-email-taken');

  await app.pressButton(app.t('auth.resetPassword'));
  await app.waitForText(app.t('auth.reset.message'));
  await capture('reset-password');

  await app.setOffline(true);
  await app.pressButton(app.t('auth.reset.submit'));
  await app.waitForText(app.t('auth.errors.noConnection'));
  await capture('reset-password-offline');

  await app.setOffline(false);
  await app.fillField(app.t('auth.email'), `a.very.long.address.${email}`);
  await app.pressButton(app.t('auth.reset.submit'));
  await app.waitForText(app.t('auth.reset.sentMessage'));
  await capture('reset-password-sent');
});

defineScenario('first sync', async (app, capture) => {
  const { locale } = app;
  const account = await createTestAccount({ locale, records: buildSampleRecords(locale) });
  // The request for the last table never gets a response.
  await app.page.route(/\/sync\?table=reminders/, () => undefined);
  await app.launch(account);
  await app.waitForText(/\d/);
  await capture('first-sync');

  await app.setOffline(true);
  await app.waitForText(app.t('auth.firstSync.failedTitle'));
  await capture('first-sync-failed');
});

defineScenario('launch with a queue of an unknown format', async (app, capture) => {
  const { user } = await app.launchSignedIn();
  await app.page.evaluate((path) => {
    sijilFakes.files.writeText(path, '\n{"formatVersion":999,"operations":[]}');
  }, `users/${user.id}/queue.jsonl`);
  await app.page.reload();
  await app.waitForText(app.t('navigation.launchFailed'));
  await capture('launch-failed');
});

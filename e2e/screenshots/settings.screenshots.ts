import { confirmEmail } from '../../test/support/accountActions';
import type { PreviewApp } from '../support/previewApp';
import { buildSampleRecords } from '../support/sampleRecords';
import { defineScenario } from '../support/scenario';

function pressRow(app: PreviewApp, label: string): Promise<void> {
  return app.pressButton(new RegExp(`^${label},`));
}

defineScenario('settings of a subscriber', async (app, capture) => {
  await app.configureFakes(({ notifications }) => (notifications.permission = 'granted'));
  await confirmEmail(
    await app.launchSignedIn({ tier: 'pro', records: buildSampleRecords(app.locale, 1) }),
  );
  await app.pressTab(app.t('settings.title'));
  await app.waitForText(app.t('settings.sections.display'));
  await app.page.getByText(app.t('settings.confirmation.title')).waitFor({ state: 'hidden' });
  await capture('settings');

  await pressRow(app, app.t('settings.language'));
  await capture('settings-language');
  await app.pressButton(app.t('common.close'));

  await pressRow(app, app.t('settings.theme'));
  await capture('settings-theme');
  await app.pressButton(app.t('common.close'));

  await pressRow(app, app.t('settings.currency.title'));
  await app.waitForText('AFN');
  await capture('currency');
  await app.fillField(app.t('settings.currency.search'), 'zzz');
  await capture('currency-no-match');
  await app.fillField(app.t('settings.currency.search'), 'dinar');
  await app.getControl('radio', /KWD$/).click();
  await capture('currency-confirmation');
  await app.pressButton(app.t('common.cancel'));
  await app.pressButton(app.t('common.close'));

  await app.page.getByText(app.t('settings.version')).scrollIntoViewIfNeeded();
  await capture('settings-end');
  await app.pressButton(app.t('settings.deleteAccount'));
  await capture('delete-account');

  await app.setOffline(true);
  await app.pressButton(app.t('settings.deletion.confirm'));
  await app.waitForText(app.t('auth.errors.noConnection'));
  await capture('delete-account-offline');

  await app.setOffline(false);
  await app.pressButton(app.t('settings.deletion.confirm'));
  await app.waitForText(app.t('auth.accountDeleted'));
  await capture('sign-in-account-deleted');
});

defineScenario('settings of a new account', async (app, capture) => {
  await app.configureFakes(({ biometrics }) => (biometrics.enrollment = 'none'));
  await app.launchSignedIn({
    email: `a.very.long.address.${Date.now()}@subdomain.example.com`,
  });
  await app.setOffline(true);
  await app.pressTab(app.t('settings.title'));
  await pressRow(app, app.t('settings.defaultUnit'));
  await capture('settings-unit');
  await app.getControl('radio', app.t('units.distanceName.mi')).click();
  await app.page.getByText(app.t('settings.confirmation.title')).scrollIntoViewIfNeeded();
  await capture('settings-new-account');

  await app.pressButton(app.t('settings.confirmation.resend'));
  await app.page.getByText(app.t('auth.errors.noConnection')).scrollIntoViewIfNeeded();
  await capture('settings-resend-failed');

  await app.getControl('switch', app.t('settings.biometricLock')).click();
  await app.page.getByText(app.t('settings.sections.records')).first().scrollIntoViewIfNeeded();
  await capture('settings-lock-not-enrolled');

  await app.pressButton(app.t('settings.signOut'));
  await capture('sign-out-unsynced');
});

defineScenario('lock', async (app, capture) => {
  await app.launchSignedIn();
  await app.pressTab(app.t('settings.title'));
  await app.getControl('switch', app.t('settings.biometricLock')).click();
  await app.page.evaluate(() => sijilFakes.appLifecycle.setState('background'));
  await capture('app-switcher-cover');

  await app.page.evaluate(() => {
    sijilFakes.biometrics.outcome = 'interrupted';
    sijilFakes.clock.advance(90_000);
    sijilFakes.appLifecycle.setState('active');
  });
  await capture('lock');

  await app.page.evaluate(() => (sijilFakes.biometrics.outcome = 'failed'));
  await app.pressButton(app.t('lock.unlock'));
  await app.waitForText(app.t('lock.failed'));
  await capture('lock-failed');

  await app.page.evaluate(() => (sijilFakes.biometrics.outcome = 'unavailable'));
  await app.pressButton(app.t('lock.unlock'));
  await capture('lock-passcode');
});

defineScenario('render failure', async (app, capture) => {
  await app.launchSignedIn();
  await app.page.evaluate(() => {
    Object.defineProperty(sijilFakes.deviceLocale, 'currency', {
      get() {
        throw new Error('injected render failure');
      },
    });
  });
  await app.pressTab(app.t('settings.title'));
  await pressRow(app, app.t('settings.currency.title'));
  await app.waitForText(app.t('settings.crash.message'));
  await capture('crash');
});

import type { components } from '../../src/api/schema.gen';
import type { PurchaseOutcome } from '../../src/store/purchaseStore';
import { buildGarage } from '../../test/proBuilders';
import { setSubscription } from '../../test/support/testAccount';
import type { PreviewApp } from '../support/previewApp';
import { SAMPLE_TEXTS } from '../support/sampleRecords';
import { type CaptureState, defineScenario } from '../support/scenario';

type Schemas = components['schemas'];

const VERIFY_PATTERN = '**/entitlement/verify';
const THIRD_NICKNAME = 'Land Cruiser';

function listNicknames({ locale }: PreviewApp): string[] {
  return [SAMPLE_TEXTS[locale].nickname, SAMPLE_TEXTS[locale].electricNickname];
}

async function openPaywall(app: PreviewApp): Promise<void> {
  await app.launchSignedIn({ records: { vehicles: buildGarage(...listNicknames(app)) } });
  await app.waitForText(SAMPLE_TEXTS[app.locale].nickname);
  await app.pressButton(app.t('garage.addVehicle'));
  await app.waitForText(app.t('paywall.reason.vehicleLimit'));
}

async function failVerification(app: PreviewApp, status: number, code: Schemas['ErrorCode']) {
  await app.page.route(VERIFY_PATTERN, (route) =>
    route.fulfill({ status, json: { code, message: '' } }),
  );
}

async function captureWithText(app: PreviewApp, capture: CaptureState, name: string, text: string) {
  await app.waitForText(text);
  await capture(name);
}

async function captureOutcome(app: PreviewApp, capture: CaptureState, outcome: PurchaseOutcome) {
  const name = `paywall-${outcome.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
  await captureWithText(app, capture, name, app.t(`paywall.outcome.${outcome}.title`));
}

defineScenario('purchase', async (app, capture) => {
  const { t, page } = app;
  await openPaywall(app);
  await captureWithText(app, capture, 'paywall', t('paywall.buy.year'));

  await page.route(VERIFY_PATTERN, () => undefined);
  const request = page.waitForRequest(VERIFY_PATTERN);
  await app.pressButton(t('paywall.buy.year'));
  await request;
  await captureWithText(app, capture, 'paywall-verifying', t('paywall.verifying.message'));

  await failVerification(app, 503, 'STORE_UNAVAILABLE');
  await page.reload();
  await app.pressButton(t('garage.addVehicle'));
  await captureWithText(app, capture, 'paywall-verifying-delayed', t('paywall.verifying.delayed'));

  await page.unroute(VERIFY_PATTERN);
  await page.evaluate(() => sijilFakes.appLifecycle.setState('active'));
  await captureWithText(app, capture, 'paywall-success', t('paywall.success.title'));
});

defineScenario('paywall without products', async (app, capture) => {
  const { t, page } = app;
  await app.configureFakes(({ billing }) => (billing.availability = 'unresponsive'));
  await openPaywall(app);
  await capture('paywall-loading');

  await app.setOffline(true);
  await captureWithText(app, capture, 'paywall-offline', t('paywall.offline.title'));

  await page.evaluate(() => (sijilFakes.billing.availability = 'unavailable'));
  await app.setOffline(false);
  await captureWithText(app, capture, 'paywall-unavailable', t('paywall.unavailable.title'));
});

defineScenario('outcomes in the store', async (app, capture) => {
  const { t, page } = app;
  await openPaywall(app);

  await app.pressButton(t('paywall.restore'));
  await captureOutcome(app, capture, 'nothingToRestore');

  await page.evaluate(() => (sijilFakes.billing.nextPurchaseStatus = 'cancelled'));
  await app.getControl('radio', new RegExp(t('paywall.period.month'))).click();
  await app.pressButton(t('paywall.buy.month'));
  await captureOutcome(app, capture, 'cancelled');

  await page.evaluate(() => (sijilFakes.billing.nextPurchaseStatus = 'pending'));
  await app.pressButton(t('paywall.buy.month'));
  await captureOutcome(app, capture, 'pendingApproval');

  await page.evaluate(() => (sijilFakes.billing.availability = 'unavailable'));
  await app.pressButton(t('paywall.buy.month'));
  await captureOutcome(app, capture, 'storeFailed');

  await page.evaluate(() => (sijilFakes.billing.availability = 'unresponsive'));
  await app.pressButton(t('paywall.restore'));
  await app.getControl('button', t('paywall.restoring')).waitFor();
  await capture('paywall-restoring');
});

defineScenario('outcomes on the server', async (app, capture) => {
  const { t, page } = app;
  await openPaywall(app);

  await page.evaluate(() =>
    sijilFakes.billing.deliverPurchase({ platform: 'ios', payload: 'expired', transactionId: '0' }),
  );
  await captureOutcome(app, capture, 'subscriptionEnded');

  await failVerification(app, 400, 'RECEIPT_INVALID');
  await app.pressButton(t('paywall.buy.year'));
  await captureOutcome(app, capture, 'refused');

  await failVerification(app, 409, 'RECEIPT_OWNED_BY_OTHER_ACCOUNT');
  await app.pressButton(t('paywall.restore'));
  await captureOutcome(app, capture, 'ownedByOtherAccount');
});

defineScenario('plan in Settings', async (app, capture) => {
  const { t, page } = app;
  const account = await app.launchSignedIn({ tier: 'pro' });
  await app.pressTab(t('navigation.tabs.Settings'));
  await captureWithText(app, capture, 'plan-pro', t('paywall.plan.manage'));

  await setSubscription(account, 'expired');
  await captureWithText(app, capture, 'plan-ended', t('paywall.plan.upgrade'));

  await page.route('**/sync/status', async (route) => {
    const status = (await (await route.fetch()).json()) as Schemas['SyncStatus'];
    const entitlement = { ...status.entitlement, tier: 'pro', status: 'grace' };
    await route.fulfill({ json: { ...status, entitlement } });
  });
  await setSubscription(account, 'active');
  await captureWithText(app, capture, 'plan-grace', t('paywall.plan.paymentProblem'));
});

defineScenario('without a current Pro plan', async (app, capture) => {
  const { t, page } = app;
  const vehicles = buildGarage(...listNicknames(app), THIRD_NICKNAME);
  const account = await app.launchSignedIn({ tier: 'lapsed', records: { vehicles } });
  await app.openVehicle(THIRD_NICKNAME);
  await captureWithText(app, capture, 'read-only-notice', t('paywall.readOnly.message'));

  await setSubscription(account, 'active');
  await page.getByText(t('paywall.readOnly.message')).waitFor({ state: 'detached' });
  await app.setOffline(true);
  await page.evaluate(() => {
    sijilFakes.clock.advance(8 * 24 * 60 * 60 * 1000);
    sijilFakes.appLifecycle.setState('active');
  });
  await captureWithText(app, capture, 'read-only-unconfirmed', t('paywall.offline.unconfirmed'));

  await app.pressButton(t('common.back'));
  await app.pressButton(t('garage.addVehicle'));
  await captureWithText(app, capture, 'paywall-unconfirmed', t('paywall.reason.vehicleLimit'));
});

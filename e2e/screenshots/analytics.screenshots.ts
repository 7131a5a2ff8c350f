import type { TestAccountOptions } from '../../test/support/testAccount';
import { buildLargeRecords, LONG_NICKNAMES } from '../support/largeRecords';
import type { PreviewApp } from '../support/previewApp';
import { buildSampleRecords, SAMPLE_TEXTS } from '../support/sampleRecords';
import { defineScenario } from '../support/scenario';

async function openAnalytics(app: PreviewApp, options: TestAccountOptions): Promise<void> {
  await app.launchSignedIn(options);
  await app.pressTab(app.t('navigation.tabs.Analytics'));
  await app.getControl('heading', app.t('analytics.title')).waitFor();
}

async function touchChart(app: PreviewApp, chartIndex: number): Promise<void> {
  await app.page.getByRole('slider').nth(chartIndex).click();
}

defineScenario('analytics', async (app, capture) => {
  const { t } = app;
  await openAnalytics(app, { tier: 'pro', records: buildSampleRecords(app.locale) });
  await capture('analytics-all-vehicles');

  await app.pressButton(new RegExp(t('analytics.allVehicles')));
  await capture('analytics-vehicle-picker');
  await app.getControl('radio', SAMPLE_TEXTS[app.locale].nickname).click();
  await capture('analytics-one-vehicle');

  await app.getControl('radio', t('analytics.range.long.custom')).click();
  await touchChart(app, 0);
  await capture('analytics-custom-range');

  await touchChart(app, 2);
  await touchChart(app, 1);
  await capture('analytics-trends');
});

defineScenario('analytics over ten years', async (app, capture) => {
  await openAnalytics(app, { tier: 'pro', records: buildSampleRecords(app.locale, 10) });
  await app.getControl('radio', app.t('analytics.range.long.all')).click();
  await touchChart(app, 0);
  await capture('analytics-ten-years');
});

defineScenario('analytics with one point', async (app, capture) => {
  const { vehicles, fuelEntries } = buildSampleRecords(app.locale);
  const records = { vehicles: vehicles.slice(0, 1), fuelEntries: fuelEntries.slice(0, 1) };
  await openAnalytics(app, { tier: 'pro', records });
  await capture('analytics-one-point');
});

defineScenario('analytics with an empty period', async (app, capture) => {
  const { vehicles, fuelEntries } = buildSampleRecords(app.locale);
  const records = { vehicles, fuelEntries: fuelEntries.slice(-5) };
  await openAnalytics(app, { tier: 'pro', records });
  await capture('analytics-empty-period');

  await app.pressButton(new RegExp(app.t('analytics.allVehicles')));
  await app.getControl('radio', SAMPLE_TEXTS[app.locale].electricNickname).click();
  await capture('analytics-no-costs');
});

defineScenario('analytics without vehicles', async (app, capture) => {
  await openAnalytics(app, { tier: 'pro' });
  await capture('analytics-no-vehicles');
});

defineScenario('analytics on the free plan', async (app, capture) => {
  await openAnalytics(app, { records: buildSampleRecords(app.locale, 1) });
  await capture('analytics-locked');

  await app.setOffline(true);
  await app.waitForText(app.t('sync.banner.offline'));
  await capture('analytics-locked-offline');
});

defineScenario('analytics with long names and large values', async (app, capture) => {
  const { page, t } = app;
  await openAnalytics(app, { tier: 'pro', records: buildLargeRecords(app.locale) });
  await capture('analytics-large-values');

  await page.getByText(t('analytics.trend.chargingPrice')).scrollIntoViewIfNeeded();
  await capture('analytics-charging');

  await app.pressButton(new RegExp(t('analytics.allVehicles')));
  await app.getControl('radio', LONG_NICKNAMES[app.locale]).click();
  await app.getControl('radio', t('analytics.range.long.all')).click();
  await capture('analytics-long-name');
});

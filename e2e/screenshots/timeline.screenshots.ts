import { expect } from '@playwright/test';

import { buildVehicle } from '../../test/builders';
import { buildSampleRecords, SAMPLE_TEXTS } from '../support/sampleRecords';
import { defineScenario } from '../support/scenario';

defineScenario('timeline', async (app, capture) => {
  await app.launchSignedIn({ records: buildSampleRecords(app.locale) });
  await app.pressTab(app.t('navigation.tabs.Timeline'));
  await capture('timeline');
  await app.fillField(app.t('timeline.search'), SAMPLE_TEXTS[app.locale].provider);
  await expect(app.page.getByText(app.t('entries.expenseCategories.wash'))).toHaveCount(0);
  await capture('timeline-search');
  await app.fillField(app.t('timeline.search'), 'RKD 0000');
  await app.waitForText(app.t('timeline.noMatchesTitle'));
  await capture('timeline-no-matches');
});

defineScenario('timeline filters on a narrow phone', async (app, capture) => {
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.launchSignedIn({ records: buildSampleRecords(app.locale) });
  await app.pressTab(app.t('navigation.tabs.Timeline'));
  await app.pressButton(new RegExp(app.t('timeline.kindFilter')));
  await capture('timeline-filter-sheet', ['320']);
});

defineScenario('empty timeline', async (app, capture) => {
  await app.launchSignedIn({ records: { vehicles: [buildVehicle()] } });
  await app.pressTab(app.t('navigation.tabs.Timeline'));
  await capture('timeline-empty');
});

import { expect } from '@playwright/test';

import { buildSampleRecords, SAMPLE_TEXTS } from '../support/sampleRecords';
import { defineScenario } from '../support/scenario';

defineScenario('vehicle photo', async (app, capture) => {
  const { page, t, locale } = app;
  await app.launchSignedIn({ tier: 'pro', records: buildSampleRecords(locale) });
  await app.openVehicle(SAMPLE_TEXTS[locale].nickname);
  await app.pressButton(t('navigation.editVehicle'));
  await app.pressButton(t('photos.add'));
  await capture('photo-source-sheet');

  await app.pressButton(t('photos.library'));
  await app.pressButton(t('photos.view', { position: 1 }));
  await expect(app.getControl('img', t('photos.viewerTitle'))).toBeVisible();
  await capture('photo-viewer');

  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.save'));
  await app.pressButton(t('common.back'));
  await expect(page.locator('img').first()).toBeVisible();
  await capture('garage-with-photo');
});

defineScenario('receipt photos', async (app, capture) => {
  const { page, t, locale } = app;
  await app.launchSignedIn({ tier: 'pro', records: buildSampleRecords(locale) });
  await app.pressButton(t('navigation.quickAdd.title'));
  await app.pressButton(t('navigation.quickAdd.expense'));
  await app.pressButton(t('photos.add'));
  await app.pressButton(t('photos.library'));
  await page.evaluate(() => (sijilFakes.photoPicker.result = { status: 'permissionDenied' }));
  await app.pressButton(t('photos.add'));
  await app.pressButton(t('photos.camera'));
  await app.getControl('button', t('photos.openSettings')).scrollIntoViewIfNeeded();
  await capture('receipt-photos-camera-denied');
});

import { randomUUID } from 'node:crypto';

import { expect, type Locator } from '@playwright/test';

import { buildExpenseEntry, buildVehicle } from '../../test/builders';
import { buildSampleRecords, SAMPLE_TEXTS } from '../support/sampleRecords';
import { defineScenario } from '../support/scenario';

/** The photo field ends its form, so only the smallest viewport needs scrolling to show it. */
async function scrollIntoSmallestViewport(locator: Locator): Promise<void> {
  await locator.page().setViewportSize({ width: 320, height: 640 });
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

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
  await scrollIntoSmallestViewport(app.getControl('button', t('photos.openSettings')));
  await capture('receipt-photos-camera-denied');
});

defineScenario('a photo that is not downloaded', async (app, capture) => {
  const { t, locale } = app;
  const { nickname } = SAMPLE_TEXTS[locale];
  const expense = buildExpenseEntry();
  const { updatedAt, vehicleId } = expense;
  const owner = { ownerTable: 'expenseEntries', ownerId: expense.id, vehicleId } as const;
  // Without an upload, the attachment has no content on the server.
  const attachments = [{ ...owner, id: randomUUID(), createdAt: updatedAt, updatedAt }];
  await app.launchSignedIn({
    tier: 'pro',
    records: { vehicles: [buildVehicle({ nickname })], expenseEntries: [expense], attachments },
  });
  await app.openVehicle(nickname, t('navigation.tabs.Expenses'));
  await app.waitForText(t('entries.expenseCategories.wash'));
  await capture('expense-list-with-photo');

  await app.pressButton(/40\.00/);
  await scrollIntoSmallestViewport(app.page.getByText(t('photos.awaitingDownload')));
  await capture('receipt-photo-not-downloaded');
});

defineScenario('a photo over the quota', async (app, capture) => {
  const { page, t, locale } = app;
  await app.launchSignedIn({ tier: 'pro', records: buildSampleRecords(locale) });
  await page.route('**/attachments/*/content', (route) =>
    route.fulfill({ status: 403, json: { code: 'QUOTA_EXCEEDED', message: 'quota exceeded' } }),
  );
  await app.pressButton(t('navigation.quickAdd.title'));
  await app.pressButton(t('navigation.quickAdd.expense'));
  await app.fillField(t('entries.fields.amount'), '25.50');
  await app.pressButton(t('photos.add'));
  await app.pressButton(t('photos.library'));
  await expect(app.getControl('button', t('photos.view', { position: 1 }))).toBeVisible();
  await app.pressButton(t('common.save'));

  await app.pressButton(/25\.50/);
  await scrollIntoSmallestViewport(page.getByText(t('photos.errors.quotaExceeded')));
  await capture('receipt-photo-quota');
});

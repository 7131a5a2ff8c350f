import { expect, test } from '@playwright/test';

import { buildVehicle } from '../../test/builders';
import { PreviewApp } from '../support/previewApp';

test('the lock draws no record, and a half-filled form saves after the unlock', async ({
  page,
}) => {
  const app = new PreviewApp(page);
  await app.launchSignedIn({ records: { vehicles: [buildVehicle()] } });
  await app.pressTab('Settings');
  await app.getControl('switch', 'Biometric lock').click();
  await app.pressTab('Garage');
  await app.openVehicle('Daily Corolla', 'Expenses');
  await app.pressButton('Add expense');
  await app.fillField('Amount', '25.50');

  await page.evaluate(() => {
    sijilFakes.biometrics.outcome = 'failed';
    sijilFakes.appLifecycle.setState('background');
    sijilFakes.clock.advance(90_000);
    sijilFakes.appLifecycle.setState('active');
  });
  await app.waitForText('Sijil is locked');
  // Playwright's own visibility check ignores opacity.
  const isRecordDrawn = await page
    .getByText('Daily Corolla')
    .evaluateAll((elements) =>
      elements.some((element) => element.checkVisibility({ opacityProperty: true })),
    );
  expect(isRecordDrawn).toBe(false);
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Daily Corolla|25\.50/);

  await page.evaluate(() => (sijilFakes.biometrics.outcome = 'succeeded'));
  await app.pressButton('Unlock');
  await app.pressButton('Save');
  await expect(app.getControl('button', /25\.50/)).toBeInViewport();
});

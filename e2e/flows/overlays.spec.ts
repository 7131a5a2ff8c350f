import { expect, type Page, test } from '@playwright/test';

import { buildVehicle } from '../../test/builders';
import { PreviewApp } from '../support/previewApp';

async function launchWithVehicle(page: Page): Promise<PreviewApp> {
  const app = new PreviewApp(page);
  await app.launchSignedIn({ records: { vehicles: [buildVehicle()] } });
  return app;
}

test('a downward drag closes a sheet', async ({ page }) => {
  const app = await launchWithVehicle(page);
  await app.pressButton('Quick add');

  await page.getByRole('heading', { name: 'Quick add' }).hover();
  await page.mouse.down();
  await page.mouse.move(80, 840, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the Tab key reaches no control behind the lock', async ({ page }) => {
  const app = await launchWithVehicle(page);
  await app.pressTab('Settings');
  await app.getControl('switch', 'Biometric lock').click();
  await expect(app.getControl('switch', 'Biometric lock')).toBeChecked();
  await page.evaluate(() => {
    sijilFakes.biometrics.outcome = 'failed';
    sijilFakes.appLifecycle.setState('background');
    sijilFakes.clock.advance(90_000);
    sijilFakes.appLifecycle.setState('active');
  });
  await app.getControl('button', 'Unlock').focus();

  for (let pressCount = 0; pressCount < 3; pressCount++) {
    await page.keyboard.press('Shift+Tab');
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
  }
});

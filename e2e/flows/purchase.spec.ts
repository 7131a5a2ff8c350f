import { expect, test } from '@playwright/test';

import { buildGarage } from '../../test/proBuilders';
import { PreviewApp } from '../support/previewApp';

test('a purchase opens the vehicle form and reaches a second device', async ({ page, browser }) => {
  const app = new PreviewApp(page);
  const account = await app.launchSignedIn({
    records: { vehicles: buildGarage('Corolla', 'Ioniq') },
  });
  const secondApp = new PreviewApp(await browser.newPage());
  await secondApp.launch(account);
  await secondApp.pressTab('Settings');
  await secondApp.waitForText('Free plan');

  await app.pressButton('Add vehicle');
  await app.pressButton('Buy yearly');
  await app.pressButton('Continue');

  await expect(app.getControl('textbox', 'Nickname')).toBeVisible();
  await expect(secondApp.getControl('link', 'Sijil Pro, Manage')).toBeVisible();
  await secondApp.page.close();
});

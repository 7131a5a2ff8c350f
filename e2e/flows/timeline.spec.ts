import { expect, test, type Page } from '@playwright/test';

import { buildExpenseEntry, buildVehicle } from '../../test/builders';
import { PreviewApp } from '../support/previewApp';
import { getDateBeforeToday } from '../support/sampleRecords';

async function openLongTimeline(page: Page): Promise<PreviewApp> {
  const expenseEntries = Array.from({ length: 5000 }, (_, index) =>
    buildExpenseEntry({ date: getDateBeforeToday(index), notes: `Receipt ${index}` }),
  );
  const app = new PreviewApp(page);
  await app.launchSignedIn({ records: { vehicles: [buildVehicle()], expenseEntries } });
  await app.pressTab('Timeline');
  await app.waitForText('Receipt 0');
  return app;
}

test('a long Timeline can be left while its search results render', async ({ page }) => {
  const app = await openLongTimeline(page);
  await app.fillField('Search entries', 'Receipt 499');
  await app.waitForText('Receipt 4990');

  await app.pressButton('Clear search');
  await app.pressTab('Garage');
  await app.pressTab('Timeline');

  await expect(app.getControl('button', /Receipt 0/)).toBeVisible();
});

test('a long Timeline stays virtualised while another tab hides it', async ({ page }) => {
  const app = await openLongTimeline(page);

  await app.pressTab('Garage');
  await app.openVehicle('Daily Corolla');
  await app.waitForText('Maintenance health');

  expect(await page.getByText(/Receipt \d+/).count()).toBeLessThan(100);
});

import { expect, test } from '@playwright/test';

import { buildExpenseEntry, buildVehicle } from '../../test/builders';
import { PreviewApp } from '../support/previewApp';

async function editAmountOffline(app: PreviewApp, amount: string): Promise<void> {
  await app.openVehicle('Daily Corolla', 'Expenses');
  await app.setOffline(true);
  await app.pressButton(/^Wash/);
  await app.fillField('Amount', amount);
  await app.pressButton('Save');
  await expect(app.getControl('button', /^Wash/)).toContainText('Pending');
}

test('the later of two offline edits wins, although it syncs first', async ({ page, browser }) => {
  const earlierApp = new PreviewApp(page);
  const account = await earlierApp.launchSignedIn({
    records: { vehicles: [buildVehicle()], expenseEntries: [buildExpenseEntry()] },
  });
  const laterApp = new PreviewApp(await browser.newPage());
  await laterApp.launch(account);
  await editAmountOffline(earlierApp, '11');
  await editAmountOffline(laterApp, '22');

  for (const app of [laterApp, earlierApp]) {
    await app.setOffline(false);
    await expect(app.getControl('button', /^Wash/)).not.toContainText('Pending');
  }

  for (const app of [laterApp, earlierApp]) {
    await expect(app.getControl('button', /^Wash/)).toContainText('22.00');
  }
  await laterApp.page.close();
});

import { expect, test } from '@playwright/test';

import { getSharedServer } from '../../test/support/sharedServer';
import { queryDatabase } from '../../test/support/temporaryDatabase';
import { createTestEmail, TEST_PASSWORD } from '../../test/support/testAccount';
import { PreviewApp } from '../support/previewApp';

async function submitCredentials(app: PreviewApp, email: string, buttonName: string) {
  await app.fillField('Email', email);
  await app.page
    .getByLabel('Password', { exact: true })
    .filter({ visible: true })
    .fill(TEST_PASSWORD);
  await app.pressButton(buttonName);
}

/** Uses only the keyboard, so it depends on the initial focus and the next-field order. */
async function logFill(app: PreviewApp, ...numbers: string[]) {
  await app.pressButton('Add fill-up');
  await expect(app.getControl('textbox', 'Litres')).toBeFocused();
  for (const text of numbers) {
    await app.page.keyboard.type(text);
    await app.page.keyboard.press('Enter');
  }
  await app.pressButton('Save');
}

test('a fill logged offline reaches PostgreSQL and a second device', async ({ page, browser }) => {
  const app = new PreviewApp(page);
  const email = createTestEmail();
  const thirdFill = app.getControl('button', /11,100 km/);

  await test.step('create an account and a vehicle', async () => {
    await app.launch();
    await app.pressButton('Create account');
    await app.waitForText('Create your account');
    await submitCredentials(app, email, 'Create account');
    await app.pressButton('Add vehicle');
    await app.fillField('Nickname', 'Daily Corolla');
    await app.fillField('Make', 'Toyota');
    await app.fillField('Model', 'Corolla');
    await app.fillField('Year', '2019');
    await app.getControl('radio', 'Kilometres').click();
    await app.fillField('Starting odometer', '10000');
    await app.pressButton('Save');
  });

  await test.step('two full fills give 7.0 L/100 km', async () => {
    await app.pressTab('Fuel');
    await logFill(app, '40.5', '2.35', '10000');
    await logFill(app, '42', '10600');
    await expect(app.getControl('button', /10,600 km/)).toContainText('7.0 L/100 km');
    await expect(page.getByText('Pending')).toHaveCount(0);
  });

  await test.step('a third fill, logged offline, survives a relaunch', async () => {
    await app.setOffline(true);
    await logFill(app, '40', '11100');
    await expect(thirdFill).toContainText('Pending');
    await page.reload();
    await app.openVehicle('Daily Corolla', 'Fuel');
    await expect(thirdFill).toContainText('Pending');
  });

  await test.step('reconnecting stores it in PostgreSQL', async () => {
    await page.evaluate(() => sijilFakes.network.setOnline(false));
    await app.setOffline(false);
    await expect(thirdFill).not.toContainText('Pending');
    const rows = await queryDatabase(
      getSharedServer().databaseUrl,
      `SELECT odometer, total FROM fuel_entries JOIN users ON users.id = user_id
       WHERE email = $1 ORDER BY odometer`,
      [email],
    );
    expect(rows).toEqual([
      { odometer: 10_000, total: '95.18' },
      { odometer: 10_600, total: '98.70' },
      { odometer: 11_100, total: '94.00' },
    ]);
  });

  await test.step('a second browser profile shows it', async () => {
    const secondApp = new PreviewApp(await browser.newPage());
    await secondApp.launch();
    await submitCredentials(secondApp, email, 'Sign in');
    await secondApp.openVehicle('Daily Corolla', 'Fuel');
    await expect(secondApp.getControl('button', /11,100 km/)).toContainText('8.0 L/100 km');
    await secondApp.page.close();
  });
});

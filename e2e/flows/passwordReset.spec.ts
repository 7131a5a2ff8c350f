import { expect, test } from '@playwright/test';

import { buildVehicle } from '../../test/builders';
import { waitForMailLink } from '../../test/support/accountActions';
import { createTestAccount } from '../../test/support/testAccount';
import { PreviewApp } from '../support/previewApp';

const NEW_PASSWORD = 'a new password';

test('a reset leads from the mailed link to a sign-in with the new password', async ({ page }) => {
  const { email } = await createTestAccount({ records: { vehicles: [buildVehicle()] } });
  const app = new PreviewApp(page);
  await app.launch();
  await app.fillField('Email', email);
  await app.pressButton('Reset password');
  await app.pressButton('Send reset link');

  const resetPage = await page.context().newPage();
  await resetPage.goto(await waitForMailLink(email, 'reset'));
  await resetPage.getByLabel(/^\s*New password/).fill(NEW_PASSWORD);
  await resetPage.getByLabel('Repeat new password').fill(NEW_PASSWORD);
  await resetPage.getByRole('button', { name: 'Save password' }).click();
  await expect(resetPage.getByRole('heading')).toHaveText('Password changed');
  await resetPage.close();

  await app.pressButton('Back to sign in');
  await app.fillField('Password', NEW_PASSWORD);
  await app.pressButton('Sign in');

  await expect(page.getByText('Daily Corolla')).toBeVisible();
});

import { expect, test } from '@playwright/test';

import { PreviewApp } from '../support/previewApp';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

async function openAddForm(app: PreviewApp): Promise<void> {
  await app.launchSignedIn();
  await app.pressButton('Add vehicle');
}

test('Save scrolls to the first error', async ({ page }) => {
  const app = new PreviewApp(page);
  await openAddForm(app);
  await app.fillField('VIN', '123');
  await app.fillField('Starting odometer', '100');
  await app.fillField('Year', '2019');
  await app.fillField('Nickname', 'Hilux');

  await app.pressButton('Save');

  await expect(page.getByText('A VIN has exactly 17 characters')).toBeInViewport();
});

test('the return key moves to the next field', async ({ page }) => {
  const app = new PreviewApp(page);
  await openAddForm(app);

  await app.getControl('textbox', 'Nickname').press('Enter');

  await expect(app.getControl('textbox', 'Make')).toBeFocused();
});

test('discarding closes the dialog and the form', async ({ page }) => {
  const app = new PreviewApp(page);
  await openAddForm(app);
  await app.fillField('Nickname', 'Hilux');
  await app.pressButton('Close');

  await app.pressButton('Discard');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(app.getControl('heading', 'Add your first vehicle')).toBeVisible();
});

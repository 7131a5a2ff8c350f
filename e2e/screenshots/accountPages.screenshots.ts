import type { Page } from '@playwright/test';

import { waitForMailLink } from '../../test/support/accountActions';
import { nodeAxios } from '../../test/support/nodeAxios';
import { getSharedServer } from '../../test/support/sharedServer';
import { createTestAccount } from '../../test/support/testAccount';
import { defineScenario } from '../support/scenario';

/** Types one value into each visible field, submits the form and waits for the next page. */
async function submitForm(page: Page, ...values: string[]): Promise<void> {
  for (const [index, value] of values.entries()) {
    await page.getByRole('textbox').nth(index).fill(value);
  }
  await Promise.all([page.waitForEvent('load'), page.getByRole('button').click()]);
}

defineScenario('pages of the server', async ({ page, locale }, capture) => {
  const { apiUrl } = getSharedServer();
  const { email } = await createTestAccount({ locale });

  await page.goto(await waitForMailLink(email, 'confirmation'));
  await capture('page-confirmation');
  await submitForm(page);
  await capture('page-confirmation-done');

  await nodeAxios.post(`${apiUrl}/auth/reset`, { email });
  const resetLink = await waitForMailLink(email, 'reset');
  await page.goto(resetLink);
  await capture('page-reset');
  await submitForm(page, 'first password', 'second password');
  await capture('page-reset-mismatch');
  await submitForm(page, 'first password', 'first password');
  await capture('page-reset-done');
  await page.goto(resetLink);
  await capture('page-link-invalid');

  await page.goto(`${apiUrl}/delete-account?lang=${locale}`);
  await capture('page-deletion-request');
  await submitForm(page, email);
  await capture('page-deletion-requested');
  await page.goto(await waitForMailLink(email, 'deletion'));
  await capture('page-deletion');
  await submitForm(page);
  await capture('page-deletion-done');
});

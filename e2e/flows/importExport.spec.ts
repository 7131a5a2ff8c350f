import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { pullRecords } from '../../test/support/testAccount';
import { PreviewApp } from '../support/previewApp';
import { buildSampleRecords } from '../support/sampleRecords';

test('an export from one account imports into another', async ({ page, browser }) => {
  const records = buildSampleRecords('ar', 10);
  const firstApp = new PreviewApp(page);
  await firstApp.launchSignedIn({ tier: 'pro', records });
  await firstApp.pressTab('Settings');
  await firstApp.pressButton('Export CSV');
  const download = page.waitForEvent('download');
  await firstApp.pressButton('Share file');
  const buffer = await readFile(await (await download).path());

  const secondApp = new PreviewApp(await browser.newPage());
  const account = await secondApp.launchSignedIn();
  await secondApp.pressButton('Import from another app');
  const fileChooser = secondApp.page.waitForEvent('filechooser');
  await secondApp.pressButton('Choose file');
  await (await fileChooser).setFiles({ name: 'Sijil.csv', mimeType: 'text/csv', buffer });
  await secondApp.pressButton('Preview');
  await secondApp.pressButton(/^Import [\d,]+ records$/);
  await secondApp.waitForText('Import complete');

  await expect
    .poll(() => pullRecords(account, 'fuelEntries'))
    .toHaveLength(records.fuelEntries.length);
  const nicknames = (await pullRecords(account, 'vehicles')).map(({ nickname }) => nickname);
  expect(nicknames.sort()).toEqual(records.vehicles.map(({ nickname }) => nickname).sort());
});

import { expect, test } from '@playwright/test';

import { buildReminder, buildVehicle } from '../../test/builders';
import { pullRecords } from '../../test/support/testAccount';
import { PreviewApp } from '../support/previewApp';

const records = {
  vehicles: [buildVehicle({ startOdometer: 29_000 })],
  reminders: [buildReminder({ category: 'oil', dueOdometer: 30_000, repeatDistance: 10_000 })],
};

test('a new reading notifies, and the notification leads to the linked service', async ({
  page,
}) => {
  const app = new PreviewApp(page);
  await app.configureFakes(({ notifications }) => {
    notifications.permission = 'granted';
  });
  const account = await app.launchSignedIn({ records });
  await app.openVehicle('Daily Corolla');
  await app.pressButton('Update odometer');
  await app.fillField('Odometer', '30100');
  await app.pressButton('Save');

  await expect
    .poll(() => page.evaluate(() => sijilFakes.notifications.presented))
    .toMatchObject([
      { title: 'Oil change · Daily Corolla', body: 'It was due at 30,000\u00a0km.' },
    ]);
  await page.evaluate(() => {
    const { presented, emitTap } = sijilFakes.notifications;
    presented.forEach(({ target }) => emitTap(target));
  });
  await app.pressButton('Log service');
  await app.fillField('Cost', '180');
  await app.pressButton('Save');

  await app.waitForText('Nothing is due');
  await expect
    .poll(() => pullRecords(account, 'reminders'))
    .toMatchObject([{ dueOdometer: 40_100 }]);
});

test('a swipe deletes a reminder once the time to undo has passed', async ({ page }) => {
  const app = new PreviewApp(page);
  const account = await app.launchSignedIn({ records });
  await app.openVehicle('Daily Corolla', 'Reminders');

  await app.getControl('button', /Every 10,000 km/).hover({ position: { x: 300, y: 30 } });
  const box = await app.getControl('button', /Every 10,000 km/).boundingBox();
  await page.mouse.down();
  await page.mouse.move(40, (box?.y ?? 0) + 30, { steps: 12 });
  await page.mouse.up();

  await app.waitForText('Reminder deleted');
  await expect.poll(() => pullRecords(account, 'reminders')).toEqual([]);
});

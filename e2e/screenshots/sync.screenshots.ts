import { randomUUID } from 'node:crypto';

import { createFakeFileStorage } from '../../dev/fakes/fakeFileStorage';
import { createFakeKeyValueStorage } from '../../dev/fakes/fakeKeyValueStorage';
import { buildFuelEntry, buildReminder, buildVehicle } from '../../test/builders';
import { queueRecords } from '../../test/support/queuedChanges';
import { getSharedServer } from '../../test/support/sharedServer';
import { createTestAccount, pushRecords } from '../../test/support/testAccount';
import { LONG_NICKNAMES } from '../support/largeRecords';
import type { PreviewApp } from '../support/previewApp';
import { buildSampleRecords, getDateBeforeToday } from '../support/sampleRecords';
import { defineScenario } from '../support/scenario';

/** A free account whose third vehicle, added offline with a fill and a reminder, is rejected. */
async function launchWithRejectedVehicle(app: PreviewApp) {
  const { locale } = app;
  const records = buildSampleRecords(locale);
  const account = await createTestAccount({ locale, records });
  const vehicleId = randomUUID();
  const createdAt = new Date().toISOString();
  const files = createFakeFileStorage();
  queueRecords({ files, keyValueStorage: createFakeKeyValueStorage() }, account, {
    vehicles: [buildVehicle({ id: vehicleId, nickname: LONG_NICKNAMES[locale], createdAt })],
    fuelEntries: [buildFuelEntry({ vehicleId, date: getDateBeforeToday(1), total: '999999.99' })],
    reminders: [buildReminder({ ...records.reminders[0], id: randomUUID(), vehicleId })],
  });

  await app.launch(account);
  await app.waitForText(app.t('garage.title'));
  await app.page.evaluate(
    (contents) => contents.forEach(([path, text]) => sijilFakes.files.writeText(path, text)),
    [...files.contents],
  );
  await app.page.reload();
  await app.waitForText(app.t('sync.banner.rejected', { count: 3 }));
}

defineScenario('rejected changes', async (app, capture) => {
  await launchWithRejectedVehicle(app);
  await capture('sync-banner-rejected');

  await app.openVehicle(LONG_NICKNAMES[app.locale]);
  await app.waitForText(app.t('sync.rejectionTitle'));
  await capture('sync-rejection-notice');
  await app.pressButton(app.t('common.back'));

  await app.pressButton(app.t('sync.banner.rejected', { count: 3 }));
  await app.waitForText(app.t('sync.sections.rejected'));
  await capture('unsynced-rejected');

  await app.pressButton(app.t('sync.discardAll'));
  await capture('unsynced-discard-dialog');

  await app.pressButton(app.t('sync.discardDialog.confirm'));
  await app.waitForText(app.t('sync.empty.title'));
  await capture('unsynced-empty');
});

defineScenario('pending changes', async (app, capture) => {
  await launchWithRejectedVehicle(app);
  await app.pressButton(app.t('sync.banner.rejected', { count: 3 }));
  await app.page.route(`${getSharedServer().apiUrl}/**`, (route) => route.abort());

  await app.pressButton(app.t('sync.retryAll'));
  await app.waitForText(app.t('sync.status.serverFailure'));
  await capture('unsynced-server-failure');

  await app.pressButton(app.t('common.back'));
  await capture('sync-banner-server-failure');

  await app.setOffline(true);
  await app.pressButton(app.t('sync.banner.offlinePending', { count: 3 }));
  await app.waitForText(app.t('sync.status.offline'));
  await capture('unsynced-offline');
});

defineScenario('full disk', async (app, capture) => {
  const account = await app.launchSignedIn();
  await app.page.evaluate(() => (sijilFakes.files.isDiskFull = true));
  await pushRecords(account, { vehicles: [buildVehicle()] });
  await app.waitForText(app.t('sync.banner.deviceFailure'));
  await capture('sync-banner-device-failure');

  await app.pressButton(app.t('sync.banner.deviceFailure'));
  await app.waitForText(app.t('sync.status.deviceFailure'));
  await capture('unsynced-device-failure');
});

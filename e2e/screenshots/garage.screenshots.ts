import { randomUUID } from 'node:crypto';

import { buildReminder, buildVehicle } from '../../test/builders';
import { pushRecords } from '../../test/support/testAccount';
import { buildSampleRecords, getDateBeforeToday, SAMPLE_TEXTS } from '../support/sampleRecords';
import { defineScenario } from '../support/scenario';

const LONG_TEXTS = {
  en: {
    nickname: 'Grandfather’s long-distance Land Cruiser',
    reminder: 'Replace the timing belt, water pump and both tensioners',
  },
  ar: {
    nickname: 'لاندكروزر الوالد للسفر والرحلات البرية',
    reminder: 'تغيير سير التوقيت ومضخة الماء والشدّادات الأمامية والخلفية',
  },
};

defineScenario('empty garage', async (app, capture) => {
  await app.launchSignedIn();
  await app.waitForText(app.t('garage.empty.title'));
  await capture('garage-empty');
});

defineScenario('garage and overview', async (app, capture) => {
  const { nickname, electricNickname } = SAMPLE_TEXTS[app.locale];
  await app.launchSignedIn({ tier: 'pro', records: buildSampleRecords(app.locale) });
  await app.waitForText(nickname);
  await capture('garage');

  await app.openVehicle(nickname);
  await capture('overview');
  await app.getControl('button', app.t('overview.serviceHistory')).scrollIntoViewIfNeeded();
  await capture('overview-end');

  await app.page.reload();
  await app.openVehicle(electricNickname);
  await capture('overview-new-vehicle');

  await app.page.reload();
  await app.waitForText(nickname);
  await app.setOffline(true);
  await capture('garage-offline');
});

defineScenario('long names, locked and archived vehicles', async (app, capture) => {
  const texts = LONG_TEXTS[app.locale];
  const { nickname, electricNickname } = SAMPLE_TEXTS[app.locale];
  const createdAt = '2026-02-01T08:00:00.000Z';
  const records = {
    vehicles: [
      buildVehicle({
        nickname: texts.nickname,
        model: 'Land Cruiser 300 GR Sport',
        startOdometer: 1_284_500,
      }),
      buildVehicle({
        id: randomUUID(),
        nickname: 'Hilux',
        model: 'Hilux',
        plate: 'TRK 55',
        createdAt: '2026-01-15T08:00:00.000Z',
      }),
      buildVehicle({ id: randomUUID(), nickname, plate: 'RKD 4821', createdAt }),
      buildVehicle({ id: randomUUID(), nickname: electricNickname, archivedAt: createdAt }),
    ],
    reminders: [
      buildReminder({ title: texts.reminder, dueOdometer: 1_150_000 }),
      buildReminder({
        title: app.t('reminders.category.brakes'),
        category: 'brakes',
        dueOdometer: 1_284_500,
      }),
      buildReminder({
        title: app.t('reminders.category.registration'),
        category: 'registration',
        dueDate: getDateBeforeToday(40),
      }),
    ],
  };
  await app.launchSignedIn({ tier: 'lapsed', records });
  await app.waitForText(texts.nickname);
  await capture('garage-long-names');
  await app.page.getByText(app.t('garage.archived')).scrollIntoViewIfNeeded();
  await capture('garage-locked-archived');
  await app.pressButton(app.t('navigation.quickAdd.title'));
  await capture('quick-add-long-names');
  await app.pressButton(app.t('common.close'));

  await app.openVehicle(texts.nickname);
  await capture('overview-overdue');
  await app.pressTab(app.t('navigation.tabs.Reminders'));
  await capture('reminders-long-names');

  await app.page.reload();
  await app.openVehicle(electricNickname);
  await capture('overview-locked-archived');
});

defineScenario('pending and rejected vehicle', async (app, capture) => {
  const { t } = app;
  const { nickname, electricNickname } = SAMPLE_TEXTS[app.locale];
  const account = await app.launchSignedIn();
  await app.setOffline(true);
  await app.pressButton(t('garage.addVehicle'));
  await app.fillField(t('vehicles.fields.nickname'), nickname);
  await app.fillField(t('vehicles.fields.year'), '2019');
  await app.fillField(t('vehicles.fields.startOdometer'), '48250');
  await app.pressButton(t('common.save'));
  await app.pressButton(t('common.back'));
  await capture('garage-pending');

  // Another device fills the free plan before this one reconnects.
  const createdAt = `${getDateBeforeToday(-1)}T08:00:00.000Z`;
  await pushRecords(account, {
    vehicles: [
      buildVehicle({ nickname: electricNickname, fuelType: 'electric', createdAt }),
      buildVehicle({ id: randomUUID(), nickname: 'Hilux', model: 'Hilux', createdAt }),
    ],
  });
  await app.setOffline(false);
  await app.waitForText(t('sync.rejected'));
  await capture('garage-rejected');
  await app.openVehicle(nickname);
  await capture('overview-rejected');
});

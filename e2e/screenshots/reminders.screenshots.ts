import { buildReminder, buildVehicle } from '../../test/builders';
import { buildSampleRecords, getDateBeforeToday, SAMPLE_TEXTS } from '../support/sampleRecords';
import { defineScenario } from '../support/scenario';

defineScenario('reminder list and completion', async (app, capture) => {
  const { t } = app;
  const { nickname, reminders: titles } = SAMPLE_TEXTS[app.locale];
  await app.configureFakes(({ notifications }) => {
    notifications.permission = 'granted';
  });
  await app.launchSignedIn({ records: buildSampleRecords(app.locale) });
  await app.openVehicle(nickname, t('navigation.tabs.Reminders'));
  await capture('reminders');

  await app.pressButton(new RegExp(`^${titles[0]}`));
  await capture('reminder-form-edit');
  await app.pressButton(t('reminders.action.markDone'));
  await capture('reminder-mark-done');
  await app.pressButton(t('common.save'));
  await app.waitForText(t('reminders.complete.saved'));
  await capture('reminder-marked-done');
});

defineScenario('completed reminders', async (app, capture) => {
  const { t } = app;
  const { nickname } = SAMPLE_TEXTS[app.locale];
  const reminders = (['battery', 'registration'] as const).map((category, index) =>
    buildReminder({
      title: t(`reminders.category.${category}`),
      category,
      dueDate: getDateBeforeToday(3 + index * 400),
      lastCompletedDate: getDateBeforeToday(5 + index * 400),
      status: 'done',
    }),
  );
  await app.launchSignedIn({ records: { vehicles: [buildVehicle({ nickname })], reminders } });
  await app.openVehicle(nickname, t('navigation.tabs.Reminders'));
  await app.page.getByText(t('reminders.action.reopen')).last().scrollIntoViewIfNeeded();
  await capture('reminders-completed');
});

defineScenario('service for a reminder', async (app, capture) => {
  const { t } = app;
  const { nickname, reminders: titles } = SAMPLE_TEXTS[app.locale];
  await app.launchSignedIn({ records: buildSampleRecords(app.locale) });
  await app.openVehicle(nickname);
  const action = t('reminders.action.logService');
  await app.pressButton(t('reminders.action.forReminder', { action, title: titles[0] }));
  await app.getControl('button', t('photos.add')).scrollIntoViewIfNeeded();
  await capture('service-form-linked');
});

defineScenario('first reminder', async (app, capture) => {
  const { t } = app;
  await app.configureFakes(({ notifications }) => {
    notifications.promptResult = 'denied';
  });
  await app.launchSignedIn({ records: buildSampleRecords(app.locale) });
  await app.openVehicle(SAMPLE_TEXTS[app.locale].electricNickname, t('navigation.tabs.Reminders'));
  await capture('reminders-empty');

  await app.pressButton(t('reminders.add'));
  await app.pressButton(t('common.save'));
  await capture('reminder-form-errors');
  await app.getControl('radio', t('reminders.category.brakes')).click();
  await app.getControl('switch', t('reminders.form.notify')).scrollIntoViewIfNeeded();
  await capture('reminder-form-template');

  await app.setOffline(true);
  await app.pressButton(t('common.save'));
  await app.waitForText(t('reminders.permission.message'));
  await capture('reminders-pending-notifications-off');
});

defineScenario('reminder of a read-only vehicle', async (app, capture) => {
  const { nickname, reminders: titles } = SAMPLE_TEXTS[app.locale];
  const olderVehicles = ['First', 'Second'].map((name) =>
    buildVehicle({
      id: crypto.randomUUID(),
      nickname: name,
      createdAt: '2025-01-01T08:00:00.000Z',
    }),
  );
  await app.launchSignedIn({
    tier: 'lapsed',
    records: {
      vehicles: [...olderVehicles, buildVehicle({ nickname })],
      reminders: [buildReminder({ title: titles[0], dueOdometer: 30_000, repeatDistance: 10_000 })],
    },
  });
  await app.openVehicle(nickname, app.t('navigation.tabs.Reminders'));
  await capture('reminders-read-only');
  await app.pressButton(new RegExp(`^${titles[0]}`));
  await capture('reminder-form-read-only');
});

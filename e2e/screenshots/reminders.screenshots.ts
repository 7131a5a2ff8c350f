import { buildReminder } from '../../test/builders';
import { buildSampleRecords, getDateBeforeToday, SAMPLE_TEXTS } from '../support/sampleRecords';
import { defineScenario } from '../support/scenario';

defineScenario('reminder list and completion', async (app, capture) => {
  const { t } = app;
  const { nickname, reminders: titles } = SAMPLE_TEXTS[app.locale];
  const records = buildSampleRecords(app.locale);
  records.reminders.push(
    buildReminder({
      title: t('reminders.category.battery'),
      category: 'battery',
      dueDate: getDateBeforeToday(30),
      lastCompletedDate: getDateBeforeToday(33),
      status: 'done',
    }),
  );
  await app.configureFakes(({ notifications }) => {
    notifications.permission = 'granted';
  });
  await app.launchSignedIn({ records });
  await app.openVehicle(nickname, t('navigation.tabs.Reminders'));
  await capture('reminders');
  await app.page.getByText(t('reminders.action.reopen')).scrollIntoViewIfNeeded();
  await capture('reminders-completed');

  await app.pressButton(new RegExp(`^${titles[0]}`));
  await capture('reminder-form-edit');
  await app.pressButton(t('reminders.action.markDone'));
  await capture('reminder-mark-done');
  await app.pressButton(t('common.save'));
  await app.waitForText(t('reminders.complete.saved'));
  await capture('reminder-marked-done');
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
  await capture('reminder-form-template');

  await app.setOffline(true);
  await app.pressButton(t('common.save'));
  await app.waitForText(t('reminders.permission.message'));
  await capture('reminders-pending-notifications-off');
});

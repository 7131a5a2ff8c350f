import { randomUUID } from 'node:crypto';

import { buildExpenseEntry, buildOdometerReading } from '../../test/builders';
import { buildLargeRecords, LONG_NICKNAMES } from '../support/largeRecords';
import { buildSampleRecords, getDateBeforeToday, SAMPLE_TEXTS } from '../support/sampleRecords';
import { defineScenario } from '../support/scenario';

defineScenario('clean records', async (app, capture) => {
  await app.launchSignedIn({ records: buildSampleRecords(app.locale) });
  await app.openVehicle(SAMPLE_TEXTS[app.locale].nickname);
  await app.pressButton(app.t('overview.recordsCheck'));
  await app.waitForText(app.t('recordsCheck.clean.title'));
  await capture('records-check-clean');
});

defineScenario('records with findings', async (app, capture) => {
  const sample = buildSampleRecords(app.locale);
  const duplicates = sample.fuelEntries.slice(0, 1).map((fill) => ({ ...fill, id: randomUUID() }));
  const records = {
    ...sample,
    fuelEntries: [...duplicates, ...sample.fuelEntries.filter((_, index) => index !== 6)],
    odometerReadings: [
      buildOdometerReading({ date: getDateBeforeToday(5), value: 479_900 }),
      buildOdometerReading({ date: getDateBeforeToday(100), value: 14_700 }),
    ],
  };
  await app.launchSignedIn({ records });
  await app.openVehicle(SAMPLE_TEXTS[app.locale].nickname);
  await app.pressButton(app.t('overview.recordsCheck'));
  await app.waitForText(app.t('recordsCheck.duplicate.title'));
  await capture('records-check');

  const dismissButton = app.getControl('button', app.t('recordsCheck.dismiss')).first();
  await dismissButton.click();
  await dismissButton.click();
  await capture('records-check-dismissed');
});

defineScenario('finding with a long name and a large value', async (app, capture) => {
  const records = buildLargeRecords(app.locale);
  const expense = { date: getDateBeforeToday(2), amount: '1000000.00' };
  const expenseEntries = [buildExpenseEntry(expense), buildExpenseEntry(expense)];
  await app.launchSignedIn({ records: { ...records, expenseEntries } });
  await app.openVehicle(LONG_NICKNAMES[app.locale]);
  await app.pressButton(app.t('overview.recordsCheck'));
  await app.waitForText(app.t('recordsCheck.duplicate.title'));
  await capture('records-check-large-value');

  await app.pressButton(app.t('recordsCheck.dismiss'));
  await app.waitForText(app.t('recordsCheck.clean.reviewed'));
  await capture('records-check-reviewed');
});

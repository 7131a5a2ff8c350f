import { randomUUID } from 'node:crypto';

import { buildOdometerReading } from '../../test/builders';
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

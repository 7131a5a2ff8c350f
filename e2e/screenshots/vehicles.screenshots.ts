import { buildVehicle } from '../../test/builders';
import type { PreviewApp } from '../support/previewApp';
import { buildSampleRecords, SAMPLE_TEXTS } from '../support/sampleRecords';
import { defineScenario } from '../support/scenario';

async function openEditForm(app: PreviewApp, nickname: string): Promise<void> {
  await app.openVehicle(nickname);
  await app.pressButton(app.t('navigation.editVehicle'));
  await app.waitForText(app.t('vehicles.fields.nickname'));
}

defineScenario('add a vehicle', async (app, capture) => {
  const { t } = app;
  await app.launchSignedIn();
  await app.pressButton(t('vehicles.add'));
  await capture('vehicle-form-add');

  await app.fillField(t('vehicles.fields.year'), '1850');
  await app.fillField(t('vehicles.fields.plate'), 'RKD 4821');
  await app.fillField(t('vehicles.fields.vin'), '1HGCM82633A00435O');
  await app.pressButton(t('common.save'));
  await app.waitForText(t('common.fieldErrors.required'));
  await capture('vehicle-form-errors');

  await app.pressButton(t('common.close'));
  await capture('form-discard');
});

defineScenario('a save that fails', async (app, capture) => {
  const { t } = app;
  await app.launchSignedIn();
  await app.pressButton(t('vehicles.add'));
  await app.fillField(t('vehicles.fields.nickname'), SAMPLE_TEXTS[app.locale].nickname);
  await app.fillField(t('vehicles.fields.year'), '2019');
  await app.fillField(t('vehicles.fields.startOdometer'), '1284500');
  await app.getControl('radio', t('units.distanceName.mi')).click();
  await app.page.evaluate(() => (sijilFakes.files.isDiskFull = true));
  await app.pressButton(t('common.save'));
  await app.waitForText(t('common.saveFailed'));
  await app.getControl('textbox', t('vehicles.fields.vin')).scrollIntoViewIfNeeded();
  await capture('vehicle-form-save-failed');
});

defineScenario('edit a vehicle', async (app, capture) => {
  const { t } = app;
  await app.launchSignedIn({ records: buildSampleRecords(app.locale) });
  await openEditForm(app, SAMPLE_TEXTS[app.locale].nickname);
  await capture('vehicle-form-edit');

  await app.getControl('radio', t('vehicles.fuelTypes.electric')).click();
  await app.pressButton(t('common.save'));
  await capture('vehicle-form-fuel-type-change');
  await app.pressButton(t('common.cancel'));
  await app.getControl('radio', t('vehicles.fuelTypes.petrol')).click();

  await app.getControl('radio', t('units.distanceName.mi')).click();
  await app.pressButton(t('common.save'));
  await capture('vehicle-form-unit-change');
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('vehicles.delete.action'));
  await capture('vehicle-form-delete');
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('vehicles.archive.action'));
  await capture('vehicle-form-archived');
});

defineScenario('view a read-only vehicle', async (app, capture) => {
  const records = buildSampleRecords(app.locale, 1);
  const nickname = 'Land Cruiser for the long desert trips';
  records.vehicles.push(
    buildVehicle({
      id: '33333333-3333-4333-8333-333333333333',
      nickname,
      model: 'Land Cruiser',
      startOdometer: 1_234_567,
      createdAt: new Date().toISOString(),
    }),
  );
  await app.launchSignedIn({ tier: 'lapsed', records });
  await openEditForm(app, nickname);
  await capture('vehicle-form-read-only');
});

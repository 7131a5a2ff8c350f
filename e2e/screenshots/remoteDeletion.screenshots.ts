import { buildExpenseEntry, buildVehicle } from '../../test/builders';
import { pushDeletion } from '../../test/support/testAccount';
import type { PreviewApp } from '../support/previewApp';
import { SAMPLE_TEXTS } from '../support/sampleRecords';
import { defineScenario } from '../support/scenario';

async function launchWithExpense(app: PreviewApp) {
  const vehicle = buildVehicle({ nickname: SAMPLE_TEXTS[app.locale].nickname });
  const expense = buildExpenseEntry();
  const account = await app.launchSignedIn({
    records: { vehicles: [vehicle], expenseEntries: [expense] },
  });
  return { account, vehicle, expense };
}

defineScenario('another device deletes the open entry and its vehicle', async (app, capture) => {
  const { t } = app;
  const { account, vehicle, expense } = await launchWithExpense(app);
  await app.openVehicle(vehicle.nickname, t('navigation.tabs.Expenses'));
  await app.pressButton(/40\.00/);

  await pushDeletion(account, 'expenseEntries', expense);
  await app.waitForText(t('entries.deletedElsewhere.title'));
  await capture('expense-form-deleted-elsewhere');

  await pushDeletion(account, 'vehicles', vehicle);
  await app.waitForText(t('vehicles.deletedElsewhere.title'));
  await capture('expense-form-vehicle-deleted');

  await app.pressButton(t('common.close'));
  await app.waitForText(t('vehicles.delete.done'));
  await capture('garage-vehicle-deleted');
});

defineScenario(
  'another device deletes the vehicle of the odometer history',
  async (app, capture) => {
    const { t } = app;
    const { account, vehicle } = await launchWithExpense(app);
    await app.openVehicle(vehicle.nickname);
    await app.pressButton(t('overview.odometerHistory'));

    await pushDeletion(account, 'vehicles', vehicle);
    await app.waitForText(t('entries.missingTitle'));
    await capture('record-missing');
  },
);

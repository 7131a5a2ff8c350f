import { expect } from '@playwright/test';

import {
  buildExpenseEntry,
  buildFuelEntry,
  buildModification,
  buildOdometerReading,
  buildServiceEntry,
  buildVehicle,
} from '../../test/builders';
import { setSubscription } from '../../test/support/testAccount';
import type { PreviewApp } from '../support/previewApp';
import { buildSampleRecords, getDateBeforeToday, SAMPLE_TEXTS } from '../support/sampleRecords';
import { defineScenario } from '../support/scenario';

const KINDS = [
  { name: 'fuel', tab: 'Fuel' },
  { name: 'service', tab: 'Service' },
  { name: 'expense', tab: 'Expenses' },
  { name: 'modification', tab: 'Mods' },
] as const;

async function openSampleVehicle(app: PreviewApp, records = buildSampleRecords(app.locale)) {
  const account = await app.launchSignedIn({ records });
  await app.openVehicle(SAMPLE_TEXTS[app.locale].nickname, app.t('navigation.tabs.Fuel'));
  return account;
}

function getRow(app: PreviewApp, text: string) {
  return app.getControl('button', new RegExp(text)).first();
}

async function swipeRow(app: PreviewApp, text: string) {
  const box = await getRow(app, text).boundingBox();
  if (!box) throw new Error(`swipeRow: the row "${text}" is not visible`);
  const y = box.y + box.height / 2;
  const x = box.x + box.width / 2;
  const offset = app.locale === 'ar' ? -100 : 100;
  await app.page.mouse.move(x + offset, y);
  await app.page.mouse.down();
  await app.page.mouse.move(x - offset, y, { steps: 10 });
  await app.page.mouse.up();
}

defineScenario('entry lists and new forms', async (app, capture) => {
  await openSampleVehicle(app);
  for (const { name, tab } of KINDS) {
    await app.pressTab(app.t(`navigation.tabs.${tab}`));
    await capture(`${name}-list`);
    await app.pressButton(app.t(`entries.kinds.${name}.add`));
    await app.waitForText(app.t('common.save'));
    await capture(`${name}-form`);
    await app.pressButton(app.t('common.close'));
  }
});

defineScenario('empty entry lists', async (app, capture) => {
  await app.launchSignedIn({ records: { vehicles: [buildVehicle()] } });
  await app.openVehicle('Daily Corolla');
  for (const { name, tab } of KINDS) {
    await app.pressTab(app.t(`navigation.tabs.${tab}`));
    await app.waitForText(app.t(`entries.kinds.${name}.emptyTitle`));
    await capture(`${name}-empty`);
  }
});

defineScenario('logging a fill-up', async (app, capture) => {
  const { t } = app;
  await openSampleVehicle(app);
  await app.setOffline(true);
  await app.pressButton(t('entries.kinds.fuel.add'));
  await app.pressButton(t('common.save'));
  await app.waitForText(t('common.fieldErrors.required'));
  await capture('fuel-form-errors');

  await app.fillField(t('units.volumeName.litre'), '40.5');
  await app.fillField(t('entries.fields.odometer'), '4825');
  await app.pressButton(t('common.save'));
  await app.waitForText(t('odometer.lowerThanEarlier'));
  await capture('fuel-form-odometer-lower');

  await app.fillField(t('entries.fields.odometer'), '488200');
  await app.pressButton(t('common.save'));
  await app.waitForText(t('odometer.confirm.largeIncrease.title'));
  await capture('fuel-form-odometer-jump');
  await app.pressButton(t('odometer.correct'));

  await app.fillField(t('entries.fields.odometer'), '48820');
  await app.pressButton(SAMPLE_TEXTS[app.locale].stations[0]);
  await capture('fuel-form-filled');

  await app.page.evaluate(() => (sijilFakes.location.nextResult = { status: 'unavailable' }));
  await app.pressButton(t('entries.location.use'));
  await app.page.getByText(t('entries.location.unavailable')).scrollIntoViewIfNeeded();
  await capture('fuel-form-location-unavailable');

  await app.page.evaluate(() => (sijilFakes.location.nextResult = { status: 'denied' }));
  await app.pressButton(t('entries.location.use'));
  await app.pressButton(t('entries.fuel.more'));
  await app.getControl('switch', new RegExp(t('entries.fuel.missed'))).scrollIntoViewIfNeeded();
  await capture('fuel-form-location-denied');

  await app.pressButton(t('common.save'));
  await app.waitForText(t('sync.pending'));
  await capture('fuel-list-pending');

  await app.pressButton(t('entries.kinds.fuel.add'));
  await app.fillField(t('units.volumeName.litre'), '10');
  await app.fillField(t('entries.fields.odometer'), '48700');
  await app.pressButton(t('common.save'));
  await app.waitForText(t('odometer.confirm.lowerThanSameDay.title'));
  await capture('fuel-form-odometer-same-day');
});

defineScenario('editing and deleting an entry', async (app, capture) => {
  const records = buildSampleRecords(app.locale);
  const partialFill = buildFuelEntry({
    date: getDateBeforeToday(0),
    odometer: 48_500,
    litres: '20',
    total: '47.00',
    fullTank: false,
    lat: 24.7136,
    lng: 46.6753,
  });
  await openSampleVehicle(app, { ...records, fuelEntries: [...records.fuelEntries, partialFill] });
  await getRow(app, '47.00').click();
  await app.waitForText(app.t('entries.kinds.fuel.edit'));
  await capture('fuel-form-edit');
  await app.pressButton(app.t('entries.kinds.fuel.delete'));
  await capture('fuel-form-delete');
  await app.pressButton(app.t('common.cancel'));
  await app.pressButton(app.t('common.close'));

  await expect(app.getControl('button', app.t('common.save'))).toBeHidden();
  // The undo period is shorter than a capture of all variants.
  await app.page.evaluate(() => {
    const { setTimeout: schedule } = window;
    Object.assign(window, {
      setTimeout: (run: () => void, delay = 0) => schedule(run, delay === 5000 ? 60_000 : delay),
    });
  });
  await swipeRow(app, '95.18');
  await app.waitForText(app.t('entries.kinds.fuel.deleted'));
  await capture('fuel-list-undo');
});

defineScenario('charging an electric vehicle', async (app, capture) => {
  const charge = { litres: '54', pricePerLitre: '0.32', total: '17.28' };
  await app.launchSignedIn({
    records: {
      vehicles: [buildVehicle({ nickname: 'Ioniq', fuelType: 'electric' })],
      fuelEntries: [
        buildFuelEntry({ ...charge, date: getDateBeforeToday(9), odometer: 21_600 }),
        buildFuelEntry({ ...charge, date: getDateBeforeToday(2), odometer: 21_900 }),
      ],
    },
  });
  await app.openVehicle('Ioniq', app.t('navigation.tabs.Charge'));
  await capture('charge-list');
  await app.pressButton(app.t('entries.kinds.charge.add'));
  await app.fillField(app.t('units.volumeName.kWh'), '48.2');
  await app.fillField(app.t('entries.fields.odometer'), '22180');
  await capture('charge-form');
});

defineScenario('long text and large values in gallons', async (app, capture) => {
  const text = `${SAMPLE_TEXTS[app.locale].provider} `.repeat(4).trim();
  const point = { date: getDateBeforeToday(1), odometer: 9_999_000 };
  const fill = { litres: '999.999', pricePerLitre: '1000', total: '999999.00', station: text };
  await app.launchSignedIn({
    records: {
      vehicles: [buildVehicle({ nickname: 'Land Cruiser for long desert weekends', unit: 'mi' })],
      fuelEntries: [
        buildFuelEntry({ ...fill, date: getDateBeforeToday(2), odometer: 9_990_000 }),
        buildFuelEntry({ ...fill, ...point }),
      ],
      serviceEntries: [buildServiceEntry({ ...point, provider: text, cost: '1000000.00' })],
      modifications: [buildModification({ installedDate: point.date, part: text })],
    },
  });
  await app.pressTab(app.t('navigation.tabs.Timeline'));
  await capture('timeline-long-values');
  await app.pressTab(app.t('navigation.tabs.Garage'));
  await app.openVehicle('Land Cruiser', app.t('navigation.tabs.Fuel'));
  await capture('fuel-list-long-values');
  await getRow(app, '9,999,000').click();
  await capture('fuel-form-long-values');
});

defineScenario('entries of a read-only vehicle', async (app, capture) => {
  const olderVehicles = ['First', 'Second'].map((nickname) =>
    buildVehicle({ id: crypto.randomUUID(), nickname, createdAt: '2025-01-01T08:00:00.000Z' }),
  );
  const account = await app.launchSignedIn({
    tier: 'pro',
    records: {
      vehicles: [...olderVehicles, buildVehicle()],
      expenseEntries: [buildExpenseEntry({ date: getDateBeforeToday(1) })],
    },
  });
  await app.openVehicle('Daily Corolla', app.t('navigation.tabs.Expenses'));
  await app.setOffline(true);
  await app.pressButton(app.t('entries.kinds.expense.add'));
  await app.fillField(app.t('entries.fields.amount'), '15');
  await app.pressButton(app.t('common.save'));
  await setSubscription(account, 'expired');
  await app.setOffline(false);

  await app.waitForText(app.t('sync.rejected'));
  await capture('expense-list-read-only');
  await getRow(app, '15.00').click();
  await app.waitForText(app.t('sync.rejectionTitle'));
  await capture('expense-form-rejected');
});

defineScenario('odometer', async (app, capture) => {
  const records = {
    ...buildSampleRecords(app.locale),
    odometerReadings: [buildOdometerReading({ date: getDateBeforeToday(24), value: 4680 })],
  };
  await app.launchSignedIn({ records });
  await app.openVehicle(SAMPLE_TEXTS[app.locale].nickname);
  await app.pressButton(app.t('overview.odometerHistory'));
  await app.waitForText(app.t('odometer.outOfOrder'));
  await capture('odometer-history');
  await app.pressButton(app.t('entries.kinds.reading.add'));
  await app.fillField(app.t('entries.fields.odometer'), '48680');
  await capture('odometer-form');
  await app.pressButton(app.t('common.save'));
  await getRow(app, '4,680').click();
  await app.fillField(app.t('entries.fields.odometer'), '64680');
  await capture('odometer-form-edit');
  await app.pressButton(app.t('common.save'));
  await app.waitForText(app.t('odometer.confirm.higherThanLater.title'));
  await capture('odometer-form-higher-than-later');
});

defineScenario('ten years of records', async (app, capture) => {
  const { t } = app;
  await app.launchSignedIn({ records: buildSampleRecords(app.locale, 10) });
  await app.openVehicle(SAMPLE_TEXTS[app.locale].nickname);
  await app.getControl('button', t('common.seeAll')).scrollIntoViewIfNeeded();
  await capture('overview-ten-years');
  await app.pressTab(t('navigation.tabs.Service'));
  await capture('service-list-ten-years');
});

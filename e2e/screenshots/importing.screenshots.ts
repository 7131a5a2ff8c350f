import type { FakeDocument } from '../../dev/fakes/fakeDocumentPicker';
import { buildVehicle } from '../../test/builders';
import { FUELIO_LINES, FUELLY_LINES } from '../../test/fixtures/importSamples';
import { setSubscription } from '../../test/support/testAccount';
import { buildLargeRecords, LONG_NICKNAMES } from '../support/largeRecords';
import type { PreviewApp } from '../support/previewApp';
import { buildSampleRecords, SAMPLE_TEXTS } from '../support/sampleRecords';
import { defineScenario } from '../support/scenario';

const SPREADSHEET_HEADERS = {
  en: 'Date,Type,Odometer,Volume,Price,Station,Driver',
  ar: 'التاريخ,النوع,العداد,الكمية,السعر,المحطة,السائق',
};
const SPREADSHEET_TEXTS = {
  en: { fuel: 'Fuel', service: 'Oil change', driver: 'Me', badDate: 'last week' },
  ar: { fuel: 'وقود', service: 'تغيير زيت', driver: 'أنا', badDate: 'الأسبوع الماضي' },
};

/** Leaves the date order, both units and the meaning of the price open, and has seven bad rows. */
function buildSpreadsheet({ locale }: PreviewApp): string {
  const { fuel, service, driver, badDate } = SPREADSHEET_TEXTS[locale];
  const [station] = SAMPLE_TEXTS[locale].stations;
  const fills = Array.from({ length: 120 }, (_, index) => {
    const date = `0${(index % 9) + 1}/${(index % 12) + 1}/${2016 + Math.floor(index / 12)}`;
    return `${date},${fuel},${1_048_250 + index * 590},40.5,9517.50,${station},${driver}`;
  });
  const badRows = [
    `${badDate},${fuel},1,40,94`,
    `1/1/2020,${fuel},,40,94`,
    `1/1/2020,${fuel},1,40,-94`,
  ];
  const otherRows = [`02/03/2021,${service},,,`, ...badRows, ...badRows, `,,,,1142100`];
  return [SPREADSHEET_HEADERS[locale], ...fills.slice(1), ...otherRows].join('\n');
}

async function openFromSettings(app: PreviewApp, label: string | RegExp): Promise<void> {
  await app.pressTab(app.t('navigation.tabs.Settings'));
  await app.pressButton(label);
}

async function chooseFile(app: PreviewApp, document: FakeDocument): Promise<void> {
  await app.page.evaluate((next) => {
    sijilFakes.documentPicker.nextDocument = next;
  }, document);
  await app.pressButton(
    new RegExp(`^(${app.t('importing.pick.choose')}|${app.t('importing.pick.chooseAnother')})$`),
  );
}

async function showPreview(app: PreviewApp, expectedText: string): Promise<void> {
  await app.pressButton(app.t('importing.vehicles.preview'));
  await app.waitForText(expectedText);
}

async function setDiskFull(app: PreviewApp, isFull: boolean): Promise<void> {
  await app.page.evaluate((value) => {
    sijilFakes.files.isDiskFull = value;
  }, isFull);
}

defineScenario('import from another app', async (app, capture) => {
  const { t } = app;
  const document = { name: 'vehicle-1-sync.csv', content: FUELIO_LINES.join('\n') };
  const saveLabel = t('importing.preview.save', {
    records: t('importing.recordCount', { count: 8, number: 8 }),
  });
  await app.launchSignedIn();
  await app.pressButton(t('garage.empty.import'));
  await app.waitForText(t('importing.pick.title'));
  await capture('import-pick');

  await chooseFile(app, document);
  await showPreview(app, t('importing.preview.totalCost'));
  await capture('import-preview');

  await setDiskFull(app, true);
  await app.pressButton(saveLabel);
  await app.waitForText(t('common.saveFailed'));
  await app.page.getByText(t('importing.notice.previousOdometer')).scrollIntoViewIfNeeded();
  await capture('import-save-failure');

  await setDiskFull(app, false);
  await app.pressButton(saveLabel);
  await app.waitForText(t('importing.result.title'));
  await capture('import-result');

  await app.pressButton(t('importing.result.undo'));
  await capture('import-undo-dialog');

  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('common.done'));
  await openFromSettings(app, t('settings.import'));
  await chooseFile(app, document);
  await showPreview(app, t('importing.preview.nothingNewTitle'));
  await capture('import-nothing-new');
});

defineScenario('import a spreadsheet', async (app, capture) => {
  const { t } = app;
  const dateHeader = SPREADSHEET_HEADERS[app.locale].split(',')[0] ?? '';
  await app.launchSignedIn({
    records: { vehicles: [buildVehicle({ nickname: LONG_NICKNAMES[app.locale] })] },
  });
  await openFromSettings(app, t('settings.import'));
  await chooseFile(app, { name: 'My car costs 2016 to 2025.csv', content: buildSpreadsheet(app) });
  await app.waitForText(t('importing.columns.title'));
  await capture('import-columns');

  await app.pressButton(new RegExp(`^${dateHeader},`));
  await capture('import-column-sheet');

  await app.getControl('radio', t('importing.columns.ignore')).click();
  await capture('import-columns-incomplete');

  await app.pressButton(new RegExp(`^${dateHeader},`));
  await app.getControl('radio', t('importing.field.date')).click();
  await app.pressButton(t('importing.continue'));
  await app.waitForText(t('importing.questions.title'));
  await capture('import-questions');

  await app.pressButton(t('importing.continue'));
  await app.waitForText(t('importing.vehicles.title'));
  await capture('import-vehicles');

  await app.pressButton(
    t('importing.vehicles.editDetails', { nickname: t('importing.defaultNickname') }),
  );
  await capture('import-vehicle-details');

  await app.pressButton(t('common.done'));
  await showPreview(app, t('importing.preview.rowErrors'));
  await capture('import-row-errors');

  await app.pressButton(
    t('importing.preview.save', {
      records: t('importing.recordCount', { count: 120, number: 120 }),
    }),
  );
  await app.pressButton(t('importing.result.undo'));
  await app.pressButton(t('importing.result.undoConfirm'));
  await app.waitForText(t('importing.result.undone'));
  await capture('import-undone');
});

defineScenario('import failures', async (app, capture) => {
  const { t } = app;
  await app.launchSignedIn({ records: buildSampleRecords(app.locale, 1) });
  await openFromSettings(app, t('settings.import'));

  const refusedDocuments: Record<string, FakeDocument> = {
    'too-large': { name: 'export.csv', content: '', byteCount: 30_000_000 },
    workbook: { name: 'car.xlsx', content: 'PK\x03\x04[Content_Types].xml' },
    encoding: { name: 'car.csv', content: [0xc7, 0xe1, 0xca, 0xc7, 0x2c, 0x31] },
    unreadable: { name: 'car.csv', content: '', shouldFailToRead: true },
  };
  for (const [name, document] of Object.entries(refusedDocuments)) {
    await chooseFile(app, document);
    await app.waitForText(t('importing.refusalTitle'));
    await capture(`import-refused-${name}`);
    await app.pressButton(t('common.back'));
  }

  await chooseFile(app, { name: 'fuelups.csv', content: FUELLY_LINES.join('\n') });
  await app.pressButton(t('importing.continue'));
  await app.waitForText(t('importing.vehicles.limitMessage'));
  await capture('import-vehicle-limit');

  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.back'));
  await app.page.evaluate(() => {
    const document = {
      name: 'large.csv',
      byteCount: 1,
      readBytes: () => new Promise<Uint8Array>(() => undefined),
    };
    sijilFakes.documentPicker.pickDocument = () => Promise.resolve(document);
  });
  await app.pressButton(t('importing.pick.choose'));
  await app.waitForText(t('importing.progress.reading'));
  await capture('import-progress');
});

defineScenario('export', async (app, capture) => {
  const { t } = app;
  await app.launchSignedIn({ tier: 'pro', records: buildLargeRecords(app.locale) });
  await openFromSettings(app, t('settings.exportCsv'));
  await app.waitForText(t('exporting.contents'));
  await capture('export');

  await app.page.evaluate(() => {
    sijilFakes.sharing.shouldFail = true;
  });
  await app.pressButton(t('exporting.share'));
  await app.waitForText(t('exporting.failure'));
  await capture('export-failure');
});

defineScenario('export without records', async (app, capture) => {
  const account = await app.launchSignedIn({ tier: 'pro' });
  await openFromSettings(app, app.t('settings.exportCsv'));
  await app.waitForText(app.t('exporting.empty.title'));
  await capture('export-empty');

  await setSubscription(account, 'expired');
  await app.waitForText(app.t('paywall.locked.export'));
  await capture('export-locked');
});

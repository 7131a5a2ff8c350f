import { buildLargeRecords, LONG_NICKNAMES } from '../support/largeRecords';
import { buildSampleRecords, SAMPLE_TEXTS } from '../support/sampleRecords';
import { defineScenario } from '../support/scenario';

defineScenario('service history', async (app, capture) => {
  const { page, t, locale } = app;
  const records = buildSampleRecords(locale, 10);
  const notes = `5W-30 <synthetic> & filter\n${SAMPLE_TEXTS.ar.provider}`;
  await app.launchSignedIn({
    records: {
      ...records,
      vehicles: records.vehicles.map((vehicle) => ({ ...vehicle, vin: 'JTDBR32E720123456' })),
      serviceEntries: records.serviceEntries.map((service, index) =>
        index % 3 === 0 ? { ...service, notes } : service,
      ),
    },
  });
  await app.openVehicle(SAMPLE_TEXTS[locale].nickname);
  await app.pressButton(t('navigation.shareServiceHistory'));
  await app.waitForText(t('serviceHistory.contents'));
  await capture('service-history');

  await page.getByRole('switch').click();
  await app.pressButton(t('serviceHistory.share'));
  const html = await page.evaluate(() => sijilFakes.sharing.sharedPdfs[0]?.html ?? '');
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  await printPage.pdf({
    path: `build/screenshots/service-history.${locale}.pdf`,
    preferCSSPageSize: true,
  });
  await printPage.close();

  await page.evaluate(() => (sijilFakes.sharing.shouldFail = true));
  await app.pressButton(t('serviceHistory.share'));
  await app.waitForText(t('serviceHistory.failed'));
  await capture('service-history-failed');
});

defineScenario('service history with a long name and large values', async (app, capture) => {
  await app.launchSignedIn({ records: buildLargeRecords(app.locale) });
  await app.openVehicle(LONG_NICKNAMES[app.locale]);
  await app.pressButton(app.t('navigation.shareServiceHistory'));
  await app.waitForText(app.t('serviceHistory.contents'));
  await capture('service-history-large-values');
});

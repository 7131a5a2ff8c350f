import { buildSampleRecords } from '../support/sampleRecords';
import { defineScenario } from '../support/scenario';

defineScenario('quick add', async (app, capture) => {
  await app.launchSignedIn({ records: buildSampleRecords(app.locale) });
  await app.pressButton(app.t('navigation.quickAdd.title'));
  await capture('quick-add');
});

import { buildSampleRecords } from '../support/sampleRecords';
import { defineScenario } from '../support/scenario';

defineScenario('quick add', async (app, capture) => {
  await app.launchSignedIn({ records: buildSampleRecords(app.locale) });
  await app.pressButton(app.t('navigation.quickAdd.title'));
  await capture('quick-add');
});

defineScenario('launch failure', async (app, capture) => {
  await app.launchSignedIn();
  await app.configureFakes(({ files }) => {
    files.exists = () => true;
    files.readText = () => Promise.reject(new Error('injected read failure'));
  });
  await app.page.reload();
  await app.waitForText(app.t('navigation.launchFailed'));
  await capture('launch-failed');
});

import fc from 'fast-check';

import { FUELLY_LINES } from '../../../../test/fixtures/importSamples';
import { damagedFileArbitrary } from '../../../../test/support/damagedFiles';
import {
  listPlannedRecords,
  previewFile,
  previewUnlessRefused,
} from '../../../../test/support/importFiles';
import { createTestAccount, pullRecords, pushRecords } from '../../../../test/support/testAccount';

it('builds only records that the server accepts, also from damaged files', async () => {
  const account = await createTestAccount({ tier: 'pro' });
  const files = fc.sample(damagedFileArbitrary, { seed: 7, numRuns: 400 });
  const previews = await Promise.all(files.map(previewUnlessRefused));
  const plans = previews.flatMap((preview) => preview?.plans ?? []);
  const fuelEntries = listPlannedRecords(plans, 'fuelEntries');

  // Rejects unless the server applies every record.
  await pushRecords(account, {
    vehicles: listPlannedRecords(plans, 'vehicles'),
    fuelEntries,
    serviceEntries: listPlannedRecords(plans, 'serviceEntries'),
    expenseEntries: listPlannedRecords(plans, 'expenseEntries'),
    modifications: listPlannedRecords(plans, 'modifications'),
    odometerReadings: listPlannedRecords(plans, 'odometerReadings'),
    reminders: listPlannedRecords(plans, 'reminders'),
  });

  expect(fuelEntries.length).toBeGreaterThan(400);
  expect(await pullRecords(account, 'fuelEntries')).toHaveLength(fuelEntries.length);
});

// Hermes and this preset have a TextDecoder for UTF-8 only.
it('decodes UTF-16 without help from the runtime', async () => {
  const bytes = Buffer.from(
    `\ufeff${FUELLY_LINES.join('\n').replace('Long trip', 'رحلة')}`,
    'utf16le',
  );

  const { fills } = await previewFile(Uint8Array.from(bytes));

  expect(fills[0]?.notes).toBe('رحلة\nwork');
});

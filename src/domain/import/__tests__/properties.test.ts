import fc from 'fast-check';

import { damagedFileArbitrary } from '../../../../test/support/damagedFiles';
import { previewUnlessRefused } from '../../../../test/support/importFiles';

const CSV_FRAGMENTS = [
  ',',
  ';',
  '\t',
  '"',
  '\n',
  '\r',
  ' ',
  '##',
  'Date',
  'Cost',
  'Litres',
  '2025-01-01',
  '1,5',
];

it('refuses or previews any bytes and any text, without another error', async () => {
  const csvText = fc
    .array(fc.constantFrom(...CSV_FRAGMENTS), { size: 'medium' })
    .map((parts) => parts.join(''));
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.uint8Array(), csvText), async (content) => {
      const error = await previewUnlessRefused(content).then(
        () => undefined,
        (reason: unknown) => reason,
      );

      expect(error).toBeUndefined();
    }),
    { seed: 7, numRuns: 500 },
  );
});

it('accounts for every row of a damaged file as a record, a duplicate or an error', async () => {
  await fc.assert(
    fc.asyncProperty(damagedFileArbitrary, async (text) => {
      const preview = await previewUnlessRefused(text);
      fc.pre(preview !== undefined);

      const { recordCount, duplicateLines, rowErrors, source } = preview;
      expect(recordCount + duplicateLines.length + rowErrors.length).toBe(source.rows.length);
    }),
    { seed: 7, numRuns: 500 },
  );
});

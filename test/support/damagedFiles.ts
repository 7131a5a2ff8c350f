import fc from 'fast-check';
import Papa from 'papaparse';

import { buildExportCsv } from '../../src/domain/export/buildExportCsv';
import * as samples from '../fixtures/importSamples';
import { historiesArbitrary } from './recordArbitraries';

const BOUNDARY_CELLS = [
  ...[
    '',
    '-',
    '0',
    '-1',
    '0.0000001',
    '1e21',
    '1e-30',
    '9999999',
    '10000000',
    '1000000.005',
    '999999.995',
  ],
  ...[
    '1.234',
    '1,234',
    '2024-02-30',
    '1899-12-31',
    '2199-12-31',
    '01/02/03',
    '12 kWh',
    '5 mi',
    '3 kg',
  ],
  ...[
    'yes',
    '\u0085',
    '__proto__',
    'constructor',
    '## Log',
    'x'.repeat(101),
    '🚗'.repeat(100),
    'x'.repeat(2001),
  ],
];

const originalFile = fc.oneof(
  {
    weight: 4,
    arbitrary: fc
      .constantFrom(...Object.values(samples).filter(Array.isArray))
      .map((lines) => lines.join('\n')),
  },
  { weight: 1, arbitrary: historiesArbitrary.map((histories) => buildExportCsv(histories, 'USD')) },
);

const cellEdit = fc.record({
  rowIndex: fc.nat(),
  columnIndex: fc.nat(),
  text: fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...BOUNDARY_CELLS) },
    fc.string({ unit: 'grapheme' }),
  ),
});

/** A file of any format in which some cells have boundary or random values. */
export const damagedFileArbitrary = fc
  .tuple(originalFile, fc.array(cellEdit, { minLength: 1, maxLength: 12 }))
  .map(([text, edits]) => {
    const rows = Papa.parse<string[]>(text, {
      delimiter: text.startsWith('Datum') ? ';' : ',',
    }).data;
    for (const edit of edits) {
      const cells = rows[edit.rowIndex % rows.length] ?? [];
      cells[edit.columnIndex % cells.length] = edit.text;
    }
    return Papa.unparse(rows);
  });

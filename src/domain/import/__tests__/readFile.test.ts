import Papa from 'papaparse';

import {
  FUELIO_LINES,
  FUELLY_LINES,
  SPREADSHEET_LINES,
} from '../../../../test/fixtures/importSamples';
import { previewFile } from '../../../../test/support/importFiles';

const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const DECIMAL_NUMBER = /^\d+\.\d+$/;

type Rows = string[][];

function saveRows(rows: Rows, config?: Papa.UnparseConfig): string {
  return Papa.unparse(rows, { newline: '\n', ...config });
}

function mapCells(rows: Rows, change: (cell: string) => string): Rows {
  return rows.map((cells) => cells.map(change));
}

/** The ways in which a spreadsheet saves the same rows again. */
const RESAVES: Record<string, (rows: Rows) => string | Uint8Array> = {
  tabs: (rows) => saveRows(rows, { delimiter: '\t' }),
  'semicolons and decimal commas': (rows) =>
    saveRows(
      mapCells(rows, (cell) => (DECIMAL_NUMBER.test(cell) ? cell.replace('.', ',') : cell)),
      { delimiter: ';' },
    ),
  'a space after each separator': (rows) => saveRows(rows, { delimiter: ', ', quotes: true }),
  'Windows line ends': (rows) => saveRows(rows, { newline: '\r\n' }),
  'old Mac line ends': (rows) => saveRows(rows, { newline: '\r' }),
  'empty rows': (rows) => saveRows(rows.flatMap((cells) => [cells, ['', ' ', '']])),
  'a title': (rows) => saveRows([['My car, 2025'], [], ...rows]),
  'padded rows': (rows) =>
    saveRows(rows.map((cells) => Array.from({ length: 20 }, (_, index) => cells[index] ?? ''))),
  'an upper-case header': ([header = [], ...rows]) =>
    saveRows([header.map((cell) => cell.toUpperCase()), ...rows]),
  'Arabic digits': (rows) =>
    saveRows(
      mapCells(rows, (cell) =>
        /^\d[\d.: -]*$/.test(cell)
          ? cell.replace(/\d/g, (digit) => ARABIC_DIGITS.charAt(Number(digit)))
          : cell,
      ),
    ),
  'UTF-8 with a byte order mark': (rows) => `\ufeff${saveRows(rows)}`,
  'UTF-16LE': (rows) => Buffer.from(`\ufeff${saveRows(rows)}`, 'utf16le'),
  'UTF-16BE': (rows) => Buffer.from(`\ufeff${saveRows(rows)}`, 'utf16le').swap16(),
};

async function listRecordsWithoutIds(content: string | Uint8Array) {
  const { plans } = await previewFile(content);
  return plans.flatMap(({ records }) =>
    records.map(({ write }) => ({ ...write.record, id: '', vehicleId: '' })),
  );
}

describe.each([
  ['Fuelio', FUELIO_LINES],
  ['Fuelly', FUELLY_LINES],
  ['spreadsheet', SPREADSHEET_LINES],
])('a %s file saved again', (_format, lines) => {
  const original = lines.join('\n');

  it.each(Object.entries(RESAVES))('gives the same records with %s', async (_name, resave) => {
    const rows = Papa.parse<string[]>(original, { delimiter: ',' }).data;

    expect(await listRecordsWithoutIds(resave(rows))).toEqual(
      await listRecordsWithoutIds(original),
    );
  });
});

describe('a refused file', () => {
  it.each([
    ['fileTooLarge', new Uint8Array(20 * 1024 * 1024 + 1)],
    ['tooManyColumns', 'a,'.repeat(501)],
    ['tooManyLines', '\n'.repeat(250_001)],
    [
      'tooManyVehicles',
      ['Date,Cost,Car', ...Array.from({ length: 201 }, (_, index) => `2025-01-01,1,Car ${index}`)],
    ],
    ['workbook', 'PK\x03\x04\x14\0\0\0[Content_Types].xml'],
    ['archive', 'PK\x03\x04\x14\0\0\0backup.csv'],
    ['notCsv', '%PDF-1.7'],
    ['notCsv', '{"date": "2025-01-01", "cost": 5}'],
    ['notCsv', 'Remember to check the tyres.\nAnd the oil.'],
    ['undecodableText', Buffer.from('Date,Cost,Notes\n2025-01-01,5,Café', 'latin1')],
    ['undecodableText', Buffer.from('Date,Cost\n2025-01-01,5', 'utf16le')],
    ['missingColumns', 'Name,Phone\nGarage,555'],
    ['noRows', ''],
    ['noRows', 'Date,Odometer,Litres'],
  ])('gives %s (case %#)', async (code, content) => {
    await expect(previewFile(content)).rejects.toMatchObject({ code });
  });

  it('names the line of a quote that is never closed', async () => {
    const lines = ['Date,Cost,Notes', '2025-01-01,5,"open', '2025-01-02,6,', '2025-01-03,7,'];

    await expect(previewFile(lines)).rejects.toMatchObject({ code: 'unclosedQuote', line: 2 });
  });
});

import { SPREADSHEET_LINES } from '../../../../test/fixtures/importSamples';
import { previewFile } from '../../../../test/support/importFiles';
import { parseCsv } from '../csv/parseCsv';
import { assignColumn, findSpreadsheet } from '../formats/spreadsheetTable';

function readSpreadsheet(...lines: string[]) {
  const spreadsheet = findSpreadsheet(parseCsv(lines.join('\n')));
  if (!spreadsheet) throw new Error('findSpreadsheet returned undefined');
  return spreadsheet;
}

describe('column matching', () => {
  it('ignores case, punctuation and units in a name', () => {
    const { columns } = readSpreadsheet(
      'FILL-UP DATE,Odometer km,Fuel (UK gal),Price/gal',
      '2025-01-01,1,2,3',
    );

    expect(columns).toEqual({ date: 0, odometer: 1, volume: 2, unitPrice: 3 });
  });

  it('leaves unknown names for the user to match', () => {
    expect(readSpreadsheet('When,Clock,Spent', '2025-01-01,100,20')).toMatchObject({
      header: ['When', 'Clock', 'Spent'],
      columns: {},
    });
  });

  it('keeps the first row of a table without a header', () => {
    expect(
      readSpreadsheet('2025-01-01,100,Fuel,Parking', '2025-01-02,200,Fuel,').rows,
    ).toHaveLength(2);
  });

  it('moves a field to the column that the user picks', () => {
    const spreadsheet = readSpreadsheet('Date,Cost,Litres', '2025-01-01,1,2');

    expect(assignColumn(spreadsheet, 2, 'total').columns).toEqual({ date: 0, total: 2 });
  });

  it('lists the columns that it does not import', async () => {
    const { source } = await previewFile(['Date,Cost,Driver,Unused', '2025-01-01,5,Me,']);

    expect(source.ignoredColumns).toEqual(['Driver']);
  });
});

describe('rows', () => {
  it('tells fills, services and expenses apart by their type', async () => {
    const { fills, services, expenses } = await previewFile(SPREADSHEET_LINES);

    expect(fills).toMatchObject([{ litres: '40.5', pricePerLitre: '2.35' }, { fullTank: false }]);
    expect(services).toMatchObject([
      { type: 'oil', provider: 'Main Garage', notes: 'Oil change\nFilter too' },
    ]);
    expect(expenses).toMatchObject([
      { category: 'insurance', amount: '1800.00', notes: undefined },
    ]);
  });

  it('reads Arabic headers, digits and types', async () => {
    const { fills, services, questions } = await previewFile([
      'التاريخ؛النوع؛قراءة العدّاد (كم)؛اللترات؛المبلغ',
      '٢٠٢٥/٠١/٠٣؛بنزين؛٤٨٬٢٥٠؛٤٠٫٥؛٩٥٫١٨ ر.س',
      '١٤\u200f/٠٢\u200f/٢٠٢٥؛تغيير الزيت؛٤٩٥١٠؛؛٢٥٠',
    ]);

    expect(fills).toMatchObject([
      { date: '2025-01-03', odometer: 48250, litres: '40.5', total: '95.18' },
    ]);
    expect(services).toMatchObject([{ date: '2025-02-14', type: 'oil', cost: '250.00' }]);
    expect(questions).toEqual([]);
  });

  it('reads a row with only an odometer as a reading', async () => {
    const { readings } = await previewFile(['Date,Odometer (km),Litres', '2025-01-01,1200,']);

    expect(readings).toMatchObject([{ value: 1200, source: 'manual' }]);
  });

  it('keeps a cost of unknown kind as an expense, and says so', async () => {
    const { expenses, notices } = await previewFile([
      'Date,Item,Cost',
      '2025-01-01,Phone holder,35',
    ]);

    expect(expenses).toMatchObject([{ category: 'other', notes: 'Phone holder' }]);
    expect(notices).toEqual([{ code: 'assumedExpense', lines: [2] }]);
  });

  it('assumes full tanks without a column for them, and says so', async () => {
    const { fills, notices } = await previewFile([
      'Date,Odometer,Litres,Cost',
      '2025-01-01,10,40,90',
    ]);

    expect(fills).toMatchObject([{ fullTank: true }]);
    expect(notices).toEqual([{ code: 'assumedFullTank', lines: [2] }]);
  });

  it('reads a blank among ticks as a partial fill', async () => {
    const { fills } = await previewFile([
      'Date,Odometer,Litres,Full',
      '2025-01-01,10,40,x',
      '2025-01-09,300,9,',
    ]);

    expect(fills).toMatchObject([{ fullTank: true }, { fullTank: false }]);
  });

  it('converts a value whose cell names another unit than its column', async () => {
    const { fills } = await previewFile([
      'Date,Odometer (km),Litres',
      '2025-01-01,1000,40',
      '2025-01-05,1300,40',
      '2025-01-09,1000 mi,10 UK gal',
    ]);

    expect(fills[2]).toMatchObject({ odometer: 1609, litres: '45.4609' });
  });
});

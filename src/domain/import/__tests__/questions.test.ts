import {
  FUELIO_LINES,
  FUELLY_LINES,
  LUBELOGGER_SERVICE_LINES,
} from '../../../../test/fixtures/importSamples';
import { previewFile } from '../../../../test/support/importFiles';
import { findQuestions } from '../questions';

it('asks nothing about a file that names its units', async () => {
  expect((await previewFile(FUELIO_LINES)).questions).toEqual([]);
});

describe('date order', () => {
  it('asks, with a sample row, when every date could be either', async () => {
    expect((await previewFile(LUBELOGGER_SERVICE_LINES)).questions[0]).toMatchObject({
      field: 'dateOrder',
      sample: { origin: { line: 2 }, value: '03/04/2025' },
    });
  });

  it.each([
    ['dayFirst', '2025-04-03'],
    ['monthFirst', '2025-03-04'],
  ] as const)('applies the answer %s', async (dateOrder, expected) => {
    const { services } = await previewFile(LUBELOGGER_SERVICE_LINES, { answers: { dateOrder } });

    expect(services[0]?.date).toBe(expected);
  });

  it('follows a date that has only one meaning', async () => {
    const { expenses, questions } = await previewFile(['Date,Cost', '3/4/2025,1', '3/25/2025,1']);

    expect(expenses[0]?.date).toBe('2025-03-04');
    expect(questions).toEqual([]);
  });

  it('asks when the file has dates in both orders', async () => {
    const { questionFields } = await previewFile([
      'Date,Cost',
      '3/4/2025,1',
      '3/25/2025,1',
      '26/3/2025,1',
    ]);

    expect(questionFields).toEqual(['dateOrder']);
  });

  it('preselects month first in the United States', async () => {
    const { source } = await previewFile(LUBELOGGER_SERVICE_LINES);

    const { answers } = findQuestions(source, {
      distanceUnit: 'mi',
      region: 'US',
      decimalSeparator: '.',
    });

    expect(answers.dateOrder).toBe('monthFirst');
  });
});

describe('decimal mark', () => {
  it('asks when a cost could be off by a factor of 1,000', async () => {
    expect((await previewFile(['Date;Cost', '2025-01-01;1.250'])).questionFields).toEqual([
      'decimalMark',
    ]);
  });

  it('follows another cost of the file', async () => {
    const { expenses } = await previewFile(['Date;Cost', '2025-01-01;1.250', '2025-01-02;12,5']);

    expect(expenses[0]?.amount).toBe('1250.00');
  });

  it('reads the mark in an odometer as grouping', async () => {
    const { fills } = await previewFile(['Date;Odometer;Litres', '2025-01-01;48.250;40.5']);

    expect(fills[0]?.odometer).toBe(48250);
  });

  it('reads the mark in an odometer as decimal when other readings have fractions', async () => {
    const { fills } = await previewFile([
      'Date;Odometer;Litres',
      '2025-01-01;424.125;9',
      '2025-02-01;1024.125;9',
    ]);

    expect(fills[0]?.odometer).toBe(424);
  });
});

describe('units', () => {
  it('offers only the two gallons when the file says gallons', async () => {
    expect((await previewFile(FUELLY_LINES)).questions).toMatchObject([
      { field: 'volumeUnit', options: ['usGallon', 'ukGallon'] },
    ]);
  });

  it('creates the vehicle in the gallon that the user chose', async () => {
    const { vehicles, fills } = await previewFile(FUELLY_LINES, {
      answers: { volumeUnit: 'ukGallon' },
    });

    expect(vehicles[0]).toMatchObject({ volumeUnit: 'ukGallon', consumptionUnit: 'ukMpg' });
    expect(fills[0]?.litres).toBe('47.733945');
  });
});

describe('a lone Price column', () => {
  const lines = ['Date,Odometer (km),Litres,Price', '2025-01-01,100,40,2.5'];

  it('is a question', async () => {
    expect((await previewFile(lines)).questionFields).toEqual(['priceMeaning']);
  });

  it.each([
    ['total', '2.50'],
    ['unitPrice', '100.00'],
  ] as const)('read as %s gives a total of %s', async (priceMeaning, expected) => {
    expect((await previewFile(lines, { answers: { priceMeaning } })).fills[0]?.total).toBe(
      expected,
    );
  });
});

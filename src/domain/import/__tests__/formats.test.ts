import {
  DRIVVO_FUEL_HEADER,
  DRIVVO_LINES,
  FUELIO_LINES,
  FUELLY_LINES,
  FUELLY_SERVICE_LINES,
  LUBELOGGER_FUEL_LINES,
  LUBELOGGER_SERVICE_LINES,
  SPREADSHEET_LINES,
  SPRITMONITOR_LINES,
} from '../../../../test/fixtures/importSamples';
import { previewFile } from '../../../../test/support/importFiles';

it.each([
  ['fuelio', FUELIO_LINES],
  ['fuelly', FUELLY_LINES],
  ['fuelly', FUELLY_SERVICE_LINES],
  ['drivvo', DRIVVO_LINES],
  ['spritmonitor', SPRITMONITOR_LINES],
  ['lubelogger', LUBELOGGER_FUEL_LINES],
  ['lubelogger', LUBELOGGER_SERVICE_LINES],
  ['spreadsheet', SPREADSHEET_LINES],
])('recognizes %s from the content', async (expected, lines) => {
  expect((await previewFile(lines)).source.format).toBe(expected);
});

describe('Fuelio', () => {
  it('creates the vehicle from its section', async () => {
    expect((await previewFile(FUELIO_LINES)).vehicles).toMatchObject([
      {
        nickname: 'Family Estate',
        make: 'Skoda',
        year: 2017,
        plate: 'KX 4821',
        fuelType: 'diesel',
        unit: 'km',
        startOdometer: 81000,
      },
    ]);
  });

  it('reads Price as the total, and 0.0 as no location', async () => {
    expect((await previewFile(FUELIO_LINES)).fills).toMatchObject([
      {
        date: '2025-03-22',
        litres: '30',
        pricePerLitre: '1.7',
        total: '51.00',
        lat: 48.2,
        station: 'Ring Road, East',
      },
      { fullTank: false, lat: undefined, notes: 'Top-up' },
      { odometer: 81000 },
    ]);
  });

  it('keeps the second tank as an expense, outside the consumption', async () => {
    const { expenses, notices, consumptionCheck } = await previewFile(FUELIO_LINES);

    expect(expenses[0]).toMatchObject({ category: 'other', amount: '10.80', notes: '12 L' });
    expect(notices).toContainEqual({ code: 'secondFuel', lines: [7] });
    expect(consumptionCheck).toEqual({ comparedCount: 1, agreedCount: 1 });
  });

  it('keeps CNG as expenses', async () => {
    const { fills, expenses, notices } = await previewFile([
      '## Vehicle',
      'Name,DistUnit,FuelUnit,Tank1Type',
      'Van,0,4,500',
      '## Log',
      'Data,Odo (km),kg,Full,Price (optional)',
      '2025-01-05,9000,14.2,1,15.62',
    ]);

    expect(fills).toEqual([]);
    expect(expenses).toMatchObject([{ amount: '15.62', notes: 'CNG 14.2 kg' }]);
    expect(notices).toEqual([{ code: 'unsupportedFuel', lines: [6] }]);
  });

  it('sorts costs by category id, whatever the language', async () => {
    const { services, expenses, modifications } = await previewFile(FUELIO_LINES);

    expect(services).toMatchObject([{ type: 'oil', cost: '140.00', notes: 'Oil change\n5W-30' }]);
    expect(expenses[1]).toMatchObject({
      category: 'insurance',
      amount: '620.50',
      odometer: undefined,
    });
    expect(modifications).toMatchObject([{ part: 'Roof bars', cost: '210.00' }]);
  });

  it('reads a cost of 0 with a reminder date as a reminder', async () => {
    expect((await previewFile(FUELIO_LINES)).reminders).toMatchObject([
      { title: 'Yearly test', category: 'inspection', dueDate: '2026-03-03', repeatMonths: 12 },
    ]);
  });

  it('reports templates and income by line', async () => {
    expect((await previewFile(FUELIO_LINES)).rowErrors).toEqual([
      { line: 22, code: 'template' },
      { line: 23, code: 'income' },
    ]);
  });
});

describe('Fuelly', () => {
  it('computes the total from the unit price, rounding half up', async () => {
    expect((await previewFile(FUELLY_LINES)).fills[0]).toMatchObject({
      litres: '39.746824',
      pricePerLitre: '0.92196',
      total: '36.65',
      station: 'Lakeside',
      notes: 'Long trip\nwork',
    });
  });

  it('creates a vehicle for each car name', async () => {
    expect((await previewFile(FUELLY_LINES)).vehicles).toMatchObject([
      { nickname: 'Pickup', make: 'Ford', model: 'Ranger', unit: 'mi' },
      { nickname: 'Scooter 2021', year: 2021 },
    ]);
  });

  it('reads the missed and partial flags', async () => {
    const { fills } = await previewFile(FUELLY_LINES);

    expect(fills.at(-1)).toMatchObject({ hasMissedFill: true, fullTank: false });
  });

  it('compares the figure of a repeated fill, whichever row has it', async () => {
    const { duplicateLines, consumptionCheck } = await previewFile(FUELLY_LINES);

    expect(duplicateLines).toEqual([4]);
    expect(consumptionCheck).toEqual({ comparedCount: 2, agreedCount: 2 });
  });

  it('reads the price of the services file as the total', async () => {
    const { services, expenses } = await previewFile(FUELLY_SERVICE_LINES);

    expect(services).toMatchObject([
      { type: 'oil', cost: '64.00', notes: 'engine oil, air filter\nSynthetic' },
    ]);
    expect(expenses).toMatchObject([
      { category: 'parking', amount: '0.00' },
      { category: 'other', amount: '15500.00', notes: 'bought' },
    ]);
  });
});

describe('Drivvo', () => {
  it('reads columns by index, below a header that is not valid CSV', async () => {
    expect((await previewFile(DRIVVO_LINES)).fills).toMatchObject([
      {
        odometer: 5500,
        litres: '25',
        total: '137.50',
        station: 'Hilltop',
        notes: 'Gasoline\nCash',
      },
      { odometer: 5000, total: '162.00' },
    ]);
  });

  it('keeps the second fuel of a row as an expense', async () => {
    const { expenses } = await previewFile(DRIVVO_LINES);

    expect(expenses[0]).toMatchObject({ date: '2025-05-20', category: 'other', amount: '30.00' });
  });

  it('keeps every row of one visit', async () => {
    expect((await previewFile(DRIVVO_LINES)).services).toMatchObject([
      { type: 'oil', cost: '90.00', provider: 'Corner Garage' },
      { type: 'other', cost: '90.00', notes: 'Labor' },
    ]);
  });

  it('reads a file in a language that it has no words for', async () => {
    const translatedText = DRIVVO_LINES.join('\n')
      .replace('##Refuelling', '##Tankkaus')
      .replace('##Expense', '##Kulu')
      .replace('##Service', '##Huolto')
      .replace('"25","Yes"', '"25","No"')
      .replaceAll('"Yes"', '"Kyllä"')
      .replaceAll('"No"', '"Ei"');

    const { fills, countsByTable } = await previewFile(translatedText);

    expect(fills).toMatchObject([{ fullTank: false }, { fullTank: true }]);
    expect(countsByTable).toEqual({ fuelEntries: 2, expenseEntries: 2, serviceEntries: 2 });
  });

  it('takes the figure from the opening row of a 29-column file', async () => {
    const otherFuels = '"","0","0","0","No","","0","0","0","No"';

    const { consumptionCheck, fills } = await previewFile([
      '##Refuelling',
      `${DRIVVO_FUEL_HEADER},"A","B","C","D","E","Gas station","Driver","Reason","Payment","Notes","Discount"`,
      `"900","2025-05-20","Gasoline","2","64","32","Yes",${otherFuels},"","","","","","","Harbour","","","","","0"`,
      `"500","2025-05-02","Gasoline","2","60","30","Yes",${otherFuels},"12,5 km/L","","","","","","","","","","","0"`,
    ]);

    expect(consumptionCheck).toEqual({ comparedCount: 1, agreedCount: 1 });
    expect(fills[0]?.station).toBe('Harbour');
  });

  it('reports the rows of an unknown section', async () => {
    const lines = [
      ...DRIVVO_LINES,
      '##Income',
      'Odometer,Date,Value,Type',
      '5300,2025-05-15,40,Ride',
    ];

    expect((await previewFile(lines)).rowErrors).toEqual([{ line: 16, code: 'unknownRecord' }]);
  });
});

describe('Spritmonitor', () => {
  it('reads dotted dates, decimal commas and the fill type', async () => {
    expect((await previewFile(SPRITMONITOR_LINES)).fills.slice(1, 3)).toMatchObject([
      { date: '2025-04-10', odometer: 31900, litres: '34', pricePerLitre: '1.6', fullTank: true },
      { date: '2025-04-05', fullTank: false },
    ]);
  });

  it('keeps AdBlue as an expense', async () => {
    expect((await previewFile(SPRITMONITOR_LINES)).expenses).toMatchObject([
      { amount: '9.90', notes: 'AdBlue 10 L' },
    ]);
  });

  it('flags a missed fill where the trip is far below the odometer difference', async () => {
    const { fills, notices } = await previewFile(SPRITMONITOR_LINES);

    expect(fills[0]?.hasMissedFill).toBe(true);
    expect(notices).toContainEqual({ code: 'missedFill', lines: [2] });
  });

  it.each([
    ['EUR', false],
    ['SAR', true],
  ])('for an account in %s, warns about the currency: %s', async (currency, expected) => {
    const { notices } = await previewFile(SPRITMONITOR_LINES, { currency });

    expect(notices.some(({ code }) => code === 'otherCurrency')).toBe(expected);
  });

  it('creates an electric vehicle for a file of charges', async () => {
    const { vehicles, fills, questionFields } = await previewFile([
      'Date;Odometer;Trip;Quantity;Total price;Currency;Type;Fuel',
      '01.04.2025;1000,00;300,00;54,00;16,20;"EUR";1;19',
    ]);

    expect(vehicles).toMatchObject([{ fuelType: 'electric' }]);
    expect(fills).toMatchObject([{ litres: '54' }]);
    expect(questionFields).toEqual(['distanceUnit']);
  });
});

describe('LubeLogger', () => {
  it('reads costs with a currency symbol, in any column order', async () => {
    expect((await previewFile(LUBELOGGER_FUEL_LINES)).fills).toMatchObject([
      { date: '2025-06-02', litres: '9.125', total: '31.50' },
      { date: '2025-06-19', total: '1034.00', notes: 'Price typo\ntrip' },
    ]);
  });

  it('takes the service type from the description', async () => {
    expect((await previewFile(LUBELOGGER_SERVICE_LINES)).services).toMatchObject([
      { type: 'brakes', odometer: 6500, cost: '180.25', notes: 'Front brake pads\nBoth sides' },
    ]);
  });
});

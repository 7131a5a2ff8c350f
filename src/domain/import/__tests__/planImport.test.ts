import {
  buildExpenseEntry,
  buildFuelEntry,
  buildHistory,
  buildVehicle,
  VEHICLE_ID,
} from '../../../../test/builders';
import {
  DRIVVO_LINES,
  FUELIO_LINES,
  FUELLY_LINES,
  SPREADSHEET_LINES,
  SPRITMONITOR_LINES,
} from '../../../../test/fixtures/importSamples';
import { listPlannedHistories, previewFile } from '../../../../test/support/importFiles';
import { listUndoDeletions } from '../plan/changes';

const HEADER = 'Date,Type,Odometer (km),Litres,Total,Full,Station,Notes';

describe('row errors', () => {
  it.each([
    [',Fuel,100,40,90,yes,,', { code: 'missingValue', field: 'date' }],
    ['2025-02-30,Fuel,100,40,90,yes,,', { code: 'invalidDate', value: '2025-02-30' }],
    ['2025-01-01,Fuel,,40,90,yes,,', { code: 'missingValue', field: 'odometer' }],
    ['2025-01-01,Fuel,100,0,90,yes,,', { code: 'missingValue', field: 'volume' }],
    ['2025-01-01,Fuel,100,forty,90,yes,,', { code: 'invalidNumber', field: 'volume' }],
    ['2025-01-01,Fuel,100,40,-90,yes,,', { code: 'negativeNumber', field: 'total' }],
    ['2025-01-01,Fuel,10000000,40,90,yes,,', { code: 'outOfRange', field: 'odometer' }],
    ['2025-01-01,Fuel,100,40,1000000.01,yes,,', { code: 'outOfRange', field: 'total' }],
    ['2025-01-01,Fuel,100,40,90,maybe,,', { code: 'invalidValue', field: 'fullTank' }],
    [`2025-01-01,Fuel,100,40,90,yes,${'x'.repeat(101)},`, { code: 'textTooLong', field: 'place' }],
    ['2025-01-01,Fuel,100,40,5,90,yes,,', { code: 'extraCells' }],
    ['2025-01-01,Fuel,100,40,90,yes,"The "big" one",', { code: 'malformedQuotes' }],
  ])('reports the line and cause, and keeps the other rows (case %#)', async (row, expected) => {
    const validRows = ['2025-01-05,Fuel,400,30,70,yes,,', '2025-01-09,Fuel,800,30,70,yes,,'];

    const { rowErrors, fills } = await previewFile([HEADER, ...validRows, row]);

    expect(rowErrors).toMatchObject([{ line: 4, ...expected }]);
    expect(fills).toHaveLength(2);
  });

  it('counts empty lines and the lines inside a quoted cell', async () => {
    const { rowErrors } = await previewFile([
      'Date,Cost,Notes',
      '',
      '2025-01-01,5,"one',
      'two"',
      'soon,5,',
    ]);

    expect(rowErrors).toMatchObject([{ line: 5 }]);
  });

  it('rejects no row for its odometer order', async () => {
    const { fills } = await previewFile([
      HEADER,
      '2025-01-01,,9000,40,90,yes,,',
      '2025-02-01,,100,40,90,yes,,',
    ]);

    expect(fills).toHaveLength(2);
  });
});

describe('missing values', () => {
  it('saves a missing cost as 0.00, and says so', async () => {
    const { fills, notices } = await previewFile([HEADER, '2025-01-01,Fuel,100,40,,yes,,']);

    expect(fills).toMatchObject([{ total: '0.00', pricePerLitre: '0' }]);
    expect(notices).toEqual([{ code: 'missingCost', lines: [2] }]);
  });

  it('gives a service without an odometer the previous reading, and says so', async () => {
    const { services, notices } = await previewFile([
      HEADER,
      '2025-03-01,Fuel,900,40,90,yes,,',
      '2025-02-01,Service,,,200,,,',
      '2025-01-01,Fuel,500,40,90,yes,,',
    ]);

    expect(services).toMatchObject([{ odometer: 500 }]);
    expect(notices).toEqual([{ code: 'previousOdometer', lines: [3] }]);
  });

  it("takes the previous reading from the vehicle's saved records", async () => {
    const history = buildHistory({
      fuelEntries: [buildFuelEntry({ date: '2025-01-20', odometer: 777 })],
    });

    const { services } = await previewFile(
      ['Date,Type,Cost,Car', '2025-02-01,Service,200,daily corolla'],
      { histories: [history] },
    );

    expect(services).toMatchObject([{ vehicleId: VEHICLE_ID, odometer: 777 }]);
  });

  it('leaves out an invalid VIN, and says so', async () => {
    const lines = FUELIO_LINES.map((line) => line.replace('"","KX 4821"', '"12345","KX 4821"'));

    const { vehicles, notices } = await previewFile(lines);

    expect(vehicles[0]?.vin).toBeUndefined();
    expect(notices).toContainEqual({ code: 'ignoredVehicleDetail', lines: [3] });
  });
});

describe('an existing vehicle', () => {
  it('receives records in its own distance unit', async () => {
    const history = buildHistory({ vehicle: buildVehicle({ nickname: 'Pickup', unit: 'km' }) });

    const { fills, consumptionCheck } = await previewFile(FUELLY_LINES, { histories: [history] });

    expect(fills[0]).toMatchObject({ vehicleId: VEHICLE_ID, odometer: 33177 });
    expect(consumptionCheck).toEqual({ comparedCount: 2, agreedCount: 2 });
  });

  it('keeps diesel out of the charges of an electric vehicle', async () => {
    const vehicle = buildVehicle({ nickname: 'Family Estate', fuelType: 'electric' });

    const { fills } = await previewFile(FUELIO_LINES, { histories: [buildHistory({ vehicle })] });

    expect(fills).toEqual([]);
  });
});

describe('duplicates', () => {
  it.each([
    ['Fuelio', FUELIO_LINES],
    ['Fuelly', FUELLY_LINES],
    ['Drivvo', DRIVVO_LINES],
    ['Spritmonitor', SPRITMONITOR_LINES],
    ['spreadsheet', SPREADSHEET_LINES],
  ])('adds nothing from a %s file the second time, even after a rename', async (_name, lines) => {
    const histories = listPlannedHistories((await previewFile(lines)).plans).map((history) => ({
      ...history,
      vehicle: { ...history.vehicle, nickname: 'Renamed' },
    }));

    const { recordCount, newVehicleCount } = await previewFile(lines, { histories });

    expect([recordCount, newVehicleCount]).toEqual([0, 0]);
  });

  it('adds only the new rows of a longer file', async () => {
    const histories = listPlannedHistories(
      (await previewFile(SPREADSHEET_LINES.slice(0, 3))).plans,
    );

    const { countsByTable, duplicateLines } = await previewFile(SPREADSHEET_LINES, { histories });

    expect(countsByTable).toEqual({ serviceEntries: 1, expenseEntries: 1 });
    expect(duplicateLines).toEqual([2, 3]);
  });

  it('adds the second of two equal tolls when one is saved', async () => {
    const toll = buildExpenseEntry({ date: '2025-01-01', category: 'toll', amount: '4.00' });
    const lines = ['Date,Type,Cost', '2025-01-01,Toll,4', '2025-01-01,Toll,4'];

    const { expenses } = await previewFile(lines, {
      histories: [buildHistory({ expenseEntries: [toll] })],
    });

    expect(expenses).toHaveLength(1);
  });
});

describe('the summary', () => {
  it('has the counts, date range and total cost', async () => {
    expect((await previewFile(SPREADSHEET_LINES)).summary).toMatchObject({
      countsByTable: { fuelEntries: 2, serviceEntries: 1, expenseEntries: 1 },
      dateRange: { from: '2025-01-03', to: '2025-02-18' },
      totalCents: 319_297,
    });
  });

  it('counts a figure that differs from ours', async () => {
    const lines = FUELLY_LINES.map((line) => line.replace(',30,20615', ',31,20615'));

    expect((await previewFile(lines)).consumptionCheck).toEqual({
      comparedCount: 2,
      agreedCount: 1,
    });
  });
});

describe('listUndoDeletions', () => {
  it('deletes a created vehicle, and only the added records of an existing one', async () => {
    const history = buildHistory({
      vehicle: buildVehicle({ nickname: 'Scooter 2021' }),
      fuelEntries: [buildFuelEntry()],
    });
    const { plans, vehicles, fills } = await previewFile(FUELLY_LINES, { histories: [history] });

    expect(listUndoDeletions(plans)).toEqual([
      { table: 'vehicles', deletedId: vehicles[0]?.id },
      { table: 'fuelEntries', deletedId: fills.at(-1)?.id },
    ]);
  });
});

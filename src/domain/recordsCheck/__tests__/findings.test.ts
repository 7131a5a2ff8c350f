import fc from 'fast-check';

import {
  buildExpenseEntry,
  buildFuelEntry,
  buildHistory,
  buildModification,
  buildOdometerReading,
  buildReminder,
  buildServiceEntry,
} from '../../../../test/builders';
import { addDays } from '../../dates';
import type { FuelEntry, VehicleHistory } from '../../records';
import { checkRecords } from '../findings';
import { buildExtraDigitFix, buildMissedFillFix } from '../fixes';

/** A full fill of 40 litres every 10 days, at the given odometer values. */
function buildFills(...odometers: number[]): FuelEntry[] {
  return odometers.map((odometer, index) =>
    buildFuelEntry({ id: `fill-${index}`, date: addDays('2026-01-01', index * 10), odometer }),
  );
}

function listFindings(records: Partial<VehicleHistory>) {
  return checkRecords(buildHistory(records));
}

function fixFirstFinding(records: Partial<VehicleHistory>) {
  const history = buildHistory(records);
  const [finding] = checkRecords(history);
  if (finding?.kind === 'extraDigit') return buildExtraDigitFix(history, finding);
  return finding?.kind === 'missedFill' ? buildMissedFillFix(finding) : undefined;
}

describe('a clean history', () => {
  it('yields nothing when it is empty', () => {
    expect(listFindings({})).toEqual([]);
  });

  it('yields nothing for any plausible mix of distances, consumption and partial fills', () => {
    const tripArbitrary = fc.record({
      dayCount: fc.integer({ min: 0, max: 60 }),
      distance: fc.integer({ min: 100, max: 800 }),
      litresPer100Km: fc.integer({ min: 6, max: 9 }),
      fullTank: fc.boolean(),
    });

    fc.assert(
      fc.property(fc.array(tripArbitrary, { maxLength: 80, size: 'max' }), (trips) => {
        let date = '2020-01-01';
        let odometer = 2000;
        const fuelEntries = trips.map(({ dayCount, distance, litresPer100Km, fullTank }) => {
          date = addDays(date, dayCount);
          odometer += distance;
          const litres = String((distance * litresPer100Km) / 100);
          return buildFuelEntry({ date, odometer, litres, fullTank });
        });

        expect(listFindings({ fuelEntries })).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  it('yields nothing after years without records', () => {
    const fuelEntries = buildFills(5000, 5500, 6000);
    const odometerReadings = [buildOdometerReading({ date: '2029-03-01', value: 65_000 })];

    expect(listFindings({ fuelEntries, odometerReadings })).toEqual([]);
  });
});

describe('duplicates', () => {
  it.each<[string, Partial<VehicleHistory>]>([
    ['an identical fill-up', { fuelEntries: [buildFuelEntry(), buildFuelEntry()] }],
    [
      'a fill-up entered again on another day',
      { fuelEntries: [buildFuelEntry(), buildFuelEntry({ date: '2026-09-10' })] },
    ],
    [
      'a fill-up with the same total and a rounded volume',
      { fuelEntries: [buildFuelEntry(), buildFuelEntry({ litres: '40.001' })] },
    ],
    ['an identical service', { serviceEntries: [buildServiceEntry(), buildServiceEntry()] }],
    ['an identical expense', { expenseEntries: [buildExpenseEntry(), buildExpenseEntry()] }],
    [
      'a modification in another letter case',
      { modifications: [buildModification(), buildModification({ part: 'DASH CAMERA' })] },
    ],
  ])('finds %s', (_name, records) => {
    expect(listFindings(records)).toMatchObject([{ kind: 'duplicate' }]);
  });

  it('accepts the same toll twice in a day', () => {
    const toll = { category: 'toll' } as const;

    expect(
      listFindings({ expenseEntries: [buildExpenseEntry(toll), buildExpenseEntry(toll)] }),
    ).toEqual([]);
  });

  it('accepts items of one visit that differ in their notes', () => {
    const serviceEntries = [
      buildServiceEntry({ notes: 'Air filter' }),
      buildServiceEntry({ notes: 'Cabin filter' }),
    ];

    expect(listFindings({ serviceEntries })).toEqual([]);
  });

  it('finds two duplicates among three copies', () => {
    expect(
      listFindings({ fuelEntries: [buildFuelEntry(), buildFuelEntry(), buildFuelEntry()] }),
    ).toHaveLength(2);
  });

  it('marks the copy with less detail as the duplicate', () => {
    const fuelEntries = [buildFuelEntry({ id: 'bare' }), buildFuelEntry({ station: 'Ring Road' })];

    expect(listFindings({ fuelEntries })).toMatchObject([
      { duplicate: { record: { id: 'bare' } } },
    ]);
  });

  it('keeps the service that last rolled a reminder', () => {
    const serviceEntries = [
      buildServiceEntry({ id: 'copy', provider: 'City Motors' }),
      buildServiceEntry({ id: 'linked' }),
    ];
    const reminders = [buildReminder({ dueOdometer: 20_000, lastServiceId: 'linked' })];

    expect(listFindings({ serviceEntries, reminders })).toMatchObject([
      { duplicate: { record: { id: 'copy' } } },
    ]);
  });
});

describe('odometer errors', () => {
  it('finds a value below an earlier one', () => {
    expect(listFindings({ fuelEntries: buildFills(48_000, 48_500, 4900, 49_500) })).toMatchObject([
      { kind: 'outOfOrder', point: { value: 4900 }, conflictingPoint: { value: 48_500 } },
    ]);
  });

  it('blames one high value instead of all the values after it', () => {
    expect(listFindings({ fuelEntries: buildFills(48_000, 84_500, 49_000, 49_500) })).toMatchObject(
      [{ kind: 'outOfOrder', point: { value: 84_500 }, conflictingPoint: { value: 49_000 } }],
    );
  });

  it.each([
    ['first', [481_120, 48_520, 49_010, 49_500], 48_120],
    ['middle', [48_000, 485_520, 49_010, 49_500], 48_520],
    ['latest', [48_000, 48_520, 49_010, 495_300], 49_530],
  ])('finds an extra digit in the %s value', (_name, odometers, suggestedValue) => {
    expect(listFindings({ fuelEntries: buildFills(...odometers) })).toMatchObject([
      { kind: 'extraDigit', suggestedValue },
    ]);
  });

  it('treats 0 as an unknown odometer', () => {
    const serviceEntries = [buildServiceEntry({ date: '2026-01-05', odometer: 0 })];

    expect(listFindings({ fuelEntries: buildFills(48_000, 48_500), serviceEntries })).toEqual([]);
  });

  it('removes the extra digit from a reading', () => {
    const reading = buildOdometerReading({ date: '2026-01-06', value: 482_500 });

    expect(
      fixFirstFinding({ fuelEntries: buildFills(48_000, 48_500), odometerReadings: [reading] }),
    ).toEqual({
      changes: [{ table: 'odometerReadings', record: { ...reading, value: 48_250 } }],
      undoChanges: [{ table: 'odometerReadings', record: reading }],
    });
  });

  it('recomputes the reminder that a corrected service rolled', () => {
    const link = { date: '2026-01-06', odometer: 482_500, reminderId: 'oil' };
    const reminder = buildReminder({
      id: 'oil',
      dueOdometer: 492_500,
      repeatDistance: 10_000,
      previousDueOdometer: 48_000,
      lastServiceId: 'service',
      lastCompletedDate: link.date,
      lastCompletedOdometer: link.odometer,
    });

    expect(
      fixFirstFinding({
        fuelEntries: buildFills(48_000, 48_500),
        serviceEntries: [buildServiceEntry({ id: 'service', ...link })],
        reminders: [reminder],
      }),
    ).toMatchObject({
      changes: [{ record: { odometer: 48_250 } }, { record: { dueOdometer: 58_250 } }],
      undoChanges: [{ record: { odometer: 482_500 } }, { record: reminder }],
    });
  });
});

describe('missed fills', () => {
  const fuelEntries = buildFills(1000, 1500, 2000, 3000, 3500, 4000);

  it('finds an interval twice as economical as the median', () => {
    expect(listFindings({ fuelEntries })).toMatchObject([
      { kind: 'missedFill', interval: { distance: 1000 }, typicalUsage: { distance: 500 } },
    ]);
  });

  it('flags the closing fill', () => {
    expect(fixFirstFinding({ fuelEntries })?.changes).toMatchObject([
      { table: 'fuelEntries', record: { id: 'fill-3', hasMissedFill: true } },
    ]);
  });

  it('accepts an interval that is already flagged', () => {
    const flagged = fuelEntries.map((fill) => ({ ...fill, hasMissedFill: fill.id === 'fill-3' }));

    expect(listFindings({ fuelEntries: flagged })).toEqual([]);
  });

  it('needs four intervals for a median', () => {
    expect(listFindings({ fuelEntries: buildFills(1000, 1500, 2000, 3000) })).toEqual([]);
  });

  it('does not report the long interval that an odometer error causes', () => {
    const findings = listFindings({
      fuelEntries: buildFills(1000, 1500, 2000, 250, 3000, 3500, 4000),
    });

    expect(findings.map(({ kind }) => kind)).toEqual(['outOfOrder']);
  });
});

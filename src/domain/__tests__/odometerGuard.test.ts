import { buildHistory, buildOdometerReading, buildVehicle } from '../../../test/builders';
import { findOdometerConflict } from '../odometerGuard';
import type { OdometerReading } from '../records';

const vehicle = buildVehicle({ createdAt: '2026-06-15T12:00:00.000Z', startOdometer: 15_000 });
const reading = buildOdometerReading({ date: '2026-09-08', value: 20_000 });
const history = buildHistory({ vehicle, odometerReadings: [reading] });

it.each([
  ['lower than an earlier reading', '2026-09-09', 19_500, 'lowerThanEarlier'],
  ['equal to an earlier reading', '2026-09-09', 20_000, undefined],
  ['lower than a reading of the same day', '2026-09-08', 19_500, 'lowerThanSameDay'],
  ['higher than a later reading', '2026-09-01', 20_001, 'higherThanLater'],
  ['5,000 higher on the same day', '2026-09-08', 25_000, undefined],
  ['5,001 higher on the same day', '2026-09-08', 25_001, 'largeIncrease'],
  ['10,000 higher after two days', '2026-09-10', 30_000, undefined],
  ['10,001 higher after two days', '2026-09-10', 30_001, 'largeIncrease'],
  ['below the start after the vehicle was added', '2026-07-01', 14_000, 'lowerThanEarlier'],
  ['below the start before the vehicle was added', '2026-05-01', 14_000, undefined],
])('classifies an entry %s', (_description, date, value, expected) => {
  expect(findOdometerConflict(history, { date, value })?.kind).toBe(expected);
});

it('names the conflicting record', () => {
  expect(findOdometerConflict(history, { date: '2026-09-09', value: 19_500 })?.point).toEqual({
    table: 'odometerReadings',
    recordId: reading.id,
    date: '2026-09-08',
    value: 20_000,
  });
});

it('blocks an odometer update lower than a reading of the same day', () => {
  const candidate = { date: '2026-09-08', value: 19_500, isLatestOfDay: true };
  expect(findOdometerConflict(history, candidate)?.kind).toBe('lowerThanEarlier');
});

it('applies the starting odometer on the day the vehicle was added', () => {
  const createdAt = new Date(2026, 5, 15, 12).toISOString();
  const addedHistory = buildHistory({ vehicle: { ...vehicle, createdAt } });
  const conflict = findOdometerConflict(addedHistory, { date: '2026-06-15', value: 14_999 });
  expect(conflict).toMatchObject({ kind: 'lowerThanEarlier', point: { table: 'vehicles' } });
});

it('does not check an edit against its own old value', () => {
  const candidate = { date: '2026-09-09', value: 19_000, recordId: reading.id };
  expect(findOdometerConflict(history, candidate)).toBeUndefined();
});

it('does not check an edit that keeps its date and odometer', () => {
  const lowReading = buildOdometerReading({ date: '2026-09-20', value: 100 });
  const candidate = { date: '2026-09-20', value: 100, recordId: lowReading.id };
  const odometerReadings = [reading, lowReading];
  expect(findOdometerConflict({ ...history, odometerReadings }, candidate)).toBeUndefined();
});

describe('an edited starting odometer', () => {
  function findStartConflictKind(value: number, readingOverrides: Partial<OdometerReading>) {
    const odometerReadings = [buildOdometerReading(readingOverrides)];
    const candidate = { date: '2026-06-15', value, recordId: vehicle.id };
    return findOdometerConflict(buildHistory({ vehicle, odometerReadings }), candidate)?.kind;
  }

  it('needs a confirmation above a later reading', () => {
    expect(findStartConflictKind(20_001, { date: '2026-09-08', value: 20_000 })).toBe(
      'higherThanLater',
    );
  });

  it('may be lowered', () => {
    expect(findStartConflictKind(1500, { date: '2026-09-08', value: 20_000 })).toBeUndefined();
  });

  it('is not compared with older history', () => {
    expect(findStartConflictKind(16_000, { date: '2026-05-01', value: 14_000 })).toBeUndefined();
  });

  it('is not checked while its value is unchanged', () => {
    expect(findStartConflictKind(15_000, { date: '2026-09-08', value: 9000 })).toBeUndefined();
  });
});

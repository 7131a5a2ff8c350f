import fc from 'fast-check';

import { addDays, MIN_DATE } from '../../src/domain/dates';
import { divideDecimal } from '../../src/domain/decimalDivision';
import { FIELD_LIMITS } from '../../src/domain/fieldLimits.gen';
import type { VehicleHistory } from '../../src/domain/records';
import { toTimestamp } from '../../src/domain/timestamps';
import { fromCents } from './fromCents';

const UPDATED_AT = '2026-01-01T00:00:00.000Z';
const SPECIAL_CHARACTER_FRAGMENTS = [
  '=',
  '+',
  '-',
  '@',
  "'",
  '"',
  ', "',
  ';',
  '\t',
  '\n',
  ' ',
  '##',
  '0',
  'a',
  'زَيّت',
  '🚗',
  ' (2)',
];

const optional = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.option(arbitrary, { nil: undefined, freq: 3 });
const integer = ({ minimum, maximum }: { minimum: number; maximum: number }) =>
  fc.integer({ min: minimum, max: maximum });
const member = <Value>(values: readonly Value[]) => fc.constantFrom(...values);
const listOf = <Value>(arbitrary: fc.Arbitrary<Value>) => fc.array(arbitrary, { maxLength: 3 });

/** Trimmed and not empty, as the forms save it. */
const text = fc
  .array(member(SPECIAL_CHARACTER_FRAGMENTS), { minLength: 1, maxLength: 4 })
  .map((fragments) => fragments.join('').trim())
  .filter((value) => value !== '');
const date = fc.nat(109_000).map((dayCount) => addDays(MIN_DATE, dayCount));
const timestamp = fc.integer({ min: 0, max: 1_800_000_000_000 }).map(toTimestamp);
const odometer = integer(FIELD_LIMITS.Odometer);
const amount = fc.nat(100_000_000).map(fromCents);
const quantity = fc
  .oneof(
    fc.integer({ min: 1, max: 1e12 }),
    fc.integer({ min: 1, max: 99_999 }).map((value) => value * 1000),
  )
  .map((millionths) => divideDecimal(String(millionths), '1000000', 6));
const coordinate = (limit: number) =>
  fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((value) => value / 1e7 || 1);

const vehicle = fc.record({
  createdAt: timestamp,
  nickname: text,
  make: fc.oneof(text, fc.constant('')),
  model: text,
  year: fc.integer({ min: 1900, max: 2027 }),
  plate: optional(text),
  vin: optional(fc.stringMatching(new RegExp(FIELD_LIMITS.Vin.pattern))),
  fuelType: member(FIELD_LIMITS.FuelType.enum),
  unit: member(FIELD_LIMITS.DistanceUnit.enum),
  volumeUnit: optional(member(FIELD_LIMITS.VolumeUnit.enum)),
  consumptionUnit: optional(member(FIELD_LIMITS.ConsumptionUnit.enum)),
  startOdometer: odometer,
  archivedAt: optional(timestamp),
});

const fuelEntry = fc
  .tuple(
    fc.record({
      date,
      odometer,
      litres: quantity,
      pricePerLitre: fc.oneof(quantity, fc.constant('0')),
      total: amount,
      fullTank: fc.boolean(),
      hasMissedFill: optional(fc.boolean()),
      station: optional(text),
      notes: optional(text),
    }),
    optional(fc.record({ lat: coordinate(90), lng: coordinate(180) })),
  )
  .map(([entry, location]) => ({ ...entry, ...location }));

const serviceEntry = fc.record({
  date,
  odometer,
  type: member(FIELD_LIMITS.ServiceType.enum),
  provider: optional(text),
  cost: amount,
  notes: optional(text),
  reminderIndex: fc.nat(3),
});

const reminder = fc
  .record({
    title: text,
    category: optional(member(FIELD_LIMITS.ReminderCategory.enum)),
    dueDate: optional(date),
    dueOdometer: optional(odometer),
    repeatMonths: optional(integer(FIELD_LIMITS.RepeatMonths)),
    repeatDistance: optional(integer(FIELD_LIMITS.RepeatDistance)),
    repeatFrom: optional(member(FIELD_LIMITS.RepeatOrigin.enum)),
    anchorDayOfMonth: optional(fc.integer({ min: 1, max: 31 })),
    notify: fc.boolean(),
    status: member(FIELD_LIMITS.ReminderStatus.enum),
    startDate: optional(date),
    startOdometer: optional(odometer),
    lastCompletedDate: optional(date),
    lastCompletedOdometer: optional(odometer),
    previousDueDate: optional(date),
    previousDueOdometer: optional(odometer),
    serviceIndex: fc.nat(3),
  })
  .filter(({ dueDate, dueOdometer }) => (dueDate ?? dueOdometer) !== undefined);

const historyFields = fc.record({
  vehicle,
  fuelEntries: listOf(fuelEntry),
  serviceEntries: listOf(serviceEntry),
  reminders: listOf(reminder),
  expenseEntries: listOf(
    fc.record({
      date,
      odometer: optional(odometer),
      category: member(FIELD_LIMITS.ExpenseCategory.enum),
      amount,
      notes: optional(text),
    }),
  ),
  modifications: listOf(
    fc.record({
      installedDate: date,
      odometer: optional(odometer),
      part: text,
      description: optional(text),
      cost: amount,
    }),
  ),
  odometerReadings: listOf(
    fc.record({ date, value: odometer, source: member(FIELD_LIMITS.OdometerSource.enum) }),
  ),
});

/** Histories with every field of every record, linked services and reminders, and special characters. */
export const historiesArbitrary: fc.Arbitrary<VehicleHistory[]> = fc
  .array(historyFields, { minLength: 1, maxLength: 3 })
  .map((histories) =>
    histories.map((fields, vehicleIndex) => {
      const vehicleId = `vehicle-${vehicleIndex}`;
      const addIds = <Fields>(records: Fields[], prefix: string) =>
        records.map((record, index) => ({
          ...record,
          id: `${vehicleId}-${prefix}-${index}`,
          vehicleId,
          updatedAt: UPDATED_AT,
        }));
      const services = addIds(fields.serviceEntries, 'service');
      const reminders = addIds(fields.reminders, 'reminder');
      return {
        vehicle: { ...fields.vehicle, id: vehicleId, updatedAt: UPDATED_AT },
        fuelEntries: addIds(fields.fuelEntries, 'fuel'),
        serviceEntries: services.map(({ reminderIndex, ...service }) => ({
          ...service,
          reminderId: reminders[reminderIndex]?.id,
        })),
        reminders: reminders.map(({ serviceIndex, ...rest }) => ({
          ...rest,
          lastServiceId: services[serviceIndex]?.id,
        })),
        expenseEntries: addIds(fields.expenseEntries, 'expense'),
        modifications: addIds(fields.modifications, 'modification'),
        odometerReadings: addIds(fields.odometerReadings, 'reading'),
        attachments: [],
      };
    }),
  );

import type { Locale } from '../../src/domain/records';
import { buildExpenseEntry, buildFuelEntry, VEHICLE_ID } from '../../test/builders';
import { buildSampleRecords, ELECTRIC_VEHICLE_ID, getDateBeforeToday } from './sampleRecords';

export const LONG_NICKNAMES = {
  en: 'Weekend Land Cruiser for desert trips',
  ar: 'لاند كروزر لرحلات البر في نهاية الأسبوع',
};

const ODOMETER_OFFSET = 1_000_000;

function offsetOdometer<Entry extends { odometer: number }>(entry: Entry): Entry {
  return { ...entry, odometer: entry.odometer + ODOMETER_OFFSET };
}

/** Ten years of sample records with a long nickname, seven-digit values and recent charges. */
export function buildLargeRecords(locale: Locale) {
  const sample = buildSampleRecords(locale, 10);
  const charges = [0, 1, 2].map((index) =>
    buildFuelEntry({
      vehicleId: ELECTRIC_VEHICLE_ID,
      date: getDateBeforeToday(25 - index * 10),
      odometer: 22_100 + index * (230 + index * 10),
    }),
  );
  const largeExpenses = [3, 40, 80, 200].map((dayCount) =>
    buildExpenseEntry({ date: getDateBeforeToday(dayCount), category: 'tax', amount: '999999.99' }),
  );
  return {
    ...sample,
    vehicles: sample.vehicles.map((vehicle) =>
      vehicle.id === VEHICLE_ID
        ? { ...vehicle, nickname: LONG_NICKNAMES[locale], startOdometer: ODOMETER_OFFSET }
        : vehicle,
    ),
    fuelEntries: [...sample.fuelEntries.map(offsetOdometer), ...charges],
    serviceEntries: sample.serviceEntries.map(offsetOdometer),
    expenseEntries: [...sample.expenseEntries, ...largeExpenses],
  };
}

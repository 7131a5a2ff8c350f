import { addDays, toCalendarDate } from '../../src/domain/dates';
import { calculateFuelTotal } from '../../src/domain/money';
import type { Locale } from '../../src/domain/records';
import {
  buildExpenseEntry,
  buildFuelEntry,
  buildModification,
  buildReminder,
  buildServiceEntry,
  buildVehicle,
} from '../../test/builders';

export const ELECTRIC_VEHICLE_ID = '22222222-2222-4222-8222-222222222222';

const FILL_INTERVAL_DAYS = 9;
const FILL_DISTANCE = 590;
const LITRES = ['40.5', '42', '39.4', '41.2', '43.7', '40.1', '42.6'];

export const SAMPLE_TEXTS = {
  en: {
    nickname: 'Daily Corolla',
    electricNickname: 'Ioniq',
    stations: ['Ring Road', 'Airport', 'Exit 9'],
    provider: 'City Auto Care',
    part: 'Dash camera',
    reminders: ['Oil change', 'Insurance', 'Tyre rotation'],
  },
  ar: {
    nickname: 'الكورولا',
    electricNickname: 'أيونيك',
    stations: ['الطريق الدائري', 'المطار', 'مخرج 9'],
    provider: 'مركز المدينة للصيانة',
    part: 'كاميرا أمامية',
    reminders: ['تغيير الزيت', 'التأمين', 'تدوير الإطارات'],
  },
} as const;

export function getDateBeforeToday(dayCount: number): string {
  return addDays(toCalendarDate(Date.now()), -dayCount);
}

/** A petrol car with `yearCount` years of history up to yesterday, and a new electric car. */
export function buildSampleRecords(locale: Locale, yearCount = 2) {
  const texts = SAMPLE_TEXTS[locale];
  const [oilTitle, insuranceTitle, tyresTitle] = texts.reminders;
  const fillCount = Math.floor((yearCount * 365) / FILL_INTERVAL_DAYS);
  const odometer = 1050 + (fillCount - 1) * FILL_DISTANCE;
  const points = Array.from({ length: fillCount }, (_, index) => ({
    date: getDateBeforeToday(1 + index * FILL_INTERVAL_DAYS),
    odometer: odometer - index * FILL_DISTANCE,
  }));
  const pickPoints = (step: number, offset: number) =>
    points.filter((_, index) => index % step === offset);
  const createdAt = `${getDateBeforeToday(yearCount * 365)}T08:00:00.000Z`;

  return {
    vehicles: [
      buildVehicle({ nickname: texts.nickname, plate: 'RKD 4821', createdAt }),
      buildVehicle({
        id: ELECTRIC_VEHICLE_ID,
        nickname: texts.electricNickname,
        make: 'Hyundai',
        model: 'Ioniq 5',
        year: 2024,
        plate: 'BTN 907',
        fuelType: 'electric',
        startOdometer: 21_904,
        createdAt: `${getDateBeforeToday(30)}T08:00:00.000Z`,
      }),
    ],
    fuelEntries: points.map((point, index) => {
      const litres = LITRES[index % LITRES.length] ?? '40';
      const pricePerLitre = index % 12 < 5 ? '2.35' : '2.33';
      const total = calculateFuelTotal(litres, pricePerLitre);
      const station = texts.stations[index % texts.stations.length];
      return buildFuelEntry({ ...point, litres, pricePerLitre, total, station });
    }),
    serviceEntries: [
      ...pickPoints(17, 16).map((point) =>
        buildServiceEntry({ ...point, provider: texts.provider }),
      ),
      ...pickPoints(40, 4).map((point) =>
        buildServiceEntry({ ...point, type: 'brakes', cost: '620.00', provider: texts.provider }),
      ),
    ],
    expenseEntries: [
      ...pickPoints(3, 0).map(({ date }) => buildExpenseEntry({ date })),
      ...pickPoints(40, 39).map(({ date }) =>
        buildExpenseEntry({ date, category: 'insurance', amount: '1450.00' }),
      ),
    ],
    modifications: [buildModification({ installedDate: getDateBeforeToday(85), part: texts.part })],
    reminders: [
      buildReminder({
        title: oilTitle,
        category: 'oil',
        dueOdometer: odometer - 250,
        repeatDistance: 10_000,
      }),
      buildReminder({
        title: insuranceTitle,
        category: 'insurance',
        dueDate: getDateBeforeToday(-12),
        repeatMonths: 12,
        repeatFrom: 'dueDate',
      }),
      buildReminder({
        title: tyresTitle,
        category: 'tyres',
        dueOdometer: odometer + 3750,
        repeatDistance: 10_000,
      }),
    ],
  };
}

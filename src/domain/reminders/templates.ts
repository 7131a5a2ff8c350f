import type {
  CalendarDate,
  DistanceUnit,
  Reminder,
  ReminderCategory,
  ServiceType,
  Vehicle,
  VehicleHistory,
} from '../records';
import { addRepeatDistance, addRepeatMonths } from './completion';

export type TemplateCategory = Exclude<ReminderCategory, 'other'>;

interface Template {
  category: TemplateCategory;
  repeatMonths?: number;
  repeatDistance?: Record<DistanceUnit, number>;
  repeatFrom?: Reminder['repeatFrom'];
}

const TEMPLATES: readonly Template[] = [
  { category: 'oil', repeatMonths: 12, repeatDistance: { km: 10_000, mi: 6_000 } },
  { category: 'tyres', repeatDistance: { km: 10_000, mi: 6_000 } },
  { category: 'brakes', repeatMonths: 24, repeatDistance: { km: 20_000, mi: 12_000 } },
  { category: 'battery', repeatMonths: 12 },
  { category: 'airConditioning', repeatMonths: 24 },
  { category: 'insurance', repeatMonths: 12, repeatFrom: 'dueDate' },
  { category: 'registration', repeatMonths: 12, repeatFrom: 'dueDate' },
  { category: 'inspection', repeatMonths: 12 },
];

/** Renewals have no service type: they are marked done instead of logged as a service. */
const SERVICE_TYPE_BY_CATEGORY: Record<ReminderCategory, ServiceType | undefined> = {
  oil: 'oil',
  tyres: 'tyres',
  brakes: 'brakes',
  battery: 'other',
  airConditioning: 'other',
  inspection: 'inspection',
  insurance: undefined,
  registration: undefined,
  other: undefined,
};

export type ReminderSchedule = Pick<
  Reminder,
  'dueDate' | 'dueOdometer' | 'repeatMonths' | 'repeatDistance' | 'repeatFrom'
>;

export function getReminderServiceType({ category }: Pick<Reminder, 'category'>) {
  return SERVICE_TYPE_BY_CATEGORY[category ?? 'other'];
}

export function listTemplateCategories({ fuelType }: Vehicle): TemplateCategory[] {
  return TEMPLATES.map(({ category }) => category).filter(
    (category) => category !== 'oil' || fuelType !== 'electric',
  );
}

/** The vehicle's templates that no open reminder covers yet. */
export function listSuggestedCategories({
  vehicle,
  reminders,
}: VehicleHistory): TemplateCategory[] {
  return listTemplateCategories(vehicle).filter(
    (category) =>
      !reminders.some((reminder) => reminder.category === category && reminder.status !== 'done'),
  );
}

/** The template's intervals, first due one interval after `today` and `odometer`. */
export function buildTemplateSchedule(
  category: ReminderCategory,
  unit: DistanceUnit,
  today: CalendarDate,
  odometer: number,
): ReminderSchedule {
  const template = TEMPLATES.find((candidate) => candidate.category === category);
  const repeatMonths = template?.repeatMonths;
  const repeatDistance = template?.repeatDistance?.[unit];
  return {
    dueDate: addRepeatMonths(today, repeatMonths),
    dueOdometer: addRepeatDistance(odometer, repeatDistance),
    repeatMonths,
    repeatDistance,
    repeatFrom: template?.repeatFrom ?? 'completion',
  };
}

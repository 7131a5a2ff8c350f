import type { IconName } from '../../components/Icon';
import type { EntryTable, ExpenseCategory, ServiceType, Vehicle } from '../../domain/records';
import type { Tone } from '../../theme';

/** The tables whose records have a date and may have an odometer. */
export type DatedTable = EntryTable | 'odometerReadings';

/** `name` selects the wording under `entries.kinds`. */
const RECORD_KINDS = {
  fuelEntries: { name: 'fuel', icon: 'gas-pump', tone: 'fuel', route: 'FuelForm', tab: 'Fuel' },
  serviceEntries: {
    name: 'service',
    icon: 'wrench',
    tone: 'service',
    route: 'ServiceForm',
    tab: 'Service',
  },
  expenseEntries: {
    name: 'expense',
    icon: 'receipt',
    tone: 'expense',
    route: 'ExpenseForm',
    tab: 'Expenses',
  },
  modifications: {
    name: 'modification',
    icon: 'gears',
    tone: 'modification',
    route: 'ModificationForm',
    tab: 'Mods',
  },
  odometerReadings: {
    name: 'reading',
    icon: 'gauge-high',
    tone: 'neutral',
    route: 'OdometerForm',
    tab: 'Overview',
  },
} as const satisfies Record<
  DatedTable,
  { name: string; icon: IconName; tone: Tone; route: string; tab: string }
>;

const CHARGE_KIND = { ...RECORD_KINDS.fuelEntries, name: 'charge', icon: 'bolt' } as const;

export function getFuelKind(vehicle?: Vehicle) {
  return vehicle?.fuelType === 'electric' ? CHARGE_KIND : RECORD_KINDS.fuelEntries;
}

export function getRecordKind(table: DatedTable, vehicle?: Vehicle) {
  return table === 'fuelEntries' ? getFuelKind(vehicle) : RECORD_KINDS[table];
}

export const SERVICE_TYPE_ICONS: Record<ServiceType, IconName> = {
  oil: 'oil-can',
  tyres: 'circle-dot',
  brakes: 'compact-disc',
  inspection: 'clipboard-check',
  other: 'wrench',
};

export const EXPENSE_CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  insurance: 'shield-halved',
  tax: 'landmark',
  parking: 'square-parking',
  toll: 'road',
  wash: 'soap',
  other: 'receipt',
};

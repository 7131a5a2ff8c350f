import type { ChildTable } from '../records';

/** The header of each column of Sijil's CSV file, in file order. Import reads the same names. */
export const EXPORT_COLUMNS = {
  kind: ['Record'],
  vehicle: ['Vehicle'],
  date: ['Date'],
  odometer: ['Odometer'],
  distanceUnit: ['Distance unit'],
  category: ['Category'],
  title: ['Title'],
  total: ['Cost'],
  currency: ['Currency'],
  volume: ['Volume'],
  volumeUnit: ['Volume unit'],
  unitPrice: ['Unit price'],
  fullTank: ['Full tank'],
  missedFill: ['Missed fill'],
  place: ['Station or provider'],
  notes: ['Notes'],
  latitude: ['Latitude'],
  longitude: ['Longitude'],
  dueDate: ['Due date'],
  dueOdometer: ['Due odometer'],
  repeatMonths: ['Repeat months'],
  repeatDistance: ['Repeat distance'],
  repeatFrom: ['Repeat from'],
  anchorDayOfMonth: ['Day of month'],
  notify: ['Notify'],
  status: ['Status'],
  startDate: ['Start date'],
  startOdometer: ['Start odometer'],
  lastCompletedDate: ['Last completed date'],
  lastCompletedOdometer: ['Last completed odometer'],
  previousDueDate: ['Previous due date'],
  previousDueOdometer: ['Previous due odometer'],
  reference: ['Reference'],
  linkedReference: ['Linked to'],
  make: ['Make'],
  model: ['Model'],
  year: ['Year'],
  plate: ['Plate'],
  vin: ['VIN'],
  fuelType: ['Fuel type'],
  consumptionUnit: ['Consumption unit'],
  createdAt: ['Added at'],
  archivedAt: ['Archived at'],
} as const;

export type ExportField = keyof typeof EXPORT_COLUMNS;

/** The value of the `Record` column for each table. */
export const RECORD_KINDS = {
  vehicles: 'vehicle',
  fuelEntries: 'fuel',
  serviceEntries: 'service',
  expenseEntries: 'expense',
  modifications: 'modification',
  odometerReadings: 'odometer',
  reminders: 'reminder',
} as const satisfies Record<'vehicles' | Exclude<ChildTable, 'attachments'>, string>;

/**
 * Text that a spreadsheet would evaluate, which the export prefixes with an apostrophe. Leading
 * apostrophes are part of the pattern, so that removing one always restores the original text.
 */
export const FORMULA_TEXT = /^'*[=+\-@\t\r＝＋－＠]/;

export function unescapeFormulaText(cell: string): string {
  return cell.startsWith("'") && FORMULA_TEXT.test(cell) ? cell.slice(1) : cell;
}

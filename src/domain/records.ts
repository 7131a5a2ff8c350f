import type { components } from '../api/schema.gen';

type Schemas = components['schemas'];

export type Settings = Schemas['Settings'];
export type Vehicle = Schemas['Vehicle'];
export type OdometerReading = Schemas['OdometerReading'];
export type ServiceEntry = Schemas['ServiceEntry'];
export type FuelEntry = Schemas['FuelEntry'];
export type ExpenseEntry = Schemas['ExpenseEntry'];
export type Modification = Schemas['Modification'];
export type Reminder = Schemas['Reminder'];
export type Attachment = Schemas['Attachment'];
export type Tombstone = Schemas['Tombstone'];
export type User = Schemas['User'];
export type Entitlement = Schemas['EntitlementState'];

export type Locale = Schemas['Locale'];
export type ThemePreference = Schemas['Theme'];
export type DistanceUnit = Schemas['DistanceUnit'];
export type VolumeUnit = Schemas['VolumeUnit'];
export type ConsumptionUnit = Schemas['ConsumptionUnit'];
export type FuelType = Schemas['FuelType'];
export type ServiceType = Schemas['ServiceType'];
export type ExpenseCategory = Schemas['ExpenseCategory'];
export type ReminderCategory = Schemas['ReminderCategory'];
export type ReminderStatus = Schemas['ReminderStatus'];
export type RejectionCode = Schemas['RejectionCode'];

/** `YYYY-MM-DD`, without a time zone. String order is date order. */
export type CalendarDate = Schemas['CalendarDate'];

export interface RecordByTable {
  settings: Settings;
  vehicles: Vehicle;
  odometerReadings: OdometerReading;
  serviceEntries: ServiceEntry;
  fuelEntries: FuelEntry;
  expenseEntries: ExpenseEntry;
  modifications: Modification;
  reminders: Reminder;
  attachments: Attachment;
}

export type TableName = keyof RecordByTable;

/** Tables whose records belong to a vehicle. */
export type ChildTable = Exclude<TableName, 'settings' | 'vehicles'>;

/** Tables whose records have a date and a cost. */
export const ENTRY_TABLES = [
  'fuelEntries',
  'serviceEntries',
  'expenseEntries',
  'modifications',
] as const;
export type EntryTable = (typeof ENTRY_TABLES)[number];

/**
 * The records of one vehicle, without deleted ones. Entries and readings are in ascending order of
 * date, then odometer, then id; reminders and attachments are in order of id. An array keeps its
 * identity until one of its records changes, so it can key a memoized computation.
 */
export type VehicleRecords = {
  readonly [Table in ChildTable]: readonly RecordByTable[Table][];
};

export interface VehicleHistory extends VehicleRecords {
  readonly vehicle: Vehicle;
}

/** A record before the store gives it its `updatedAt`. */
export type Draft<Table extends TableName> = Omit<RecordByTable[Table], 'updatedAt'>;

export type RecordWrite = {
  [Table in TableName]: { table: Table; record: Draft<Table> };
}[TableName];

export interface RecordDeletion {
  table: Exclude<TableName, 'settings'>;
  deletedId: string;
}

export type RecordChange = RecordWrite | RecordDeletion;

/** The state of a record that the server has not accepted. */
export type SyncMark = { status: 'pending' } | { status: 'rejected'; code: RejectionCode };

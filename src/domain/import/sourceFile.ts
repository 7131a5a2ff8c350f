import type { ChildTable, DistanceUnit, FuelType } from '../records';
import type { SourceVolumeUnit } from './cells/unitNames';
import type { CsvRow } from './csv/parseCsv';
import type { NoticeCode, RowErrorCode } from './rowReports';

export type SourceFormat =
  'sijil' | 'fuelio' | 'drivvo' | 'fuelly' | 'spritmonitor' | 'lubelogger' | 'spreadsheet';

export type ImportTable = Exclude<ChildTable, 'attachments'>;

export type ReminderField =
  | 'dueDate'
  | 'dueOdometer'
  | 'repeatMonths'
  | 'repeatDistance'
  | 'repeatFrom'
  | 'anchorDayOfMonth'
  | 'notify'
  | 'status'
  | 'startDate'
  | 'startOdometer'
  | 'lastCompletedDate'
  | 'lastCompletedOdometer'
  | 'previousDueDate'
  | 'previousDueOdometer';

export type SourceField =
  | ReminderField
  | 'date'
  | 'odometer'
  /** The distance since the previous fill. */
  | 'tripDistance'
  /** A service type, an expense or reminder category, or the source of a reading. */
  | 'category'
  /** The part of a modification or the title of a reminder. */
  | 'title'
  | 'volume'
  | 'unitPrice'
  | 'total'
  /** A fuel price that may be the total or the unit price. */
  | 'price'
  | 'currency'
  | 'fullTank'
  | 'partialFill'
  | 'missedFill'
  /** The other app's figure for the interval that this fill closes. */
  | 'consumption'
  /** A station or a provider. */
  | 'place'
  | 'latitude'
  | 'longitude'
  | 'notes'
  /** Names a row, so that a service and a reminder can link to each other. */
  | 'reference'
  | 'linkedReference';

export type SourceCells = Partial<Record<SourceField, string>>;

export type SourceFuel = FuelType | 'cng' | 'adBlue' | 'hydrogen';

/** One record of any format. Its cells are still text: no parser validates or converts a value. */
export interface SourceRow {
  origin: CsvRow;
  table: ImportTable;
  vehicleKey: string;
  cells: SourceCells;
  distanceUnit?: DistanceUnit;
  volumeUnit?: SourceVolumeUnit;
  fuel?: SourceFuel;
  isSecondFuel?: boolean;
  /** Why the parser already knows that the row cannot be imported. */
  problem?: RowErrorCode;
  /** What the parser assumed about the row. */
  notice?: NoticeCode;
}

export type VehicleField =
  | 'nickname'
  | 'make'
  | 'model'
  | 'year'
  | 'plate'
  | 'vin'
  | 'fuelType'
  | 'distanceUnit'
  | 'volumeUnit'
  | 'consumptionUnit'
  | 'startOdometer'
  | 'createdAt'
  | 'archivedAt';

export interface SourceVehicle {
  key: string;
  /** The row that describes the vehicle, in formats that have one. */
  origin?: CsvRow;
  /** Enumerated values are spelled as in the API. */
  cells: Partial<Record<VehicleField, string>>;
}

export interface SourceFile {
  format: SourceFormat;
  vehicles: SourceVehicle[];
  rows: SourceRow[];
  /** The names of the columns and sections that have values and no place in a record. */
  ignoredColumns: string[];
}

/** Returns undefined when the rows are not in the parser's format. */
export type FormatParser = (rows: readonly CsvRow[]) => SourceFile | undefined;

/** The key of the only vehicle of a file that does not name it. */
export const UNNAMED_VEHICLE_KEY = '';
